import { useInfiniteQuery } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppText, Button, ListRow, Notice, QueryFallback, RowGroup, Sheet } from '@/components/ui';
import { getPostAppearance } from '@/features/posts';
import { formatDayAndTime } from '@/i18n';
import { myPostsQuery } from '@/services/posts';

import { useBalloonCopy } from '../hooks/useBalloonCopy';
import type { DraftForm } from '../hooks/useDraftForm';

export function EarlierBalloonsSheet({ form, onClose }: { form: DraftForm; onClose: () => void }) {
  const { t } = useTranslation('compose');
  const query = useInfiniteQuery(myPostsQuery());
  const { copyBalloon, isCopying } = useBalloonCopy(form, onClose);
  const balloons = query.data?.pages
    .flatMap((page) => page.results)
    .filter((post) => post.kind === 'balloon' && post.status !== 'hidden');

  useEffect(() => Keyboard.dismiss(), []);

  const renderContent = () => {
    if (isCopying) return <Notice icon={CloudDownload} message={t('earlier.copying')} />;
    if (!balloons) return <QueryFallback query={query} />;
    if (balloons.length === 0) return <AppText color="textMuted">{t('earlier.empty')}</AppText>;
    return (
      <>
        {form.hasContent && <AppText color="textMuted">{t('earlier.replaces')}</AppText>}
        <RowGroup muted>
          {balloons.map((post) => (
            <ListRow
              key={post.id}
              icon={getPostAppearance(post).icon}
              label={post.text}
              description={formatDayAndTime(post.publishAt)}
              onPress={() => copyBalloon(post)}
            />
          ))}
        </RowGroup>
      </>
    );
  };

  return (
    <Sheet visible title={t('earlier.title')} onClose={onClose}>
      {renderContent()}
      {query.hasNextPage && !isCopying && (
        <Button
          compact
          variant="ghost"
          label={t('earlier.more')}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}
