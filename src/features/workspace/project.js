// The shape of a project, and the facts derived from it.
import { format } from 'date-fns/format';
import { SERIES_COLORS } from '../../components/theme/colors';
import { DEFAULT_GEOMETRY, computeWorkingProjection } from '../measure/geometry';
import { isAxisValid } from '../measure/validateAxis';
import { STEPS } from './steps';

export const MAX_SERIES_COUNT = 20;
export const MAX_POINTS_PER_SERIES = 2000;

export const EMPTY_ANCHORS = { p1: null, v1: null, p2: null, v2: null };

function createAxis(kind) {
  return { kind, title: '', unit: '', scale: 'linear', ...EMPTY_ANCHORS };
}

/** Returns the fields of a project that has just received `image` = { name, width, height }. */
export function createImageFields(image) {
  return {
    imagePath: image.name,
    imageWidth: image.width,
    imageHeight: image.height,
    workingImagePath: null,
    geometry: DEFAULT_GEOMETRY,
    step: STEPS.crop,
    furthestStep: STEPS.crop,
  };
}

export function createProject({ id, image, decimals, date }) {
  return {
    id,
    name: `Plot ${format(date, 'yyyy-MM-dd HH:mm')}`,
    ...createImageFields(image),
    decimals,
    hasChosenDecimals: false,
    createdAt: date.toISOString(),
    axes: { x: createAxis('x'), y: createAxis('y') },
    series: [],
  };
}

/** Returns the `order` that follows the last of `items`. */
export function getNextOrder(items) {
  return items.length > 0 ? items[items.length - 1].order + 1 : 0;
}

/** Returns an empty series with a label and a color that none of `existingSeries` has. */
export function createSeries(id, existingSeries) {
  const labels = existingSeries.map(series => series.label);
  const colors = existingSeries.map(series => series.color);
  let labelNumber = existingSeries.length + 1;
  while (labels.includes(`Series ${labelNumber}`)) {
    labelNumber++;
  }
  return {
    id,
    label: `Series ${labelNumber}`,
    color: SERIES_COLORS.find(({ hex }) => !colors.includes(hex)).hex,
    order: getNextOrder(existingSeries),
    keepDrawingOrder: false,
    points: [],
  };
}

export function getSourceSize(project) {
  return { width: project.imageWidth, height: project.imageHeight };
}

export function getWorkingProjection(project) {
  return computeWorkingProjection(getSourceSize(project), project.geometry);
}

export function countPoints(seriesList) {
  return seriesList.reduce((pointCount, series) => pointCount + series.points.length, 0);
}

/** True if the project has an anchor or a point, which a change of geometry would invalidate. */
export function hasMarks({ axes, series }) {
  return [axes.x, axes.y].some(axis => axis.p1 || axis.p2) || countPoints(series) > 0;
}

/** Returns the last step that can be shown: those after Axes need a valid calibration. */
export function getLastValidStep(project) {
  const workingSize = getWorkingProjection(project);
  const isCalibrated = [project.axes.x, project.axes.y].every(axis =>
    isAxisValid(axis, workingSize),
  );
  return isCalibrated ? STEPS.results : STEPS.axes;
}
