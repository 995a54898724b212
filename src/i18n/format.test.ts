import { RequestError } from '@/core/network';

import { describeError } from './describeError';
import { formatDuration, formatMeters } from './format';

it.each([
  [3, '10 m'],
  [184, '180 m'],
  [996, '1 km'],
  [1540, '1.5 km'],
])('formats %d meters as %s', (meters, expected) => {
  expect(formatMeters(meters)).toBe(expected);
});

it.each([
  [45, '45 s'],
  [3_590, '1 h'],
  [86_399, '24 h'],
  [259_200, '3 days'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds * 1000)).toBe(expected);
});

it('names the wait time of a rate limit', () => {
  const error = new RequestError({ code: 'rate_limited', message: '', retryAfterSeconds: 720 });

  expect(describeError(error)).toContain('12 min');
});

it('never shows the technical message of an unknown error code', () => {
  const error = new RequestError({ code: 'future_code', message: 'Constraint failed.' });

  expect(describeError(error)).toBe('Something went wrong. Please try again.');
});
