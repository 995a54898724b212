import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Icon, Touchable } from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/core/theme';
import { AccountButton } from '@/features/auth';
import { InboxButton } from '@/features/notifications';

const BAR_HEIGHT = 48;

export function MapSearchBar() {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.row, { marginTop: insets.top + spacing.sm }]}>
      <View style={styles.bar}>
        <Touchable onPress={() => navigation.navigate('Explore')} style={styles.search}>
          <Icon icon={Search} color="textMuted" />
          <AppText
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.placeholder}
          >
            {t('search')}
          </AppText>
        </Touchable>
        <AccountButton />
      </View>
      <InboxButton />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
  },
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceElevated,
    boxShadow: shadows.floating,
  },
  search: {
    flex: 1,
    minHeight: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xxs,
    paddingLeft: spacing.lg,
  },
  placeholder: { flex: 1 },
}));
