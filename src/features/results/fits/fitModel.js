import { fitPolynomial } from './leastSquares';
import { MODELS, evaluateForm, toModelCoefficients, transformInput } from './models';

const MAX_SIGNIFICANT_DIGITS = 17;

function findUnmetRequirement({ degree, usesLogX, usesLogY }, rows) {
  const minCount = degree + 1;
  if (rows.length < minCount) {
    return `Needs at least ${minCount} points`;
  }
  if (usesLogX && rows.some(({ x }) => x <= 0)) {
    return 'Needs every x > 0';
  }
  if (usesLogY && rows.some(({ y }) => y <= 0)) {
    return 'Needs every y > 0';
  }
  if (new Set(rows.map(({ x }) => x)).size < minCount) {
    return `Needs at least ${minCount} different x values`;
  }
  return null;
}

/** Returns the shortest decimal in the middle half of the range, so that it prints exactly. */
function chooseOrigin({ min, max }) {
  const middle = min / 2 + max / 2;
  for (let digitCount = 1; digitCount < MAX_SIGNIFICANT_DIGITS; digitCount++) {
    const origin = Number(middle.toPrecision(digitCount));
    if (Math.abs(origin - middle) <= (max - min) / 4) {
      return origin;
    }
  }
  return middle;
}

/** Given p(u), highest power first, returns the coefficients of p(u − offset). */
function shiftPolynomial(polynomial, offset) {
  const shifted = [...polynomial];
  for (let lastIndex = shifted.length - 1; lastIndex > 0; lastIndex--) {
    for (let index = 1; index <= lastIndex; index++) {
      shifted[index] -= offset * shifted[index - 1];
    }
  }
  return shifted;
}

/** Returns R² in the original units, or null for constant y. */
function computeRSquared(rows, evaluate) {
  const sumOverRows = getTerm => rows.reduce((sum, row) => sum + getTerm(row), 0);
  const offset = rows[0].y;
  const meanDeviation = sumOverRows(({ y }) => y - offset) / rows.length;
  const totalSquares = sumOverRows(({ y }) => (y - offset - meanDeviation) ** 2);
  return totalSquares === 0
    ? null
    : 1 - sumOverRows(({ x, y }) => (y - evaluate(x)) ** 2) / totalSquares;
}

/**
 * Fits the model named `modelName` to `rows` of { x, y }. Returns { refusal } or { model,
 * coefficients, r2, n, centeredForm, xRange, evaluate }.
 */
export function fitModel(modelName, rows) {
  const model = MODELS[modelName];
  const refusal = findUnmetRequirement(model, rows);
  if (refusal) {
    return { refusal };
  }
  const xs = rows.map(({ x }) => x);
  const xRange = { min: Math.min(...xs), max: Math.max(...xs) };
  const origin = chooseOrigin(xRange);
  const polynomial = fitPolynomial(
    xs.map(x => transformInput(model, x, origin)),
    rows.map(({ y }) => (model.usesLogY ? Math.log(y) : y)),
    model.degree,
  );
  const centeredForm = { coefficients: toModelCoefficients(model, polynomial), origin };
  if (!centeredForm.coefficients.every(Number.isFinite)) {
    return { refusal: 'Needs x values that are farther apart' };
  }
  const evaluate = x => evaluateForm(model, centeredForm, x);
  const uncentered = shiftPolynomial(polynomial, transformInput(model, origin));
  return {
    model: modelName,
    coefficients: toModelCoefficients(model, uncentered),
    r2: computeRSquared(rows, evaluate),
    n: rows.length,
    centeredForm,
    xRange,
    evaluate,
  };
}
