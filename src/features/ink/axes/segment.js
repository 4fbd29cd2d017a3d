// Plane geometry. A point is an [x, y] pair and a segment is { start, end }, two points.
import { toDegrees } from '../../measure/matrix';

export function measureDistance(first, second) {
  return Math.hypot(second[0] - first[0], second[1] - first[1]);
}

export function measureLength({ start, end }) {
  return measureDistance(start, end);
}

/** Returns the direction of the segment, clockwise from the x axis. */
export function measureAngleDeg({ start, end }) {
  return toDegrees(Math.atan2(end[1] - start[1], end[0] - start[0]));
}

/** Returns the clockwise angle of `segment` from the nearer of the horizontal and the vertical. */
export function measureTiltDeg(segment) {
  const angleDeg = measureAngleDeg(segment);
  return angleDeg - 90 * Math.round(angleDeg / 90);
}

/** Returns the clockwise angle of `second` from the perpendicular to `first`, from -90 to 90. */
export function measureSkewDeg(first, second) {
  const skewDeg = measureAngleDeg(second) - measureAngleDeg(first) - 90;
  return skewDeg - 180 * Math.round(skewDeg / 180);
}

/** Returns the point at `fraction` along the segment: 0 is its start and 1 its end. */
export function interpolatePoint({ start, end }, fraction) {
  return [start[0] + fraction * (end[0] - start[0]), start[1] + fraction * (end[1] - start[1])];
}

/** Returns the fraction along the segment of the projection of `point` on its line. */
export function measureFraction({ start, end }, point) {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const dotProduct = (point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY;
  return dotProduct / (deltaX ** 2 + deltaY ** 2);
}

/** Returns the distance of `point` from the segment's line, positive on its clockwise side. */
export function measureOffset({ start, end }, point) {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const crossProduct = deltaX * (point[1] - start[1]) - deltaY * (point[0] - start[0]);
  return crossProduct / Math.hypot(deltaX, deltaY);
}

/** Returns the larger distance of the two endpoints of `other` from the line of `segment`. */
export function measureMaxOffset(segment, other) {
  return Math.max(
    Math.abs(measureOffset(segment, other.start)),
    Math.abs(measureOffset(segment, other.end)),
  );
}

/** Returns the intersection of the lines of two segments that are not parallel. */
export function intersectLines(first, second) {
  const startOffset = measureOffset(second, first.start);
  const endOffset = measureOffset(second, first.end);
  return interpolatePoint(first, startOffset / (startOffset - endOffset));
}

/** Returns the sides of a polygon. Side i runs from vertex i to the next vertex. */
export function listSides(vertices) {
  return vertices.map((start, index) => ({ start, end: vertices[(index + 1) % vertices.length] }));
}
