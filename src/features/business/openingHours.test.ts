import { formatClockTime } from '@/i18n';

import { describeOpenStatus, hasOverlap } from './openingHours';

const timeZone = 'Europe/Madrid';
const FRIDAY_15H = Date.parse('2027-03-12T15:00:00+01:00');

function describeOnFriday(isOpen: boolean, changesAt: string | null) {
  return describeOpenStatus({ openStatus: { isOpen, changesAt }, timeZone }, FRIDAY_15H);
}

describe('describeOpenStatus', () => {
  it.each([
    [false, '2027-03-12T18:00:00+01:00', 'Closed · Opens at'],
    [false, '2027-03-13T00:30:00+01:00', 'Closed · Opens Saturday at'],
    [false, '2027-03-19T07:00:00+01:00', 'Closed · Opens next Friday at'],
    [true, '2027-03-13T02:00:00+01:00', 'Open until'],
    [true, '2027-03-14T06:00:00+01:00', 'Open until Sunday at'],
  ])('words isOpen=%s with a change at %s', (isOpen, changesAt, expectedPrefix) => {
    const time = formatClockTime(changesAt, timeZone);

    expect(describeOnFriday(isOpen, changesAt)).toBe(`${expectedPrefix} ${time}`);
  });

  it('says that a business with no change is open 24 hours', () => {
    expect(describeOnFriday(true, null)).toBe('Open 24 hours');
  });

  it('withholds a cached status whose change has passed', () => {
    expect(describeOnFriday(true, '2027-03-12T13:00:00+01:00')).toBeNull();
  });
});

describe('hasOverlap', () => {
  it.each([
    ['07:00', '13:00', '13:00', '18:00', false],
    ['18:00', '02:00', '07:00', '13:00', false],
    ['07:00', '13:00', '12:00', '18:00', true],
    ['18:00', '02:00', '22:00', '23:00', true],
  ])('compares %s-%s with %s-%s', (firstOpen, firstClose, secondOpen, secondClose, expected) => {
    const intervals = [
      { open: firstOpen, close: firstClose },
      { open: secondOpen, close: secondClose },
    ];

    expect(hasOverlap(intervals)).toBe(expected);
  });
});
