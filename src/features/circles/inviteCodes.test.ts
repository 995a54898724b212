import { generateInviteCode, parseInviteCode } from './inviteCodes';

it('generates 8 characters without look-alikes', () => {
  const inviteCodes = Array.from({ length: 200 }, generateInviteCode);

  expect(inviteCodes.filter((code) => !/^[2-9A-HJKMNP-Z]{8}$/.test(code))).toEqual([]);
});

it.each([
  'K7MQ2XWP',
  'k7mq-2xwp',
  ' K7MQ 2XWP\n',
  'K7MQ\u20132XWP',
  'Ｋ７ＭＱ２ＸＷＰ',
  'hereabouts://join/K7MQ2XWP',
  'Join “ABCD2345” on Hereabouts with the code K7MQ-2XWP, or open hereabouts://join/K7MQ2XWP',
])('reads the code in %j', (text) => {
  expect(parseInviteCode(text)).toBe('K7MQ2XWP');
});

it.each(['', 'K7MQ2XW', 'K7MQ2XWPP', 'K7MQ2XW0'])('finds no code in %j', (text) => {
  expect(parseInviteCode(text)).toBeNull();
});
