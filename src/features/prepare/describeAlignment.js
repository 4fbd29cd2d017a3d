/** Formats the size of an angle with one decimal, or two if one would show a turn as "0.0°". */
function formatAngleSize(angleDeg) {
  const size = Math.abs(angleDeg);
  return `${size.toFixed(size > 0 && size < 0.05 ? 2 : 1)}°`;
}

export function formatAngle(angleDeg) {
  return `${angleDeg < 0 ? '−' : ''}${formatAngleSize(angleDeg)}`;
}

/** `searchOutcome` is 'searching', 'found', 'notFound', or null after a manual change. */
export function describeAlignment({ corners, rotationDeg }, searchOutcome) {
  if (searchOutcome === 'searching') {
    return 'Looking for the axes…';
  }
  if (searchOutcome === 'notFound') {
    return 'No clear axes found';
  }
  if (corners) {
    return 'Perspective corrected';
  }
  if (rotationDeg !== 0) {
    return `Straightened by ${formatAngleSize(rotationDeg)}`;
  }
  return searchOutcome === 'found' ? 'Already straight' : 'Not straightened';
}
