import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

import { AppText } from '@/components/ui';
import type { GeoPoint } from '@/core/geo';
import { gradients, useAppTheme } from '@/core/theme';
import { formatNumber } from '@/i18n';
import { useAdapters, type SurfaceMarkerProps } from '@/platform';

const GLOW_RATIO = 1.9;
const OUTLINE_WIDTH = 2;

export function HeatDisc({ count, diameter }: { count: number; diameter: number }) {
  const { colors } = useAppTheme();
  const id = useId().replace(/\W/g, '');
  const size = Math.round(diameter * GLOW_RATIO);
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={`glow${id}`}>
            <Stop offset={0.4} stopColor={colors.brand} stopOpacity={0.42} />
            <Stop offset={0.7} stopColor={colors.brand} stopOpacity={0.14} />
            <Stop offset={1} stopColor={colors.brand} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`fill${id}`} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0.1} stopColor={gradients.heat[0]} />
            <Stop offset={0.9} stopColor={gradients.heat[1]} />
          </LinearGradient>
        </Defs>
        <Circle cx="50%" cy="50%" r={size / 2} fill={`url(#glow${id})`} />
        <Circle
          cx="50%"
          cy="50%"
          r={(diameter - OUTLINE_WIDTH) / 2}
          fill={`url(#fill${id})`}
          stroke={colors.onSolid}
          strokeWidth={OUTLINE_WIDTH}
        />
      </Svg>
      <AppText variant="bodyStrong" color="onBright" allowFontScaling={false} style={styles.count}>
        {formatNumber(count)}
      </AppText>
    </View>
  );
}

interface HeatSpotMarkerProps extends Pick<SurfaceMarkerProps, 'zIndex' | 'onPress'> {
  point: GeoPoint;
  count: number;
  diameter: number;
}

export function HeatSpotMarker({ count, diameter, ...markerProps }: HeatSpotMarkerProps) {
  const { t } = useTranslation('map');
  const { MapSurface } = useAdapters();
  const size = Math.round(diameter * GLOW_RATIO);
  return (
    <MapSurface.Marker
      {...markerProps}
      width={size}
      height={size}
      accessibilityLabel={t('heatSpot.title', { count })}
    >
      <HeatDisc count={count} diameter={diameter} />
    </MapSurface.Marker>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
  count: { fontWeight: '700' },
});
