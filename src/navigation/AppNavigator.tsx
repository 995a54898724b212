import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { useAppTheme, type AppTheme } from '@/core/theme';
import { authScreens } from '@/features/auth';
import { businessScreens } from '@/features/business';
import { chatScreens } from '@/features/chat';
import { circlesScreens } from '@/features/circles';
import { composeScreens } from '@/features/compose';
import { exploreScreens } from '@/features/explore';
import { moderationScreens } from '@/features/moderation';
import { notificationsScreens } from '@/features/notifications';
import { postsScreens } from '@/features/posts';
import { settingsScreens } from '@/features/settings';

import { RootLayout } from './RootLayout';
import { TabNavigator } from './TabNavigator';

const StackNavigator = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  layout: ({ children }) => <RootLayout>{children}</RootLayout>,
  // iOS 26 goes back on a swipe anywhere by default, which competes with sliders and maps.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  screens: {
    Tabs: TabNavigator,
    ...authScreens,
    ...businessScreens,
    ...chatScreens,
    ...circlesScreens,
    ...composeScreens,
    ...exploreScreens,
    ...moderationScreens,
    ...notificationsScreens,
    ...postsScreens,
    ...settingsScreens,
  },
});

const Navigation = createStaticNavigation(StackNavigator);

const LINKING = {
  enabled: true,
  prefixes: ['hereabouts://'],
  // Puts the tabs under a linked screen, so that Back has somewhere to go.
  config: { initialRouteName: 'Tabs' as const },
};

const DOCUMENT_TITLE = { formatter: () => 'Hereabouts' };

function toNavigationTheme({ scheme, colors }: AppTheme): Theme {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function AppNavigator() {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  return <Navigation theme={navigationTheme} linking={LINKING} documentTitle={DOCUMENT_TITLE} />;
}
