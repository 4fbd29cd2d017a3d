import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { useDraftStore } from '../../components/ImageCanvas/draftStore';
import { SPACING } from '../../components/theme/tokens';
import { WorkspaceStep } from '../workspace/step/WorkspaceStep';
import { visitStep } from '../workspace/workspaceSlice';
import { DigitizeCanvas } from './DigitizeCanvas';
import {
  DeletePointButton,
  HistoryButtons,
  PointNudgePad,
  SeriesSwitcher,
} from './DigitizeControls';
import { PointReadout } from './PointReadout';
import { addSeriesWithinLimit } from './digitizeThunks';

export function DigitizeScreen({ step }) {
  const dispatch = useDispatch();
  const draftStore = useDraftStore();
  const canvasRef = useRef(null);

  return (
    <WorkspaceStep
      step={step}
      headerActions={<HistoryButtons />}
      panel={
        <>
          <View style={styles.row}>
            <SeriesSwitcher />
            <Chip icon="plus" label="New series" onPress={() => dispatch(addSeriesWithinLimit())} />
          </View>
          <View style={styles.row}>
            <PointReadout draftStore={draftStore} />
            <DeletePointButton />
          </View>
        </>
      }
      footer={
        <>
          <PointNudgePad canvasRef={canvasRef} />
          <Button label="Next" onPress={() => dispatch(visitStep(step + 1))} />
        </>
      }
    >
      <DigitizeCanvas ref={canvasRef} draftStore={draftStore} />
    </WorkspaceStep>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
