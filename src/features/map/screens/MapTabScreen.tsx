import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import type { TabRoutes } from '@/core/routes';
import {
  LocationGate,
  LocationNotice,
  usePositionReader,
  useSearchRadius,
} from '@/features/location';

import { MapSearchBar } from '../components/MapSearchBar';
import { PostMap } from '../components/PostMap';
import { useCreatePost } from '../hooks/useCreatePost';

export function MapTabScreen({ route }: StaticScreenProps<TabRoutes['Map']>) {
  const navigation = useNavigation();
  const { radiusKm } = useSearchRadius();
  const readPosition = usePositionReader();
  const createPost = useCreatePost();
  return (
    <LocationGate>
      {(center) => (
        <PostMap
          center={center}
          radiusKm={radiusKm}
          focusPoint={route.params?.focusPoint}
          header={<MapSearchBar />}
          notice={<LocationNotice />}
          onExplore={(target) => navigation.navigate('Explore', target)}
          onCreatePost={createPost}
          onRecenter={() => void readPosition()}
        />
      )}
    </LocationGate>
  );
}
