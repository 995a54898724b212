import { fireEvent, screen } from '@testing-library/react-native';

import type { Place } from '@/services/geocoding';

import { buildPage } from './builders/page';
import { mockApi } from './mockApi';

/** Types the name of `place` into the open place search, and selects it. */
export async function searchForPlace(place: Place) {
  mockApi.onGet('/geocode').reply(200, buildPage([place]));
  fireEvent.changeText(await screen.findByRole('searchbox'), place.name);
  fireEvent.press(await screen.findByText(place.name));
}
