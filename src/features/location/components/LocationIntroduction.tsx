import EyeOff from 'lucide-react-native/icons/eye-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Button, Icon, Screen } from '@/components/ui';
import { spacing } from '@/core/theme';

import { usePositionReader } from '../hooks/usePositionReader';
import { NeighbourhoodIllustration } from './NeighbourhoodIllustration';

const ASSURANCES = [
  { icon: ShieldCheck, textKey: 'introduction.foregroundOnly' },
  { icon: EyeOff, textKey: 'introduction.private' },
] as const;

/** Explains why the app reads the position, before the system asks for permission. */
export function LocationIntroduction({ onSkip }: { onSkip: () => void }) {
  const { t } = useTranslation('location');
  const readPosition = usePositionReader();

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <NeighbourhoodIllustration />
        <AppText variant="largeTitle" role="heading" maxFontSizeMultiplier={1.4}>
          {t('introduction.title')}
        </AppText>
        <AppText color="textMuted">{t('introduction.message')}</AppText>
        {ASSURANCES.map(({ icon, textKey }) => (
          <View key={textKey} style={styles.assurance}>
            <Icon icon={icon} color="accent" />
            <AppText variant="bodyMedium" style={styles.assuranceText}>
              {t(textKey)}
            </AppText>
          </View>
        ))}
      </ScrollView>
      <View style={styles.actions}>
        <Button label={t('useMyLocation')} icon={LocateFixed} onPress={() => void readPosition()} />
        <Button label={t('introduction.skip')} variant="ghost" compact onPress={onSkip} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  assurance: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  assuranceText: { flex: 1 },
  actions: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
