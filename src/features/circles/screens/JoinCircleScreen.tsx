import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Button,
  FormTextField,
  Icon,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '@/components/ui';
import type { StackRoutes } from '@/core/routes';
import { useSessionUserId } from '@/core/session';
import { createThemedStyles, radii, spacing, typography } from '@/core/theme';
import { useMemberAction } from '@/features/auth';
import { describeError } from '@/i18n';
import { joinCircle } from '@/services/circles';

import { cacheCircle } from '../circleCache';
import { formatInviteCode, parseInviteCode } from '../inviteCodes';

export function JoinCircleScreen({ route }: StaticScreenProps<StackRoutes['JoinCircle']>) {
  const { t } = useTranslation('circles');
  const styles = useStyles();
  const navigation = useNavigation();
  const asMember = useMemberAction();
  const isGuest = useSessionUserId() === null;
  const linkedCode = parseInviteCode(route.params?.inviteCode ?? '');
  // `values` also follows a second link that arrives while the screen is open.
  const { control, handleSubmit, setError } = useForm({
    values: { typedCode: linkedCode ? formatInviteCode(linkedCode) : '' },
  });
  const joining = useMutation({
    mutationFn: joinCircle,
    onSuccess: cacheCircle,
    onError: (error) => setError('typedCode', { message: describeError(error) }),
  });

  const submit = asMember(
    handleSubmit(({ typedCode }) => {
      const inviteCode = parseInviteCode(typedCode);
      if (!inviteCode) {
        setError('typedCode', { message: t('errors.invalid_invite_code') });
        return;
      }
      joining.mutate(inviteCode, {
        onSuccess: ({ id }) =>
          navigation.dispatch(StackActions.replace('CircleDetail', { circleId: id })),
      });
    }),
  );

  return (
    <Screen>
      <ScreenHeader title={t('join.title')} dismissIcon="close" />
      <ScreenBody
        footer={
          <Button
            label={t(isGuest ? 'join.signIn' : 'join.submit')}
            loading={joining.isPending}
            onPress={submit}
          />
        }
      >
        <View style={styles.introduction}>
          <View style={styles.emblem}>
            <Icon icon={KeyRound} size={32} color="accent" />
          </View>
          <AppText variant="title" role="heading" centered>
            {t(linkedCode ? 'join.invitedHeading' : 'join.heading')}
          </AppText>
          <AppText color="textMuted" centered>
            {t('join.message')}
          </AppText>
        </View>
        <FormTextField
          control={control}
          name="typedCode"
          label={t('invite.code')}
          placeholder={t('join.placeholder')}
          hint={linkedCode ? undefined : t('join.hint')}
          autoFocus={!linkedCode}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="join"
          onSubmitEditing={() => submit()}
          style={styles.code}
        />
      </ScreenBody>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  emblem: {
    padding: spacing.xl,
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  code: { ...typography.title, letterSpacing: 2, textAlign: 'center' },
}));
