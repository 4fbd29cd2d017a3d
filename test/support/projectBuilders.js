import { createId } from '../../src/features/device/createId';
import { createAxisMapping } from '../../src/features/measure/calibration';
import { EMPTY_ANCHORS, createProject, createSeries } from '../../src/features/workspace/project';

export const TEST_IMAGE_SIZE = { width: 1000, height: 700 };

/** By default x runs from 0 at px 100 to 10 at px 600, and y from 0 at py 600 to 100 at py 100. */
export function buildAxes({ x, y } = {}) {
  const defaults = { title: '', unit: '', scale: 'linear', p1: { px: 100, py: 600 }, v1: 0 };
  return {
    x: { ...defaults, kind: 'x', p2: { px: 600, py: 600 }, v2: 10, ...x },
    y: { ...defaults, kind: 'y', p2: { px: 100, py: 100 }, v2: 100, ...y },
  };
}

function buildPoints(values, axes) {
  const [xMapping, yMapping] = [axes.x, axes.y].map(createAxisMapping);
  return values.map(([x, y], order) => ({
    id: createId(),
    px: xMapping.toPixel(x),
    py: yMapping.toPixel(y),
    order,
  }));
}

/**
 * Returns a calibrated project at step 9. `x` and `y` override axis fields. Each of `series` holds
 * series fields and its points as [x, y] data `values`. Other options override project fields.
 */
export function buildProject({ x, y, series = [], ...fields } = {}) {
  const id = createId();
  const axes = buildAxes({ x, y });
  const seriesList = [];
  for (const { values = [], ...seriesFields } of series) {
    seriesList.push({
      ...createSeries(createId(), seriesList),
      points: buildPoints(values, axes),
      ...seriesFields,
    });
  }
  const image = { name: `${id}_source.png`, ...TEST_IMAGE_SIZE };
  return {
    ...createProject({ id, image, decimals: 4, date: new Date(2027, 0, 7, 14, 32) }),
    step: 9,
    furthestStep: fields.step ?? 9,
    axes,
    series: seriesList,
    ...fields,
  };
}

export function buildUncalibratedProject(step) {
  return buildProject({ step, x: EMPTY_ANCHORS, y: EMPTY_ANCHORS });
}
