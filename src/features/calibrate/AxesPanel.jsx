import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../components/ChipRow';
import { ErrorText } from '../../components/ErrorText';
import { MutedText } from '../../components/MutedText';
import { SPACING, TEXT_STYLES } from '../../components/theme/tokens';
import { formatExactValue } from '../measure/parseNumber';
import { AnchorValueField, ScaleControl } from './CalibrationFields';

function createAnchorChip(anchor, index, anchors) {
  const { name, value, point, error, isComplete } = anchor;
  const chip = {
    id: name,
    label: name,
    disabled: index > 0 && !point && !anchors[index - 1].isComplete,
  };
  if (error) {
    return { ...chip, icon: 'alert-circle-outline', hasError: true };
  }
  return isComplete
    ? { ...chip, icon: 'check', label: `${name} = ${formatExactValue(value)}` }
    : chip;
}

export function AxesPanel({ form, anchor, valueFieldRef, onSelectAnchor, onSubmit }) {
  const axisError = form.anchors.find(other => other.kind === anchor.kind && other.error)?.error;
  const error = anchor.error ?? axisError;
  return (
    <>
      <ChipRow
        chips={form.anchors.map(createAnchorChip)}
        selectedId={anchor.name}
        onSelect={onSelectAnchor}
      />
      <View style={styles.row}>
        <AnchorValueField
          ref={valueFieldRef}
          form={form}
          anchor={anchor}
          style={styles.column}
          onSubmitEditing={onSubmit}
        />
        <ScaleControl form={form} kind={anchor.kind} style={styles.column} />
      </View>
      <View style={styles.message}>
        <ErrorText message={error} />
        {!error && <MutedText>{anchor.echo}</MutedText>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { flex: 1 },
  // The line is reserved, so that a message does not resize the canvas.
  message: { minHeight: TEXT_STYLES.caption.lineHeight, marginTop: -SPACING.xs },
});
