import { exploreLinking } from './linking';
import { ExploreScreen } from './screens/ExploreScreen';

export const exploreScreens = {
  Explore: { screen: ExploreScreen, linking: exploreLinking },
};
