import { createLine, createMarker, drawPlot, offsetPoint } from '../../../../test/support/drawPlot';
import {
  TARGET,
  expectNear,
  expectOnLine,
  nearTarget,
  snapOnPlot,
} from '../../../../test/support/drawPlotTaps';
import { loadSkia } from '../../../../test/support/loadSkia';
import { describeSeriesInk } from './seriesInk';

const BLUE = '#1f77b4';
const ORANGE = '#ff7f0e';

describe('the earlier points of a line', () => {
  const line = { through: TARGET, angleDeg: 20 };
  const seriesPoints = [-180, -130, -80].map(distancePx =>
    offsetPoint(TARGET, distancePx, line.angleDeg),
  );

  it.each([
    ['colour', { color: BLUE }, { color: ORANGE }],
    ['width', { strokeWidth: 1.5 }, { strokeWidth: 4 }],
    ['direction', {}, {}],
  ])('select it by %s at a crossing', async (_, ownStyle, otherStyle) => {
    const otherLine = { through: TARGET, angleDeg: -20, ...otherStyle };
    const layers = [createLine({ ...line, ...ownStyle }), createLine(otherLine)];
    const tap = offsetPoint(TARGET, 11, otherLine.angleDeg);
    expectOnLine(await snapOnPlot(layers, { tap }), otherLine, 0.5);
    expectOnLine(await snapOnPlot(layers, { tap, seriesPoints }), line, 0.5);
  });
});

describe('the earlier points of a scatter series', () => {
  const seriesPoints = [-300, -200, -100].map(deltaX => nearTarget(deltaX, 0));
  const neighborCenter = nearTarget(16, 0);
  const tap = nearTarget(10, 0);
  const createMarkers = (centers, style) =>
    centers.map(center => createMarker({ ...style, center }));

  it.each([
    ['colour', { color: BLUE }, { color: ORANGE }],
    ['shape', { shape: 'diamond' }, { shape: 'circle' }],
    ['fill', { strokeWidth: 2 }, { radiusPx: 8 }],
  ])('select its marker by %s', async (_, ownStyle, otherStyle) => {
    const layers = [
      ...createMarkers([...seriesPoints, TARGET], ownStyle),
      ...createMarkers([neighborCenter], otherStyle),
    ];
    expectNear(await snapOnPlot(layers, { tap }), neighborCenter, 0.5);
    expectNear(await snapOnPlot(layers, { tap, seriesPoints }), TARGET, 0.5);
  });

  it('outvote a last point on the wrong ink', async () => {
    const wrongPoint = nearTarget(100, 0);
    const layers = [
      ...createMarkers([...seriesPoints, TARGET], { color: BLUE }),
      ...createMarkers([wrongPoint, neighborCenter], { color: ORANGE }),
    ];
    const snapped = await snapOnPlot(layers, { tap, seriesPoints: [...seriesPoints, wrongPoint] });
    expectNear(snapped, TARGET, 0.5);
  });

  it('do not prevent a snap to the only ink in reach', async () => {
    const layers = [
      ...createMarkers(seriesPoints, { color: BLUE }),
      ...createMarkers([TARGET], { color: ORANGE, shape: 'square' }),
    ];
    expectNear(await snapOnPlot(layers, { tap, seriesPoints }), TARGET, 0.5);
  });
});

describe('describeSeriesInk', () => {
  const createPoints = count =>
    Array.from({ length: count }, (_, index) => nearTarget(index / 10, 0));
  let bitmap;

  beforeEach(async () => {
    bitmap = drawPlot(await loadSkia(), [createLine({ through: TARGET, angleDeg: 0 })]);
  });

  afterEach(() => bitmap.dispose());

  function countPatchReads(points) {
    const readPatch = jest.spyOn(bitmap, 'readPatch').mockClear();
    describeSeriesInk(bitmap, points);
    return readPatch.mock.calls.length;
  }

  it('returns null for an empty series', () => {
    expect(describeSeriesInk(bitmap, [])).toBeNull();
  });

  it('returns null for points beside the ink', () => {
    expect(describeSeriesInk(bitmap, [nearTarget(0, 10)])).toBeNull();
  });

  it('reads as many patches for 2,000 points as for 20', () => {
    expect(countPatchReads(createPoints(2000))).toBe(countPatchReads(createPoints(20)));
  });

  it('reads no patch for points that it has seen', () => {
    const points = createPoints(5);
    describeSeriesInk(bitmap, points);
    expect(countPatchReads([...points])).toBe(0);
  });

  it('reads the same points again on another bitmap', async () => {
    const points = createPoints(2);
    const blankBitmap = drawPlot(await loadSkia(), []);
    expect(describeSeriesInk(bitmap, points)).not.toBeNull();
    expect(describeSeriesInk(blankBitmap, points)).toBeNull();
    blankBitmap.dispose();
  });
});
