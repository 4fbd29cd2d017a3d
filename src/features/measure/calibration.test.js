import fc from 'fast-check';
import { axisValuesArbitrary } from '../../../test/support/arbitraries';
import { buildAxes } from '../../../test/support/projectBuilders';
import { createAxisMapping, toDataPoint } from './calibration';

test('a log axis interpolates in decades', () => {
  const axes = buildAxes({ y: { scale: 'log10', v1: 1e-3, p2: { px: 100, py: 0 }, v2: 1 } });

  expect(toDataPoint(axes, { px: 0, py: 400 }).y).toBeCloseTo(0.01, 14);
});

test('a reversed axis decreases to the right', () => {
  expect(toDataPoint(buildAxes({ x: { v1: 10, v2: 0 } }), { px: 200, py: 0 }).x).toBe(8);
});

test('the position of an anchor along its grid line has no effect', () => {
  expect(toDataPoint(buildAxes({ x: { p2: { px: 600, py: 150 } } }), { px: 350, py: 400 }).x).toBe(
    5,
  );
});

test.each([
  [99.4, true],
  [99.6, false],
  [600.4, false],
  [600.6, true],
])('px %d is out of range: %s, with X1 right of X2', (pixel, expected) => {
  const { x } = buildAxes({ x: { p1: { px: 600, py: 0 }, p2: { px: 100, py: 0 } } });

  expect(createAxisMapping(x).isOutOfRange(pixel)).toBe(expected);
});

test('toPixel inverts toValue', () => {
  fc.assert(
    fc.property(axisValuesArbitrary, fc.integer({ min: 0, max: 1000 }), (x, pixel) => {
      const { toPixel, toValue } = createAxisMapping(buildAxes({ x }).x);
      expect(toPixel(toValue(pixel))).toBeCloseTo(pixel, 1);
    }),
  );
});
