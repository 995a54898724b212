import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Notice } from '@/components/ui';
import { spacing } from '@/core/theme';
import { useNow } from '@/core/useNow';
import { formatAge, formatNumber } from '@/i18n';
import { setAlertVote } from '@/services/posts';
import type { ApiSchemas } from '@/services/types';

import { usePostReaction } from '../hooks/usePostReaction';
import { isLostAlert, isUrgentAlert } from '../postAppearance';
import { applyVote } from '../reactions';
import { AlertOwnerActions } from './AlertOwnerActions';
import { ChoiceButtons } from './ChoiceButtons';
import { SightingPrompt } from './SightingPrompt';

interface AlertSectionProps {
  post: ApiSchemas['Post'];
  alert: ApiSchemas['PostAlert'];
  isActive: boolean;
}

export function AlertSection({ post, alert, isActive }: AlertSectionProps) {
  const { t } = useTranslation('posts');
  const now = useNow();
  const castVote = usePostReaction(post, setAlertVote, applyVote);
  return (
    <View style={styles.section}>
      <ChoiceButtons
        options={[
          {
            value: 'seen',
            icon: Eye,
            label: t('alert.seen', { total: formatNumber(alert.seenCount) }),
          },
          {
            value: 'gone',
            icon: CircleCheck,
            label: t('alert.gone', { total: formatNumber(alert.goneCount) }),
          },
        ]}
        value={alert.viewerVote}
        disabled={!isActive}
        onChange={castVote}
      />
      {(isActive || !!alert.lastConfirmedAt) && (
        <AppText variant="meta" color="textMuted" centered>
          {alert.lastConfirmedAt
            ? t('alert.lastConfirmed', { age: formatAge(alert.lastConfirmedAt, now) })
            : t('alert.notConfirmed')}
        </AppText>
      )}
      {isActive && isLostAlert(post.alertType) && alert.viewerVote === 'seen' && (
        <SightingPrompt post={post} />
      )}
      {post.isOwner && (
        <AlertOwnerActions post={post} canResolve={isActive} canRenew={alert.canRenew} />
      )}
      {isActive && isUrgentAlert(post.alertType) && (
        <Notice icon={PhoneCall} tone="warning" message={t('alert.emergencyNote')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
