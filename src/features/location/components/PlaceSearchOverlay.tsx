import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Overlay, Screen } from '@/components/ui';
import type { GeoPoint } from '@/core/geo';

import type { ChosenPlace } from '../stores/areaStore';
import { PlaceSearch } from './PlaceSearch';

interface PlaceSearchOverlayProps {
  origin?: GeoPoint | null;
  onSelect?: (place: ChosenPlace) => void;
  /** Called after a selection too. */
  onClose: () => void;
  children?: ReactNode;
}

/** Place search over the current screen, while mounted. */
export function PlaceSearchOverlay({
  origin,
  onSelect,
  onClose,
  children,
}: PlaceSearchOverlayProps) {
  const { t } = useTranslation('location');
  const handleSelect = (place: ChosenPlace): void => {
    onClose();
    onSelect?.(place);
  };

  return (
    <Overlay label={t('search.title')} onRequestClose={onClose}>
      <Screen>
        <PlaceSearch origin={origin} onSelect={handleSelect} onBack={onClose}>
          {children}
        </PlaceSearch>
      </Screen>
    </Overlay>
  );
}
