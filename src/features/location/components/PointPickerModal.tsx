import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, IconButton, Overlay } from '@/components/ui';
import { getDistanceMeters, type GeoPoint } from '@/core/geo';
import { createThemedStyles, spacing, useAppTheme } from '@/core/theme';
import { formatMeters } from '@/i18n';
import { useAdapters } from '@/platform';

import { usePointPicker } from '../hooks/usePointPicker';
import { PickerPin } from './PickerPin';
import { PlaceSearchButton } from './PlaceSearchButton';
import { PlaceSearchOverlay } from './PlaceSearchOverlay';

interface PointPickerProps {
  title: string;
  /** Defaults to the centre of the viewer's area. */
  initialPoint?: GeoPoint | null;
  /** Draws an area of this radius around the pin. */
  radiusMeters?: number;
  /** Draws a zone, and refuses a point outside it. */
  boundary?: { center: GeoPoint; radiusMeters: number };
  /** `placeName` is set if the pin stands on a search result. The caller closes the picker. */
  onConfirm: (point: GeoPoint, placeName: string | null) => void;
  onClose: () => void;
}

/** A full-screen map that the user moves under a pin. */
export function PointPickerModal({ visible, ...props }: PointPickerProps & { visible: boolean }) {
  if (!visible) return null;
  return (
    <Overlay label={props.title} onRequestClose={props.onClose}>
      <PointPicker {...props} />
    </Overlay>
  );
}

function PointPicker({
  title,
  initialPoint,
  radiusMeters,
  boundary,
  onConfirm,
  onClose,
}: PointPickerProps) {
  const { t } = useTranslation(['location', 'common']);
  const styles = useStyles();
  const { colors, scheme } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { MapSurface } = useAdapters();
  const { selection, isMoving, moveToPlace, moveToPosition, mapProps } =
    usePointPicker(initialPoint);
  const [isSearching, setIsSearching] = useState(false);

  useEffect(() => Keyboard.dismiss(), []);

  const excessMeters = boundary
    ? getDistanceMeters(boundary.center, selection.point) - boundary.radiusMeters
    : 0;
  const isOutside = excessMeters > 0;
  const outline = { strokeColor: colors.accent, isDashed: true };
  const circles = [
    ...(boundary ? [{ id: 'boundary', ...boundary, ...outline }] : []),
    ...(radiusMeters && !isMoving
      ? [{ id: 'area', center: selection.point, radiusMeters, ...outline }]
      : []),
  ];

  return (
    <View style={styles.picker}>
      <View style={styles.mapArea}>
        <MapSurface
          {...mapProps}
          colorScheme={scheme}
          circles={circles}
          style={StyleSheet.absoluteFill}
        />
        <PickerPin isLifted={isMoving} />
        <View style={[styles.topBar, { top: insets.top + spacing.sm }]}>
          <IconButton icon={X} label={t('common:close')} variant="elevated" onPress={onClose} />
          <PlaceSearchButton placeName={selection.name} onPress={() => setIsSearching(true)} />
        </View>
        <IconButton
          icon={LocateFixed}
          label={t('useMyLocation')}
          variant="elevated"
          onPress={() => void moveToPosition()}
          style={styles.locateButton}
        />
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color={isOutside ? 'danger' : 'textMuted'} aria-live="polite">
          {isOutside
            ? t('picker.outside', { distance: formatMeters(excessMeters) })
            : t('picker.hint')}
        </AppText>
        <Button
          label={t('picker.confirm')}
          disabled={isOutside || isMoving}
          onPress={() => onConfirm(selection.point, selection.name)}
          style={styles.confirmButton}
        />
      </View>
      {isSearching && (
        <PlaceSearchOverlay
          origin={selection.point}
          onSelect={moveToPlace}
          onClose={() => setIsSearching(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  picker: { flex: 1, backgroundColor: colors.background },
  mapArea: { flex: 1 },
  topBar: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  locateButton: { position: 'absolute', end: spacing.lg, bottom: spacing.lg },
  panel: {
    gap: spacing.xs,
    padding: spacing.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  confirmButton: { marginTop: spacing.md },
}));
