import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../components/Button';
import { useDraft, useDraftStore } from '../../components/ImageCanvas/draftStore';
import { MutedText } from '../../components/MutedText';
import { SPACING } from '../../components/theme/tokens';
import { DEFAULT_GEOMETRY, MIN_CROP_PX, createFullRect } from '../measure/geometry';
import { loadSourceImage } from '../workspace/imageThunks';
import { StepCanvas } from '../workspace/step/StepCanvas';
import { WorkspaceStep } from '../workspace/step/WorkspaceStep';
import { useStepImage } from '../workspace/step/useStepImage';
import { STEPS } from '../workspace/steps';
import { CropOverlay } from './CropOverlay';
import { LeadingButton } from './LeadingButton';
import { createCropTool } from './cropTool';
import { useAlignedImage } from './useAlignedImage';
import { useGeometryEditor } from './useGeometryEditor';

// Keeps the handles clear of Android's back gesture at the screen's edges.
const CANVAS_MARGIN_DP = SPACING.xxl;

function CropSize({ savedRect, draftStore }) {
  const rect = useDraft(draftStore)?.rect ?? savedRect;
  const isAtMinimum = rect !== null && Math.min(rect.w, rect.h) === MIN_CROP_PX;
  return (
    <View style={styles.sizeRow}>
      <MutedText>{isAtMinimum ? `At least ${MIN_CROP_PX} px each way` : 'Selection'}</MutedText>
      <Text variant="number">{rect ? `${rect.w} × ${rect.h} px` : '…'}</Text>
    </View>
  );
}

/** Step 2, on the source image, and step 4, on the aligned image. */
export function CropScreen({ step }) {
  const isFineCrop = step === STEPS.fineCrop;
  const cropField = isFineCrop ? 'crop2' : 'crop1';
  const stepImage = useStepImage(loadSourceImage);
  const { geometry, editGeometry, leaveStep, completeStep, dialog } = useGeometryEditor(
    step,
    stepImage,
  );
  const image = useAlignedImage(stepImage, isFineCrop ? geometry : DEFAULT_GEOMETRY);
  const draftStore = useDraftStore();

  const imageSize = image?.projection;
  const rect = image && (geometry[cropField] ?? createFullRect(imageSize));

  function handleChange(changedRect) {
    const isFull = changedRect.w === imageSize.width && changedRect.h === imageSize.height;
    editGeometry({ [cropField]: isFull ? null : changedRect });
  }

  return (
    <WorkspaceStep
      step={step}
      onLeave={leaveStep}
      panel={<CropSize savedRect={rect} draftStore={draftStore} />}
      footer={
        <>
          <LeadingButton label="Reset" onPress={() => editGeometry({ [cropField]: null })} />
          {isFineCrop && (
            <Button label="Skip" mode="outlined" onPress={() => completeStep({ crop2: null })} />
          )}
          <Button label="Next" onPress={() => completeStep()} />
        </>
      }
    >
      <StepCanvas
        stepImage={stepImage}
        image={image}
        hint={
          isFineCrop
            ? 'Trim the edges, and keep the tick labels'
            : 'Frame the plot, and keep the tick labels'
        }
        marginDp={CANVAS_MARGIN_DP}
        tool={createCropTool({ rect, imageSize, onChange: handleChange })}
        draftStore={draftStore}
        renderDraft={({ draft, ...view }) => <CropOverlay rect={draft?.rect ?? rect} {...view} />}
      />
      {dialog}
    </WorkspaceStep>
  );
}

const styles = StyleSheet.create({
  sizeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
