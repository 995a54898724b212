import { buildMarker } from '@test/builders/map';

import { measureLabels } from './markerMetrics';

const getLines = (label) => measureLabels(buildMarker({ label }))[0].lines;

it('keeps a short label on one line', () => {
  expect(getLines('Gas leak')).toEqual(['Gas leak']);
});

it('balances a longer label over two lines', () => {
  expect(getLines('Best pastries in the town')).toEqual(['Best pastries', 'in the town']);
});

it('shows only the first sentence', () => {
  expect(getLines('Gas leak on Abbey Street. Stay away.')).toEqual(['Gas leak on', 'Abbey Street']);
});

it('does not end a sentence at an abbreviation', () => {
  expect(getLines("Meet us all at St. Anne's").join(' ')).toBe("Meet us all at St. Anne's");
});

it('treats a line break as a space', () => {
  expect(getLines('Gas\n\nleak')).toEqual(['Gas leak']);
});

it('breaks text without spaces between code points', () => {
  expect(getLines('😀'.repeat(12))).toEqual(['😀'.repeat(8), '😀'.repeat(4)]);
});
