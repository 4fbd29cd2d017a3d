export const STEPS = {
  source: 1,
  crop: 2,
  align: 3,
  fineCrop: 4,
  axes: 5,
  titles: 6,
  digitize: 7,
  labels: 8,
  results: 9,
};

/** The title of step n is at index n − 1. */
export const STEP_TITLES = [
  'Source',
  'Crop',
  'Align',
  'Fine crop',
  'Axes',
  'Axis titles',
  'Digitize',
  'Series labels',
  'Results',
];
