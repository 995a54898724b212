import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useGuestRadiusStore } from '@/core/guestRadius';
import { buildMe } from '@test/builders/account';
import { getRequestBodies, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { useSearchRadius } from './useSearchRadius';

function RadiusScreen() {
  const { radiusKm, setRadiusKm } = useSearchRadius();
  return <Text onPress={() => setRadiusKm(5)}>{`${radiusKm} km`}</Text>;
}

it("stores a guest's radius on the device", async () => {
  await renderScreen(RadiusScreen);

  fireEvent.press(screen.getByText('2 km'));

  expect(screen.getByText('5 km')).toBeOnTheScreen();
  const storedValue = await AsyncStorage.getItem(useGuestRadiusStore.persist.getOptions().name);
  expect(JSON.parse(storedValue).state).toEqual({ radiusKm: 5 });
});

it("saves a member's radius in the account", async () => {
  mockApi.onPatch('/me').reply(200, buildMe({ radiusKm: 5 }));
  await renderScreen(RadiusScreen, { viewer: buildMe({ radiusKm: 3 }) });

  fireEvent.press(await screen.findByText('3 km'));

  expect(await screen.findByText('5 km')).toBeOnTheScreen();
  await waitFor(() => expect(getRequestBodies('patch', '/me')).toEqual([{ radiusKm: 5 }]));
});
