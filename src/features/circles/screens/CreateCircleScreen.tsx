import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScreenBody,
  ScreenHeader,
  useDiscardConfirmation,
} from '@/components/ui';
import { hasErrorCode } from '@/core/network';
import { useMemberAction } from '@/features/auth';
import { MIN_RADIUS_KM, useForegroundPosition, useViewerArea } from '@/features/location';
import { describeError } from '@/i18n';
import { createCircle } from '@/services/circles';

import { cacheCircle } from '../circleCache';
import { CircleFields } from '../components/CircleFields';
import { useCircleForm, type CircleFormValues } from '../hooks/useCircleForm';
import { formatInviteCode, generateInviteCode } from '../inviteCodes';

export function CreateCircleScreen() {
  const { t } = useTranslation('circles');
  const navigation = useNavigation();
  const asMember = useMemberAction();
  useForegroundPosition();
  const { center: viewerCenter } = useViewerArea();
  const [inviteCode, setInviteCode] = useState(generateInviteCode);
  const { control, formState, getValues, handleSubmit, resetField } = useCircleForm({
    name: '',
    center: viewerCenter,
    radiusKm: MIN_RADIUS_KM,
  });
  const creation = useMutation({
    mutationFn: ({ center, ...values }: CircleFormValues) =>
      createCircle({ ...values, ...center, inviteCode }),
    onSuccess: cacheCircle,
    onError: (error) => {
      if (hasErrorCode(error, 'invite_code_taken')) setInviteCode(generateInviteCode());
    },
  });
  const circleId = creation.data?.id;
  useDiscardConfirmation(formState.isDirty && !circleId);

  // The position can arrive after the form has opened.
  useEffect(() => {
    if (viewerCenter && !getValues('center')) resetField('center', { defaultValue: viewerCenter });
  }, [viewerCenter, getValues, resetField]);

  useEffect(() => {
    if (circleId) navigation.dispatch(StackActions.replace('CircleDetail', { circleId }));
  }, [circleId, navigation]);

  return (
    <Screen>
      <ScreenHeader title={t('create.title')} dismissIcon="close" />
      <ScreenBody
        footer={
          <>
            {creation.error && (
              <Notice icon={CircleAlert} tone="danger" message={describeError(creation.error)} />
            )}
            <Button
              label={t('create.submit')}
              loading={creation.isPending}
              onPress={asMember(handleSubmit((values) => creation.mutate(values)))}
            />
          </>
        }
      >
        <CircleFields control={control} />
        <RowGroup footer={t('create.codeHint')}>
          <ListRow icon={KeyRound} label={t('invite.code')} value={formatInviteCode(inviteCode)} />
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
