// Fits a marker's outline to the edges of the ink by iteratively reweighted least squares.
import { PROBE_COUNT } from './markerShapes';
import { findOutlineEdges } from './outlineEdges';

// Residual, in samples, at which an edge counts half towards the quality of a fit.
const QUALITY_TOLERANCE = 0.35;

// An edge with less than this fraction of the mean drop counts less: it is probably another ink's.
const FULL_DROP_FRACTION = 0.6;

// Added to the diagonal of the normal equations, so that a parameter without edges stays put.
const DAMPING = 0.1;

// Limit of the stretch, as a fraction of the radius. A perspective correction leaves an aspect
// ratio up to about 20% off; two overlapping markers are usually longer.
const MAX_STRETCH = 0.09;

function computeResidual({ column, row, radius, deformation }, { probe, position }) {
  return (
    position -
    column * probe.normalX -
    row * probe.normalY -
    radius * probe.radiusGain -
    deformation * probe.deformationGain
  );
}

/** Sums the normal equations in x (column), y (row), r (radius), d (deformation) and e (residual). */
function sumNormalEquations(outline, edges, meanDrop, tolerance) {
  const { column, row, radius, deformation } = outline;
  const residualScale = 1 / (2 * tolerance * tolerance);
  let [xx, yy, rr, dd] = [DAMPING, DAMPING, DAMPING, DAMPING];
  let [xy, xr, yr, xe, ye, re, de] = [0, 0, 0, 0, 0, 0, 0];
  for (let index = 0; index < edges.length; index++) {
    const { probe, position, drop } = edges[index];
    const { normalX: x, normalY: y, radiusGain: r, deformationGain: d } = probe;
    const residual = position - column * x - row * y - radius * r - deformation * d;
    const root =
      (drop < meanDrop ? drop / meanDrop : 1) / (1 + residual * residual * residualScale);
    const weight = root * root;
    const weightedResidual = weight * residual;
    xx += weight * x * x;
    xy += weight * x * y;
    xr += weight * x * r;
    yy += weight * y * y;
    yr += weight * y * r;
    rr += weight * r * r;
    dd += weight * d * d;
    xe += weightedResidual * x;
    ye += weightedResidual * y;
    re += weightedResidual * r;
    de += weightedResidual * d;
  }
  return { xx, xy, xr, yy, yr, rr, dd, xe, ye, re, de };
}

function applyLeastSquaresStep(outline, { xx, xy, xr, yy, yr, rr, dd, xe, ye, re, de }) {
  // The radius is eliminated, which leaves two equations for the centre. By the symmetry of the
  // shapes, the deformation is nearly independent of both.
  const radiusFreedom = outline.isSizeFixed ? 0 : 1 / rr;
  const reducedXx = xx - xr * xr * radiusFreedom;
  const reducedXy = xy - xr * yr * radiusFreedom;
  const reducedYy = yy - yr * yr * radiusFreedom;
  const reducedXe = xe - xr * re * radiusFreedom;
  const reducedYe = ye - yr * re * radiusFreedom;
  const determinant = reducedXx * reducedYy - reducedXy * reducedXy;
  const deltaX = (reducedYy * reducedXe - reducedXy * reducedYe) / determinant;
  const deltaY = (reducedXx * reducedYe - reducedXy * reducedXe) / determinant;
  outline.column += deltaX;
  outline.row += deltaY;
  if (!outline.isSizeFixed) {
    outline.radius += (re - xr * deltaX - yr * deltaY) * radiusFreedom;
    const limit = outline.shape.isCross ? Infinity : MAX_STRETCH * outline.radius;
    outline.deformation = Math.max(-limit, Math.min(limit, outline.deformation + de / dd));
  }
}

function measureQuality(outline, edges, meanDrop) {
  const fullDrop = FULL_DROP_FRACTION * meanDrop;
  let support = 0;
  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index];
    const error = computeResidual(outline, edge) / QUALITY_TOLERANCE;
    support += (edge.drop < fullDrop ? edge.drop / fullDrop : 1) / (1 + error * error);
  }
  return support / PROBE_COUNT;
}

/**
 * Returns `initial` moved onto the edges near it, with one step for each of `tolerances`: the
 * residual, in samples, beyond which an edge is an outlier. With `isSizeFixed`, only the centre
 * moves. The result has its `edges`, and a `quality`: the fraction of it that lies on an edge.
 */
export function fitOutline(initial, tolerances) {
  const { patch, shape, column, row, radius, deformation, isSizeFixed = false } = initial;
  const edges = findOutlineEdges(initial);
  const meanDrop = edges.reduce((sum, edge) => sum + edge.drop, 0) / edges.length;
  const outline = {
    patch,
    shape,
    column,
    row,
    radius,
    deformation,
    isSizeFixed,
    edges,
    quality: 0,
  };
  tolerances.forEach(tolerance =>
    applyLeastSquaresStep(outline, sumNormalEquations(outline, edges, meanDrop, tolerance)),
  );
  outline.quality = measureQuality(outline, edges, meanDrop);
  return outline;
}
