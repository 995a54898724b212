import type { StaticScreenProps } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card, PagedList, QueryFallback, ScreenHeader } from '@/components/ui';
import type { StackRoutes } from '@/core/routes';
import { formatRadius } from '@/features/map';
import { PostCard, useUnexpired } from '@/features/posts';
import { circleQuery, type Circle } from '@/services/circles';
import { circlePostsQuery } from '@/services/posts';

import { CircleLoader } from '../components/CircleLoader';
import { CircleMenu } from '../components/CircleMenu';
import { CircleOverview } from '../components/CircleOverview';

export function CircleDetailScreen({ route }: StaticScreenProps<StackRoutes['CircleDetail']>) {
  return (
    <CircleLoader circleId={route.params.circleId}>
      {(circle) => <CircleContent circle={circle} />}
    </CircleLoader>
  );
}

function CircleContent({ circle }: { circle: Circle }) {
  const { t } = useTranslation('circles');
  const queryClient = useQueryClient();
  const query = useInfiniteQuery(circlePostsQuery(circle.id));
  const posts = useUnexpired(
    useMemo(() => query.data?.pages.flatMap((page) => page.results) ?? [], [query.data]),
  );
  const refetchAll = () =>
    Promise.all([query.refetch(), queryClient.invalidateQueries(circleQuery(circle.id))]);

  return (
    <>
      <ScreenHeader
        title={circle.name}
        subtitle={t('detail.subtitle', { radius: formatRadius(circle.radiusKm) })}
        trailing={<CircleMenu circle={circle} />}
      />
      <PagedList
        query={query}
        items={posts}
        getKey={(post) => post.id}
        renderItem={(post) => <PostCard post={post} />}
        onRefresh={refetchAll}
        header={<CircleOverview circle={circle} />}
        empty={
          query.data ? (
            <Card>
              <AppText color="textMuted">{t('detail.noPosts')}</AppText>
            </Card>
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </>
  );
}
