import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Card } from '../../components/Card';
import { DeleteDialog } from '../../components/DeleteDialog';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import { MutedText } from '../../components/MutedText';
import { SwitchRow } from '../../components/SwitchRow';
import { formatCount } from '../../components/formatCount';
import { SPACING } from '../../components/theme/tokens';
import { FormTextField } from '../workspace/step/textForm';
import { deleteSeries, updateSeries } from '../workspace/workspaceSlice';
import { ColorDialog, ColorSwatch } from './ColorDialog';

export const SeriesCard = memo(function SeriesCard({ series, seriesNumber, ...labelFieldProps }) {
  const dispatch = useDispatch();
  // 'color', 'delete' or null.
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const editSeries = changes => dispatch(updateSeries({ id: series.id, changes }));
  const pointCountText = formatCount(series.points.length, 'point');

  function selectColor(color) {
    editSeries({ color });
    closeDialog();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ColorSwatch
          color={series.color}
          label={`Colour of series ${seriesNumber}`}
          icon="palette-outline"
          onPress={() => setOpenDialog('color')}
        />
        <FormTextField
          label={`Name of series ${seriesNumber}`}
          selectTextOnFocus
          style={styles.field}
          {...labelFieldProps}
        />
        <IconButton
          icon="trash-can-outline"
          label={`Delete series ${seriesNumber}`}
          onPress={() => setOpenDialog('delete')}
        />
      </View>
      <ErrorText message={labelFieldProps.error} />
      <View style={[styles.row, styles.details]}>
        <MutedText>{pointCountText}</MutedText>
        <SwitchRow
          label="Keep drawing order"
          value={series.keepDrawingOrder}
          onChange={keepDrawingOrder => editSeries({ keepDrawingOrder })}
        />
      </View>
      {openDialog === 'color' && (
        <ColorDialog series={series} onDismiss={closeDialog} onSelect={selectColor} />
      )}
      {openDialog === 'delete' && (
        <DeleteDialog
          name={series.label}
          message={`The series and its ${pointCountText} will be removed. This can't be undone.`}
          onCancel={closeDialog}
          onDelete={() => dispatch(deleteSeries(series.id))}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  field: { flex: 1 },
  details: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
