import { memo } from 'react';
import { Path } from 'react-native-svg';
import { CANVAS_COLORS } from '../theme/colors';

const HALO_WIDTH_DP = 1;

/** An unfilled stroke with a white halo, visible on any image. */
export const HaloPath = memo(function HaloPath({ d, color, strokeWidth = 1.5 }) {
  const shared = { d, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
  return (
    <>
      <Path {...shared} stroke={CANVAS_COLORS.halo} strokeWidth={strokeWidth + 2 * HALO_WIDTH_DP} />
      <Path {...shared} stroke={color} strokeWidth={strokeWidth} />
    </>
  );
});
