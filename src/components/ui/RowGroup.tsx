import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/core/theme';

import { AppText } from './AppText';

interface RowGroupProps {
  title?: string;
  footer?: string;
  /** For a group that sits on `surface` instead of `background`. */
  muted?: boolean;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function RowGroup({ title, footer, muted, children }: RowGroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {!!title && (
        <AppText variant="metaStrong" color="textMuted" role="heading">
          {title}
        </AppText>
      )}
      <View style={[styles.rows, muted ? styles.muted : styles.raised]}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={styles.divider} />}
              {row}
            </Fragment>
          ))}
      </View>
      {!!footer && (
        <AppText variant="meta" color="textMuted">
          {footer}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  group: { gap: spacing.sm },
  rows: { borderRadius: radii.card },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.card },
  muted: { backgroundColor: colors.surfaceMuted },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
