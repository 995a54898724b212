import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '@/core/theme';
import { PlaceSearchOverlay, useSearchRadius } from '@/features/location';
import { PostMap } from '@/features/map';
import { PostList } from '@/features/nearby';

import { toExploreTarget, type ExploreTarget } from '../target';
import { ExploreBar, type ExploreView } from './ExploreBar';
import { SearchedPlaceMarker } from './SearchedPlaceMarker';

interface ExploredAreaProps extends ExploreTarget {
  onChangeTarget: (target: ExploreTarget) => void;
}

/** The map or the list around `center`. Neither offers posting. */
export function ExploredArea({ center, name, isHeatSpot, onChangeTarget }: ExploredAreaProps) {
  const { t } = useTranslation('explore');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { radiusKm } = useSearchRadius();
  const [view, setView] = useState<ExploreView>('map');
  const [isSearching, setIsSearching] = useState(false);

  const areaProps = { center, radiusKm, bottomInset: insets.bottom };
  const bar = (
    <ExploreBar
      placeName={name || t(isHeatSpot ? 'heatSpot' : 'unnamedArea')}
      view={view}
      onSearch={() => setIsSearching(true)}
      onChangeView={setView}
    />
  );

  return (
    // Otherwise aria-hidden would end view flattening, which detaches and reloads the native map.
    <View collapsable={false} style={styles.area} aria-hidden={isSearching}>
      {view === 'map' ? (
        <PostMap
          {...areaProps}
          header={bar}
          focusPoint={isHeatSpot ? center : undefined}
          onExplore={onChangeTarget}
        >
          {!!name && <SearchedPlaceMarker point={center} name={name} />}
        </PostMap>
      ) : (
        <PostList {...areaProps} header={<View style={styles.listHeader}>{bar}</View>} />
      )}
      {isSearching && (
        <PlaceSearchOverlay
          origin={center}
          onSelect={(place) => onChangeTarget(toExploreTarget(place))}
          onClose={() => setIsSearching(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { flex: 1, backgroundColor: colors.background },
  listHeader: { marginBottom: spacing.xs + spacing.xxs },
}));
