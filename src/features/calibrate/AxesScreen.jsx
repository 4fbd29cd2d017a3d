import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { NudgePad } from '../../components/NudgePad';
import { loadWorkingImage } from '../workspace/imageThunks';
import { MarkingCanvas } from '../workspace/marking/MarkingCanvas';
import { selectSettings } from '../workspace/settingsSlice';
import { WorkspaceStep } from '../workspace/step/WorkspaceStep';
import { useStepImage } from '../workspace/step/useStepImage';
import { visitStep } from '../workspace/workspaceSlice';
import { AnchorsOverlay } from './AnchorsOverlay';
import { AxesPanel } from './AxesPanel';
import { createPlaceAnchorTool } from './anchorTools';
import { useCalibrationForm } from './useCalibrationForm';

function getHint({ name, point, location, isComplete }) {
  if (!point) {
    return `Tap a labelled tick near the ${location}`;
  }
  return isComplete ? `Drag or nudge ${name} to adjust it` : `Type the value printed at ${name}`;
}

export function AxesScreen({ step }) {
  const dispatch = useDispatch();
  const { isSnapEnabled } = useSelector(selectSettings);
  const stepImage = useStepImage(loadWorkingImage);
  const form = useCalibrationForm();
  const { anchors } = form;
  const canvasRef = useRef(null);
  const valueFieldRef = useRef(null);

  const firstIncomplete = anchors.find(({ isComplete }) => !isComplete);
  const [activeName, setActiveName] = useState((firstIncomplete ?? anchors[0]).name);
  const anchor = anchors.find(({ name }) => name === activeName);

  function placeAnchor(point) {
    form.setPoint(anchor, point);
    if (!anchor.point) {
      valueFieldRef.current.focus();
    }
  }

  function confirmAnchor() {
    if (!anchor.isComplete) {
      return;
    }
    Keyboard.dismiss();
    const nextAnchor = anchors[anchors.indexOf(anchor) + 1] ?? firstIncomplete;
    if (nextAnchor) {
      setActiveName(nextAnchor.name);
    } else {
      dispatch(visitStep(step + 1));
    }
  }

  return (
    <WorkspaceStep
      step={step}
      isValid={form.isValid}
      panel={
        <AxesPanel
          form={form}
          anchor={anchor}
          valueFieldRef={valueFieldRef}
          onSelectAnchor={setActiveName}
          onSubmit={confirmAnchor}
        />
      }
      footer={
        <>
          <NudgePad canvasRef={canvasRef} point={anchor.point} onMove={placeAnchor} />
          <Button
            label={`Set ${anchor.name}`}
            disabled={!anchor.isComplete}
            onPress={confirmAnchor}
          />
        </>
      }
    >
      <MarkingCanvas
        ref={canvasRef}
        stepImage={stepImage}
        hint={getHint(anchor)}
        tool={createPlaceAnchorTool({
          anchor,
          bitmap: stepImage.bitmap,
          isSnapEnabled,
          onPlace: placeAnchor,
        })}
        renderOverlay={view => (
          <AnchorsOverlay anchors={anchors} selectedName={activeName} {...view} />
        )}
      />
    </WorkspaceStep>
  );
}
