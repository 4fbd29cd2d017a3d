import { PixelRatio, StyleSheet, View } from 'react-native';
import { buildCrosshairPath } from '../markerPath';
import { CANVAS_COLORS } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { HaloPath } from './HaloPath';
import { HoldRing } from './HoldRing';
import { ProjectedImage } from './ProjectedImage';
import { SvgLayer } from './SvgLayer';
import { toScreenPoint } from './viewport';

const RADIUS_DP = 60;
const SIZE = { width: 2 * RADIUS_DP, height: 2 * RADIUS_DP };
const MAGNIFICATION = 3;
const CROSSHAIR_PATH = buildCrosshairPath({ xDp: RADIUS_DP, yDp: RADIUS_DP }, 6, 30);

// The loupe moves to the right corner when the contact comes this close to the left one.
const AVOIDANCE_DISTANCE_DP = 3 * RADIUS_DP;

/**
 * Magnifies the image around the content point `focus`. Without a focus it is invisible but stays
 * mounted, so that its image is already decoded at the next touch.
 */
export function Loupe({ image, viewport, canvasSize, focus, color, isHolding }) {
  const { cx, cy } = focus ?? { cx: 0, cy: 0 };
  const scale = Math.max(MAGNIFICATION * viewport.scale, 1 / PixelRatio.get());
  const loupeViewport = {
    scale,
    offsetXDp: RADIUS_DP - cx * scale,
    offsetYDp: RADIUS_DP - cy * scale,
  };
  const { xDp, yDp } = toScreenPoint(viewport, cx, cy);
  const isNearLeftCorner =
    xDp < Math.min(AVOIDANCE_DISTANCE_DP, canvasSize.width / 2) && yDp < AVOIDANCE_DISTANCE_DP;

  return (
    <View
      testID="loupe"
      style={[styles.loupe, isNearLeftCorner ? styles.right : styles.left, !focus && styles.hidden]}
    >
      <ProjectedImage image={image} viewport={loupeViewport} testID="loupe-image" />
      <View style={styles.rim} />
      <SvgLayer size={SIZE}>
        <HaloPath d={CROSSHAIR_PATH} color={color} />
        {isHolding && <HoldRing centerDp={RADIUS_DP} radiusDp={RADIUS_DP} />}
      </SvgLayer>
    </View>
  );
}

const styles = StyleSheet.create({
  loupe: {
    ...SIZE,
    position: 'absolute',
    top: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADIUS_DP,
    backgroundColor: CANVAS_COLORS.background,
  },
  left: { left: SPACING.sm },
  right: { right: SPACING.sm },
  hidden: { opacity: 0 },
  rim: {
    ...SIZE,
    borderWidth: 3,
    borderColor: CANVAS_COLORS.activeControl,
    borderRadius: RADIUS_DP,
  },
});
