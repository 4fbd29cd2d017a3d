import { SegmentedButtons } from 'react-native-paper';
import { createStylesHook } from './theme/createStylesHook';
import { FONTS, SPACING } from './theme/tokens';

// Paper multiplies `roundness` by 5 for this control's radius.
const PILL_THEME = { roundness: 5 };

// With Paper's padding of 9 dp above and below, a segment is 44 dp high.
const LABEL_LINE_HEIGHT_DP = 26;
const MIN_SEGMENT_WIDTH_DP = 60;

/** `options` is a list of { value, label }. */
export function SegmentedControl({ options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <SegmentedButtons
      value={value}
      onValueChange={onChange}
      theme={PILL_THEME}
      style={style}
      buttons={options.map(option => ({
        ...option,
        accessibilityLabel: option.label,
        style: [styles.segment, option.value !== value && styles.unselected],
        labelStyle: [styles.label, option.value !== value && styles.unselectedLabel],
      }))}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  segment: { minWidth: MIN_SEGMENT_WIDTH_DP },
  unselected: { backgroundColor: colors.surface },
  label: { lineHeight: LABEL_LINE_HEIGHT_DP, marginHorizontal: -SPACING.md, maxWidth: '200%' },
  unselectedLabel: { fontFamily: FONTS.regular },
}));
