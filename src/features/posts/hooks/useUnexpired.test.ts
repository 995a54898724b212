import { act, renderHook } from '@testing-library/react-native';

import { useUnexpired } from './useUnexpired';

const NOW = Date.parse('2030-01-01T12:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

it('leaves out an item that has expired', () => {
  const items = [{ expiresAt: '2030-01-01T11:59:59Z' }];

  expect(renderHook(() => useUnexpired(items)).result.current).toEqual([]);
});

it('drops each item at its own expiry', () => {
  const items = [{ expiresAt: '2030-01-01T12:00:05Z' }, { expiresAt: '2030-06-01T12:00:00Z' }];
  const { result } = renderHook(() => useUnexpired(items));

  act(() => jest.advanceTimersByTime(5_000));

  expect(result.current).toEqual([items[1]]);
});
