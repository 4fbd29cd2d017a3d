import { useState } from 'react';
import { Button } from '../../components/Button';
import { normalizeRotation } from '../measure/reviseGeometry';
import { loadSourceImage } from '../workspace/imageThunks';
import { StepCanvas } from '../workspace/step/StepCanvas';
import { WorkspaceStep } from '../workspace/step/WorkspaceStep';
import { useStepImage } from '../workspace/step/useStepImage';
import { GridOverlay, PolylineOverlay } from './AlignOverlays';
import { AlignPanel } from './AlignPanel';
import { CornersStep } from './CornersStep';
import { LeadingButton } from './LeadingButton';
import { createLevelTool } from './levelTool';
import { useAlignedImage } from './useAlignedImage';
import { useAlignment } from './useAlignment';

const VIEW_ONLY_TOOL = { preview: () => null };

// The grid is in the draft layer, which unlike the overlay stays fixed to the screen during a pinch.
const renderGuides = ({ draft, ...view }) => (
  <>
    <GridOverlay size={view.size} />
    {draft && <PolylineOverlay vertices={[draft.start, draft.position]} {...view} />}
  </>
);

export function AlignScreen({ step }) {
  const stepImage = useStepImage(loadSourceImage);
  const alignment = useAlignment(stepImage);
  const { geometry } = alignment;
  // 'level', 'corners' or null.
  const [activeTool, setActiveTool] = useState(null);
  const [slidingRotationDeg, setSlidingRotationDeg] = useState(null);
  const rotationDeg = slidingRotationDeg ?? geometry.rotationDeg;
  const image = useAlignedImage(stepImage, { ...geometry, rotationDeg });
  const isLeveling = activeTool === 'level';

  function applyChanges(changes) {
    setActiveTool(null);
    setSlidingRotationDeg(null);
    alignment.editManually(changes);
  }

  function selectTool(tool) {
    alignment.cancelSearch();
    setActiveTool(tool);
  }

  function previewRotation(angleDeg) {
    alignment.cancelSearch();
    setSlidingRotationDeg(angleDeg);
  }

  const applyRotation = angleDeg => applyChanges({ rotationDeg: normalizeRotation(angleDeg) });

  if (activeTool === 'corners') {
    return (
      <>
        <CornersStep
          stepImage={stepImage}
          geometry={geometry}
          onApply={corners => applyChanges({ corners, rotationDeg: 0 })}
          onCancel={() => setActiveTool(null)}
          onLeave={alignment.leaveStep}
        />
        {alignment.dialog}
      </>
    );
  }

  return (
    <WorkspaceStep
      step={step}
      onLeave={alignment.leaveStep}
      panel={
        <AlignPanel
          geometry={geometry}
          shownRotationDeg={rotationDeg}
          searchOutcome={alignment.searchOutcome}
          isLeveling={isLeveling}
          onPreviewRotation={previewRotation}
          onRotate={applyRotation}
          onTurn={turns => applyChanges({ quarterTurns: (geometry.quarterTurns + turns + 4) % 4 })}
          onToggleLevel={() => selectTool(isLeveling ? null : 'level')}
          onOpenCorners={() => selectTool('corners')}
        />
      }
      footer={
        <>
          <LeadingButton label="Auto" onPress={alignment.startSearch} />
          <Button label="Skip" mode="outlined" onPress={alignment.skipAlignment} />
          <Button
            label="Next"
            isBusy={alignment.isNextPending}
            onPress={alignment.acceptAlignment}
          />
        </>
      }
    >
      <StepCanvas
        stepImage={stepImage}
        image={image}
        hint={isLeveling ? 'Drag a line along either axis' : 'The axes should run along the grid'}
        hasLoupe={isLeveling}
        tool={
          isLeveling ? createLevelTool({ rotationDeg, onLevel: applyRotation }) : VIEW_ONLY_TOOL
        }
        renderDraft={renderGuides}
      />
      {alignment.dialog}
    </WorkspaceStep>
  );
}
