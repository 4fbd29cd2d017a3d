import { CORNER_ERRORS, validateCorners } from './validateCorners';

const TOP_LEFT = { sx: 140, sy: 100 };
const TOP_RIGHT = { sx: 860, sy: 100 };
const BOTTOM_RIGHT = { sx: 900, sy: 600 };
const BOTTOM_LEFT = { sx: 100, sy: 600 };

test('a convex clockwise quadrilateral is valid', () => {
  expect(validateCorners([TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT])).toBeNull();
});

test.each([
  ['crossed', [TOP_LEFT, TOP_RIGHT, BOTTOM_LEFT, BOTTOM_RIGHT]],
  ['mirrored', [TOP_LEFT, BOTTOM_LEFT, BOTTOM_RIGHT, TOP_RIGHT]],
  ['concave', [TOP_LEFT, TOP_RIGHT, { sx: 350, sy: 250 }, BOTTOM_LEFT]],
  ['collinear', [TOP_LEFT, TOP_RIGHT, { sx: 485, sy: 355 }, BOTTOM_LEFT]],
  ['tooClose', [TOP_LEFT, TOP_LEFT, BOTTOM_RIGHT, BOTTOM_LEFT]],
])('a shape is refused with the reason "%s"', (reason, corners) => {
  expect(validateCorners(corners)).toBe(CORNER_ERRORS[reason]);
});

test('a wide, flat shape that crosses itself is refused as crossed', () => {
  const corners = [TOP_LEFT, TOP_RIGHT, { sx: 140, sy: 200 }, { sx: 860, sy: 200 }];
  expect(validateCorners(corners)).toBe(CORNER_ERRORS.crossed);
});
