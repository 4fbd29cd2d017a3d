import fc from 'fast-check';
import {
  createLine,
  createMarker,
  createPolyline,
  offsetPoint,
} from '../../../../test/support/drawPlot';
import {
  PROPERTY_OPTIONS,
  REACH_PX,
  TARGET,
  ZOOMED_REACH_PX,
  arbitraryAngleDeg,
  arbitraryNumber,
  arbitraryPointNearTarget,
  expectNear,
  nearTarget,
  snapOnPlot,
} from '../../../../test/support/drawPlotTaps';

const CLOSED_STYLES = ['circle', 'square', 'diamond', 'triangleUp', 'triangleDown'].flatMap(
  shape => [
    [`filled ${shape}`, { shape }],
    [`hollow ${shape}`, { shape, strokeWidth: 2 }],
  ],
);
const CROSS_STYLES = ['plus', 'cross'].map(shape => [shape, { shape, strokeWidth: 1.5 }]);
const UNMODELLED_STYLES = ['star', 'pentagon', 'triangleRight'].map(shape => [shape, { shape }]);

describe('snapPoint on a marker', () => {
  it.each([...CLOSED_STYLES, ...CROSS_STYLES, ...UNMODELLED_STYLES])(
    'finds the centre of a %s',
    (_, style) =>
      fc.assert(
        fc.asyncProperty(
          arbitraryPointNearTarget(1),
          arbitraryNumber(6, 12),
          arbitraryPointNearTarget(8),
          async (center, radiusPx, tap) => {
            const marker = createMarker({ ...style, center, radiusPx });
            expectNear(await snapOnPlot([marker], { tap }), center, 0.5);
          },
        ),
        PROPERTY_OPTIONS,
      ),
  );

  it.each([...CLOSED_STYLES, ...CROSS_STYLES])(
    'prefers a %s to the line through it',
    async (_, style) => {
      const line = createLine({ through: TARGET, angleDeg: 20, strokeWidth: 1.5 });
      const layers = [line, createMarker({ ...style, center: TARGET })];
      expectNear(await snapOnPlot(layers, { tap: offsetPoint(TARGET, 10, 20) }), TARGET, 0.5);
    },
  );

  it.each(CLOSED_STYLES)('separates a %s from one that overlaps it', async (_, style) => {
    const layers = [TARGET, nearTarget(8, 4)].map(center => createMarker({ ...style, center }));
    expectNear(await snapOnPlot(layers, { tap: nearTarget(1, -2) }), TARGET, 0.5);
  });

  it('puts the value of a triangle as tall as it is wide at the middle of its bounding box', async () => {
    const triangle = createPolyline([nearTarget(0, -7), nearTarget(7, 7), nearTarget(-7, 7)]);
    expectNear(await snapOnPlot([triangle], { tap: nearTarget(3, 5) }), TARGET, 1);
  });

  it('finds a marker at the end of a line among dense grid lines', async () => {
    const gridLines = [-28, -16, -6, 2, 9].map(deltaX =>
      createLine({
        through: nearTarget(deltaX, 0),
        angleDeg: 90,
        color: '#b0b0b0',
        strokeWidth: 2,
      }),
    );
    const color = '#4c72b0';
    const line = createPolyline([nearTarget(-100, 0), TARGET], { color, strokeWidth: 3 });
    const layers = [...gridLines, line, createMarker({ center: TARGET, color })];
    expectNear(await snapOnPlot(layers, { tap: nearTarget(-5, 1) }), TARGET, 0.5);
  });

  it('prefers a pale marker to the axis that it touches', async () => {
    const axis = createLine({ through: nearTarget(0, 7), angleDeg: 0, strokeWidth: 1.5 });
    const layers = [axis, createMarker({ center: TARGET, color: '#f8766d' })];
    expectNear(await snapOnPlot(layers, { tap: nearTarget(8, 6) }), TARGET, 0.5);
  });
});

describe('the reach of snapPoint on a marker', () => {
  it.each([
    ['on a filled marker', { tap: nearTarget(9, 5) }],
    ['inside a hollow marker', { tap: nearTarget(6, -3), strokeWidth: 2 }],
    ['on the rim of a hollow marker', { tap: nearTarget(0, 14), strokeWidth: 2 }],
  ])('finds the centre from a zoomed-in tap %s', async (_, { tap, strokeWidth }) => {
    const marker = createMarker({ center: TARGET, radiusPx: 14, strokeWidth });
    expectNear(await snapOnPlot([marker], { tap, reachPx: ZOOMED_REACH_PX }), TARGET, 0.5);
  });

  it('finds the centre when only the edge is in reach', async () => {
    const marker = createMarker({ center: TARGET, radiusPx: 7 });
    expectNear(await snapOnPlot([marker], { tap: nearTarget(REACH_PX + 4, 0) }), TARGET, 0.5);
  });

  it('returns null when the edge is just out of reach', () =>
    fc.assert(
      fc.asyncProperty(
        arbitraryNumber(3, 12),
        arbitraryNumber(0.5, REACH_PX),
        arbitraryAngleDeg,
        async (radiusPx, reachPx, angleDeg) => {
          const marker = createMarker({ center: TARGET, radiusPx });
          const tap = offsetPoint(TARGET, radiusPx + reachPx + 1, angleDeg);
          expect(await snapOnPlot([marker], { tap, reachPx })).toBeNull();
        },
      ),
      PROPERTY_OPTIONS,
    ));
});
