import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, ScreenBody, ScreenHeader, useDiscardConfirmation } from '@/components/ui';
import type { StackRoutes } from '@/core/routes';
import { describeError } from '@/i18n';
import { updateCircle, type Circle } from '@/services/circles';

import { cacheCircle } from '../circleCache';
import { CircleFields } from '../components/CircleFields';
import { CircleLoader } from '../components/CircleLoader';
import { useCircleForm, type CircleFormValues } from '../hooks/useCircleForm';

export function EditCircleScreen({ route }: StaticScreenProps<StackRoutes['EditCircle']>) {
  return (
    <CircleLoader circleId={route.params.circleId}>
      {(circle) => <CircleEditor circle={circle} />}
    </CircleLoader>
  );
}

function CircleEditor({ circle: { id, name, lat, lng, radiusKm } }: { circle: Circle }) {
  const { t } = useTranslation(['circles', 'common']);
  const navigation = useNavigation();
  const form = useCircleForm({ name, center: { lat, lng }, radiusKm });
  const update = useMutation({
    mutationFn: ({ center, ...values }: CircleFormValues) =>
      updateCircle(id, { ...values, ...center }),
    onSuccess: cacheCircle,
  });
  useDiscardConfirmation(form.formState.isDirty && !update.isSuccess);

  useEffect(() => {
    if (update.isSuccess) navigation.goBack();
  }, [update.isSuccess, navigation]);

  return (
    <>
      <ScreenHeader title={t('edit.title')} dismissIcon="close" />
      <ScreenBody
        footer={
          <>
            {update.error && (
              <Notice icon={CircleAlert} tone="danger" message={describeError(update.error)} />
            )}
            <Button
              label={t('common:save')}
              loading={update.isPending}
              onPress={() => void form.handleSubmit((values) => update.mutate(values))()}
            />
          </>
        }
      >
        <CircleFields control={form.control} />
      </ScreenBody>
    </>
  );
}
