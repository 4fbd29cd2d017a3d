import { HaloPath } from '../../components/ImageCanvas/HaloPath';
import { SvgLayer } from '../../components/ImageCanvas/SvgLayer';
import { SvgTag } from '../../components/ImageCanvas/SvgTag';
import { toScreenPoint } from '../../components/ImageCanvas/viewport';
import { buildCirclesPath } from '../../components/markerPath';
import { CANVAS_COLORS } from '../../components/theme/colors';

const TAG_FONT_SIZE = 12;
const RADIUS_DP = 6;
const SELECTED_RADIUS_DP = 10;

// Towards the inside of the plot and past the computed ticks, leaving the printed labels visible.
const TAG_OFFSETS_DP = { X1: [34, -2], X2: [-24, -2], Y1: [-2, -32], Y2: [-2, 22] };

function AnchorMark({ anchor, isSelected, viewport }) {
  const center = toScreenPoint(viewport, anchor.point.px, anchor.point.py);
  const [offsetXDp, offsetYDp] = TAG_OFFSETS_DP[anchor.name];
  const color = anchor.error ? CANVAS_COLORS.invalidMark : CANVAS_COLORS.mark;
  return (
    <>
      <HaloPath
        d={buildCirclesPath([center], isSelected ? SELECTED_RADIUS_DP : RADIUS_DP)}
        color={color}
        strokeWidth={2}
      />
      <SvgTag
        text={anchor.name}
        center={{ xDp: center.xDp + offsetXDp, yDp: center.yDp + offsetYDp }}
        fontSize={TAG_FONT_SIZE}
        fill={color}
      />
    </>
  );
}

export function AnchorsOverlay({ anchors, selectedName, viewport, size }) {
  return (
    <SvgLayer size={size}>
      {anchors
        .filter(anchor => anchor.point)
        .map(anchor => (
          <AnchorMark
            key={anchor.name}
            anchor={anchor}
            isSelected={anchor.name === selectedName}
            viewport={viewport}
          />
        ))}
    </SvgLayer>
  );
}
