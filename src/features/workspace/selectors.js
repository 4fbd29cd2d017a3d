import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { getLastValidStep } from './project';
import { getColumnFormats } from './projectData';
import { STEPS } from './steps';

export const selectProject = state => state.workspace.project;
export const selectAxes = state => selectProject(state).axes;
export const selectSeriesList = state => selectProject(state).series;
export const selectCanUndo = state => state.workspace.undoStack.length > 0;
export const selectCanRedo = state => state.workspace.redoStack.length > 0;
export const selectDecimalMark = state => state.settings.decimalMark ?? '.';

/** The step on screen, or null on the Projects list. */
export function selectCurrentStep({ workspace }) {
  return workspace.isCreatingProject ? STEPS.source : (workspace.project?.step ?? null);
}

export function selectLastReachableStep({ workspace: { project } }) {
  return project ? Math.min(project.furthestStep, getLastValidStep(project)) : STEPS.source;
}

export function selectActiveSeries(state) {
  return selectSeriesList(state).find(series => series.id === state.workspace.activeSeriesId);
}

const findPoint = lruMemoize((points, id) => points.find(point => point.id === id) ?? null);

export function selectSelectedPoint(state) {
  return findPoint(selectActiveSeries(state).points, state.workspace.selectedPointId);
}

export const selectColumnFormats = createSelector(
  [selectProject, selectDecimalMark],
  getColumnFormats,
);
