import { choosePrintedForm } from './choosePrintedForm';
import { MODELS } from './models';

const COEFFICIENT_NAMES = ['a', 'b', 'c', 'd'];
const MIN_FIXED_MAGNITUDE = 1e-3;

function formatCoefficient(value, digitCount) {
  const isTiny = value !== 0 && Math.abs(value) < MIN_FIXED_MAGNITUDE;
  return (isTiny ? value.toExponential(digitCount - 1) : value.toPrecision(digitCount)).replace(
    'e+',
    'e',
  );
}

/** Returns " + term" or " - term", for a term that may start with a minus sign. */
const formatAddend = term => (term.startsWith('-') ? ` - ${term.slice(1)}` : ` + ${term}`);

function formatRightSide({ usesLogX, usesLogY }, coefficientTexts, origin) {
  const [a, b] = coefficientTexts;
  const shiftedVariable = usesLogX ? `(x/${origin})` : `(x${formatAddend(String(-origin))})`;
  const variable = origin === undefined ? 'x' : shiftedVariable;
  if (usesLogY) {
    return usesLogX ? `${a}*${variable}^(${b})` : `${a}*exp(${b}*${variable})`;
  }
  if (usesLogX) {
    return `${a}${formatAddend(b)}*ln${origin === undefined ? '(x)' : variable}`;
  }
  const factorsByPower = ['', `*${variable}`, `*${variable}^2`, `*${variable}^3`];
  const [firstTerm, ...otherTerms] = coefficientTexts.map(
    (text, index) => text + factorsByPower[coefficientTexts.length - 1 - index],
  );
  return firstTerm + otherTerms.map(formatAddend).join('');
}

/** Returns { text, coefficients }: the equation in plain ASCII, and its { name, text } values. */
export function formatEquation(fit) {
  const { coefficients, origin, digitCount } = choosePrintedForm(fit);
  const texts = coefficients.map(value => formatCoefficient(value, digitCount));
  return {
    text: `y = ${formatRightSide(MODELS[fit.model], texts, origin)}`,
    coefficients: texts.map((text, index) => ({ name: COEFFICIENT_NAMES[index], text })),
  };
}
