import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { PagedList, QueryFallback, Screen, StateView, TabHeader } from '@/components/ui';
import { useSessionUserId } from '@/core/session';
import { AccountButton, GuestPrompt } from '@/features/auth';
import { directThreadsQuery } from '@/services/threads';

import { DirectThreadCard } from '../components/DirectThreadCard';

export function DirectThreadsScreen() {
  const { t } = useTranslation('chat');
  const isGuest = useSessionUserId() === null;
  return (
    <Screen>
      <TabHeader
        title={t('list.title')}
        subtitle={t('list.subtitle')}
        trailing={<AccountButton />}
      />
      {isGuest ? (
        <GuestPrompt
          icon={MessageCircle}
          title={t('list.guestTitle')}
          message={t('list.guestMessage')}
        />
      ) : (
        <DirectThreadList />
      )}
    </Screen>
  );
}

function DirectThreadList() {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const query = useInfiniteQuery(directThreadsQuery);
  if (!query.data) return <QueryFallback query={query} />;

  const threads = query.data.pages.flatMap((page) => page.results);
  if (threads.length === 0) {
    return (
      <StateView
        icon={MessageCircle}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{
          label: t('list.emptyAction'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Nearby' }),
        }}
      />
    );
  }
  return (
    <PagedList
      query={query}
      items={threads}
      getKey={(thread) => thread.id}
      renderItem={(thread) => <DirectThreadCard thread={thread} />}
    />
  );
}
