import { createSlice } from '@reduxjs/toolkit';
import { createId } from '../device/createId';
import { getLastValidStep } from './project';
import { geometryReducers } from './reducers/geometryReducers';
import { pointReducers } from './reducers/pointReducers';
import { appendSeries, seriesReducers } from './reducers/seriesReducers';
import { STEPS } from './steps';

const initialState = {
  project: null,
  // True at step 1 of a new plot, before an image has been imported.
  isCreatingProject: false,
  activeSeriesId: null,
  selectedPointId: null,
  undoStack: [],
  redoStack: [],
};

export const workspaceSlice = createSlice({
  name: 'workspace',
  initialState,
  reducers: {
    ...geometryReducers,
    ...seriesReducers,
    ...pointReducers,

    startNewProject: () => ({ ...initialState, isCreatingProject: true }),

    showProject: (_state, { payload: project }) => ({
      ...initialState,
      project,
      activeSeriesId: project.series[project.series.length - 1]?.id ?? null,
    }),

    closeProject: () => initialState,

    visitStep: {
      prepare: step => ({ payload: { step, firstSeriesId: createId() } }),
      reducer(state, { payload: { step, firstSeriesId } }) {
        const { project } = state;
        if (step > getLastValidStep(project)) {
          return;
        }
        project.step = step;
        project.furthestStep = Math.max(project.furthestStep, step);
        if (step === STEPS.digitize && project.series.length === 0) {
          appendSeries(state, firstSeriesId);
        }
      },
    },

    updateAxis(state, { payload: { kind, changes } }) {
      Object.assign(state.project.axes[kind], changes);
    },

    setChosenDecimals(state, { payload: decimals }) {
      state.project.decimals = decimals;
      state.project.hasChosenDecimals = true;
    },
  },
});

export const {
  addPoint,
  addSeries,
  closeProject,
  deletePoint,
  deleteSeries,
  movePoint,
  redoEdit,
  replaceImage,
  setActiveSeries,
  setChosenDecimals,
  setGeometry,
  setSelectedPoint,
  setWorkingImage,
  showProject,
  startNewProject,
  undoEdit,
  updateAxis,
  updateSeries,
  visitStep,
} = workspaceSlice.actions;
