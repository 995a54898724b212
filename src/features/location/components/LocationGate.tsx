import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Button, Screen, TabHeader } from '@/components/ui';
import type { GeoPoint } from '@/core/geo';
import { spacing, useAppTheme } from '@/core/theme';
import { AccountButton } from '@/features/auth';

import { useForegroundPosition } from '../hooks/usePositionReader';
import { useViewerArea } from '../hooks/useViewerArea';
import { AreaOptions } from './AreaOptions';
import { LocationIntroduction } from './LocationIntroduction';
import { PlaceSearch } from './PlaceSearch';

interface LocationGateProps {
  children: ReactNode | ((center: GeoPoint) => ReactNode);
}

/** Renders `children` once the viewer has an area, and until then a screen that obtains one. */
export function LocationGate({ children }: LocationGateProps) {
  const { center, status } = useViewerArea();
  const [hasSkippedPosition, setHasSkippedPosition] = useState(false);
  useForegroundPosition();

  if (center) return typeof children === 'function' ? children(center) : children;
  if (hasSkippedPosition) return <AreaChooser />;
  const skipPosition = () => setHasSkippedPosition(true);
  if (status === 'locating') return <LocatingView onSkip={skipPosition} />;
  if (status === 'unasked') return <LocationIntroduction onSkip={skipPosition} />;
  return <AreaChooser />;
}

function LocatingView({ onSkip }: { onSkip: () => void }) {
  const { t } = useTranslation('location');
  const { colors } = useAppTheme();
  return (
    <Screen>
      <View
        accessible
        role="progressbar"
        aria-label={t('options.locating')}
        style={styles.progress}
      >
        <ActivityIndicator size="large" color={colors.accent} aria-hidden />
        <AppText color="textMuted">{t('options.locating')}</AppText>
      </View>
      <View style={styles.actions}>
        <Button label={t('options.search')} variant="ghost" compact onPress={onSkip} />
      </View>
    </Screen>
  );
}

function AreaChooser() {
  const { t } = useTranslation('location');
  return (
    <Screen>
      <TabHeader
        title={t('chooser.title')}
        subtitle={t('chooser.subtitle')}
        trailing={<AccountButton />}
      />
      <PlaceSearch>
        <AreaOptions />
      </PlaceSearch>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
