import { memo } from 'react';
import { Path } from 'react-native-svg';
import { HaloPath } from '../../components/ImageCanvas/HaloPath';
import { SvgLayer } from '../../components/ImageCanvas/SvgLayer';
import { toScreenPoint } from '../../components/ImageCanvas/viewport';
import { buildCirclesPath } from '../../components/markerPath';
import { CANVAS_COLORS } from '../../components/theme/colors';

const GRID_SPACING_DP = 32;
const VERTEX_RADIUS_DP = 9;

/** A level grid, fixed to the screen, to compare the plot's axes with. */
export const GridOverlay = memo(function GridOverlay({ size }) {
  const listOffsets = length =>
    Array.from({ length: length / GRID_SPACING_DP }, (_, index) => (index + 1) * GRID_SPACING_DP);
  const path = [
    ...listOffsets(size.width).map(xDp => `M${xDp} 0V${size.height}`),
    ...listOffsets(size.height).map(yDp => `M0 ${yDp}H${size.width}`),
  ].join('');
  return (
    <SvgLayer size={size}>
      <Path d={path} stroke={CANVAS_COLORS.grid} strokeWidth={0.5} />
    </SvgLayer>
  );
});

/** Rings at the content points `vertices`, joined by lines. */
export function PolylineOverlay({ vertices, isClosed, hasError, viewport, size }) {
  if (vertices.length === 0) {
    return null;
  }
  const screenPoints = vertices.map(({ cx, cy }) => toScreenPoint(viewport, cx, cy));
  const coordinates = screenPoints.map(({ xDp, yDp }) => `${xDp} ${yDp}`);
  const color = hasError ? CANVAS_COLORS.invalidMark : CANVAS_COLORS.tick;
  return (
    <SvgLayer size={size}>
      <Path
        d={`M${coordinates.join('L')}${isClosed ? 'Z' : ''}`}
        fill="none"
        stroke={color}
        strokeWidth={1.5}
      />
      <HaloPath
        d={buildCirclesPath(screenPoints, VERTEX_RADIUS_DP)}
        color={color}
        strokeWidth={2}
      />
    </SvgLayer>
  );
}
