import { useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { CANVAS_COLORS } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { useLayoutSize } from '../useLayoutSize';
import { CanvasControls } from './CanvasControls';
import { DraftLoupe, DraftMarks } from './DraftLayers';
import { ProjectedImage } from './ProjectedImage';
import { useDraftStore } from './draftStore';
import { usePointerTool } from './usePointerTool';
import { useFrozenValue, useViewport } from './useViewport';

/** Returns the transform that shows a drawing made for `drawnViewport` under `viewport`. */
function computeOverlayTransform(drawnViewport, viewport) {
  const scale = viewport.scale / drawnViewport.scale;
  return [
    { translateX: viewport.offsetXDp - drawnViewport.offsetXDp * scale },
    { translateY: viewport.offsetYDp - drawnViewport.offsetYDp * scale },
    { scale },
  ];
}

function MeasuredCanvas({
  ref,
  layoutSize,
  image,
  tool,
  hint,
  buttons,
  marginDp = SPACING.sm,
  markColor = CANVAS_COLORS.mark,
  hasLoupe = false,
  draftStore: sharedDraftStore,
  renderOverlay,
  renderDraft,
  onImageError,
}) {
  const ownDraftStore = useDraftStore();
  const draftStore = sharedDraftStore ?? ownDraftStore;
  const [phase, setPhase] = useState('idle');
  // A keyboard or a message can resize the canvas; the image must not move under a contact.
  const size = useFrozenValue(layoutSize, phase !== 'idle');
  const { viewport, buttonDirection, hasHint, pinchCamera, resetCamera } = useViewport(
    size,
    image.projection,
    marginDp,
  );
  const { gesture, holdPosition } = usePointerTool({
    tool,
    viewport,
    draftStore,
    onPinch: pinchCamera,
    onPhaseChange: setPhase,
  });
  useImperativeHandle(ref, () => ({ getPixelsPerDp: () => 1 / viewport.scale }), [viewport]);

  // During a pinch, the overlay is only transformed; it is redrawn when the pinch ends.
  const drawnViewport = useFrozenValue(viewport, phase === 'pinching');
  const overlay = useMemo(
    () => renderOverlay?.({ viewport: drawnViewport, size }),
    [renderOverlay, drawnViewport, size],
  );

  return (
    <>
      <View style={styles.layer}>
        <ProjectedImage
          image={image}
          viewport={viewport}
          testID="plot-image"
          onError={onImageError}
        />
      </View>
      <View
        aria-hidden
        style={[styles.layer, { transform: computeOverlayTransform(drawnViewport, viewport) }]}
      >
        {overlay}
      </View>
      <View aria-hidden style={styles.layer}>
        <DraftMarks
          draftStore={draftStore}
          viewport={viewport}
          size={size}
          color={markColor}
          holdPosition={holdPosition}
          renderDraft={renderDraft}
        />
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Picture of the plot"
          testID="canvas-surface"
          collapsable={false}
          style={styles.surface}
        />
      </GestureDetector>
      {buttonDirection && (
        <CanvasControls
          hint={hint}
          hasHint={hasHint}
          buttons={buttons}
          direction={buttonDirection}
          onFit={resetCamera}
        />
      )}
      <View aria-hidden style={styles.layer}>
        {hasLoupe && (
          <DraftLoupe
            draftStore={draftStore}
            image={image}
            viewport={viewport}
            canvasSize={size}
            color={markColor}
            isHolding={holdPosition !== null}
          />
        )}
      </View>
    </>
  );
}

/**
 * An image that zooms and pans, edited by a `tool` (see `usePointerTool`). Marks are drawn in screen
 * points, by `renderOverlay({ viewport, size })` for what is saved and by
 * `renderDraft({ draft, viewport, size })` for what follows the contact.
 */
export function ImageCanvas(props) {
  const [layoutSize, onLayout] = useLayoutSize();
  return (
    <View testID="canvas" style={styles.canvas} onLayout={onLayout}>
      {layoutSize && <MeasuredCanvas layoutSize={layoutSize} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: CANVAS_COLORS.background },
  layer: { position: 'absolute', inset: 0, transformOrigin: 'left top', pointerEvents: 'none' },
  surface: { flex: 1 },
});
