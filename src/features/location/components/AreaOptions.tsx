import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, useOpenSystemSettings } from '@/components/ui';
import type { GeoPoint } from '@/core/geo';

import { usePositionReader } from '../hooks/usePositionReader';
import { recordChosenPlace, useAreaStore } from '../stores/areaStore';
import { PointPickerModal } from './PointPickerModal';

/** The ways to set the viewer's area other than by search. */
export function AreaOptions({ onDone }: { onDone?: () => void }) {
  const { t } = useTranslation(['location', 'common']);
  const status = useAreaStore((state) => state.status);
  const readPosition = usePositionReader();
  const openSystemSettings = useOpenSystemSettings();
  const [isPicking, setIsPicking] = useState(false);

  const choosePosition = async (): Promise<void> => {
    if (await readPosition()) onDone?.();
  };

  const choosePoint = (point: GeoPoint, name: string | null): void => {
    setIsPicking(false);
    recordChosenPlace({ point, name });
    onDone?.();
  };

  return (
    <>
      <RowGroup>
        {status === 'denied' ? (
          <ListRow
            icon={Settings}
            label={t('common:openSettings')}
            description={t('options.denied')}
            onPress={openSystemSettings}
          />
        ) : (
          <ListRow
            icon={LocateFixed}
            label={status === 'unavailable' ? t('common:retry') : t('useMyLocation')}
            description={
              status === 'unavailable' || status === 'locating' ? t(`options.${status}`) : undefined
            }
            onPress={() => void choosePosition()}
          />
        )}
        <ListRow icon={MapPin} label={t('options.pickPoint')} onPress={() => setIsPicking(true)} />
      </RowGroup>
      <PointPickerModal
        visible={isPicking}
        title={t('chooser.title')}
        onConfirm={choosePoint}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
