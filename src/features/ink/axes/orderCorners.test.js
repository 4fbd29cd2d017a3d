import fc from 'fast-check';
import { createRotatedFrame } from '../../../../test/support/drawAxes';
import { convertPointToCorner } from './corner';
import { orderCorners } from './orderCorners';
import { CORNER_ERRORS, validateCorners } from './validateCorners';

test('any starting corner and direction gives the corners clockwise from the top left', () => {
  const angles = fc.integer({ min: -44, max: 44 });
  fc.assert(
    fc.property(angles, fc.nat(3), fc.boolean(), (angleDeg, startIndex, isReversed) => {
      const expected = createRotatedFrame(angleDeg).map(convertPointToCorner);
      const shifted = expected.map((_, index) => expected[(startIndex + index) % 4]);
      expect(orderCorners(isReversed ? shifted.reverse() : shifted)).toEqual(expected);
    }),
  );
});

test('a crossed shape stays crossed', () => {
  const [first, second, third, fourth] = createRotatedFrame(5).map(convertPointToCorner);
  expect(validateCorners(orderCorners([first, second, fourth, third]))).toBe(CORNER_ERRORS.crossed);
});

test('four equal corners are returned as they are', () => {
  const corners = Array(4).fill({ sx: 5, sy: 5 });
  expect(orderCorners(corners)).toEqual(corners);
});
