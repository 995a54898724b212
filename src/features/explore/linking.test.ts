import { exploreLinking } from './linking';

it('parses the centre that it wrote', () => {
  const center = { lat: -16.8, lng: 179.995 };

  expect(exploreLinking.parse.center(exploreLinking.stringify.center(center))).toEqual(center);
});

it.each(['', 'here', '48.2', '91,0', '0,181'])('ignores the invalid centre "%s"', (text) => {
  expect(exploreLinking.parse.center(text)).toBeUndefined();
});
