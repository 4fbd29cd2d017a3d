import { StyleSheet, View } from 'react-native';
import { buildCirclesPath } from '../markerPath';
import { HaloPath } from './HaloPath';
import { HoldRing } from './HoldRing';
import { SvgLayer } from './SvgLayer';

// Large enough for the hold ring to show around a fingertip.
const MARKER_EXTENT_DP = 36;
const MARKER_SIZE = { width: 2 * MARKER_EXTENT_DP, height: 2 * MARKER_EXTENT_DP };
const RING_PATH = buildCirclesPath([{ xDp: MARKER_EXTENT_DP, yDp: MARKER_EXTENT_DP }], 10);

/** One large ring at a screen point, in a small layer that moves without being redrawn. */
export function RingMarker({ position: { xDp, yDp }, color, isHolding }) {
  return (
    <View style={[styles.marker, { transform: [{ translateX: xDp }, { translateY: yDp }] }]}>
      <SvgLayer size={MARKER_SIZE}>
        <HaloPath d={RING_PATH} color={color} strokeWidth={2} />
        {isHolding && <HoldRing centerDp={MARKER_EXTENT_DP} radiusDp={MARKER_EXTENT_DP} />}
      </SvgLayer>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { ...MARKER_SIZE, position: 'absolute', left: -MARKER_EXTENT_DP, top: -MARKER_EXTENT_DP },
});
