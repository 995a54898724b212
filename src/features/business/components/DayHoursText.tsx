import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui';

import { describeDayHours, type OpeningInterval } from '../openingHours';

interface DayHoursTextProps {
  intervals: OpeningInterval[];
  isEmphasized?: boolean;
}

export function DayHoursText({ intervals, isEmphasized }: DayHoursTextProps) {
  return (
    <AppText
      variant={isEmphasized ? 'bodyStrong' : 'body'}
      color={isEmphasized ? 'text' : 'textMuted'}
      style={styles.text}
    >
      {describeDayHours(intervals).join('\n')}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { maxWidth: '62%', textAlign: 'right' } });
