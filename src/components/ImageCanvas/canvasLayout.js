import { SPACING, TOUCH_TARGET_DP } from '../theme/tokens';
import { computeFitScale } from './viewport';

const BUTTON_STRIP_DP = TOUCH_TARGET_DP + 2 * SPACING.sm;
const HINT_STRIP_DP = 44;

// A canvas lower than the first has no room for the hint above a column of buttons, and one lower
// than the second has no room for buttons.
const MIN_HEIGHT_WITH_HINT_DP = 184;
const MIN_HEIGHT_WITH_BUTTONS_DP = 100;
const BUTTON_ROW_WIDTH_DP = 3 * TOUCH_TARGET_DP + SPACING.xl;

function insetArea({ width, height }, { top, right, bottom, left }) {
  return {
    x: left,
    y: top,
    width: Math.max(1, width - left - right),
    height: Math.max(1, height - top - bottom),
  };
}

/**
 * Returns { fitArea, buttonDirection, hasHint }: the buttons form a 'row' below the fitted image or a 'column'
 * beside it, whichever leaves the image larger. `buttonDirection` is null if there is no room.
 */
export function computeCanvasLayout(canvasSize, contentSize, marginDp) {
  const margins = { top: marginDp, right: marginDp, bottom: marginDp, left: marginDp };
  if (canvasSize.height < MIN_HEIGHT_WITH_BUTTONS_DP) {
    return { fitArea: insetArea(canvasSize, margins), buttonDirection: null, hasHint: false };
  }
  if (canvasSize.height < MIN_HEIGHT_WITH_HINT_DP) {
    const fitArea = insetArea(canvasSize, { ...margins, right: BUTTON_ROW_WIDTH_DP });
    return { fitArea, buttonDirection: 'row', hasHint: false };
  }
  const insets = { ...margins, top: HINT_STRIP_DP };
  const aboveButtons = insetArea(canvasSize, { ...insets, bottom: BUTTON_STRIP_DP });
  const besideButtons = insetArea(canvasSize, { ...insets, right: BUTTON_STRIP_DP });
  return computeFitScale(aboveButtons, contentSize) >= computeFitScale(besideButtons, contentSize)
    ? { fitArea: aboveButtons, buttonDirection: 'row', hasHint: true }
    : { fitArea: besideButtons, buttonDirection: 'column', hasHint: true };
}
