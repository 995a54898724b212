import { getCalendars } from 'expo-localization';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Navigation from 'lucide-react-native/icons/navigation';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getDirectionsUrl,
  ListRow,
  Notice,
  RowGroup,
  useOpenSystemSettings,
  useOpenUrl,
} from '@/components/ui';
import { spacing } from '@/core/theme';
import { formatClockTime, formatNumber } from '@/i18n';
import { setRsvp } from '@/services/posts';
import type { ApiSchemas } from '@/services/types';

import { useCalendarEntry } from '../hooks/useCalendarEntry';
import { usePostReaction } from '../hooks/usePostReaction';
import { describeEventPeriod, getDisplayPoint } from '../postText';
import { applyRsvp } from '../reactions';
import { ChoiceButtons } from './ChoiceButtons';

interface EventSectionProps {
  post: ApiSchemas['Post'];
  event: ApiSchemas['PostEvent'];
  isActive: boolean;
}

function differsFromDeviceTime({ startsAt, timeZone }: ApiSchemas['PostEvent']): boolean {
  const deviceTimeZone = getCalendars()[0].timeZone ?? undefined;
  return formatClockTime(startsAt, timeZone) !== formatClockTime(startsAt, deviceTimeZone);
}

export function EventSection({ post, event, isActive }: EventSectionProps) {
  const { t } = useTranslation(['posts', 'common']);
  const openUrl = useOpenUrl();
  const openSystemSettings = useOpenSystemSettings();
  const changeRsvp = usePostReaction(post, setRsvp, applyRsvp);
  const { isAdded, isDenied, addEntry } = useCalendarEntry(post, event);
  const scheduleNotes = [
    event.repeatWeekly && t('event.weekly'),
    differsFromDeviceTime(event) &&
      t('event.localTime', { timeZone: event.timeZone.replaceAll('_', ' ') }),
  ];

  return (
    <View style={styles.section}>
      <ChoiceButtons
        options={[
          {
            value: 'interested',
            icon: Star,
            label: t('event.interested', { total: formatNumber(event.interestedCount) }),
          },
          {
            value: 'going',
            icon: Check,
            label: t('event.going', { total: formatNumber(event.goingCount) }),
          },
        ]}
        value={event.viewerRsvp}
        disabled={!isActive}
        onChange={changeRsvp}
      />
      <RowGroup muted>
        <ListRow
          icon={Clock}
          label={describeEventPeriod(event)}
          description={scheduleNotes.filter(Boolean).join(' · ')}
        />
        <ListRow icon={Ticket} label={event.cost || t('event.free')} />
        {isAdded && <ListRow icon={CalendarCheck} label={t('calendar.added')} />}
        {!isAdded && isActive && (
          <ListRow icon={CalendarPlus} label={t('calendar.add')} onPress={addEntry} />
        )}
        <ListRow
          icon={Navigation}
          label={t('event.directions')}
          description={post.locMode === 'approx' ? t('event.approximateDirections') : undefined}
          onPress={() => openUrl(getDirectionsUrl(getDisplayPoint(post)))}
        />
      </RowGroup>
      {isDenied && (
        <Notice
          icon={CalendarOff}
          tone="warning"
          message={t('calendar.denied')}
          action={{ label: t('common:openSettings'), onPress: openSystemSettings }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
