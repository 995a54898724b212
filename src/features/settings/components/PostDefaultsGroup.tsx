import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, RowGroup, SegmentedControl, SwitchRow } from '@/components/ui';
import { spacing } from '@/core/theme';
import { useUpdateViewer } from '@/features/auth';
import type { Me } from '@/services/me';

export function PostDefaultsGroup({ viewer }: { viewer: Me }) {
  const { t } = useTranslation('settings');
  const { mutate: updateViewer } = useUpdateViewer();
  // An exact point can identify an anonymous author.
  const setAnonymous = (defaultAnonymous: boolean) =>
    updateViewer({ defaultAnonymous, ...(defaultAnonymous && { defaultLocMode: 'approx' }) });
  return (
    <RowGroup title={t('defaults.title')} footer={t('defaults.footer')}>
      <SwitchRow
        icon={EyeOff}
        label={t('defaults.anonymous')}
        description={t('defaults.anonymousHint')}
        value={viewer.defaultAnonymous}
        onValueChange={setAnonymous}
      />
      <View style={styles.location}>
        <AppText variant="bodyMedium" aria-hidden>
          {t('defaults.location')}
        </AppText>
        <SegmentedControl
          label={t('defaults.location')}
          options={[
            { value: 'exact', label: t('defaults.exact'), icon: MapPin },
            { value: 'approx', label: t('defaults.approx'), icon: Shield },
          ]}
          value={viewer.defaultLocMode}
          onChange={(defaultLocMode) => updateViewer({ defaultLocMode })}
        />
        <AppText variant="meta" color="textMuted">
          {t(`defaults.${viewer.defaultLocMode}Hint`)}
        </AppText>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  location: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
