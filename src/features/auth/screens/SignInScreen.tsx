import { useFocusEffect, useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, IconButton, Notice } from '@/components/ui';
import { useIsOnline } from '@/core/network';
import { useSessionStore } from '@/core/session';
import { createThemedStyles, spacing } from '@/core/theme';
import { describeError } from '@/i18n';

import { GoogleButton } from '../components/GoogleButton';
import { LegalLinks } from '../components/LegalLinks';
import { WelcomeIllustration } from '../components/WelcomeIllustration';
import { useGoogleSignIn } from '../hooks/useGoogleSignIn';

function SignInNotice({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const { t } = useTranslation(['auth', 'common']);
  const isOnline = useIsOnline();
  const hasExpired = useSessionStore((session) => session.status === 'expired');
  if (!isOnline) return <Notice icon={WifiOff} message={t('signIn.offline')} />;
  if (error) {
    return (
      <Notice
        icon={CircleAlert}
        tone="danger"
        message={describeError(error)}
        action={{ label: t('common:retry'), onPress: onRetry }}
      />
    );
  }
  return hasExpired && <Notice icon={Clock} tone="accent" message={t('signIn.expired')} />;
}

export function SignInScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const signIn = useGoogleSignIn();
  const isMember = useSessionStore((session) => session.status === 'member');

  useFocusEffect(
    useCallback(() => {
      if (isMember) navigation.goBack();
    }, [isMember, navigation]),
  );

  return (
    <View style={styles.screen}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <WelcomeIllustration />
        <View style={styles.texts}>
          <AppText variant="largeTitle" role="heading" centered maxFontSizeMultiplier={1.4}>
            {t('signIn.title')}
          </AppText>
          <AppText color="textMuted" centered>
            {t('signIn.subtitle')}
          </AppText>
        </View>
        <View style={styles.actions}>
          <SignInNotice error={signIn.error} onRetry={signIn.mutate} />
          <GoogleButton isPending={signIn.isPending} onPress={signIn.mutate} />
          <Button
            label={t('signIn.stayGuest')}
            variant="ghost"
            compact
            onPress={navigation.goBack}
          />
          <LegalLinks />
        </View>
      </ScrollView>
      <IconButton
        icon={X}
        variant="elevated"
        label={t('common:close')}
        onPress={navigation.goBack}
        style={[styles.closeButton, { top: insets.top + spacing.sm }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  texts: { gap: spacing.sm, padding: spacing.xl },
  actions: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  closeButton: { position: 'absolute', left: spacing.lg },
}));
