import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import type { ColorToken } from '@/core/theme';

import { GLYPH_INSET, LABEL_END_PADDING, LABEL_GAP } from '../layout/markerMetrics';

interface MarkerTextProps {
  lines: string[];
  color: ColorToken;
  lastLineColor?: ColorToken;
  isAlert: boolean;
}

/** The label beside a marker's glyph. */
export function MarkerText({ lines, color, lastLineColor = color, isAlert }: MarkerTextProps) {
  return (
    <View style={[styles.label, isAlert && styles.alertLabel]}>
      {lines.map((line, index) => (
        <AppText
          key={index}
          variant="captionStrong"
          color={index === lines.length - 1 ? lastLineColor : color}
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.line}
        >
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, marginLeft: LABEL_GAP - GLYPH_INSET, marginRight: LABEL_END_PADDING },
  // An alert's icon has no visible disc, so its text moves closer.
  alertLabel: { marginLeft: -GLYPH_INSET },
  line: { lineHeight: 15 },
});
