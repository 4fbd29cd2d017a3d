import { createId } from '../../device/createId';
import { MAX_SERIES_COUNT, createSeries } from '../project';

export function findSeries(state, id) {
  return state.project.series.find(series => series.id === id);
}

function activateSeries(state, id) {
  if (state.activeSeriesId !== id) {
    state.activeSeriesId = id;
    state.selectedPointId = null;
  }
}

export function appendSeries(state, id) {
  state.project.series.push(createSeries(id, state.project.series));
  activateSeries(state, id);
}

export const seriesReducers = {
  addSeries: {
    prepare: () => ({ payload: createId() }),
    reducer(state, { payload: id }) {
      if (state.project.series.length < MAX_SERIES_COUNT) {
        appendSeries(state, id);
      }
    },
  },

  setActiveSeries(state, { payload: id }) {
    activateSeries(state, id);
  },

  /** `changes` holds any of `label`, `color` and `keepDrawingOrder`. */
  updateSeries(state, { payload: { id, changes } }) {
    Object.assign(findSeries(state, id), changes);
  },

  deleteSeries(state, { payload: id }) {
    const isOtherSeriesEntry = entry => entry.seriesId !== id;
    state.project.series = state.project.series.filter(series => series.id !== id);
    state.undoStack = state.undoStack.filter(isOtherSeriesEntry);
    state.redoStack = state.redoStack.filter(isOtherSeriesEntry);
    if (state.activeSeriesId === id) {
      activateSeries(state, state.project.series[0]?.id ?? null);
    }
  },
};
