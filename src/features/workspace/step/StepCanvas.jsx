import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ImageCanvas } from '../../../components/ImageCanvas/ImageCanvas';
import { Spinner } from '../../../components/Spinner';
import { CANVAS_COLORS } from '../../../components/theme/colors';
import { SPACING } from '../../../components/theme/tokens';
import { getLastValidStep } from '../project';
import { selectProject } from '../selectors';
import { STEPS } from '../steps';
import { visitStep } from '../workspaceSlice';

function MissingImage() {
  const dispatch = useDispatch();
  const hasResults = useSelector(state => getLastValidStep(selectProject(state)) === STEPS.results);
  return (
    <EmptyState
      icon="image-off-outline"
      title="The picture is missing"
      message={
        hasResults
          ? 'Your anchors and points are safe. You can still view and export them.'
          : 'Choose the picture again to carry on.'
      }
    >
      {hasResults && (
        <Button label="Open results" onPress={() => dispatch(visitStep(STEPS.results))} />
      )}
      <Button
        label="Replace picture"
        mode={hasResults ? 'text' : 'contained'}
        onPress={() => dispatch(visitStep(STEPS.source))}
      />
    </EmptyState>
  );
}

/** An `ImageCanvas` for the result of `useStepImage`, with its loading and error states. */
export function StepCanvas({ stepImage, image = stepImage.image, ...canvasProps }) {
  if (stepImage.status === 'missing') {
    return <MissingImage />;
  }
  if (stepImage.status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="The picture couldn't be prepared"
        message="Storage may be full. Your work is unchanged."
      >
        <Button label="Try again" onPress={stepImage.retryLoad} />
      </EmptyState>
    );
  }
  if (!image) {
    return (
      <View style={styles.loading}>
        <Spinner label="Preparing the picture" size="large" color={CANVAS_COLORS.activeControl} />
        <Text variant="caption" style={styles.loadingText}>
          Preparing the picture…
        </Text>
      </View>
    );
  }
  return <ImageCanvas image={image} onImageError={stepImage.reportFailure} {...canvasProps} />;
}

const styles = StyleSheet.create({
  loading: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    backgroundColor: CANVAS_COLORS.background,
  },
  loadingText: { color: CANVAS_COLORS.mutedText },
});
