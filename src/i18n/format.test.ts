import { RequestError } from '@/core/network';

import { describeError } from './describeError';
import { formatClockTime, formatDuration, formatMeters } from './format';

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

it("formats in the device's time zone if the system does not list the given one", () => {
  const date = '2027-07-10T18:00:00Z';

  expect(formatClockTime(date, 'Europe/Unlisted')).toBe(formatClockTime(date));
});
