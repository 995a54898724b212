import { getEventTimeRange } from './eventTimeRange';

const getMarchMidnight = (day) => new Date(2027, 2, day).toISOString();
const getMarchEvening = (day) => new Date(2027, 2, day, 22).getTime();

it('sets no range for any time', () => {
  expect(getEventTimeRange('any', getMarchEvening(24))).toEqual({});
});

it('spans the local day for today', () => {
  expect(getEventTimeRange('today', getMarchEvening(28))).toEqual({
    eventsFrom: getMarchMidnight(28),
    eventsUntil: getMarchMidnight(29),
  });
});

it.each([
  ['Monday', 22],
  ['Saturday', 27],
  ['Sunday', 28],
])("spans this week's Saturday and Sunday on a %s", (_weekday, day) => {
  expect(getEventTimeRange('weekend', getMarchEvening(day))).toEqual({
    eventsFrom: getMarchMidnight(27),
    eventsUntil: getMarchMidnight(29),
  });
});
