import Clock from 'lucide-react-native/icons/clock';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Chip, ChipRow, Sheet } from '@/components/ui';

import { usePostFilterStore } from '../stores/filterStore';
import { LayerChips } from './LayerChips';
import { TimeFilterChips } from './TimeFilterChips';

export const MapFilterRow = memo(function MapFilterRow() {
  const { t } = useTranslation('map');
  const timeFilter = usePostFilterStore((filters) => filters.timeFilter);
  const [isChoosingTime, setIsChoosingTime] = useState(false);
  const closeSheet = () => setIsChoosingTime(false);

  const timeChip = (
    <Chip
      elevated
      icon={Clock}
      label={t(`time.${timeFilter}`)}
      onPress={() => setIsChoosingTime(true)}
    />
  );
  return (
    <>
      {/* An active time filter comes first, and the key scrolls the row back to it. */}
      <ChipRow key={timeFilter}>
        {timeFilter !== 'any' && timeChip}
        <LayerChips elevated />
        {timeFilter === 'any' && timeChip}
      </ChipRow>
      <Sheet visible={isChoosingTime} title={t('time.title')} onClose={closeSheet}>
        <AppText color="textMuted">{t('time.message')}</AppText>
        <ChipRow wrap>
          <TimeFilterChips onSelect={closeSheet} />
        </ChipRow>
      </Sheet>
    </>
  );
});
