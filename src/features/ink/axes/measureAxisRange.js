// Lengths are in pixels at the detail scale.
import { DETAIL_STROKE_RADIUS_PX } from './scales';

// Tracing locates the ends of a line to about this much.
const TRACED_END_TOLERANCE_PX = 12;
// A solid axis ends where less than this fraction of its contrast remains.
const MIN_CONTRAST_RATIO = 0.4;

/**
 * Returns the range { start, end } that `axis` covers in the middle one of `profiles`. The `traced`
 * range can stop at dense ticks or run on into a label, so a solid stroke is followed to its ends.
 */
export function measureAxisRange(profiles, { kind, polarity, contrast }, traced) {
  const radius = DETAIL_STROKE_RADIUS_PX;
  const [above, center, below] = [-radius, 0, radius].map(
    offset => profiles[(profiles.length >> 1) + offset],
  );
  // The background is read diagonally, where a crossing tick does not cover it.
  const hasInk = index => {
    const background = Math.max(
      polarity * above[index - radius],
      polarity * above[index + radius],
      polarity * below[index - radius],
      polarity * below[index + radius],
    );
    return background - polarity * center[index] > MIN_CONTRAST_RATIO * contrast;
  };
  let start = (traced.start + traced.end) >> 1;
  let end = start;
  while (start >= radius && hasInk(start)) {
    start -= 1;
  }
  while (end < center.length - radius && hasInk(end)) {
    end += 1;
  }
  const isSolidStroke = kind === 'stroke' && 2 * (end - start) > traced.end - traced.start;
  return isSolidStroke
    ? { start, end: end + 1 }
    : { start: traced.start - TRACED_END_TOLERANCE_PX, end: traced.end + TRACED_END_TOLERANCE_PX };
}
