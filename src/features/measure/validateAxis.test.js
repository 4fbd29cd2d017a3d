import { TEST_IMAGE_SIZE, buildAxes } from '../../../test/support/projectBuilders';
import { isAxisValid, validateAxis } from './validateAxis';

const validateX = x => validateAxis(buildAxes({ x }).x, TEST_IMAGE_SIZE);

test('X anchors 20 px apart are valid', () => {
  expect(validateX({ p2: { px: 120, py: 600 } }).positions).toBeNull();
});

test('only the horizontal distance of X anchors counts', () => {
  expect(validateX({ p2: { px: 119.9, py: 100 } }).positions).toMatch(/20 px apart horizontally/);
});

test('only the vertical distance of Y anchors counts', () => {
  const { y } = buildAxes({ y: { p2: { px: 500, py: 590 } } });

  expect(validateAxis(y, TEST_IMAGE_SIZE).positions).toMatch(/20 px apart vertically/);
});

test('equal values are refused', () => {
  expect(validateX({ v2: 0 }).v2).toMatch(/must differ/);
});

test.each([0, -1])('a log axis refuses %d', v1 => {
  expect(validateX({ scale: 'log10', v1 }).v1).toBe('Log scale needs positive values');
});

test.each([
  { v1: -1e308, v2: 1e308 },
  { scale: 'log10', v1: 1, v2: 1e300 },
])('a range that overflows within the image is refused: %j', x => {
  expect(validateX(x).v2).toMatch(/too large/);
});

test('an axis with a missing value is not valid', () => {
  expect(isAxisValid(buildAxes({ x: { v2: null } }).x, TEST_IMAGE_SIZE)).toBe(false);
});
