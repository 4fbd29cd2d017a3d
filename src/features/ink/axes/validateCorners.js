import { MIN_CROP_PX } from '../../measure/geometry';
import { convertCornerToPoint } from './corner';
import { listSides, measureLength, measureOffset, measureSkewDeg } from './segment';

// A corner further than this from a right angle leaves too little resolution to read values.
const MAX_SKEW_DEG = 70;

export const CORNER_ERRORS = {
  tooClose: 'Two corners are too close together. Put one on each corner of the plot area.',
  collinear: 'Three corners are almost in a line. Put one on each corner of the plot area.',
  crossed: 'The sides cross each other. Place the corners in order around the plot area.',
  concave: 'One corner points inward. Move it out to the corner of the plot area.',
  mirrored: 'These corners would mirror the picture. Place them clockwise from the top left.',
};

/** Returns null if the four {sx, sy} `corners` can be stored in a geometry, or else the reason. */
export function validateCorners(corners) {
  const sides = listSides(corners.map(convertCornerToPoint));
  if (!sides.every(side => measureLength(side) >= MIN_CROP_PX)) {
    return CORNER_ERRORS.tooClose;
  }
  const turns = sides.map((side, index) => {
    const nextSide = sides[(index + 1) % sides.length];
    return {
      isClockwise: measureOffset(side, nextSide.end) > 0,
      skewDeg: Math.abs(measureSkewDeg(side, nextSide)),
    };
  });
  const clockwiseCount = turns.filter(turn => turn.isClockwise).length;
  if (clockwiseCount === 2) {
    return CORNER_ERRORS.crossed;
  }
  if (clockwiseCount % 2 === 1) {
    return CORNER_ERRORS.concave;
  }
  if (turns.some(turn => turn.skewDeg > MAX_SKEW_DEG)) {
    return CORNER_ERRORS.collinear;
  }
  return clockwiseCount === 0 ? CORNER_ERRORS.mirrored : null;
}
