import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import { MutedText } from '../../components/MutedText';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { formatCount } from '../../components/formatCount';
import { SPACING } from '../../components/theme/tokens';
import { ColorSwatch } from './ColorDialog';

export function SeriesCard({
  series,
  seriesNumber,
  labelForm,
  onPickColor,
  onChangeOrder,
  onDelete,
}) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ColorSwatch
          color={series.color}
          label={`Colour of series ${seriesNumber}`}
          icon="palette-outline"
          onPress={onPickColor}
        />
        <TextField
          label={`Name of series ${seriesNumber}`}
          selectTextOnFocus
          style={styles.field}
          {...labelForm.getFieldProps(series.id)}
        />
        <IconButton
          icon="trash-can-outline"
          label={`Delete series ${seriesNumber}`}
          onPress={onDelete}
        />
      </View>
      <ErrorText message={labelForm.getError(series.id)} />
      <View style={[styles.row, styles.details]}>
        <MutedText>{formatCount(series.points.length, 'point')}</MutedText>
        <SwitchRow
          label="Keep drawing order"
          value={series.keepDrawingOrder}
          onChange={onChangeOrder}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  field: { flex: 1 },
  details: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
