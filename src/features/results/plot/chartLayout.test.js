import fc from 'fast-check';
import { axisValuesArbitrary, createUniformArbitrary } from '../../../../test/support/arbitraries';
import { buildAxes } from '../../../../test/support/projectBuilders';
import { buildRows, computeExtents } from '../../measure/tableRows';
import { computeChartLayout } from './chartLayout';
import { buildCurvePath, buildSeriesPaths } from './chartPaths';

const SIZE = { width: 358, height: 358 };

const layOutChart = (axes, points = []) =>
  computeChartLayout({ axes, extents: computeExtents(points, axes), size: SIZE });

test('x increases to the right and y upwards', () => {
  const { x, y } = layOutChart(buildAxes());

  expect([x.scale(10) > x.scale(0), y.scale(100) < y.scale(0)]).toEqual([true, true]);
});

test('reversed axes stay reversed', () => {
  const { x, y } = layOutChart(buildAxes({ x: { v1: 10, v2: 0 }, y: { v1: 100, v2: 0 } }));

  expect([x.scale(10) < x.scale(0), y.scale(100) > y.scale(0)]).toEqual([true, true]);
});

test('a point lies inside the frame at any scale and magnitude', () => {
  const coordinate = createUniformArbitrary(0, 700);
  fc.assert(
    fc.property(
      axisValuesArbitrary,
      axisValuesArbitrary,
      fc.record({ px: coordinate, py: coordinate }),
      (x, y, point) => {
        const axes = buildAxes({ x, y });
        const layout = layOutChart(axes, [point]);
        const [row] = buildRows([point], axes);
        const { left, top, right, bottom } = layout.frame;
        const [xDp, yDp] = [layout.x.scale(row.x), layout.y.scale(row.y)];
        expect(Math.min(xDp - left, right - xDp, yDp - top, bottom - yDp)).toBeGreaterThan(0);
      },
    ),
  );
});

test('a line follows the order of its rows', () => {
  const layout = layOutChart(buildAxes());
  const rows = [9, 5, 1, 6].map(x => ({ x, y: 50 }));
  const { linePath } = buildSeriesPaths(rows, layout, SIZE);
  const xs = linePath.match(/[ML][\d.]+/g).map(command => layout.x.scale.invert(command.slice(1)));

  expect(xs.map(Math.round)).toEqual([9, 5, 1, 6]);
});

test('a fitted curve skips values that a log axis cannot show', () => {
  const layout = layOutChart(buildAxes({ y: { scale: 'log10', v1: 1 } }));
  const fit = { xRange: { min: 0, max: 10 }, evaluate: x => 20 * x - 100 };

  expect(buildCurvePath(fit, layout)).toMatch(/^M[\d.,L]+$/);
});
