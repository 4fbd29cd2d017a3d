// The controls of step 7. Each reads the store itself, so an edit renders only those that it changes.
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { NudgePad } from '../../components/NudgePad';
import { selectCanRedo, selectCanUndo, selectSelectedPoint } from '../workspace/selectors';
import { movePoint, redoEdit, undoEdit } from '../workspace/workspaceSlice';
import { useDeletePoint } from './useDeletePoint';

export function HistoryButtons() {
  const dispatch = useDispatch();
  const canUndo = useSelector(selectCanUndo);
  const canRedo = useSelector(selectCanRedo);
  return (
    <>
      <IconButton
        icon="undo"
        label="Undo"
        disabled={!canUndo}
        onPress={() => dispatch(undoEdit())}
      />
      <IconButton
        icon="redo"
        label="Redo"
        disabled={!canRedo}
        onPress={() => dispatch(redoEdit())}
      />
    </>
  );
}

export function DeletePointButton() {
  const selectedPoint = useSelector(selectSelectedPoint);
  const deletePoint = useDeletePoint();
  return (
    <IconButton
      variant="tonal"
      icon="trash-can-outline"
      label="Delete point"
      disabled={!selectedPoint}
      onPress={() => deletePoint(selectedPoint.id)}
    />
  );
}

export function PointNudgePad({ canvasRef }) {
  const dispatch = useDispatch();
  const selectedPoint = useSelector(selectSelectedPoint);
  return (
    <NudgePad
      canvasRef={canvasRef}
      point={selectedPoint}
      onMove={point => dispatch(movePoint({ id: selectedPoint.id, ...point }))}
    />
  );
}
