import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui';
import type { ApiSchemas } from '@/services/types';

import { useShowOnMap } from '../hooks/useShowOnMap';
import { PostLocationMap } from './PostLocationMap';

/** The location of a post whose cover is a photo. It opens the Map tab. */
export function PostMapLink({ post }: { post: ApiSchemas['Post'] }) {
  const { t } = useTranslation('posts');
  const showOnMap = useShowOnMap(post);
  return (
    <Touchable aria-label={t('location.open')} onPress={showOnMap}>
      <View aria-hidden style={styles.content}>
        <PostLocationMap post={post} style={styles.map} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ content: { pointerEvents: 'none' }, map: { height: 120 } });
