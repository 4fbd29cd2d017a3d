import fc from 'fast-check';
import { createLine, createMarker } from '../../../../test/support/drawPlot';
import {
  PROPERTY_OPTIONS,
  TARGET,
  arbitraryPointNearTarget,
  expectNear,
  expectOnLine,
  nearTarget,
  snapOnPlot,
} from '../../../../test/support/drawPlotTaps';

const LINE = { through: TARGET, angleDeg: -25 };
const TAP = nearTarget(5, 6);

// Its soft edge passes through TARGET.
const SHADOW = createLine({
  through: nearTarget(150, 0),
  angleDeg: 90,
  strokeWidth: 300,
  color: 'rgba(0, 0, 0, 0.5)',
  blurSigma: 25,
});

describe('snapPoint on different pictures', () => {
  it('finds a black line on transparent black', async () => {
    const snapped = await snapOnPlot([createLine(LINE)], { tap: TAP, paper: '#00000000' });
    expectOnLine(snapped, LINE, 0.25);
  });

  it.each([
    ['line', color => createLine({ ...LINE, color })],
    ['marker', color => createMarker({ center: TARGET, strokeWidth: 2, color })],
  ])('gives the same point on a %s when the figure is inverted', (_, createLayer) =>
    fc.assert(
      fc.asyncProperty(arbitraryPointNearTarget(8), async tap => {
        const light = await snapOnPlot([createLayer('black')], { tap, paper: 'white' });
        const dark = await snapOnPlot([createLayer('white')], { tap, paper: 'black' });
        expectNear(dark, light, 1);
      }),
      PROPERTY_OPTIONS,
    ),
  );

  it('finds a marker in the corner of a dark figure', async () => {
    const center = { px: 10.5, py: 11.25 };
    const marker = createMarker({ center, radiusPx: 5, color: 'cyan' });
    expectNear(await snapOnPlot([marker], { tap: { px: 6, py: 6 }, paper: 'black' }), center, 0.5);
  });

  it('prefers a line to the white grid of a grey panel', async () => {
    const layers = [createLine({ through: TAP, angleDeg: 0, color: 'white' }), createLine(LINE)];
    expectOnLine(await snapOnPlot(layers, { tap: TAP, paper: '#ebebeb' }), LINE, 0.25);
  });

  it('finds a marker at the edge of a shadow', async () => {
    const layers = [createMarker({ center: TARGET, color: '#1f77b4' }), SHADOW];
    expectNear(await snapOnPlot(layers, { tap: TAP }), TARGET, 0.5);
  });

  it('returns null at the edge of a shadow on blank paper', async () => {
    expect(await snapOnPlot([SHADOW], { tap: TAP, jpegQuality: 50 })).toBeNull();
  });

  it('finds a blurred marker through JPEG noise', async () => {
    const marker = createMarker({ center: TARGET, color: '#d62728', strokeWidth: 2, blurSigma: 1 });
    expectNear(await snapOnPlot([marker], { tap: TAP, jpegQuality: 35 }), TARGET, 0.5);
  });
});
