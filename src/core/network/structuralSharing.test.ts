import { shareUnchangedData } from './structuralSharing';

const buildItem = (id, text = 'Hello') => ({ id, text, photos: [{ id: `photo-${id}` }] });

it('returns the previous data when nothing changed', () => {
  const previous = { results: [buildItem('a')] };

  expect(shareUnchangedData(previous, { results: [buildItem('a')] })).toBe(previous);
});

it('keeps the identity of an item that moved', () => {
  const previous = [buildItem('a')];

  const shared = shareUnchangedData(previous, [buildItem('b'), buildItem('a')]);

  expect(shared[1]).toBe(previous[0]);
});

it('keeps the unchanged parts of a changed item', () => {
  const previous = [buildItem('a')];

  const shared = shareUnchangedData(previous, [buildItem('a', 'Edited')]);

  expect(shared[0].photos).toBe(previous[0].photos);
});

it.each([
  ['an edit', [buildItem('a')], [buildItem('a', 'Edited')]],
  ['a removal', [buildItem('a'), buildItem('b')], [buildItem('a')]],
  ['a new order', [buildItem('a'), buildItem('b')], [buildItem('b'), buildItem('a')]],
  ['a removed key', { id: 'a', lat: 1 }, { id: 'a' }],
  ['a replaced key', { lat: 1 }, { lng: undefined }],
  ['another date', { time: new Date(1) }, { time: new Date(2) }],
])('returns data equal to the next after %s', (_name, previous, next) => {
  expect(shareUnchangedData(previous, next)).toStrictEqual(next);
});
