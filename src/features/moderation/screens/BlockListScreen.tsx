import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  PagedList,
  QueryFallback,
  Screen,
  ScreenHeader,
  StateView,
} from '@/components/ui';
import { useSessionUserId } from '@/core/session';
import { GuestPrompt } from '@/features/auth';
import { blocksQuery } from '@/services/moderation';

import { BlockRow } from '../components/BlockRow';

export function BlockListScreen() {
  const { t } = useTranslation('moderation');
  const isGuest = useSessionUserId() === null;
  return (
    <Screen>
      <ScreenHeader title={t('list.title')} />
      {isGuest ? <GuestPrompt /> : <BlockList />}
    </Screen>
  );
}

function BlockList() {
  const { t } = useTranslation(['moderation', 'common']);
  const navigation = useNavigation();
  const query = useInfiniteQuery(blocksQuery);
  const blocks = query.data?.pages.flatMap((page) => page.results);
  if (!blocks) return <QueryFallback query={query} />;
  if (blocks.length === 0) {
    return (
      <StateView
        icon={ShieldCheck}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{ label: t('common:goBack'), onPress: () => navigation.goBack() }}
      />
    );
  }
  return (
    <PagedList
      query={query}
      items={blocks}
      getKey={(block) => block.id}
      renderItem={(block) => <BlockRow block={block} />}
      header={
        <AppText variant="meta" color="textMuted">
          {t('list.explanation')}
        </AppText>
      }
    />
  );
}
