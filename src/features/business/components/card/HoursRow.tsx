import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, ListRow, Touchable } from '@/components/ui';
import { iconSizes, spacing } from '@/core/theme';
import { useNow } from '@/core/useNow';
import type { Business } from '@/services/businesses';

import { describeDayHours, getWeekday, WEEKDAYS } from '../../openingHours';
import { getTimeZoneCity } from '../../regions';
import { DayHoursText } from '../DayHoursText';

/** Today's hours, which expand into the week. */
export function HoursRow({ hours, timeZone }: Pick<Business, 'hours' | 'timeZone'>) {
  const { t } = useTranslation('business');
  const [isExpanded, setIsExpanded] = useState(false);
  const today = getWeekday(useNow(), timeZone);
  const label =
    hours[today].length > 0
      ? t('hours.today', { hours: describeDayHours(hours[today]).join(', ') })
      : t('hours.closedToday');
  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          icon={Clock}
          label={label}
          trailing={
            <Icon
              icon={isExpanded ? ChevronUp : ChevronDown}
              size={iconSizes.medium}
              color="textMuted"
            />
          }
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.week}>
          {WEEKDAYS.map((day) => (
            <View key={day} accessible style={styles.day}>
              <AppText variant={day === today ? 'bodyStrong' : 'body'}>
                {t(`weekdays.${day}`)}
              </AppText>
              <DayHoursText intervals={hours[day]} isEmphasized={day === today} />
            </View>
          ))}
          <AppText variant="meta" color="textMuted">
            {t('hours.timeZoneNote', { city: getTimeZoneCity(timeZone) })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  day: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
});
