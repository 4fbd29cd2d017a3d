import { Text } from 'react-native-paper';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { MutedText } from '../../components/MutedText';
import { MarkingCanvas } from '../workspace/marking/MarkingCanvas';
import { WorkspaceStep } from '../workspace/step/WorkspaceStep';
import { STEPS } from '../workspace/steps';
import { PolylineOverlay } from './AlignOverlays';
import { LeadingButton } from './LeadingButton';
import { useAlignedImage } from './useAlignedImage';
import { CORNER_COUNT, useCornersTool } from './useCornersTool';

const HINTS_BY_CORNER_COUNT = [
  'Tap the top left corner of the plot area',
  'Tap the top right corner',
  'Tap the bottom right corner',
  'Tap the bottom left corner',
  'Drag a corner to adjust it',
];

/** Step 3 while the Corners tool is open. It shows the image without its current correction. */
export function CornersStep({ stepImage, geometry, onApply, onCancel, onLeave }) {
  const image = useAlignedImage(stepImage, { ...geometry, corners: null, rotationDeg: 0 });
  const { tool, contentCorners, error, validCorners, clearCorners } = useCornersTool(
    stepImage.bitmap,
    image?.projection,
  );
  const placedCount = contentCorners.length;

  return (
    <WorkspaceStep
      step={STEPS.align}
      onLeave={onLeave}
      panel={
        <>
          <Text variant="label">{`Corners: ${placedCount} of ${CORNER_COUNT} placed`}</Text>
          {error ? (
            <ErrorText message={error} />
          ) : (
            <MutedText>Where no corner is drawn, tap where it would be.</MutedText>
          )}
        </>
      }
      footer={
        <>
          <LeadingButton label="Reset" onPress={clearCorners} />
          <Button label="Cancel" mode="outlined" onPress={onCancel} />
          <Button label="Apply" disabled={!validCorners} onPress={() => onApply(validCorners)} />
        </>
      }
    >
      <MarkingCanvas
        stepImage={stepImage}
        image={image}
        hint={HINTS_BY_CORNER_COUNT[placedCount]}
        tool={tool}
        renderOverlay={view => (
          <PolylineOverlay
            vertices={contentCorners}
            isClosed={placedCount === CORNER_COUNT}
            hasError={Boolean(error)}
            {...view}
          />
        )}
      />
    </WorkspaceStep>
  );
}
