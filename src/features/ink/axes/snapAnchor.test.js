import fc from 'fast-check';
import {
  UPRIGHT_FRAME,
  createRotatedFrame,
  drawAxes,
  listLinearTicks,
  listLogTicks,
  locatePlotPoint,
} from '../../../../test/support/drawAxes';
import { snapAnchor } from './snapAnchor';

const REACH_PX = 15;
const TOLERANCE_PX = 0.4;

function locateAnchor(frame, axisKind, position) {
  const [px, py] = locatePlotPoint(frame, axisKind === 'x' ? [position, 0] : [0, position]);
  return { px, py };
}

/** Checks that inexact taps on the ticks at `positions` of either axis snap to those ticks. */
async function expectTapsToSnap({ frame = UPRIGHT_FRAME, ...options }, positions) {
  const bitmap = await drawAxes({ frame, ...options });
  const errorPx = fc.integer({ min: -8, max: 8 });
  const taps = fc.record({
    axisKind: fc.constantFrom('x', 'y'),
    position: fc.constantFrom(...positions),
    errorX: errorPx,
    errorY: errorPx,
  });
  fc.assert(
    fc.property(taps, ({ axisKind, position, errorX, errorY }) => {
      const { px, py } = locateAnchor(frame, axisKind, position);
      const point = { px: px + errorX, py: py + errorY };
      const snapped = snapAnchor(bitmap, { point, reachPx: REACH_PX, axisKind });
      expect(Math.hypot(snapped.px - px, snapped.py - py)).toBeLessThan(TOLERANCE_PX);
    }),
    { numRuns: 20 },
  );
}

test.each([
  ['outward ticks', { tickDirection: 'out' }],
  ['inward ticks and a grid', { tickDirection: 'in', hasGrid: true }],
  ['an L frame', { style: 'open' }],
  ['a panel with no axis line', { style: 'panel' }],
  ['bold strokes', { strokeWidthPx: 5 }],
  ['very bold strokes', { strokeWidthPx: 8 }],
  ['a dark figure', { isDark: true }],
  ['a tilt of 3°', { frame: createRotatedFrame(3) }],
])('taps snap to ticks and corners with %s', async (_, options) => {
  await expectTapsToSnap(options, [0, 0.4, 1]);
});

test.each(['in', 'out'])(
  'major ticks and corners outrank minor ticks that point %s',
  async tickDirection => {
    await expectTapsToSnap({ ticks: listLogTicks(), tickDirection }, [0.25, 0.5, 1]);
  },
);

test('a major tick outranks the unlabelled corner beside it', async () => {
  await expectTapsToSnap({ ticks: listLinearTicks([0.025, 0.5, 0.975]) }, [0.025, 0.975]);
});

test('a coloured marker on the axis does not outrank the corner beside it', async () => {
  const marker = { from: [-0.01, 0.02], to: [0.01, 0.02], color: 'red' };
  await expectTapsToSnap({ tickDirection: 'in', dataLines: [marker] }, [0]);
});

test('a grid line without a tick is a target', async () => {
  const dataLines = [
    { from: [0.5, 0], to: [0.5, 1], color: '#00000040' },
    { from: [0, 0.5], to: [1, 0.5], color: '#00000040' },
  ];
  await expectTapsToSnap({ ticks: [], dataLines }, [0.5]);
});

test('a narrow reach selects a minor tick beside a major one', async () => {
  const bitmap = await drawAxes({ ticks: listLogTicks() });
  const { px, py } = locateAnchor(UPRIGHT_FRAME, 'x', listLogTicks()[8].position);
  const point = { px: px + 1, py: py - 1 };
  expect(snapAnchor(bitmap, { point, reachPx: 3, axisKind: 'x' }).px).toBeCloseTo(px, 0);
});

test.each([
  ['blank paper', [0.5, 0.5]],
  ['the axis between two ticks', [0.3, 0]],
])('a tap on %s does not snap', async (_, plotPoint) => {
  const bitmap = await drawAxes({});
  const [px, py] = locatePlotPoint(UPRIGHT_FRAME, plotPoint);
  expect(snapAnchor(bitmap, { point: { px, py }, reachPx: REACH_PX, axisKind: 'x' })).toBeNull();
});
