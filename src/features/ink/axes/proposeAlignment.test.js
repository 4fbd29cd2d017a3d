import fc from 'fast-check';
import {
  SKEWED_FRAME,
  createRotatedFrame,
  drawAxes,
  listLinearTicks,
  listLogTicks,
} from '../../../../test/support/drawAxes';
import { toDataPoint } from '../../measure/calibration';
import { DEFAULT_GEOMETRY, computeWorkingProjection } from '../../measure/geometry';
import { applyMatrix } from '../../measure/matrix';
import { proposeAlignment } from './proposeAlignment';

const OPTIONS = { crop: null, yieldControl: () => {} };
const NO_CORRECTION = { rotationDeg: 0, corners: null };

function projectPoints(bitmap, proposal, points) {
  const { matrix } = computeWorkingProjection(bitmap, { ...DEFAULT_GEOMETRY, ...proposal });
  return points.map(point => applyMatrix(matrix, ...point)).map(([px, py]) => ({ px, py }));
}

/** Returns how far the sides of `frame` are from horizontal and vertical after `proposal`. */
function measureResidualPx(bitmap, proposal, frame) {
  const [topLeft, topRight, bottomRight, bottomLeft] = projectPoints(bitmap, proposal, frame);
  return Math.max(
    Math.abs(topLeft.py - topRight.py),
    Math.abs(bottomLeft.py - bottomRight.py),
    Math.abs(topLeft.px - bottomLeft.px),
    Math.abs(topRight.px - bottomRight.px),
  );
}

describe('a straight picture', () => {
  test.each(['box', 'open', 'panel'])('with the style "%s" gets exactly 0°', async style => {
    expect(await proposeAlignment(await drawAxes({ style }), OPTIONS)).toEqual(NO_CORRECTION);
  });

  test.each([
    ['parallel', v => ({ from: [0, v], to: [1, v + 0.2], color: 'black' })],
    ['fanned', v => ({ from: [0, 0], to: [1, v], color: 'black' })],
  ])('is not corrected for %s data lines', async (_, createLine) => {
    const bitmap = await drawAxes({ style: 'open', dataLines: [0.2, 0.5, 0.8].map(createLine) });
    expect(await proposeAlignment(bitmap, OPTIONS)).toEqual(NO_CORRECTION);
  });
});

describe('a rotated picture', () => {
  test('is turned back at any angle', async () => {
    const angles = fc.integer({ min: -440, max: 440 }).map(tenths => tenths / 10);
    const styles = fc.constantFrom('box', 'open', 'panel');
    await fc.assert(
      fc.asyncProperty(angles, styles, fc.boolean(), async (angleDeg, style, isDark) => {
        const bitmap = await drawAxes({ frame: createRotatedFrame(angleDeg), style, isDark });
        const proposal = await proposeAlignment(bitmap, OPTIONS);
        bitmap.dispose();
        expect(proposal).toEqual({ rotationDeg: expect.closeTo(-angleDeg, 1), corners: null });
      }),
      { numRuns: 12 },
    );
  });

  test('with only horizontal grid lines is turned back', async () => {
    const bitmap = await drawAxes({
      frame: createRotatedFrame(2),
      style: 'none',
      ticks: [],
      dataLines: [0, 0.25, 0.5, 0.75, 1].map(v => ({ from: [0, v], to: [1, v], color: 'gray' })),
    });
    expect((await proposeAlignment(bitmap, OPTIONS)).rotationDeg).toBeCloseTo(-2, 1);
  });
});

describe('a photo taken at an angle', () => {
  test.each([
    ['a box frame', { style: 'box', ticks: [] }],
    ['a dark box frame', { style: 'box', isDark: true }],
    ['a bold box frame', { style: 'box', strokeWidthPx: 6 }],
    ['a panel', { style: 'panel' }],
    ['an L frame with evenly spaced ticks', { style: 'open' }],
    ['an L frame with log ticks', { style: 'open', ticks: listLogTicks().slice(3, 25) }],
    [
      'an L frame with an uneven grid',
      { style: 'open', hasGrid: true, ticks: listLinearTicks([0.3, 0.9]) },
    ],
  ])('is rectified from %s', async (_, options) => {
    const bitmap = await drawAxes({ ...options, frame: SKEWED_FRAME });
    const proposal = await proposeAlignment(bitmap, OPTIONS);
    expect(measureResidualPx(bitmap, proposal, SKEWED_FRAME)).toBeLessThan(1);
  });

  test('is rectified when one corner is a right angle by chance', async () => {
    const frame = [
      [105, 140],
      [800, 170],
      [870, 603],
      [130, 640],
    ];
    const bitmap = await drawAxes({ frame, ticks: [] });
    const proposal = await proposeAlignment(bitmap, OPTIONS);
    expect(measureResidualPx(bitmap, proposal, frame)).toBeLessThan(0.3);
  });

  test('is rectified when the crop touches the frame', async () => {
    const bitmap = await drawAxes({ frame: SKEWED_FRAME });
    const crop = { x: 130, y: 120, w: 750, h: 520 };
    const proposal = await proposeAlignment(bitmap, { ...OPTIONS, crop });
    expect(measureResidualPx(bitmap, proposal, SKEWED_FRAME)).toBeLessThan(0.3);
  });

  test('reads (5, 50) at the centre of a keystoned frame', async () => {
    const frame = [
      [140, 100],
      [860, 100],
      [900, 600],
      [100, 600],
    ];
    const bitmap = await drawAxes({ frame });
    const proposal = await proposeAlignment(bitmap, OPTIONS);
    const [yEnd, , xEnd, origin, center] = projectPoints(bitmap, proposal, [
      ...frame,
      [500, 336.842],
    ]);
    const axes = {
      x: { kind: 'x', scale: 'linear', p1: origin, v1: 0, p2: xEnd, v2: 10 },
      y: { kind: 'y', scale: 'linear', p1: origin, v1: 0, p2: yEnd, v2: 100 },
    };
    expect(toDataPoint(axes, center)).toEqual({
      x: expect.closeTo(5, 2),
      y: expect.closeTo(50, 1),
    });
  });

  test('gets no proposal when two bare axes leave the perspective unknown', async () => {
    const bitmap = await drawAxes({ frame: SKEWED_FRAME, style: 'open', ticks: [] });
    expect(await proposeAlignment(bitmap, OPTIONS)).toBeNull();
  });
});

test('a crop that holds no axes gets no proposal', async () => {
  const bitmap = await drawAxes({ frame: createRotatedFrame(3) });
  const crop = { x: 350, y: 280, w: 300, h: 180 };
  expect(await proposeAlignment(bitmap, { ...OPTIONS, crop })).toBeNull();
});

test('an error from yieldControl aborts the search', async () => {
  const yieldControl = () => Promise.reject(new Error('aborted'));
  const proposal = proposeAlignment(await drawAxes({}), { crop: null, yieldControl });
  await expect(proposal).rejects.toThrow('aborted');
});
