// The outlines of the markers that plotting programs draw, centred on the origin, at radius 1.
//
// An outline is a list of probes: a position {x, y} and its outward normal. In a fit, the edge at a
// probe moves outward by `radiusGain` per unit of radius and by `deformationGain` per unit of
// deformation. Deformation is the vertical stretch of a closed shape, or the half-width of a
// cross's strokes. `strokeEnds` are the ends of the straight strokes, with their outward direction.
import { toRadians } from '../../measure/matrix';

export const PROBE_COUNT = 24;

// Blur rounds the corners of a polygon, so probes cover only this fraction of each side.
const PROBED_SIDE_FRACTION = 0.72;

// Probe positions along an arm of a cross, clear of the other arms, as fractions of its length.
const ARM_INNER_FRACTION = 0.6;
const ARM_OUTER_FRACTION = 0.78;

// Vertices are listed clockwise. The diamond is enlarged to about the area of the other shapes.
const SQUARE_VERTICES = listRegularVertices(4, Math.SQRT2, 45);
const DIAMOND_VERTICES = listRegularVertices(4, 1.3, 0);
const TRIANGLE_CIRCUMRADIUS = 2 / Math.sqrt(3);

function listRegularVertices(count, circumradius, firstAngleDeg) {
  return Array.from({ length: count }, (_, index) => {
    const angleRad = toRadians(firstAngleDeg + (360 * index) / count);
    return { x: circumradius * Math.cos(angleRad), y: circumradius * Math.sin(angleRad) };
  });
}

function createProbe(x, y, normalX, normalY, deformationGain) {
  return { x, y, normalX, normalY, radiusGain: x * normalX + y * normalY, deformationGain };
}

function createStrokeEnd(from, to) {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  return { ...to, directionX: (to.x - from.x) / length, directionY: (to.y - from.y) / length };
}

function createCircle() {
  const probes = listRegularVertices(PROBE_COUNT, 1, 180 / PROBE_COUNT).map(({ x, y }) =>
    createProbe(x, y, x, y, y * y - x * x),
  );
  return { name: 'circle', probes, strokeEnds: [], inradius: 1, isCross: false, apexSign: 0 };
}

function listSideProbes(from, to, count, isPivoting) {
  const { directionX, directionY } = createStrokeEnd(from, to);
  const [normalX, normalY] = [directionY, -directionX];
  return Array.from({ length: count }, (_, index) => {
    const fraction = PROBED_SIDE_FRACTION * (index / (count - 1) - 0.5);
    const [offsetX, offsetY] = [fraction * (to.x - from.x), fraction * (to.y - from.y)];
    const [x, y] = [(from.x + to.x) / 2 + offsetX, (from.y + to.y) / 2 + offsetY];
    const stretchGain = isPivoting
      ? offsetY * normalY - offsetX * normalX
      : y * normalY - x * normalX;
    return createProbe(x, y, normalX, normalY, stretchGain);
  });
}

/** `apexSign` is the sign of y at a triangle's apex, and 0 for other polygons. */
function createPolygon(name, vertices, apexSign = 0) {
  const sides = vertices.map((vertex, index) => [vertex, vertices[(index + 1) % vertices.length]]);
  // A triangle's centre and radius already place all three sides, so a stretch only pivots them.
  const isPivoting = sides.length === 3;
  const probes = sides.flatMap(([from, to]) =>
    listSideProbes(from, to, PROBE_COUNT / sides.length, isPivoting),
  );
  const strokeEnds = sides.flatMap(([from, to]) => [
    createStrokeEnd(from, to),
    createStrokeEnd(to, from),
  ]);
  return { name, probes, strokeEnds, inradius: probes[0].radiusGain, isCross: false, apexSign };
}

function listArmProbes({ x, y, directionX, directionY }) {
  const createSideProbe = (fraction, side) =>
    createProbe(fraction * x, fraction * y, side * directionY, -side * directionX, 1);
  const tipProbe = createProbe(x, y, directionX, directionY, 0);
  // The tip counts twice: it is all that tells a cross from two lines that cross.
  return [
    createSideProbe(ARM_INNER_FRACTION, 1),
    createSideProbe(ARM_OUTER_FRACTION, 1),
    tipProbe,
    tipProbe,
    createSideProbe(ARM_OUTER_FRACTION, -1),
    createSideProbe(ARM_INNER_FRACTION, -1),
  ];
}

function createCross(name, tips) {
  const strokeEnds = tips.map(tip => createStrokeEnd({ x: 0, y: 0 }, tip));
  const probes = strokeEnds.flatMap(listArmProbes);
  return { name, probes, strokeEnds, inradius: 0, isCross: true, apexSign: 0 };
}

export const MARKER_SHAPES = [
  createCircle(),
  createPolygon('square', SQUARE_VERTICES),
  createPolygon('diamond', DIAMOND_VERTICES),
  createPolygon('triangleUp', listRegularVertices(3, TRIANGLE_CIRCUMRADIUS, -90), -1),
  createPolygon('triangleDown', listRegularVertices(3, TRIANGLE_CIRCUMRADIUS, 90), 1),
  createCross('plus', listRegularVertices(4, 1, 0)),
  createCross('cross', SQUARE_VERTICES),
];
