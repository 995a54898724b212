import Compass from 'lucide-react-native/icons/compass';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Sheet } from '@/components/ui';
import { spacing } from '@/core/theme';
import { formatMeters } from '@/i18n';

import { HeatDisc } from './HeatSpotMarker';

const DISC_DIAMETER = 46;

interface HeatSpotSheetProps {
  count: number;
  distanceMeters: number;
  onExplore?: () => void;
  onZoomIn: () => void;
  onClose: () => void;
}

export function HeatSpotSheet({
  count,
  distanceMeters,
  onExplore,
  onZoomIn,
  onClose,
}: HeatSpotSheetProps) {
  const { t } = useTranslation('map');
  const closeAndRun = (action: () => void) => () => {
    onClose();
    action();
  };
  return (
    <Sheet visible title={t('heatSpot.title', { count })} onClose={onClose}>
      <View style={styles.summary}>
        <View aria-hidden>
          <HeatDisc count={count} diameter={DISC_DIAMETER} />
        </View>
        <AppText color="textMuted" style={styles.message}>
          {t('heatSpot.message', { distance: formatMeters(distanceMeters) })}
        </AppText>
      </View>
      {onExplore && <Button label={t('explore')} icon={Compass} onPress={closeAndRun(onExplore)} />}
      <Button
        label={t('heatSpot.zoomIn')}
        icon={ZoomIn}
        variant={onExplore ? 'secondary' : 'primary'}
        onPress={closeAndRun(onZoomIn)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  message: { flex: 1 },
});
