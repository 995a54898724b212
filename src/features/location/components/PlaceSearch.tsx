import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Compass from 'lucide-react-native/icons/compass';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton, QueryFallback, ScreenBody, StateView, TextField } from '@/components/ui';
import type { GeoPoint } from '@/core/geo';
import { spacing } from '@/core/theme';
import { MAX_PLACE_QUERY_LENGTH, type Place } from '@/services/geocoding';

import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { useViewerArea } from '../hooks/useViewerArea';
import { recordChosenPlace, type ChosenPlace } from '../stores/areaStore';
import { addRecentPlace, useRecentPlacesStore } from '../stores/recentPlacesStore';
import { PlaceList } from './PlaceList';
import { PlaceListSkeleton } from './PlaceListSkeleton';
import { RecentPlaces } from './RecentPlaces';

interface PlaceSearchProps {
  onSelect?: (place: ChosenPlace) => void;
  /** Adds a back button, and focuses the field on mount. */
  onBack?: () => void;
  /** Ranks the results. Defaults to the centre of the viewer's area. */
  origin?: GeoPoint | null;
  /** Shown above the recent searches while the field is empty. */
  children?: ReactNode;
}

/** A search field with its results. The selected place is remembered as the last search. */
export function PlaceSearch({ onSelect, onBack, origin, children }: PlaceSearchProps) {
  const { t } = useTranslation(['location', 'common']);
  const { center, position } = useViewerArea();
  const recentPlaces = useRecentPlacesStore((state) => state.places);
  const { text, setText, hasText, searchedText, query, isCurrent } = usePlaceSearch(
    origin ?? center,
  );

  const selectPlace = (place: Place): void => {
    const chosenPlace = { name: place.name, point: { lat: place.lat, lng: place.lng } };
    Keyboard.dismiss();
    addRecentPlace(place);
    recordChosenPlace(chosenPlace);
    onSelect?.(chosenPlace);
  };

  const selectFirstResult = (): void => {
    const firstResult = query.data?.[0];
    if (isCurrent && firstResult) selectPlace(firstResult);
  };

  const renderSuggestions = (): ReactNode => {
    if (recentPlaces.length > 0) {
      return <RecentPlaces places={recentPlaces} origin={position} onSelect={selectPlace} />;
    }
    if (children) return null;
    return <StateView icon={Compass} title={t('search.hintTitle')} message={t('search.hint')} />;
  };

  const renderResults = (): ReactNode => {
    if (!query.data || (query.isPlaceholderData && (query.isPaused || !query.data.length))) {
      return <QueryFallback query={query} skeleton={<PlaceListSkeleton />} />;
    }
    if (query.data.length > 0) {
      return <PlaceList places={query.data} origin={position} onSelect={selectPlace} />;
    }
    return (
      <StateView
        icon={SearchX}
        title={t('search.emptyTitle', { text: searchedText })}
        message={t('search.emptyMessage')}
      />
    );
  };

  return (
    <>
      <View style={[styles.bar, onBack && styles.barWithBackButton]}>
        {onBack && <IconButton icon={ChevronLeft} label={t('common:back')} onPress={onBack} />}
        <View style={styles.field}>
          <TextField
            label={t('search.label')}
            hideLabel
            placeholder={t('search.placeholder')}
            role="searchbox"
            icon={Search}
            value={text}
            onChangeText={setText}
            onSubmitEditing={selectFirstResult}
            maxLength={MAX_PLACE_QUERY_LENGTH}
            autoFocus={!!onBack}
            autoCorrect={false}
            returnKeyType="search"
            trailing={
              text !== '' && (
                <IconButton
                  icon={X}
                  label={t('search.clearText')}
                  color="textMuted"
                  onPress={() => setText('')}
                  style={styles.clearButton}
                />
              )
            }
          />
        </View>
      </View>
      <ScreenBody>
        {!hasText && children}
        {hasText ? renderResults() : renderSuggestions()}
      </ScreenBody>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  barWithBackButton: { paddingStart: spacing.xs },
  field: { flex: 1 },
  clearButton: { marginEnd: -spacing.sm },
});
