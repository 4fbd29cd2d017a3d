import { computeSum, findMaxBy } from '../statistics';
import { convertCornerToPoint } from './corner';
import { listSides, measureLength } from './segment';

function isClockwise(corners) {
  const sides = listSides(corners.map(convertCornerToPoint));
  return computeSum(sides.map(({ start, end }) => start[0] * end[1] - end[0] * start[1])) >= 0;
}

/** Returns how nearly the sides run right, down, left and up: 4 for an upright rectangle. */
function scoreUprightness(corners) {
  const [top, right, bottom, left] = listSides(corners.map(convertCornerToPoint)).map(side => {
    const length = measureLength(side) || 1;
    return { x: (side.end[0] - side.start[0]) / length, y: (side.end[1] - side.start[1]) / length };
  });
  return top.x + right.y - bottom.x - left.y;
}

/**
 * Returns the same quadrilateral indexed clockwise from its top left. Adjacent corners stay
 * adjacent, so a crossed shape stays crossed.
 */
export function orderCorners(corners) {
  const clockwise = isClockwise(corners) ? corners : [...corners].reverse();
  const rotations = clockwise.map((_, index) => [
    ...clockwise.slice(index),
    ...clockwise.slice(0, index),
  ]);
  return findMaxBy(rotations, scoreUprightness);
}
