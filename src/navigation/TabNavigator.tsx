import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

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
    Circles: { screen: CirclesTabScreen, linking: 'circles' },
  },
});
