import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Icon, IconButton, Touchable } from '@/components/ui';
import { createThemedStyles, iconSizes, MIN_TARGET_SIZE, radii, spacing } from '@/core/theme';
import { PlaceSearchButton } from '@/features/location';

export type ExploreView = 'map' | 'list';

interface ExploreBarProps {
  placeName: string;
  view: ExploreView;
  onSearch: () => void;
  onChangeView: (view: ExploreView) => void;
}

export function ExploreBar({ placeName, view, onSearch, onChangeView }: ExploreBarProps) {
  const { t } = useTranslation(['explore', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const otherView = view === 'map' ? 'list' : 'map';

  return (
    <View style={[styles.bar, { marginTop: insets.top + spacing.sm }]}>
      <IconButton
        icon={ChevronLeft}
        label={t('common:back')}
        variant="elevated"
        onPress={() => navigation.goBack()}
      />
      <PlaceSearchButton placeName={placeName} onPress={onSearch} />
      <Touchable
        aria-label={t(`views.${otherView}.action`)}
        onPress={() => onChangeView(otherView)}
        style={styles.viewButton}
      >
        <Icon
          icon={otherView === 'map' ? MapIcon : List}
          size={iconSizes.medium}
          color="textInverse"
        />
        <AppText variant="metaStrong" color="textInverse" maxFontSizeMultiplier={1.2}>
          {t(`views.${otherView}.label`)}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: { flexDirection: 'row', gap: spacing.sm, marginHorizontal: spacing.lg },
  viewButton: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInverse,
    boxShadow: shadows.floating,
  },
}));
