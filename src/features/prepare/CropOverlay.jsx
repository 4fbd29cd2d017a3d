import { Path } from 'react-native-svg';
import { HaloPath } from '../../components/ImageCanvas/HaloPath';
import { SvgLayer } from '../../components/ImageCanvas/SvgLayer';
import { toScreenPoint } from '../../components/ImageCanvas/viewport';
import { CANVAS_COLORS } from '../../components/theme/colors';

const MAX_HANDLE_LENGTH_DP = 20;

export function CropOverlay({ rect, viewport, size }) {
  const { xDp: left, yDp: top } = toScreenPoint(viewport, rect.x, rect.y);
  const { xDp: right, yDp: bottom } = toScreenPoint(viewport, rect.x + rect.w, rect.y + rect.h);
  const length = Math.min(MAX_HANDLE_LENGTH_DP, (right - left) / 4, (bottom - top) / 4);
  const edgeLeft = (left + right - length) / 2;
  const edgeTop = (top + bottom - length) / 2;

  const outlinePath = `M${left} ${top}H${right}V${bottom}H${left}Z`;
  const handlesPath = [
    `M${left} ${top + length}V${top}h${length}`,
    `M${right} ${top + length}V${top}h${-length}`,
    `M${left} ${bottom - length}V${bottom}h${length}`,
    `M${right} ${bottom - length}V${bottom}h${-length}`,
    `M${edgeLeft} ${top}h${length}M${edgeLeft} ${bottom}h${length}`,
    `M${left} ${edgeTop}v${length}M${right} ${edgeTop}v${length}`,
  ].join('');

  return (
    <SvgLayer size={size}>
      <Path
        d={`M0 0H${size.width}V${size.height}H0Z${outlinePath}`}
        fill={CANVAS_COLORS.background}
        fillOpacity={0.65}
        fillRule="evenodd"
      />
      <Path d={outlinePath} fill="none" stroke={CANVAS_COLORS.tick} strokeWidth={1.5} />
      <HaloPath d={handlesPath} color={CANVAS_COLORS.tick} strokeWidth={4} />
    </SvgLayer>
  );
}
