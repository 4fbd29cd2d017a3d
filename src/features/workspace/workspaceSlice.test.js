import { buildProject } from '../../../test/support/projectBuilders';
import { DEFAULT_GEOMETRY } from '../measure/geometry';
import { EMPTY_ANCHORS } from './project';
import {
  addPoint,
  addSeries,
  deleteSeries,
  movePoint,
  redoEdit,
  setGeometry,
  setSelectedPoint,
  showProject,
  undoEdit,
  visitStep,
  workspaceSlice,
} from './workspaceSlice';

const POINT = { px: 100.25, py: 50.75 };

const repeatAction = (count, createAction) =>
  Array.from({ length: count }, () => createAction(POINT));

function reduceActions(actions, project = buildProject({ step: 7, series: [{}] })) {
  return [showProject(project), ...actions].reduce(workspaceSlice.reducer, undefined);
}

const getFirstPoints = state => state.project.series[0].points;

test('Undo goes back 50 edits and no further', () => {
  expect(
    getFirstPoints(reduceActions([...repeatAction(60, addPoint), ...repeatAction(60, undoEdit)])),
  ).toHaveLength(10);
});

test('a new edit clears Redo', () => {
  expect(
    getFirstPoints(
      reduceActions([addPoint(POINT), undoEdit(), addPoint({ px: 1, py: 2 }), redoEdit()]),
    ),
  ).toMatchObject([{ px: 1 }]);
});

test('a selection leaves Redo intact', () => {
  expect(
    getFirstPoints(
      reduceActions([addPoint(POINT), undoEdit(), setSelectedPoint(null), redoEdit()]),
    ),
  ).toMatchObject([POINT]);
});

test('a move to the same position records no history', () => {
  const addition = addPoint(POINT);

  expect(reduceActions([addition, movePoint(addition.payload)]).undoStack).toHaveLength(1);
});

test('Undo activates the series that it changes', () => {
  const state = reduceActions([addPoint(POINT), addSeries(), undoEdit()]);

  expect(state.activeSeriesId).toBe(state.project.series[0].id);
});

test('deleting a series drops its history', () => {
  const addition = addSeries();

  expect(
    reduceActions([addition, addPoint(POINT), deleteSeries(addition.payload)]).undoStack,
  ).toEqual([]);
});

test.each(['label', 'color'])(
  '20 series have distinct values of %s, also after a deletion',
  field => {
    const addition = addSeries();
    const state = reduceActions([
      addition,
      addSeries(),
      deleteSeries(addition.payload),
      ...repeatAction(25, addSeries),
    ]);

    expect(new Set(state.project.series.map(series => series[field])).size).toBe(20);
  },
);

test('steps after Axes are unreachable without a calibration', () => {
  expect(
    reduceActions([visitStep(6)], buildProject({ step: 5, x: EMPTY_ANCHORS })).project.step,
  ).toBe(5);
});

test('a change of geometry clears the history', () => {
  const geometry = { ...DEFAULT_GEOMETRY, rotationDeg: 2 };

  expect(
    reduceActions([addPoint(POINT), setGeometry({ geometry, keepMarks: true })]).undoStack,
  ).toEqual([]);
});
