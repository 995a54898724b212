import { useTranslation } from 'react-i18next';

import { useSearchRadius } from '@/features/location';

import { findWiderRadiusKm, formatRadius } from '../radius';
import { POST_LAYERS, resetPostFilters, usePostFilterStore } from '../stores/filterStore';

interface EmptyAreaAction {
  label: string;
  onPress: () => void;
}

export interface EmptyAreaState {
  title: string;
  message: string;
  action?: EmptyAreaAction;
  secondaryAction?: EmptyAreaAction;
}

/** What the map and the list say about an area without posts, and the next steps that they offer. */
export function useEmptyAreaState(radiusKm: number, onCreatePost?: () => void): EmptyAreaState {
  const { t } = useTranslation('map');
  const { layers, timeFilter } = usePostFilterStore();
  const { setRadiusKm } = useSearchRadius();
  const radius = formatRadius(radiusKm);

  const widerRadiusKm = findWiderRadiusKm(radiusKm);
  const widenAction =
    widerRadiusKm === undefined || layers.length === 0
      ? undefined
      : {
          label: t('empty.widen', { radius: formatRadius(widerRadiusKm) }),
          onPress: () => setRadiusKm(widerRadiusKm),
        };

  if (layers.length < POST_LAYERS.length || timeFilter !== 'any') {
    return {
      title: t('empty.filtered.title'),
      message: t('empty.filtered.message', { radius }),
      action: { label: t('empty.resetFilters'), onPress: resetPostFilters },
      secondaryAction: widenAction,
    };
  }
  const postAction = onCreatePost && { label: t('empty.post'), onPress: onCreatePost };
  return {
    title: t('empty.quiet.title', { radius }),
    message: t(postAction && widenAction ? 'empty.quiet.message' : 'empty.quiet.browseMessage'),
    action: postAction ?? widenAction,
    secondaryAction: postAction && widenAction,
  };
}
