import { useRef, useState } from 'react';
import { Divider } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { NudgePad } from '../../components/NudgePad';
import { loadWorkingImage } from '../workspace/imageThunks';
import { CalibrationOverlay } from '../workspace/marking/CalibrationOverlay';
import { MarkingCanvas } from '../workspace/marking/MarkingCanvas';
import { selectAxes, selectProject } from '../workspace/selectors';
import { WorkspaceStep } from '../workspace/step/WorkspaceStep';
import { useStepImage } from '../workspace/step/useStepImage';
import { visitStep } from '../workspace/workspaceSlice';
import { AnchorsOverlay } from './AnchorsOverlay';
import { AxisFields } from './AxisFields';
import { TiltBanner } from './TiltBanner';
import { createAdjustAnchorTool } from './anchorTools';
import { useAxisTextForm } from './useAxisTextForm';
import { useCalibrationForm } from './useCalibrationForm';

function TitlesStep({ step }) {
  const dispatch = useDispatch();
  const savedAxes = useSelector(selectAxes);
  const stepImage = useStepImage(loadWorkingImage);
  const form = useCalibrationForm();
  const textForm = useAxisTextForm();
  const canvasRef = useRef(null);
  const { anchors } = form;
  const [selectedName, setSelectedName] = useState(anchors[0].name);

  const selectedAnchor = anchors.find(({ name }) => name === selectedName);
  const selectAnchor = ({ name }) => setSelectedName(name);
  const isValid = form.isValid && textForm.isValid;

  return (
    <WorkspaceStep
      step={step}
      isValid={isValid}
      panel={
        <>
          {stepImage.bitmap && <TiltBanner bitmap={stepImage.bitmap} />}
          <AxisFields kind="x" form={form} textForm={textForm} onFocusAnchor={selectAnchor} />
          <Divider />
          <AxisFields kind="y" form={form} textForm={textForm} onFocusAnchor={selectAnchor} />
        </>
      }
      footer={
        <>
          <NudgePad
            canvasRef={canvasRef}
            point={selectedAnchor.point}
            onMove={point => form.setPoint(selectedAnchor, point)}
          />
          <Button label="Next" disabled={!isValid} onPress={() => dispatch(visitStep(step + 1))} />
        </>
      }
    >
      <MarkingCanvas
        ref={canvasRef}
        stepImage={stepImage}
        hint="Check the values against the printed ones"
        tool={createAdjustAnchorTool({
          anchors,
          selectedAnchor,
          imageSize: stepImage.image,
          onSelect: selectAnchor,
          onMove: form.setPoint,
        })}
        renderOverlay={view => (
          <>
            {form.isValid && (
              <CalibrationOverlay
                axes={savedAxes}
                imageSize={stepImage.image}
                isForChecking
                {...view}
              />
            )}
            <AnchorsOverlay anchors={anchors} selectedName={selectedName} {...view} />
          </>
        )}
      />
    </WorkspaceStep>
  );
}

export function TitlesScreen({ step }) {
  // "Straighten" replaces the working image and moves the anchors, so the step starts afresh.
  const rotationDeg = useSelector(state => selectProject(state).geometry.rotationDeg);
  return <TitlesStep key={rotationDeg} step={step} />;
}
