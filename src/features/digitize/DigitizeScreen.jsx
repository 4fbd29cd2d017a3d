import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { useDraftStore } from '../../components/ImageCanvas/draftStore';
import { SPACING } from '../../components/theme/tokens';
import { WorkspaceStep } from '../workspace/step/WorkspaceStep';
import { visitStep } from '../workspace/workspaceSlice';
import { DigitizeCanvas } from './DigitizeCanvas';
import { DeletePointButton, HistoryButtons, PointNudgePad } from './DigitizeControls';
import { PointReadout } from './PointReadout';
import { SeriesSwitcher } from './SeriesSwitcher';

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
          <SeriesSwitcher />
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
