import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { Screen } from '@/components/ui';
import type { StackRoutes } from '@/core/routes';
import { PlaceSearch } from '@/features/location';

import { ExploredArea } from '../components/ExploredArea';
import { toExploreTarget, type ExploreTarget } from '../target';

export function ExploreScreen({ route }: StaticScreenProps<StackRoutes['Explore']>) {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes, 'Explore'>>();
  const changeTarget = (target: ExploreTarget): void => navigation.replaceParams(target);

  if (route.params?.center) {
    return (
      <ExploredArea {...route.params} center={route.params.center} onChangeTarget={changeTarget} />
    );
  }
  return (
    <Screen>
      <PlaceSearch
        onSelect={(place) => changeTarget(toExploreTarget(place))}
        onBack={() => navigation.goBack()}
      />
    </Screen>
  );
}
