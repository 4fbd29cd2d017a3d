import fc from 'fast-check';
import { SKEWED_FRAME, drawAxes } from '../../../../test/support/drawAxes';
import { convertCornerToPoint } from './corner';
import { refineCorners } from './refineCorners';
import { measureDistance } from './segment';

const REACH_PX = 15;
const TAP_ERRORS = [
  [7, -6],
  [-8, 5],
  [6, 9],
  [-5, -7],
];

function simulateTaps(errors) {
  return SKEWED_FRAME.map(([x, y], index) => ({
    sx: x + errors[index][0],
    sy: y + errors[index][1],
  }));
}

function measureMaxErrorPx(corners) {
  const points = corners.map(convertCornerToPoint);
  return Math.max(...points.map((point, index) => measureDistance(point, SKEWED_FRAME[index])));
}

function matchCorner({ sx, sy }) {
  return { sx: expect.closeTo(sx, 6), sy: expect.closeTo(sy, 6) };
}

test.each(['box', 'panel'])('any taps within reach move to the corners of a %s', async style => {
  const bitmap = await drawAxes({ frame: SKEWED_FRAME, style });
  const errorPx = fc.integer({ min: -10, max: 10 });
  fc.assert(
    fc.property(fc.array(fc.tuple(errorPx, errorPx), { minLength: 4, maxLength: 4 }), errors => {
      const refined = refineCorners(bitmap, { corners: simulateTaps(errors), reachPx: REACH_PX });
      expect(measureMaxErrorPx(refined)).toBeLessThan(0.4);
    }),
    { numRuns: 10 },
  );
});

test('the fourth corner of an L frame is inferred from the ticks, beyond the reach', async () => {
  const bitmap = await drawAxes({ frame: SKEWED_FRAME, style: 'open' });
  const corners = simulateTaps([
    [0, 0],
    [-25, 20],
    [0, 0],
    [0, 0],
  ]);
  expect(measureMaxErrorPx(refineCorners(bitmap, { corners, reachPx: REACH_PX }))).toBeLessThan(1);
});

test('the fourth corner of an L frame without ticks stays as tapped', async () => {
  const bitmap = await drawAxes({ frame: SKEWED_FRAME, style: 'open', ticks: [] });
  const corners = simulateTaps(TAP_ERRORS);
  expect(refineCorners(bitmap, { corners, reachPx: REACH_PX })[1]).toEqual(matchCorner(corners[1]));
});

test('corners stay as tapped when the frame is out of reach', async () => {
  const bitmap = await drawAxes({ frame: SKEWED_FRAME });
  const corners = simulateTaps(TAP_ERRORS);
  expect(refineCorners(bitmap, { corners, reachPx: 2 })).toEqual(corners.map(matchCorner));
});

test('invalid corners are returned unchanged', async () => {
  const bitmap = await drawAxes({ frame: SKEWED_FRAME });
  const corners = Array(4).fill({ sx: 100, sy: 100 });
  expect(refineCorners(bitmap, { corners, reachPx: REACH_PX })).toBe(corners);
});
