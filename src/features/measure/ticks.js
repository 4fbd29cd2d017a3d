import { scaleLinear } from 'd3-scale';

// Tick labels outside this range of magnitudes take exponent form.
const MIN_PLAIN_MAGNITUDE = 1e-3;
const MAX_PLAIN_MAGNITUDE = 1e6;

// Enough to tell any two ticks apart, and few enough to hide binary rounding.
const LABEL_PRECISION = 14;
const LABEL_GAP_CHARACTERS = 2;
const MIN_TICK_COUNT = 4;

function listLogTickValues(min, max, tickCount) {
  const firstExponent = Math.floor(Math.log10(min));
  const exponents = Array.from(
    { length: Math.ceil(Math.log10(max)) - firstExponent + 1 },
    (_, index) => firstExponent + index,
  );
  const listMultiples = (factors, exponentStep) =>
    exponents
      .filter(exponent => exponent % exponentStep === 0)
      .flatMap(exponent => factors.map(factor => Number(`${factor}e${exponent}`)))
      .filter(value => value >= min && value <= max);

  const decadeCount = listMultiples([1], 1).length;
  if (decadeCount >= 3) {
    return listMultiples([1], Math.ceil(decadeCount / (tickCount + 2)));
  }
  const subdivisions = listMultiples([1, 2, 5], 1);
  return subdivisions.length >= 3 ? subdivisions : listLinearTickValues(min, max, tickCount);
}

function listLinearTickValues(min, max, tickCount) {
  return scaleLinear().domain([min, max]).ticks(tickCount);
}

function labelTicks(values) {
  const usesExponent = values
    .map(Math.abs)
    .some(size => size >= MAX_PLAIN_MAGNITUDE || (size > 0 && size < MIN_PLAIN_MAGNITUDE));
  return values.map(value => {
    const rounded = Number(value.toPrecision(LABEL_PRECISION));
    const label = usesExponent && rounded !== 0 ? rounded.toExponential() : String(rounded);
    return { value, label: label.replace('+', '') };
  });
}

/**
 * Returns round ticks { value, label } between `min` and `max`, for an axis `length` long on screen.
 * They are roughly `minSpacing` apart, or more if labels of `characterWidth` a character need it.
 */
export function computeTicks(scale, { min, max }, { length, minSpacing, characterWidth }) {
  const listValues = scale === 'log10' ? listLogTickValues : listLinearTickValues;
  const measureLabel = ({ label }) => (label.length + LABEL_GAP_CHARACTERS) * characterWidth;
  const fitsAxisLength = ticks => ticks.length * Math.max(0, ...ticks.map(measureLabel)) <= length;

  const maxTickCount = Math.max(MIN_TICK_COUNT, Math.round(length / minSpacing));
  const candidates = Array.from({ length: maxTickCount }, (_, index) =>
    labelTicks(listValues(min, max, maxTickCount - index)),
  ).filter(ticks => ticks.length >= 2);
  return candidates.find(fitsAxisLength) ?? candidates.pop() ?? [];
}
