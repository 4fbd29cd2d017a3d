import { Rect, Text } from 'react-native-svg';
import { CANVAS_COLORS } from '../theme/colors';
import { BASELINE_OFFSET_EM, DIGIT_WIDTH_EM, FONTS } from '../theme/tokens';

const HORIZONTAL_PADDING_EM = 0.4;
const HEIGHT_EM = 1.4;

export function measureTag(text, fontSize) {
  const widthEm = text.length * DIGIT_WIDTH_EM + 2 * HORIZONTAL_PADDING_EM;
  return { width: widthEm * fontSize, height: HEIGHT_EM * fontSize };
}

/** A short text on a pill, centered on the screen point `center`. */
export function SvgTag({ text, center, fontSize, fill, color = CANVAS_COLORS.halo }) {
  const { width, height } = measureTag(text, fontSize);
  return (
    <>
      <Rect
        x={center.xDp - width / 2}
        y={center.yDp - height / 2}
        width={width}
        height={height}
        rx={height / 2}
        fill={fill}
      />
      <Text
        x={center.xDp}
        y={center.yDp + BASELINE_OFFSET_EM * fontSize}
        fontFamily={FONTS.semiBold}
        fontSize={fontSize}
        textAnchor="middle"
        fill={color}
      >
        {text}
      </Text>
    </>
  );
}
