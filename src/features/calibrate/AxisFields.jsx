import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { ErrorText } from '../../components/ErrorText';
import { MutedText } from '../../components/MutedText';
import { SPACING } from '../../components/theme/tokens';
import { FormTextField } from '../workspace/step/textForm';
import { AnchorValueField, ScaleControl } from './CalibrationFields';

const MIN_VALUE_FIELD_WIDTH_DP = 104;
const MIN_SCALE_CONTROL_WIDTH_DP = 124;

const getAnchorError = ({ name, text, error }) =>
  text === '' ? `Enter the value at ${name}` : error;

/** One axis's part of step 6: its title, unit, anchor values and scale. */
export function AxisFields({ kind, form, textForm, onFocusAnchor }) {
  const { fontScale } = useWindowDimensions();
  const titleLabel = `${kind.toUpperCase()} title`;
  const unitLabel = `${kind.toUpperCase()} unit`;
  const anchors = form.anchors.filter(anchor => anchor.kind === kind);
  const anchorErrors = [...new Set(anchors.map(getAnchorError))].filter(Boolean);
  const createFlexStyle = minWidth => ({ flexGrow: 1, flexBasis: minWidth * fontScale });

  return (
    <View style={styles.group}>
      <View style={styles.row}>
        <FormTextField
          label={titleLabel}
          style={styles.title}
          {...textForm.getFieldProps(titleLabel)}
        />
        <FormTextField
          label={unitLabel}
          autoCapitalize="none"
          style={styles.unit}
          {...textForm.getFieldProps(unitLabel)}
        />
      </View>
      <ErrorText message={textForm.getError(titleLabel)} />
      <ErrorText message={textForm.getError(unitLabel)} />
      <View style={styles.row}>
        {anchors.map(anchor => (
          <View key={anchor.name} style={createFlexStyle(MIN_VALUE_FIELD_WIDTH_DP)}>
            <AnchorValueField form={form} anchor={anchor} onFocus={() => onFocusAnchor(anchor)} />
            {anchor.echo && <MutedText>{anchor.echo}</MutedText>}
          </View>
        ))}
        <View style={[styles.scale, createFlexStyle(MIN_SCALE_CONTROL_WIDTH_DP)]}>
          <ScaleControl form={form} kind={kind} />
        </View>
      </View>
      {anchorErrors.map(message => (
        <ErrorText key={message} message={message} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  title: { flex: 7 },
  unit: { flex: 4 },
  scale: { paddingTop: SPACING.xs },
});
