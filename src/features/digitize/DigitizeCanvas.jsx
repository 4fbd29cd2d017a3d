import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadWorkingImage } from '../workspace/imageThunks';
import { CalibrationOverlay } from '../workspace/marking/CalibrationOverlay';
import { MarkingCanvas } from '../workspace/marking/MarkingCanvas';
import { selectActiveSeries, selectAxes } from '../workspace/selectors';
import { useStepImage } from '../workspace/step/useStepImage';
import { movePoint, setSelectedPoint } from '../workspace/workspaceSlice';
import { PointsOverlay } from './PointsOverlay';
import { addPointWithinLimit } from './digitizeThunks';
import { createPointTool } from './pointTool';
import { useDeletePoint } from './useDeletePoint';
import { usePointSnap } from './usePointSnap';

export function DigitizeCanvas({ ref, draftStore }) {
  const dispatch = useDispatch();
  const axes = useSelector(selectAxes);
  const { points, color } = useSelector(selectActiveSeries);
  const stepImage = useStepImage(loadWorkingImage);
  const { bitmap, image } = stepImage;

  const tool = createPointTool({
    points,
    imageSize: image,
    snapTap: usePointSnap(bitmap, points),
    onAdd: point => dispatch(addPointWithinLimit(point)),
    onSelect: id => dispatch(setSelectedPoint(id)),
    onMove: point => dispatch(movePoint(point)),
    onDelete: useDeletePoint(),
  });

  const renderOverlay = useCallback(
    view => (
      <>
        <CalibrationOverlay axes={axes} imageSize={image} {...view} />
        <PointsOverlay {...view} />
      </>
    ),
    [axes, image],
  );

  return (
    <MarkingCanvas
      ref={ref}
      stepImage={stepImage}
      hint={
        points.length === 0
          ? 'Tap the curve to add points'
          : 'Drag a point to move it, hold to delete'
      }
      markColor={color}
      tool={tool}
      draftStore={draftStore}
      renderOverlay={renderOverlay}
    />
  );
}
