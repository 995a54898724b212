import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CountBadge, Icon, Touchable } from '@/components/ui';
import type { TabRoutes } from '@/core/routes';
import { createThemedStyles, iconSizes, spacing } from '@/core/theme';
import { useUnreadMessageCount } from '@/features/chat';

const TABS = {
  Map: { icon: MapIcon, labelKey: 'tabs.map' },
  Nearby: { icon: List, labelKey: 'tabs.nearby' },
  Messages: { icon: MessageCircle, labelKey: 'tabs.messages' },
  Circles: { icon: Users, labelKey: 'tabs.circles' },
} as const satisfies Record<keyof TabRoutes, unknown>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadMessageCount = useUnreadMessageCount();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, 0) }]}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabRoutes];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        const selectTab = () => {
          // Lists listen for this event to scroll to the top.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View>
              <Icon icon={icon} size={iconSizes.navigation} color={color} />
              {route.name === 'Messages' && (
                <CountBadge count={unreadMessageCount} style={styles.badge} />
              )}
            </View>
            <AppText
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  badge: { position: 'absolute', top: -6, left: 14 },
}));
