import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  IconButton,
  PagedList,
  QueryFallback,
  Screen,
  ScreenHeader,
  StateView,
} from '@/components/ui';
import { useSessionUserId } from '@/core/session';
import { spacing } from '@/core/theme';
import { GuestPrompt } from '@/features/auth';

import { InboxEntryCard } from '../components/InboxEntryCard';
import { useInbox } from '../hooks/useInbox';

export function InboxScreen() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const isMember = useSessionUserId() !== null;
  const openSettings = () => navigation.navigate('NotificationSettings');
  return (
    <Screen>
      <ScreenHeader
        title={t('inbox.title')}
        trailing={
          isMember && (
            <IconButton
              icon={SlidersHorizontal}
              label={t('inbox.settings')}
              onPress={openSettings}
            />
          )
        }
      />
      {isMember ? (
        <InboxList onOpenSettings={openSettings} />
      ) : (
        <GuestPrompt icon={Bell} title={t('inbox.guestTitle')} message={t('inbox.guestMessage')} />
      )}
    </Screen>
  );
}

function InboxList({ onOpenSettings }: { onOpenSettings: () => void }) {
  const { t } = useTranslation('notifications');
  const { query, newEntries, earlierEntries } = useInbox();
  if (!query.data) return <QueryFallback query={query} />;

  // A string is a section heading.
  const rows = [
    ...(newEntries.length > 0 ? [t('inbox.new'), ...newEntries] : []),
    ...(newEntries.length > 0 && earlierEntries.length > 0 ? [t('inbox.earlier')] : []),
    ...earlierEntries,
  ];
  if (rows.length === 0) {
    return (
      <StateView
        icon={Bell}
        title={t('inbox.emptyTitle')}
        message={t('inbox.emptyMessage')}
        action={{ label: t('inbox.emptyAction'), onPress: onOpenSettings }}
      />
    );
  }
  return (
    <PagedList
      query={query}
      items={rows}
      getKey={(row) => (typeof row === 'string' ? row : row.id)}
      renderItem={(row) =>
        typeof row === 'string' ? (
          <AppText
            variant="metaStrong"
            color="textMuted"
            role="heading"
            style={row === t('inbox.earlier') && styles.laterHeading}
          >
            {row}
          </AppText>
        ) : (
          <InboxEntryCard entry={row} isNew={newEntries.includes(row)} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ laterHeading: { paddingTop: spacing.sm } });
