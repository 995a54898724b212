import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { GeoPoint } from '@/core/geo';
import { PointPickerModal } from '@/features/location';
import { addSighting } from '@/services/posts';
import type { ApiSchemas } from '@/services/types';

import { usePostMutation } from '../hooks/usePostMutation';
import { getDisplayPoint } from '../postText';

/** Offers a voter to mark where they saw a lost pet or item. */
export function SightingPrompt({ post }: { post: ApiSchemas['Post'] }) {
  const { t } = useTranslation('posts');
  const [isPicking, setIsPicking] = useState(false);
  const sighting = usePostMutation((point: GeoPoint) => addSighting(post.id, point));
  return (
    <>
      <Notice
        icon={MapPinPlus}
        tone={sighting.isSuccess ? 'success' : 'accent'}
        message={t(sighting.isSuccess ? 'sightings.added' : 'sightings.prompt')}
        action={{
          label: t(sighting.isSuccess ? 'sightings.move' : 'sightings.add'),
          onPress: () => setIsPicking(true),
        }}
      />
      <PointPickerModal
        visible={isPicking}
        title={t('sightings.pickerTitle')}
        // The post's point, so that the voter's own position is never the default. After a failed
        // request, the point that the voter picked.
        initialPoint={sighting.variables ?? getDisplayPoint(post)}
        onClose={() => setIsPicking(false)}
        onConfirm={(point) => {
          setIsPicking(false);
          sighting.mutate(point);
        }}
      />
    </>
  );
}
