import fc from 'fast-check';
import { createLine, createPolyline, offsetPoint } from '../../../../test/support/drawPlot';
import {
  PROPERTY_OPTIONS,
  REACH_PX,
  TARGET,
  ZOOMED_REACH_PX,
  arbitraryAngleDeg,
  arbitraryNumber,
  arbitraryPointNearTarget,
  expectNear,
  expectOnLine,
  nearTarget,
  snapOnPlot,
} from '../../../../test/support/drawPlotTaps';

const LINE = { through: TARGET, angleDeg: 30 };

const arbitraryLine = fc.record({
  through: arbitraryPointNearTarget(1),
  angleDeg: arbitraryAngleDeg,
  strokeWidth: arbitraryNumber(1, 6),
  color: fc.constantFrom('black', '#1f77b4', '#ff7f0e', '#ffd320'),
});

describe('snapPoint on a line', () => {
  it('lands within a quarter of a pixel of its centre', () =>
    fc.assert(
      fc.asyncProperty(arbitraryLine, arbitraryPointNearTarget(8), async (line, tap) => {
        expectOnLine(await snapOnPlot([createLine(line)], { tap }), line, 0.25);
      }),
      { numRuns: 40 },
    ));

  it('moves the tap across the line and not along it', async () => {
    const tap = offsetPoint(TARGET, 9, LINE.angleDeg + 90);
    expectNear(await snapOnPlot([createLine(LINE)], { tap }), TARGET, 1.5);
  });

  it.each([
    ['dashed', [10, 6]],
    ['dotted', [2.5, 5]],
  ])('finds the centre of a %s line', (_, dash) =>
    fc.assert(
      fc.asyncProperty(arbitraryAngleDeg, arbitraryPointNearTarget(8), async (angleDeg, tap) => {
        const line = { through: TARGET, angleDeg, dash };
        expectOnLine(await snapOnPlot([createLine(line)], { tap }), line, 0.5);
      }),
      PROPERTY_OPTIONS,
    ),
  );

  it('finds the riser of a step', async () => {
    const vertices = [
      nearTarget(-90, 30),
      nearTarget(0, 30),
      nearTarget(0, -30),
      nearTarget(90, -30),
    ];
    const step = createPolyline(vertices, { strokeWidth: 3 });
    const snapped = await snapOnPlot([step], { tap: nearTarget(7, 12) });
    expectOnLine(snapped, { through: TARGET, angleDeg: 90 }, 0.25);
  });

  it('finds the centre of a line that is much wider than the reach', async () => {
    const snapped = await snapOnPlot([createLine({ ...LINE, strokeWidth: 12 })], {
      tap: nearTarget(0, 5),
      reachPx: ZOOMED_REACH_PX,
    });
    expectOnLine(snapped, LINE, 0.25);
  });

  it('separates thin lines of a 4,000 px picture when zoomed in', async () => {
    const layers = [TARGET, nearTarget(0, 8)].map(through => createLine({ ...LINE, through }));
    const size = { width: 4000, height: 160 };
    expectOnLine(await snapOnPlot(layers, { tap: nearTarget(0, 2), reachPx: 4, size }), LINE, 0.5);
  });
});

describe('snapPoint on a line among other ink', () => {
  it('prefers it to a nearer grid line', async () => {
    const tap = nearTarget(0, 10);
    const gridLine = createLine({ through: tap, angleDeg: 0, color: '#999', strokeWidth: 1.5 });
    expectOnLine(await snapOnPlot([gridLine, createLine(LINE)], { tap }), LINE, 0.25);
  });

  it('prefers it to the cells and lines of black graph paper', async () => {
    const grid = [-26, -13, 0, 13, 26].flatMap(offsetPx =>
      [0, 90].map(angleDeg =>
        createLine({ through: nearTarget(offsetPx + 5, offsetPx + 9), angleDeg, strokeWidth: 1 }),
      ),
    );
    const layers = [...grid, createLine({ ...LINE, strokeWidth: 3 })];
    expectOnLine(await snapOnPlot(layers, { tap: nearTarget(-2, 8) }), LINE, 0.5);
  });

  it('prefers it to a nearer letter', async () => {
    const vertices = [nearTarget(-9, 9), nearTarget(-9, 22), nearTarget(-1, 9), nearTarget(-1, 22)];
    const layers = [createPolyline(vertices, { strokeWidth: 2 }), createLine(LINE)];
    expectOnLine(await snapOnPlot(layers, { tap: nearTarget(-4, 8) }), LINE, 0.25);
  });
});

describe('snapPoint without clear ink in reach', () => {
  it('returns null on blank paper', async () => {
    expect(await snapOnPlot([], { tap: TARGET })).toBeNull();
  });

  it('returns null on a faint grid line', async () => {
    const gridLine = createLine({ through: TARGET, angleDeg: 0, color: '#ccc' });
    expect(await snapOnPlot([gridLine], { tap: nearTarget(0, 3) })).toBeNull();
  });

  it('returns null when a line is just out of reach', () =>
    fc.assert(
      fc.asyncProperty(arbitraryLine, arbitraryNumber(0.5, REACH_PX), async (line, reachPx) => {
        const distancePx = reachPx + line.strokeWidth / 2 + 1;
        const tap = offsetPoint(line.through, distancePx, line.angleDeg + 90);
        expect(await snapOnPlot([createLine(line)], { tap, reachPx })).toBeNull();
      }),
      PROPERTY_OPTIONS,
    ));

  it('returns null for a tap outside the picture', async () => {
    expect(await snapOnPlot([createLine(LINE)], { tap: { px: -300, py: -300 } })).toBeNull();
  });
});
