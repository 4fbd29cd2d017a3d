// Edits of the active series's points, and their history. A history entry is { seriesId, points }:
// a reference to an earlier array, which shares its unchanged points with the current one.
import { original } from '@reduxjs/toolkit';
import { createId } from '../../device/createId';
import { MAX_POINTS_PER_SERIES, getNextOrder } from '../project';
import { findSeries } from './seriesReducers';

const MAX_UNDO_DEPTH = 50;

/** Reads past the Immer draft, which would otherwise create a proxy for every point visited. */
function getPoints(state, seriesId = state.activeSeriesId) {
  return findSeries(original(state), seriesId).points;
}

function replaceActivePoints(state, points) {
  const entry = { seriesId: state.activeSeriesId, points: getPoints(state) };
  state.undoStack = [...original(state).undoStack, entry].slice(-MAX_UNDO_DEPTH);
  state.redoStack = [];
  // Frozen here so that Immer does not walk the array to freeze it.
  findSeries(state, state.activeSeriesId).points = Object.freeze(points);
}

function restoreHistoryEntry(state, sourceStack, targetStack) {
  if (sourceStack.length === 0) {
    return;
  }
  const { seriesId, points } = original(sourceStack.pop());
  targetStack.push({ seriesId, points: getPoints(state, seriesId) });
  findSeries(state, seriesId).points = points;
  state.activeSeriesId = seriesId;
  if (!points.some(point => point.id === state.selectedPointId)) {
    state.selectedPointId = points[points.length - 1]?.id ?? null;
  }
}

export const pointReducers = {
  addPoint: {
    prepare: ({ px, py }) => ({ payload: { id: createId(), px, py } }),
    reducer(state, { payload: point }) {
      const points = getPoints(state);
      if (points.length < MAX_POINTS_PER_SERIES) {
        replaceActivePoints(state, points.concat({ ...point, order: getNextOrder(points) }));
        state.selectedPointId = point.id;
      }
    },
  },

  movePoint(state, { payload: { id, px, py } }) {
    const points = getPoints(state);
    const moved = points.find(point => point.id === id);
    if (moved && (moved.px !== px || moved.py !== py)) {
      replaceActivePoints(
        state,
        points.map(point => (point === moved ? { ...moved, px, py } : point)),
      );
      state.selectedPointId = id;
    }
  },

  deletePoint(state, { payload: id }) {
    const points = getPoints(state);
    const remainingPoints = points.filter(point => point.id !== id);
    if (remainingPoints.length < points.length) {
      replaceActivePoints(state, remainingPoints);
      state.selectedPointId = null;
    }
  },

  setSelectedPoint(state, { payload: id }) {
    state.selectedPointId = id;
  },

  undoEdit(state) {
    restoreHistoryEntry(state, state.undoStack, state.redoStack);
  },

  redoEdit(state) {
    restoreHistoryEntry(state, state.redoStack, state.undoStack);
  },
};
