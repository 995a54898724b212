import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Button,
  Chip,
  ChipRow,
  FieldError,
  SegmentedControl,
  Sheet,
} from '@/components/ui';

import {
  ALL_DAY_INTERVAL,
  DEFAULT_INTERVAL,
  hasOverlap,
  isAllDay,
  MAX_INTERVALS_PER_DAY,
  suggestNextInterval,
  WEEKDAYS,
  type OpeningInterval,
  type Weekday,
} from '../../openingHours';
import { IntervalRow } from './IntervalRow';

const DAY_MODES = ['closed', 'open', 'allDay'] as const;

type DayMode = (typeof DAY_MODES)[number];

function getDayMode(intervals: OpeningInterval[]): DayMode {
  if (intervals.length === 0) return 'closed';
  return isAllDay(intervals) ? 'allDay' : 'open';
}

interface DayHoursSheetProps {
  day: Weekday;
  initialIntervals: OpeningInterval[];
  /** Called however the sheet closes, so that no edit is lost. `days` includes `day`. */
  onDone: (intervals: OpeningInterval[], days: Weekday[]) => void;
}

export function DayHoursSheet({ day, initialIntervals, onDone }: DayHoursSheetProps) {
  const { t } = useTranslation(['business', 'common']);
  const [mode, setMode] = useState(getDayMode(initialIntervals));
  const [openIntervals, setOpenIntervals] = useState(
    mode === 'open' ? initialIntervals : [DEFAULT_INTERVAL],
  );
  const [copyDays, setCopyDays] = useState<Weekday[]>([]);

  const intervals = { closed: [], open: openIntervals, allDay: [ALL_DAY_INTERVAL] }[mode];
  const isOverlapping = hasOverlap(intervals);
  const otherDays = WEEKDAYS.filter((weekday) => weekday !== day);
  const isEveryDay = copyDays.length === otherDays.length;

  const finish = () => onDone(intervals, [day, ...copyDays]);
  const toggleCopyDay = (weekday: Weekday) =>
    setCopyDays((days) =>
      days.includes(weekday) ? days.filter((other) => other !== weekday) : [...days, weekday],
    );
  const replaceInterval = (replacedIndex: number, ...replacement: OpeningInterval[]) =>
    setOpenIntervals((current) =>
      current.flatMap((interval, index) => (index === replacedIndex ? replacement : interval)),
    );

  return (
    <Sheet visible title={t(`weekdays.${day}`)} onClose={finish}>
      <SegmentedControl
        label={t('hours.title')}
        options={DAY_MODES.map((value) => ({ value, label: t(`hours.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'open' &&
        intervals.map((interval, index) => (
          <IntervalRow
            key={index}
            number={index + 1}
            interval={interval}
            onChange={(changedInterval) => replaceInterval(index, changedInterval)}
            onRemove={intervals.length > 1 ? () => replaceInterval(index) : undefined}
          />
        ))}
      <FieldError message={isOverlapping ? t('errors.hours_overlap') : undefined} />
      {mode === 'open' && intervals.length < MAX_INTERVALS_PER_DAY && (
        <Button
          label={t('hours.add')}
          icon={Plus}
          variant="secondary"
          compact
          onPress={() => setOpenIntervals([...intervals, suggestNextInterval(intervals)])}
        />
      )}
      <View>
        <AppText variant="metaStrong" color="textMuted" role="heading">
          {t('hours.copyTo')}
        </AppText>
        <ChipRow wrap>
          <Chip
            role="checkbox"
            label={t('hours.everyDay')}
            selected={isEveryDay}
            onPress={() => setCopyDays(isEveryDay ? [] : otherDays)}
          />
          {otherDays.map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={t(`weekdays.${weekday}`)}
              selected={copyDays.includes(weekday)}
              onPress={() => toggleCopyDay(weekday)}
            />
          ))}
        </ChipRow>
      </View>
      <Button label={t('common:done')} disabled={isOverlapping} onPress={finish} />
    </Sheet>
  );
}
