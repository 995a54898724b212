import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';

import { TIME_FILTERS } from '../eventTimeRange';
import { setTimeFilter, usePostFilterStore } from '../stores/filterStore';

/** One choice per time filter, for a ChipRow. */
export function TimeFilterChips({ onSelect }: { onSelect?: () => void }) {
  const { t } = useTranslation('map');
  const selectedFilter = usePostFilterStore((filters) => filters.timeFilter);
  return TIME_FILTERS.map((timeFilter) => (
    <Chip
      key={timeFilter}
      label={t(`time.${timeFilter}`)}
      selected={timeFilter === selectedFilter}
      onPress={() => {
        setTimeFilter(timeFilter);
        onSelect?.();
      }}
    />
  ));
}
