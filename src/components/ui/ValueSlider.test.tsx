import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ValueSlider } from './ValueSlider';

/** With the 24-point thumb, the three values lie at x = 12, 112 and 212. */
const SLIDER_WIDTH = 224;

async function renderSlider(value = 1) {
  const handlers = { onPreview: jest.fn(), onChange: jest.fn() };
  render(
    <ValueSlider label="Radius" values={[1, 2, 10]} value={value} valueText="" {...handlers} />,
  );
  await act(async () =>
    fireEvent(screen.getByRole('adjustable'), 'layout', {
      nativeEvent: { layout: { width: SLIDER_WIDTH } },
    }),
  );
  return handlers;
}

function dragThrough(positions, endState = State.END) {
  const moves = [0, ...positions].map((x) => ({ state: State.ACTIVE, x }));
  act(() =>
    fireGestureHandler(getByGestureTestId('slider-drag'), [
      ...moves,
      { state: endState, x: positions.at(-1) },
    ]),
  );
}

it('previews the nearest value at each step of a drag', async () => {
  const { onPreview } = await renderSlider();

  dragThrough([100, 190]);

  expect(onPreview.mock.calls).toEqual([[2], [10]]);
});

it('commits once when a drag ends beyond the track', async () => {
  const { onChange } = await renderSlider();

  dragThrough([100, 400]);

  expect(onChange.mock.calls).toEqual([[10]]);
});

it('returns to the value when a drag is cancelled', async () => {
  const { onChange } = await renderSlider();

  dragThrough([190], State.CANCELLED);

  expect(onChange.mock.calls).toEqual([[1]]);
});

it.each([
  ['increment', 2, 10],
  ['decrement', 2, 1],
  ['increment', 10, 10],
])("answers a screen reader's %s at %d with %d", async (actionName, value, expectedValue) => {
  const { onChange } = await renderSlider(value);

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
