import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { DirectThreadsScreen, useDirectMessagesEnabled } from '@/features/chat';
import { CirclesTabScreen } from '@/features/circles';
import { MapTabScreen } from '@/features/map';
import { NearbyScreen } from '@/features/nearby';

import { TabBar } from './TabBar';

export const TabNavigator = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Map: { screen: MapTabScreen, linking: '' },
    Nearby: { screen: NearbyScreen, linking: 'nearby' },
    Messages: { screen: DirectThreadsScreen, linking: 'messages', if: useDirectMessagesEnabled },
    Circles: { screen: CirclesTabScreen, linking: 'circles' },
  },
});
