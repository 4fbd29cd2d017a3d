import { useDeferredValue } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ContentScrollView } from '../../components/ContentScrollView';
import { EmptyState } from '../../components/EmptyState';
import { MutedText } from '../../components/MutedText';
import { selectSeriesList } from '../workspace/selectors';
import { WorkspaceStep } from '../workspace/step/WorkspaceStep';
import { useTextForm } from '../workspace/step/textForm';
import { validateSeriesLabel } from '../workspace/textRules';
import { updateSeries, visitStep } from '../workspace/workspaceSlice';
import { SeriesCard } from './SeriesCard';

// Enough to fill a phone's screen. The other cards are rendered after the first paint.
const INITIAL_CARD_COUNT = 5;

export function LabelsScreen({ step }) {
  const dispatch = useDispatch();
  const seriesList = useSelector(selectSeriesList);
  const cardCount = useDeferredValue(Infinity, INITIAL_CARD_COUNT);

  function createLabelField({ id, label }) {
    const otherLabels = seriesList.filter(other => other.id !== id).map(other => other.label);
    return {
      value: label,
      validate: text => validateSeriesLabel(text, otherLabels),
      save: text => dispatch(updateSeries({ id, changes: { label: text } })),
    };
  }
  const labelForm = useTextForm(
    Object.fromEntries(seriesList.map(series => [series.id, createLabelField(series)])),
  );

  return (
    <WorkspaceStep
      step={step}
      hasCanvas={false}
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
          {seriesList.slice(0, cardCount).map((series, index) => (
            <SeriesCard
              key={series.id}
              series={series}
              seriesNumber={index + 1}
              {...labelForm.getFieldProps(series.id)}
            />
          ))}
        </ContentScrollView>
      )}
    </WorkspaceStep>
  );
}
