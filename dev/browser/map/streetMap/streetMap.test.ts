import { generateCountrysideCell } from './countryside';
import { generateTown } from './town';

const countKind = (features, kind) =>
  features.filter(({ properties }) => properties.kind === kind).length;

it('generates the same town on every run', () => {
  expect(JSON.stringify(generateTown())).toBe(JSON.stringify(generateTown()));
});

it('fills the town with side streets', () => {
  expect(countKind(generateTown(), 'minor')).toBeGreaterThan(1000);
});

it('generates a named village far from the town', () => {
  expect(countKind(generateCountrysideCell(-4000, -3000), 'district-label')).toBe(1);
});
