import fc from 'fast-check';
import { axisValuesArbitrary } from '../../../test/support/arbitraries';
import { computeTicks } from './ticks';

const SPACE = { length: 300, minSpacing: 56, characterWidth: 7 };

const listLabels = (scale, min, max) =>
  computeTicks(scale, { min, max }, SPACE).map(tick => tick.label);

test.each([
  ['linear', 0, 1, '0 0.2 0.4 0.6 0.8 1'],
  ['linear', 0, 4e-9, '0 1e-9 2e-9 3e-9 4e-9'],
  ['linear', 0, 4e12, '0 1e12 2e12 3e12 4e12'],
  ['linear', 1990, 2030, '1990 2000 2010 2020 2030'],
  ['log10', 0.01, 100, '0.01 0.1 1 10 100'],
  ['log10', 1e-9, 1e9, '1e-9 1e-6 1e-3 1e0 1e3 1e6 1e9'],
  ['log10', 1, 20, '1 2 5 10 20'],
])('%s from %d to %d has the ticks %s', (scale, min, max, expected) => {
  expect(listLabels(scale, min, max).join(' ')).toBe(expected);
});

test('any range has at least two ticks, all labelled differently', () => {
  fc.assert(
    fc.property(axisValuesArbitrary, ({ scale, v1, v2 }) => {
      const labels = listLabels(scale, Math.min(v1, v2), Math.max(v1, v2));
      expect(new Set(labels).size).toBe(Math.max(2, labels.length));
    }),
  );
});
