// The controls of step 7. Each reads the store itself, so an edit renders only those that it changes.
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ChipRow } from '../../components/ChipRow';
import { IconButton } from '../../components/IconButton';
import { NudgePad } from '../../components/NudgePad';
import {
  selectActiveSeries,
  selectCanRedo,
  selectCanUndo,
  selectSelectedPoint,
  selectSeriesList,
} from '../workspace/selectors';
import { movePoint, redoEdit, setActiveSeries, undoEdit } from '../workspace/workspaceSlice';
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

export function SeriesSwitcher() {
  const dispatch = useDispatch();
  const seriesList = useSelector(selectSeriesList);
  const activeId = useSelector(state => selectActiveSeries(state).id);
  const handleSelect = useCallback(id => dispatch(setActiveSeries(id)), [dispatch]);
  const chips = seriesList.map(({ id, label, color, points }) => ({
    id,
    label,
    suffix: `· ${points.length}`,
    dotColor: color,
  }));
  return <ChipRow chips={chips} selectedId={activeId} onSelect={handleSelect} />;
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
