import { Pressable, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { createStylesHook } from '../../components/theme/createStylesHook';
import { PRESSED_STYLE, RADIUS, SPACING } from '../../components/theme/tokens';
import { previewCsv } from './exportTable';

const PREVIEW_ROW_COUNT = 2;

const OPTIONS = [
  { mark: '.', label: 'Decimal point' },
  { mark: ',', label: 'Decimal comma' },
];

/** The choice of decimal mark, each option with the first lines of the file that it gives. */
export function FormatDialog({ project, decimalMark, onChangeMark, ...dialogProps }) {
  const styles = useStyles();
  const { colors } = useTheme();

  function renderOption({ mark, label }) {
    const isChecked = mark === decimalMark;
    return (
      <Pressable
        key={mark}
        role="radio"
        aria-label={label}
        aria-checked={isChecked}
        style={({ pressed }) => [
          styles.option,
          isChecked && styles.checked,
          pressed && PRESSED_STYLE,
        ]}
        onPress={() => onChangeMark(mark)}
      >
        <View style={styles.optionHeader}>
          <Icon
            name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
            size={20}
            color={isChecked ? colors.primary : colors.mutedText}
          />
          <Text variant="label">{label}</Text>
        </View>
        <Text variant="caption" style={styles.preview}>
          {previewCsv(project, mark, PREVIEW_ROW_COUNT)}
        </Text>
      </Pressable>
    );
  }

  return (
    <Dialog {...dialogProps}>
      <View role="radiogroup" aria-label="Decimal mark" style={styles.options}>
        {OPTIONS.map(renderOption)}
      </View>
    </Dialog>
  );
}

const useStyles = createStylesHook(colors => ({
  options: { gap: SPACING.sm },
  option: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.md,
  },
  checked: { borderColor: colors.primary },
  optionHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  preview: { padding: SPACING.sm, borderRadius: RADIUS.sm, backgroundColor: colors.control },
}));
