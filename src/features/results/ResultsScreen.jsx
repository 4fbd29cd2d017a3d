import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CONTENT_COLUMN_STYLE } from '../../components/theme/tokens';
import { ExportButtons } from '../export/ExportButtons';
import { ExportSummary } from '../export/ExportSummary';
import { NO_DATA_MESSAGE } from '../export/exportTable';
import { listNonEmptySeries } from '../workspace/projectData';
import { selectProject } from '../workspace/selectors';
import { WorkspaceStep } from '../workspace/step/WorkspaceStep';
import { STEPS } from '../workspace/steps';
import { visitStep } from '../workspace/workspaceSlice';
import { FitsView } from './fits/FitsView';
import { MODELS } from './fits/models';
import { useFitSelection } from './fits/useFitSelection';
import { PlotView } from './plot/PlotView';
import { DataTable } from './table/DataTable';

const SEGMENTS = [
  { value: 'table', label: 'Table' },
  { value: 'plot', label: 'Plot' },
  { value: 'fits', label: 'Fits' },
];

export function ResultsScreen({ step }) {
  const dispatch = useDispatch();
  const project = useSelector(selectProject);
  const { axes } = project;
  const seriesList = useMemo(() => listNonEmptySeries(project), [project]);
  const [segment, setSegment] = useState('table');
  const [hasVisitedFits, setHasVisitedFits] = useState(false);
  const selection = useFitSelection(seriesList, axes, hasVisitedFits);

  function selectSegment(value) {
    setSegment(value);
    setHasVisitedFits(hasVisitedFits || value === 'fits');
  }

  function renderSegment() {
    if (segment === 'plot') {
      const { fit, series } = selection;
      const overlay = fit && { fit, label: `${MODELS[fit.model].label} fit of ${series.label}` };
      return <PlotView axes={axes} seriesList={seriesList} overlay={overlay} />;
    }
    if (seriesList.length === 0) {
      return (
        <EmptyState
          icon="chart-scatter-plot"
          title={segment === 'table' ? NO_DATA_MESSAGE : 'No points to fit'}
          message="Tap along a curve on the picture, and its values appear here."
        >
          <Button label="Add points" onPress={() => dispatch(visitStep(STEPS.digitize))} />
        </EmptyState>
      );
    }
    return segment === 'table' ? (
      <DataTable project={project} />
    ) : (
      <FitsView axes={axes} seriesList={seriesList} selection={selection} />
    );
  }

  return (
    <WorkspaceStep
      step={step}
      hasCanvas={false}
      panel={segment === 'table' && <ExportSummary />}
      footer={segment === 'table' && <ExportButtons />}
    >
      <View style={styles.segments}>
        <SegmentedControl options={SEGMENTS} value={segment} onChange={selectSegment} />
      </View>
      {renderSegment()}
    </WorkspaceStep>
  );
}

const styles = StyleSheet.create({ segments: CONTENT_COLUMN_STYLE });
