import { useTheme } from 'react-native-paper';
import { G, Path, Text } from 'react-native-svg';
import { BASELINE_OFFSET_EM, FONTS } from '../../../components/theme/tokens';
import { formatAxisHeading } from '../../measure/tableRows';
import {
  CHARACTER_WIDTH_DP,
  CHART_FONT_SIZE,
  TICK_LABEL_GAP_DP,
  TITLE_STRIP_DP,
} from './chartLayout';

const BASELINE_OFFSET_DP = BASELINE_OFFSET_EM * CHART_FONT_SIZE;
const MIN_TITLE_LENGTH = 6;

/** SVG text cannot ellipsize itself. The title is shortened and the unit is kept. */
function fitHeading(axis, lengthDp) {
  const excessCount =
    [...formatAxisHeading(axis)].length - Math.floor(lengthDp / CHARACTER_WIDTH_DP);
  const characters = [...axis.title];
  const keptCount = Math.max(MIN_TITLE_LENGTH, characters.length - excessCount);
  const title =
    keptCount < characters.length
      ? `${characters.slice(0, keptCount).join('').trim()}…`
      : axis.title;
  return formatAxisHeading({ ...axis, title });
}

export function ChartAxes({ axes, layout: { frame, x, y }, size }) {
  const { colors } = useTheme();
  const { left, top, right, bottom } = frame;
  const gridPath = [
    ...x.ticks.map(({ value }) => `M${x.scale(value)} ${top}V${bottom}`),
    ...y.ticks.map(({ value }) => `M${left} ${y.scale(value)}H${right}`),
  ].join('');

  return (
    <>
      <Path d={gridPath} stroke={colors.divider} />
      <Path d={`M${left} ${top}V${bottom}H${right}`} fill="none" stroke={colors.fieldBorder} />
      <G fill={colors.mutedText} fontFamily={FONTS.regular} fontSize={CHART_FONT_SIZE}>
        {x.ticks.map(({ value, label }) => (
          <Text
            key={value}
            x={x.scale(value)}
            y={bottom + TICK_LABEL_GAP_DP + CHART_FONT_SIZE}
            textAnchor="middle"
          >
            {label}
          </Text>
        ))}
        {y.ticks.map(({ value, label }) => (
          <Text
            key={value}
            x={left - TICK_LABEL_GAP_DP}
            y={y.scale(value) + BASELINE_OFFSET_DP}
            textAnchor="end"
          >
            {label}
          </Text>
        ))}
      </G>
      <G fill={colors.text} fontFamily={FONTS.medium} fontSize={CHART_FONT_SIZE}>
        <Text
          x={(left + right) / 2}
          y={size.height - TITLE_STRIP_DP + CHART_FONT_SIZE}
          textAnchor="middle"
        >
          {fitHeading(axes.x, right - left)}
        </Text>
        <G
          transform={`translate(${TITLE_STRIP_DP - BASELINE_OFFSET_DP} ${(top + bottom) / 2}) rotate(-90)`}
        >
          <Text textAnchor="middle">{fitHeading(axes.y, bottom - top)}</Text>
        </G>
      </G>
    </>
  );
}
