import { SPACING, TOUCH_TARGET_DP } from '../theme/tokens';
import { computeFitScale } from './viewport';

const BUTTON_STRIP_DP = TOUCH_TARGET_DP + 2 * SPACING.sm;
const HINT_STRIP_DP = 44;

// Below this height the image needs all the room, and the hint and the buttons are hidden.
const MIN_HEIGHT_WITH_CONTROLS_DP = 184;

function insetArea({ width, height }, { top, right, bottom, left }) {
  return {
    x: left,
    y: top,
    width: Math.max(1, width - left - right),
    height: Math.max(1, height - top - bottom),
  };
}

/**
 * Returns { fitArea, buttonDirection }: the buttons form a 'row' below the fitted image or a 'column'
 * beside it, whichever leaves the image larger. `buttonDirection` is null if there is no room.
 */
export function computeCanvasLayout(canvasSize, contentSize, marginDp) {
  const margins = { top: marginDp, right: marginDp, bottom: marginDp, left: marginDp };
  if (canvasSize.height < MIN_HEIGHT_WITH_CONTROLS_DP) {
    return { fitArea: insetArea(canvasSize, margins), buttonDirection: null };
  }
  const insets = { ...margins, top: HINT_STRIP_DP };
  const aboveButtons = insetArea(canvasSize, { ...insets, bottom: BUTTON_STRIP_DP });
  const besideButtons = insetArea(canvasSize, { ...insets, right: BUTTON_STRIP_DP });
  return computeFitScale(aboveButtons, contentSize) >= computeFitScale(besideButtons, contentSize)
    ? { fitArea: aboveButtons, buttonDirection: 'row' }
    : { fitArea: besideButtons, buttonDirection: 'column' };
}
