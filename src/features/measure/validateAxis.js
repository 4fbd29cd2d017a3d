import { createAxisMapping, getAxisPixel } from './calibration';

const MIN_ANCHOR_DISTANCE_PX = 20;

function isAxisComplete({ p1, v1, p2, v2 }) {
  return [p1, v1, p2, v2].every(field => field !== null);
}

function validatePositions(axis) {
  if (!axis.p1 || !axis.p2) {
    return null;
  }
  const distancePx = Math.abs(getAxisPixel(axis, axis.p2) - getAxisPixel(axis, axis.p1));
  if (distancePx >= MIN_ANCHOR_DISTANCE_PX) {
    return null;
  }
  return axis.kind === 'x'
    ? `X1 and X2 must be at least ${MIN_ANCHOR_DISTANCE_PX} px apart horizontally`
    : `Y1 and Y2 must be at least ${MIN_ANCHOR_DISTANCE_PX} px apart vertically`;
}

function validateValue(scale, value) {
  return scale === 'log10' && value !== null && value <= 0
    ? 'Log scale needs positive values'
    : null;
}

/** True if a pixel of the picture would map to a value that a double cannot represent. */
function hasOverflow(axis, workingSize) {
  const { toValue } = createAxisMapping(axis);
  const edgeValues = [0, axis.kind === 'x' ? workingSize.width : workingSize.height].map(toValue);
  return edgeValues.some(value => !Number.isFinite(value) || validateValue(axis.scale, value));
}

/** Returns { v1, v2, positions }, each a message or null. A field that is still null has no error. */
export function validateAxis(axis, workingSize) {
  const errors = {
    v1: validateValue(axis.scale, axis.v1),
    v2: validateValue(axis.scale, axis.v2),
    positions: validatePositions(axis),
  };
  if (errors.v1 || errors.v2) {
    return errors;
  }
  if (axis.v1 !== null && axis.v1 === axis.v2) {
    const letter = axis.kind.toUpperCase();
    return { ...errors, v2: `The values at ${letter}1 and ${letter}2 must differ` };
  }
  if (isAxisComplete(axis) && !errors.positions && hasOverflow(axis, workingSize)) {
    return { ...errors, v2: 'This range is too large for anchors so close together' };
  }
  return errors;
}

export function isAxisValid(axis, workingSize) {
  return isAxisComplete(axis) && !Object.values(validateAxis(axis, workingSize)).some(Boolean);
}
