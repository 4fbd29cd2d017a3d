import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ContentScrollView } from '../../components/ContentScrollView';
import { DeleteDialog } from '../../components/DeleteDialog';
import { EmptyState } from '../../components/EmptyState';
import { MutedText } from '../../components/MutedText';
import { formatCount } from '../../components/formatCount';
import { selectSeriesList } from '../workspace/selectors';
import { WorkspaceStep } from '../workspace/step/WorkspaceStep';
import { useTextForm } from '../workspace/step/useTextForm';
import { validateSeriesLabel } from '../workspace/textRules';
import { deleteSeries, updateSeries, visitStep } from '../workspace/workspaceSlice';
import { ColorDialog } from './ColorDialog';
import { SeriesCard } from './SeriesCard';

export function LabelsScreen({ step }) {
  const dispatch = useDispatch();
  const seriesList = useSelector(selectSeriesList);
  // { type: 'color' | 'delete', series }, or null.
  const [dialog, setDialog] = useState(null);

  const editSeries = (id, changes) => dispatch(updateSeries({ id, changes }));
  const closeDialog = () => setDialog(null);

  function createLabelField({ id, label }) {
    const otherLabels = seriesList.filter(other => other.id !== id).map(other => other.label);
    return {
      value: label,
      validate: text => validateSeriesLabel(text, otherLabels),
      save: text => editSeries(id, { label: text }),
    };
  }
  const labelForm = useTextForm(
    Object.fromEntries(seriesList.map(series => [series.id, createLabelField(series)])),
  );

  return (
    <WorkspaceStep
      step={step}
      isValid={labelForm.isValid}
      panel={
        <MutedText>Rows are sorted by x. Keep the drawing order for loops and steps.</MutedText>
      }
      footer={
        <Button
          label="Next"
          disabled={!labelForm.isValid}
          onPress={() => dispatch(visitStep(step + 1))}
        />
      }
    >
      {seriesList.length === 0 ? (
        <EmptyState
          icon="chart-scatter-plot"
          title="No series"
          message="Go back to the picture to start one."
        >
          <Button label="Add points" onPress={() => dispatch(visitStep(step - 1))} />
        </EmptyState>
      ) : (
        <ContentScrollView>
          {seriesList.map((series, index) => (
            <SeriesCard
              key={series.id}
              series={series}
              seriesNumber={index + 1}
              labelForm={labelForm}
              onPickColor={() => setDialog({ type: 'color', series })}
              onChangeOrder={keepDrawingOrder => editSeries(series.id, { keepDrawingOrder })}
              onDelete={() => setDialog({ type: 'delete', series })}
            />
          ))}
        </ContentScrollView>
      )}
      {dialog?.type === 'color' && (
        <ColorDialog
          series={dialog.series}
          onDismiss={closeDialog}
          onSelect={color => {
            editSeries(dialog.series.id, { color });
            closeDialog();
          }}
        />
      )}
      {dialog?.type === 'delete' && (
        <DeleteDialog
          name={dialog.series.label}
          message={`The series and its ${formatCount(dialog.series.points.length, 'point')} will be removed. This can't be undone.`}
          onCancel={closeDialog}
          onDelete={() => {
            dispatch(deleteSeries(dialog.series.id));
            closeDialog();
          }}
        />
      )}
    </WorkspaceStep>
  );
}
