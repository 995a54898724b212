import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';

import { AppText, Card, IconButton, useErrorToast } from '@/components/ui';
import { spacing } from '@/core/theme';
import { useAdapters } from '@/platform';

import { buildInviteLink, formatInviteCode } from '../inviteCodes';

export function InviteCard({ circleName, inviteCode }: { circleName: string; inviteCode: string }) {
  const { t } = useTranslation('circles');
  const { toast } = useAdapters();
  const showError = useErrorToast();
  const formattedCode = formatInviteCode(inviteCode);

  const copyCode = async () => {
    await setStringAsync(formattedCode);
    toast.show({ tone: 'success', title: t('invite.copied') });
  };
  const shareInvitation = () =>
    Share.share({
      message: t('invite.shareText', {
        name: circleName,
        code: formattedCode,
        link: buildInviteLink(inviteCode),
      }),
    });

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="meta" color="textMuted">
          {t('invite.code')}
        </AppText>
        <AppText variant="title" selectable style={styles.code}>
          {formattedCode}
        </AppText>
      </View>
      <IconButton
        icon={Copy}
        variant="muted"
        label={t('invite.copy')}
        onPress={() => void copyCode().catch(showError)}
      />
      <IconButton
        icon={ShareIcon}
        variant="muted"
        label={t('invite.share')}
        onPress={() => void shareInvitation().catch(showError)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1 },
  code: { letterSpacing: 1.5 },
});
