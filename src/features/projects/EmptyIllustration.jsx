import { useTheme } from 'react-native-paper';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { buildCirclesPath } from '../../components/markerPath';
import { SERIES_COLORS } from '../../components/theme/colors';

const POINTS_PATH = buildCirclesPath(
  [
    { xDp: 130, yDp: 70 },
    { xDp: 148, yDp: 53 },
    { xDp: 172, yDp: 42 },
  ],
  6,
);

export function EmptyIllustration() {
  const { colors } = useTheme();
  return (
    <Svg width={220} height={160}>
      <Rect width={220} height={160} rx={20} fill={colors.primaryContainer} />
      <G fill="none" stroke={colors.primary} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M36 28V132H188" strokeWidth={2.5} />
        <Path d="M50 116C82 116 101 108 116 88" strokeWidth={4} />
      </G>
      <Path d={POINTS_PATH} fill={colors.surface} stroke={SERIES_COLORS[0].hex} strokeWidth={2} />
    </Svg>
  );
}
