// Every model is a polynomial in u, where u is x or ln x, fitted to y or to ln y.
//
// A form of a fitted curve is { coefficients, origin }. Without an origin it is the model's usual
// equation. With one, x is replaced by (x − origin), or by (x / origin) under a logarithm or a power.

export const MODELS = {
  linear: { label: 'Linear', degree: 1 },
  poly2: { label: 'Poly2', degree: 2 },
  poly3: { label: 'Poly3', degree: 3 },
  exponential: { label: 'Exponential', degree: 1, usesLogY: true },
  power: { label: 'Power', degree: 1, usesLogX: true, usesLogY: true },
  log: { label: 'Log', degree: 1, usesLogX: true },
};

export function transformInput({ usesLogX }, x, origin) {
  return usesLogX ? Math.log(x / (origin ?? 1)) : x - (origin ?? 0);
}

/** Converts the polynomial in u, highest power first, to the model's coefficients a, b, … */
export function toModelCoefficients({ usesLogX, usesLogY }, polynomial) {
  if (!usesLogX && !usesLogY) {
    return polynomial;
  }
  const [slope, intercept] = polynomial;
  return [usesLogY ? Math.exp(intercept) : intercept, slope];
}

export function evaluateForm(model, { coefficients, origin }, x) {
  const input = transformInput(model, x, origin);
  const [a, b] = coefficients;
  if (model.usesLogY) {
    return a * Math.exp(b * input);
  }
  return model.usesLogX
    ? a + b * input
    : coefficients.reduce((sum, coefficient) => sum * input + coefficient);
}
