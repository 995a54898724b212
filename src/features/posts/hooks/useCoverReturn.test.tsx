import { CommonActions, StackActions } from '@react-navigation/native';
import { act } from '@testing-library/react-native';

import { renderScreen } from '@test/renderScreen';

import { setCoverTransition, useCoverTransition } from '../stores/coverTransition';
import { useCoverReturn } from './useCoverReturn';

function DetailScreen() {
  useCoverReturn('post-1', true);
  return null;
}

async function closeDetail(action) {
  setCoverTransition({
    postId: 'post-1',
    photo: { id: 'photo-1', thumbnailUrl: 'thumbnail.jpg' },
    markerFrame: { x: 0, y: 0, width: 40, height: 40 },
    phase: 'open',
  });
  const { navigation } = await renderScreen(DetailScreen);
  act(() => navigation.dispatch(action));
}

it('returns the cover to its marker on Back', async () => {
  await closeDetail(CommonActions.goBack());

  expect(useCoverTransition.getState()).toMatchObject({ phase: 'closing' });
});

it('shows no cover after a swipe-back', async () => {
  await closeDetail(StackActions.pop());

  expect(useCoverTransition.getState()).toBeNull();
});
