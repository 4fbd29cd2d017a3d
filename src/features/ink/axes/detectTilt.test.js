import {
  SKEWED_FRAME,
  UPRIGHT_FRAME,
  createRotatedFrame,
  drawAxes,
  locatePlotPoint,
} from '../../../../test/support/drawAxes';
import { toDataPoint } from '../../measure/calibration';
import { DEFAULT_GEOMETRY, computeTransferMatrix } from '../../measure/geometry';
import { applyMatrix } from '../../measure/matrix';
import { detectTilt } from './detectTilt';

const TILTED_FRAME = [
  [91.25, 100],
  [891.25, 86],
  [900, 586],
  [100, 600],
];

function createAxes(anchors) {
  const [x1, x2, y1, y2] = anchors.map(([px, py]) => ({ px, py }));
  return {
    x: { kind: 'x', scale: 'linear', p1: x1, v1: 0, p2: x2, v2: 10 },
    y: { kind: 'y', scale: 'linear', p1: y1, v1: 0, p2: y2, v2: 100 },
  };
}

function createCornerAxes([topLeft, , bottomRight, bottomLeft]) {
  return createAxes([bottomLeft, bottomRight, bottomLeft, topLeft]);
}

test('a tilt of 1° is reported with its cost', async () => {
  const bitmap = await drawAxes({ frame: TILTED_FRAME, style: 'open' });
  expect(detectTilt(bitmap, createCornerAxes(TILTED_FRAME))).toEqual({
    correctionDeg: expect.closeTo(1, 1),
    errorFraction: expect.closeTo(0.028, 3),
  });
});

test('after the correction, the end of the x axis reads (10, 0)', async () => {
  const bitmap = await drawAxes({ frame: TILTED_FRAME, style: 'open' });
  const { correctionDeg } = detectTilt(bitmap, createCornerAxes(TILTED_FRAME));
  const corrected = { ...DEFAULT_GEOMETRY, rotationDeg: correctionDeg };
  const transfer = computeTransferMatrix(bitmap, DEFAULT_GEOMETRY, corrected);
  const axes = createCornerAxes(TILTED_FRAME.map(vertex => applyMatrix(transfer, ...vertex)));
  expect(toDataPoint(axes, axes.x.p2)).toEqual({
    x: expect.closeTo(10, 2),
    y: expect.closeTo(0, 1),
  });
});

test('the order of the anchors does not change the correction', async () => {
  const bitmap = await drawAxes({ frame: TILTED_FRAME });
  const [topLeft, , bottomRight, bottomLeft] = TILTED_FRAME;
  const axes = createAxes([bottomRight, bottomLeft, topLeft, bottomLeft]);
  expect(detectTilt(bitmap, axes).correctionDeg).toBeCloseTo(1, 1);
});

test('anchors staggered along the grid lines of a straight plot give null', async () => {
  const bitmap = await drawAxes({ hasGrid: true });
  const anchors = [
    [0, 0],
    [1, 0.021],
    [0.0093, 0],
    [0, 1],
  ].map(plotPoint => locatePlotPoint(UPRIGHT_FRAME, plotPoint));
  expect(detectTilt(bitmap, createAxes(anchors))).toBeNull();
});

test.each([
  ['a tilt that costs less than 0.5%', { frame: createRotatedFrame(0.15) }],
  ['perspective', { frame: SKEWED_FRAME }],
  ['anchors with no ink under them', { frame: TILTED_FRAME, style: 'none' }],
])('null is returned for %s', async (_, options) => {
  expect(detectTilt(await drawAxes(options), createCornerAxes(options.frame))).toBeNull();
});
