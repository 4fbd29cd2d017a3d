// Estimates the perspective of a plot from its two axes. Lines that are parallel to an axis on the
// page meet at a vanishing point on that axis. Its convergence is the axis's length divided by the
// signed distance from the origin to that point: 0 without perspective.
import { applyMatrix, composeMatrices, invertMatrix } from '../../measure/matrix';
import { findMaxBy } from '../statistics';
import { isCorner, isRightAngle } from './axisPairs';
import { findConsensus } from './consensus';
import { findTicks } from './findTicks';
import {
  interpolatePoint,
  intersectLines,
  measureDistance,
  measureFraction,
  measureLength,
} from './segment';
import { estimateTickConvergence } from './tickSpacing';

// Lines that converge faster than this are data, such as a fan of fits through the origin.
const MAX_CONVERGENCE = 0.6;
// A line is evidence if it spans this much of the axis, at this fraction of the other axis from it.
const MIN_SPAN_FRACTION = 0.6;
const MIN_OFFSET_FRACTION = 0.15;
// How far lens and paper may displace the end of a line, as a fraction of the plot.
const LINE_TOLERANCE = 0.003;
// In pixels at the detail scale. Renderers round the positions of ticks to whole pixels.
const TICK_TOLERANCE_PX = 1.2;
// A crisp line has no residual, but its position is not exact.
const MIN_LINE_ERROR_PX = 0.05;
// Of the axis. Its traced ends can fall short of its first and last ticks.
const TICK_SEARCH_MARGIN = 0.05;
// A tick out of place by some fraction of the axis changes the convergence four times as much.
const TICK_ERROR_GAIN = 4;

// In order of how seldom each occurs by chance.
const VOTES = { line: 1, rightAngle: 2, ticks: 2.5, frameSide: 4 };

// Axes at an exact right angle suggest no perspective. The error ranks this below a second line and
// above ticks.
const RIGHT_ANGLE_ESTIMATE = {
  convergence: 0,
  tolerance: 0,
  error: 0.0005,
  voteCount: VOTES.rightAngle,
};

// Opposite sides that differ in length by less than this fraction are parallel.
const MIN_CONVERGENCE = 0.002;

/** Returns the matrix that maps (1, 0) and (0, 1) to the ends of two segments with one start. */
function createBasis({ start: [x, y], end: firstEnd }, { end: secondEnd }) {
  return [firstEnd[0] - x, secondEnd[0] - x, x, firstEnd[1] - y, secondEnd[1] - y, y, 0, 0, 1];
}

/** Returns the segment from `origin` to the farther end of `axis`. */
function createRay(origin, axis) {
  const end = findMaxBy([axis.start, axis.end], point => measureDistance(origin, point));
  return { start: origin, end };
}

function isFrameSide(line, lines) {
  const cornerFractions = lines
    .filter(other => isCorner(line, other))
    .map(other => measureFraction(line, intersectLines(line, other)));
  return Math.min(...cornerFractions) < 0.5 && Math.max(...cornerFractions) > 0.5;
}

function listLineEstimates(lines, { ray, crossRay }) {
  const toBasis = invertMatrix(createBasis(ray, crossRay));
  return lines.flatMap(line => {
    const [startAlong, startAcross] = applyMatrix(toBasis, ...line.start);
    const [endAlong, endAcross] = applyMatrix(toBasis, ...line.end);
    const span = Math.abs(endAlong - startAlong);
    const slope = (endAcross - startAcross) / (endAlong - startAlong);
    const offset = startAcross - slope * startAlong;
    const convergence = -slope / offset;
    if (
      span < MIN_SPAN_FRACTION ||
      Math.abs(offset) < MIN_OFFSET_FRACTION ||
      Math.abs(convergence) > MAX_CONVERGENCE
    ) {
      return [];
    }
    // The frame's far side counts most. Ink beyond it, such as the page's edge, counts for less.
    const leverage = Math.min(1, span) * Math.min(Math.abs(offset), 1 / Math.abs(offset));
    const errorPx = Math.max(line.residualPx, MIN_LINE_ERROR_PX / line.scale);
    return {
      convergence,
      tolerance: LINE_TOLERANCE / leverage,
      error: errorPx / measureLength(crossRay) / leverage,
      voteCount: isFrameSide(line, lines) ? VOTES.frameSide : VOTES.line,
    };
  });
}

function listTickEstimates(bitmap, { axis, ray, crossRay }) {
  const span = {
    start: interpolatePoint(axis, -TICK_SEARCH_MARGIN),
    end: interpolatePoint(axis, 1 + TICK_SEARCH_MARGIN),
  };
  // Ticks lean as the other axis does.
  const toBasis = invertMatrix(createBasis(ray, crossRay));
  const positions = findTicks(bitmap, axis, span)
    .map(tick => applyMatrix(toBasis, ...tick.basePoint)[0])
    .sort((first, second) => first - second);
  const tolerance = TICK_TOLERANCE_PX / axis.scale / measureLength(ray);
  const convergence = estimateTickConvergence(positions, {
    tolerance,
    maxConvergence: MAX_CONVERGENCE,
  });
  const error = TICK_ERROR_GAIN * tolerance;
  return convergence === null
    ? []
    : [{ convergence, tolerance: error, error, voteCount: VOTES.ticks }];
}

/** `estimates` has one list for each axis. A right angle is evidence only if both lists agree. */
function resolveConvergences(axes, estimates) {
  const isParallel = axisEstimates =>
    Math.abs(findConsensus([RIGHT_ANGLE_ESTIMATE, ...axisEstimates])) < MIN_CONVERGENCE;
  return isRightAngle(...axes) && estimates.every(isParallel)
    ? [0, 0]
    : estimates.map(findConsensus);
}

/**
 * Returns { matrix, vanishingPointCount } for the two lines `axes`, or null if the other `lines`
 * and the ticks leave either convergence unknown. `matrix` maps the page to the bitmap: (0, 0) to
 * the intersection of `axes`, and the page's x and y axes to the first and the second of them.
 */
export function estimatePerspective(bitmap, { axes, lines }) {
  const origin = intersectLines(...axes);
  const rays = axes.map(axis => createRay(origin, axis));
  const estimates = axes.map((axis, index) => {
    const context = { axis, ray: rays[index], crossRay: rays[1 - index] };
    return [...listLineEstimates(lines, context), ...listTickEstimates(bitmap, context)];
  });
  const convergences = resolveConvergences(axes, estimates);
  if (convergences.includes(null)) {
    return null;
  }
  const matrix = composeMatrices([1, 0, 0, 0, 1, 0, ...convergences, 1], createBasis(...rays));
  const vanishingPointCount = convergences.filter(
    value => Math.abs(value) >= MIN_CONVERGENCE,
  ).length;
  return { matrix, vanishingPointCount };
}

/** Returns the vertices, in order, of the smallest rectangle on the page that holds `points`. */
export function computeBoundingQuad({ matrix }, points) {
  const toPage = invertMatrix(matrix);
  const pagePoints = points.map(point => applyMatrix(toPage, ...point));
  const xs = pagePoints.map(([x]) => x);
  const ys = pagePoints.map(([, y]) => y);
  return [
    applyMatrix(matrix, Math.min(...xs), Math.min(...ys)),
    applyMatrix(matrix, Math.max(...xs), Math.min(...ys)),
    applyMatrix(matrix, Math.max(...xs), Math.max(...ys)),
    applyMatrix(matrix, Math.min(...xs), Math.max(...ys)),
  ];
}
