// Options for `buildSampleProject`.
import { EMPTY_ANCHORS } from '../../../src/features/workspace/project';

const LONG_TEXT =
  'Normalised photoluminescence intensity of annealed samples, measured after 400 h';

export const UNCALIBRATED = { x: EMPTY_ANCHORS, y: EMPTY_ANCHORS, series: [] };

/** The longest names, 20 series, a reversed axis, extreme magnitudes and points out of range. */
export const EXTREME = {
  name: LONG_TEXT,
  x: { title: LONG_TEXT.slice(0, 60), unit: 'arbitrary units / cm', v1: 4e12, v2: 1e12 },
  y: { title: LONG_TEXT.slice(0, 60), unit: 'µA', scale: 'log10', v1: 1e-12, v2: 1e-7 },
  series: Array.from({ length: 20 }, (_, index) => ({
    label: `${index + 1} ${LONG_TEXT}`.slice(0, 40),
    values: [0.9, 1.5, 2, 2.5, 3, 3.5].map(x => [x * 1e12, 10 ** (index / 6 + x / 2 - 12)]),
  })),
};

export const LISTED = [
  { ...EXTREME, step: 8 },
  { ...UNCALIBRATED, name: 'Stress and strain', step: 5 },
  { name: 'Pump curve, fig. 3', step: 7, series: [{}] },
  {},
];
