// The one number formatter of the readout, the table, the clipboard and the file.

export const DEFAULT_DECIMALS = 4;
export const MAX_CHOSEN_DECIMALS = 10;

// By default, rounding moves a value by at most this fraction of the span between its anchors.
const ROUNDING_TOLERANCE = 0.0005;

// 17 significant digits identify any double.
const MAX_EXPONENT_DECIMALS = 16;

// From this magnitude on, four fixed decimals would be digits that a double does not hold.
const MAX_FIXED_MAGNITUDE = 1e11;

/** Returns the fewest decimals whose rounding error is at most `maxError`. */
function countDecimals(maxError) {
  // The offset keeps a bound that is exactly a power of ten from rounding up.
  return Math.max(0, Math.ceil(Math.log10(0.5 / maxError) - 1e-9));
}

function countRequiredDecimals(axis, { min }, magnitude) {
  if (axis.scale === 'log10') {
    const spanDecades = Math.abs(Math.log10(axis.v2) - Math.log10(axis.v1));
    const maxRelativeError = -Math.expm1(-ROUNDING_TOLERANCE * spanDecades * Math.LN10);
    return {
      fixed: countDecimals(maxRelativeError * min),
      exponent: countDecimals(maxRelativeError),
    };
  }
  const maxError = ROUNDING_TOLERANCE * Math.abs(axis.v2 - axis.v1);
  return {
    fixed: countDecimals(maxError),
    exponent: countDecimals(maxError / 10 ** Math.floor(Math.log10(magnitude))),
  };
}

function chooseNotation(axis, extent) {
  const magnitude = Math.max(Math.abs(extent.min), Math.abs(extent.max));
  const required = countRequiredDecimals(axis, extent, magnitude);
  const exponentDecimals = Math.min(required.exponent, MAX_EXPONENT_DECIMALS);
  const isFixed =
    magnitude < MAX_FIXED_MAGNITUDE &&
    required.fixed <= Math.max(DEFAULT_DECIMALS, exponentDecimals);
  return isFixed
    ? { notation: 'fixed', requiredDecimals: required.fixed }
    : { notation: 'exponent', requiredDecimals: exponentDecimals };
}

/**
 * Returns { x, y }, each a column's { notation, decimals }. `extents` holds the { min, max } of each
 * column, anchors included. `decimals` is raised as far as the data needs unless the user chose it.
 */
export function chooseColumnFormats({ axes, extents, decimals, hasChosenDecimals }) {
  const x = chooseNotation(axes.x, extents.x);
  const y = chooseNotation(axes.y, extents.y);
  const decimalCount = hasChosenDecimals
    ? decimals
    : Math.max(decimals, x.requiredDecimals, y.requiredDecimals);
  return {
    x: { notation: x.notation, decimals: decimalCount },
    y: { notation: y.notation, decimals: decimalCount },
  };
}

export function formatNumber(value, { notation, decimals, decimalMark = '.' }) {
  const text = notation === 'exponent' ? value.toExponential(decimals) : value.toFixed(decimals);
  const isNegativeZero = text[0] === '-' && Number(text) === 0;
  return (isNegativeZero ? text.slice(1) : text).replace('.', decimalMark);
}
