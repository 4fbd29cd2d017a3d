import { MODELS, evaluateForm } from './models';

const MIN_DIGIT_COUNT = 4;
const MAX_DIGIT_COUNT = 17;

// An equation that needs more digits than this reads better in the (x − x₀) form.
const MAX_PLAIN_DIGIT_COUNT = 8;

// Half the promised 0.1% of the y range, which leaves room for the error between samples.
const TOLERANCE = 0.0005;
const SAMPLE_INTERVAL_COUNT = 32;

/** Returns `form` rounded to the fewest digits that pass `isAccurate`, or null if none do. */
function roundForm(form, isAccurate) {
  for (let digitCount = MIN_DIGIT_COUNT; digitCount <= MAX_DIGIT_COUNT; digitCount++) {
    const coefficients = form.coefficients.map(value => Number(value.toPrecision(digitCount)));
    const rounded = { ...form, coefficients, digitCount };
    if (isAccurate(rounded)) {
      return rounded;
    }
  }
  return null;
}

/** Returns { coefficients, origin, digitCount }: a short form of `fit` that reproduces its curve. */
export function choosePrintedForm(fit) {
  const { min, max } = fit.xRange;
  const xs = Array.from(
    { length: SAMPLE_INTERVAL_COUNT + 1 },
    (_, index) => min + ((max - min) * index) / SAMPLE_INTERVAL_COUNT,
  );
  const ys = xs.map(fit.evaluate);
  const maxError = TOLERANCE * (Math.max(...ys) - Math.min(...ys) || Math.abs(ys[0]));
  const isAccurate = form =>
    xs.every(
      (x, index) => Math.abs(evaluateForm(MODELS[fit.model], form, x) - ys[index]) <= maxError,
    );

  const plain = roundForm({ coefficients: fit.coefficients }, isAccurate);
  const centered = roundForm(fit.centeredForm, isAccurate);
  return plain && plain.digitCount <= Math.max(MAX_PLAIN_DIGIT_COUNT, centered.digitCount)
    ? plain
    : centered;
}
