// The matrices between source pixels {sx, sy}, aligned pixels {ax, ay} and working pixels {px, py}.
import {
  IDENTITY_MATRIX,
  applyMatrix,
  composeMatrices,
  createRotation,
  createScaling,
  createSquareToQuad,
  createTranslation,
  invertMatrix,
} from './matrix';

export const MIN_CROP_PX = 50;
export const MAX_ROTATION_DEG = 45;

// A 4,096 px square bitmap takes 64 MB, the most that a phone's image view is given.
const MAX_ALIGNED_SIDE_PX = 4096;

// After a perspective correction, the margin kept around the plot area, as a fraction of its size.
// Without a bound, pixels near the horizon would map to an unbounded aligned picture.
const MAX_PERSPECTIVE_MARGIN = 0.4;

/**
 * `crop1`: {x, y, w, h} in whole source pixels. `corners`: the plot area's four {sx, sy} vertices,
 * clockwise from the top left of the source picture. `quarterTurns` and `rotationDeg`: clockwise,
 * applied after the perspective correction. `crop2`: {x, y, w, h} in whole aligned pixels.
 */
export const DEFAULT_GEOMETRY = {
  crop1: null,
  corners: null,
  quarterTurns: 0,
  rotationDeg: 0,
  crop2: null,
};

export function createFullRect({ width, height }) {
  return { x: 0, y: 0, w: width, h: height };
}

/** Returns the vertices of `rect` as [x, y] pairs, clockwise from its top left. */
export function listRectVertices({ x, y, w, h }) {
  return [
    [x, y],
    [x + w, y],
    [x + w, y + h],
    [x, y + h],
  ];
}

/** Returns the smallest rectangle that holds the [x, y] `points`. */
export function computeBoundingRect(points) {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, w: Math.max(...xs) - x, h: Math.max(...ys) - y };
}

function computeBounds(matrix, rect) {
  return computeBoundingRect(listRectVertices(rect).map(([x, y]) => applyMatrix(matrix, x, y)));
}

export function intersectRects(first, second) {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const right = Math.min(first.x + first.w, second.x + second.w);
  const bottom = Math.min(first.y + first.h, second.y + second.h);
  return { x, y, w: right - x, h: bottom - y };
}

/** Maps `corners` to an upright rectangle, and bounds the part of `sourceClip` that is kept. */
function computePerspective(corners, sourceClip) {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const measureSide = (from, to) => Math.hypot(to.sx - from.sx, to.sy - from.sy);
  // The longer of two opposite sides, so that no part of the plot area loses resolution.
  const width = Math.max(measureSide(topLeft, topRight), measureSide(bottomLeft, bottomRight));
  const height = Math.max(measureSide(topLeft, bottomLeft), measureSide(topRight, bottomRight));
  const quadToSquare = invertMatrix(createSquareToQuad(corners.map(({ sx, sy }) => [sx, sy])));
  const matrix = composeMatrices(quadToSquare, createScaling(width, height));

  const marginBounds = {
    x: -MAX_PERSPECTIVE_MARGIN * width,
    y: -MAX_PERSPECTIVE_MARGIN * height,
    w: (1 + 2 * MAX_PERSPECTIVE_MARGIN) * width,
    h: (1 + 2 * MAX_PERSPECTIVE_MARGIN) * height,
  };
  const crossesHorizon = listRectVertices(sourceClip).some(
    ([sx, sy]) => matrix[6] * sx + matrix[7] * sy + matrix[8] <= 0,
  );
  const bounds = crossesHorizon
    ? marginBounds
    : intersectRects(marginBounds, computeBounds(matrix, sourceClip));
  return { matrix, bounds };
}

/**
 * Returns the projection of the source picture after step 3: `matrix` maps source pixels to aligned
 * pixels, `width` and `height` are the aligned size, and `sourceClip` is the source region drawn.
 */
export function computeAlignedProjection(sourceSize, geometry) {
  const sourceClip = geometry.crop1 ?? createFullRect(sourceSize);
  const perspective = geometry.corners
    ? computePerspective(geometry.corners, sourceClip)
    : { matrix: IDENTITY_MATRIX, bounds: sourceClip };
  const rotation = createRotation(90 * geometry.quarterTurns + geometry.rotationDeg);
  const bounds = computeBounds(rotation, perspective.bounds);
  const scale = Math.min(1, MAX_ALIGNED_SIDE_PX / Math.max(bounds.w, bounds.h));
  return {
    matrix: composeMatrices(
      perspective.matrix,
      rotation,
      createTranslation(-bounds.x, -bounds.y),
      createScaling(scale),
    ),
    width: Math.round(bounds.w * scale),
    height: Math.round(bounds.h * scale),
    sourceClip,
  };
}

/** Like `computeAlignedProjection`, after step 4: `matrix` maps source pixels to working pixels. */
export function computeWorkingProjection(sourceSize, geometry) {
  const aligned = computeAlignedProjection(sourceSize, geometry);
  const crop = geometry.crop2 ?? createFullRect(aligned);
  return {
    matrix: composeMatrices(aligned.matrix, createTranslation(-crop.x, -crop.y)),
    width: crop.w,
    height: crop.h,
    sourceClip: aligned.sourceClip,
  };
}

/** Returns the matrix from the working pixels of `fromGeometry` to those of `toGeometry`. */
export function computeTransferMatrix(sourceSize, fromGeometry, toGeometry) {
  return composeMatrices(
    invertMatrix(computeWorkingProjection(sourceSize, fromGeometry).matrix),
    computeWorkingProjection(sourceSize, toGeometry).matrix,
  );
}
