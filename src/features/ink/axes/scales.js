// The two sizes at which a picture is analysed, so that neither the constants nor the time depend
// on its resolution. Lines are found in the overview and measured at the detail scale.

// At this size the strokes of a plot are 1 to 4 px wide.
const DETAIL_SIDE_PX = 1200;
// Further enlargement would spread a hairline beyond the width of a stroke.
const MAX_DETAIL_SCALE = 2;

/** The overview's scale as a fraction of the detail scale. A faint grid line is still visible. */
export const OVERVIEW_REDUCTION = 0.5;

/** The distance from the centre of the widest stroke to the background beside it. */
export const DETAIL_STROKE_RADIUS_PX = 3;
export const OVERVIEW_STROKE_RADIUS_PX = 2;

/** Returns the detail scale for a picture or a region of the given size. */
export function computeDetailScale(width, height) {
  return Math.min(MAX_DETAIL_SCALE, DETAIL_SIDE_PX / Math.max(width, height));
}
