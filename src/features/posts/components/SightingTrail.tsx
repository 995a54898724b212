import { useQuery } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Footprints from 'lucide-react-native/icons/footprints';
import Navigation from 'lucide-react-native/icons/navigation';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getDirectionsUrl,
  IconButton,
  ListRow,
  Notice,
  requestConfirmation,
  RowGroup,
  Sheet,
  useOpenUrl,
} from '@/components/ui';
import { getDistanceMeters } from '@/core/geo';
import { spacing } from '@/core/theme';
import { useNow } from '@/core/useNow';
import { formatAge, formatMeters } from '@/i18n';
import { removeSighting, sightingsQuery } from '@/services/posts';
import type { ApiSchemas } from '@/services/types';

import { usePostMutation } from '../hooks/usePostMutation';
import { getDisplayPoint } from '../postText';
import { PostLocationMap } from './PostLocationMap';

/** Where a lost pet or item was seen, in time order. */
export function SightingTrail({ post }: { post: ApiSchemas['Post'] }) {
  const { t } = useTranslation(['posts', 'common']);
  const now = useNow();
  const openUrl = useOpenUrl();
  const [isListOpen, setIsListOpen] = useState(false);
  const { data: sightings = [], isLoadingError, refetch } = useQuery(sightingsQuery(post.id));
  const removal = usePostMutation((sightingId: string) => removeSighting(post.id, sightingId));

  const confirmRemoval = async (sightingId: string) => {
    const isConfirmed = await requestConfirmation({
      title: t('sightings.removeTitle'),
      message: t('sightings.removeMessage'),
      confirmLabel: t('sightings.removeAction'),
    });
    if (isConfirmed) removal.mutate(sightingId);
  };

  if (isLoadingError) {
    const action = { label: t('common:retry'), onPress: () => void refetch() };
    return <Notice icon={CloudAlert} message={t('sightings.loadFailed')} action={action} />;
  }
  const latestSighting = sightings.at(-1);
  if (!latestSighting) return null;

  const rows = sightings.map((sighting, index) => (
    <ListRow
      key={sighting.id}
      label={t('sightings.row', { number: index + 1 })}
      description={t('sightings.rowDetail', {
        age: formatAge(sighting.createdAt, now),
        distance: formatMeters(getDistanceMeters(getDisplayPoint(post), sighting)),
      })}
      trailing={
        <View style={styles.rowActions}>
          <IconButton
            icon={Navigation}
            label={t('sightings.directions', { number: index + 1 })}
            onPress={() => openUrl(getDirectionsUrl(sighting))}
          />
          {post.isOwner && (
            <IconButton
              icon={Trash}
              color="danger"
              label={t('sightings.remove', { number: index + 1 })}
              onPress={() => confirmRemoval(sighting.id)}
            />
          )}
        </View>
      }
    />
  ));
  return (
    <View style={styles.section}>
      <PostLocationMap post={post} trail={sightings} style={styles.map} />
      <RowGroup muted>
        <ListRow
          icon={Footprints}
          label={t('sightings.list', { count: sightings.length })}
          description={t('sightings.latest', { age: formatAge(latestSighting.createdAt, now) })}
          onPress={() => setIsListOpen(true)}
        />
      </RowGroup>
      <Sheet visible={isListOpen} title={t('sightings.title')} onClose={() => setIsListOpen(false)}>
        <RowGroup muted>{rows.reverse()}</RowGroup>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  map: { height: 168 },
  rowActions: { flexDirection: 'row', marginRight: -spacing.sm },
});
