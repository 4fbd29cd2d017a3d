// 3 × 3 homogeneous matrices, as row-major arrays of nine numbers. Coordinates are plain scalars
// and [x, y] pairs here; callers give the result the property names of its coordinate space.

export const IDENTITY_MATRIX = [1, 0, 0, 0, 1, 0, 0, 0, 1];

export const toRadians = angleDeg => (angleDeg * Math.PI) / 180;
export const toDegrees = angleRad => (angleRad * 180) / Math.PI;

export function createTranslation(deltaX, deltaY) {
  return [1, 0, deltaX, 0, 1, deltaY, 0, 0, 1];
}

export function createScaling(scaleX, scaleY = scaleX) {
  return [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1];
}

/** Rotation about the origin, clockwise when y points down. Multiples of 90° are exact. */
export function createRotation(angleDeg) {
  const roundIfRightAngle = value => (angleDeg % 90 === 0 ? Math.round(value) : value);
  const cosine = roundIfRightAngle(Math.cos(toRadians(angleDeg)));
  const sine = roundIfRightAngle(Math.sin(toRadians(angleDeg)));
  return [cosine, -sine, 0, sine, cosine, 0, 0, 0, 1];
}

function multiplyMatrices(left, right) {
  const product = [];
  for (let row = 0; row < 3; row++) {
    for (let column = 0; column < 3; column++) {
      product.push(
        left[3 * row] * right[column] +
          left[3 * row + 1] * right[3 + column] +
          left[3 * row + 2] * right[6 + column],
      );
    }
  }
  return product;
}

/** Returns the matrix that applies `matrices` in argument order. */
export function composeMatrices(...matrices) {
  return matrices.reduce((composed, matrix) => multiplyMatrices(matrix, composed));
}

export function invertMatrix([a, b, c, d, e, f, g, h, i]) {
  const adjugate = [
    ...[e * i - f * h, c * h - b * i, b * f - c * e],
    ...[f * g - d * i, a * i - c * g, c * d - a * f],
    ...[d * h - e * g, b * g - a * h, a * e - b * d],
  ];
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  if (determinant === 0 || !Number.isFinite(determinant)) {
    throw new RangeError(`matrix is not invertible: determinant is ${determinant}`);
  }
  return adjugate.map(value => value / determinant);
}

/** Returns the transformed point as [x, y]. */
export function applyMatrix(matrix, x, y) {
  const weight = matrix[6] * x + matrix[7] * y + matrix[8];
  return [
    (matrix[0] * x + matrix[1] * y + matrix[2]) / weight,
    (matrix[3] * x + matrix[4] * y + matrix[5]) / weight,
  ];
}

/**
 * Returns the homography that maps (0, 0), (1, 0), (1, 1) and (0, 1) to the four [x, y] vertices of
 * a convex quadrilateral.
 */
export function createSquareToQuad([[x0, y0], [x1, y1], [x2, y2], [x3, y3]]) {
  const skewX = x0 - x1 + x2 - x3;
  const skewY = y0 - y1 + y2 - y3;
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const g = (skewX * (y3 - y2) - (x3 - x2) * skewY) / determinant;
  const h = ((x1 - x2) * skewY - skewX * (y1 - y2)) / determinant;
  return [
    ...[x1 - x0 + g * x1, x3 - x0 + h * x3, x0],
    ...[y1 - y0 + g * y1, y3 - y0 + h * y3, y0],
    ...[g, h, 1],
  ];
}
