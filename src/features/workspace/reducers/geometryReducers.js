// Changes of the image or its geometry, and what they do to anchors and points.
import { original } from '@reduxjs/toolkit';
import { computeTransferMatrix } from '../../measure/geometry';
import { applyMatrix } from '../../measure/matrix';
import { isSameGeometry } from '../../measure/reviseGeometry';
import { EMPTY_ANCHORS, createImageFields, getLastValidStep, getSourceSize } from '../project';
import { STEPS } from '../steps';

/** History entries are in the working pixels of the previous geometry. */
function clearHistory(state) {
  state.undoStack = [];
  state.redoStack = [];
  state.selectedPointId = null;
}

function clearMarks(project) {
  Object.assign(project.axes.x, EMPTY_ANCHORS);
  Object.assign(project.axes.y, EMPTY_ANCHORS);
  for (const series of project.series) {
    series.points = [];
  }
  project.furthestStep = Math.min(project.furthestStep, STEPS.axes);
}

function transferMarks(project, geometry) {
  const matrix = computeTransferMatrix(getSourceSize(project), project.geometry, geometry);
  const transferPoint = point => {
    const [px, py] = applyMatrix(matrix, point.px, point.py);
    return { ...point, px, py };
  };
  for (const axis of [project.axes.x, project.axes.y]) {
    axis.p1 = axis.p1 && transferPoint(axis.p1);
    axis.p2 = axis.p2 && transferPoint(axis.p2);
  }
  for (const series of project.series) {
    series.points = original(series).points.map(transferPoint);
  }
}

export const geometryReducers = {
  setGeometry(state, { payload: { geometry, keepMarks } }) {
    const { project } = state;
    if (isSameGeometry(project.geometry, geometry)) {
      return;
    }
    if (keepMarks) {
      transferMarks(project, geometry);
    } else {
      clearMarks(project);
    }
    project.geometry = geometry;
    project.workingImagePath = null;
    project.step = Math.min(project.step, getLastValidStep(project));
    clearHistory(state);
  },

  replaceImage(state, { payload: image }) {
    clearMarks(state.project);
    Object.assign(state.project, createImageFields(image));
    clearHistory(state);
  },

  setWorkingImage(state, { payload: name }) {
    state.project.workingImagePath = name;
  },
};
