import fc from 'fast-check';
import { createUniformArbitrary } from '../../../test/support/arbitraries';
import { FITTED_CAMERA, applyPinch, computeViewport, toContentPoint } from './viewport';

const FIT_AREA = { x: 8, y: 44, width: 374, height: 400 };
const CONTENT_SIZE = { width: 1000, height: 700 };

function pinchCamera({ xDp, yDp }, zoom, panDp = 0) {
  const createPair = (centerDp, spreadDp) =>
    [-1, 1].map(side => ({ xDp: centerDp + side * spreadDp, yDp }));
  return applyPinch(
    FITTED_CAMERA,
    { from: createPair(xDp, 20), to: createPair(xDp + panDp, 20 * zoom) },
    FIT_AREA,
    CONTENT_SIZE,
  );
}

test('the content under a pinch stays under it', () => {
  const midpointArbitrary = fc.record({
    xDp: createUniformArbitrary(10, 380),
    yDp: createUniformArbitrary(120, 370),
  });
  fc.assert(
    fc.property(midpointArbitrary, createUniformArbitrary(1, 20), (midpoint, zoom) => {
      const [before, after] = [FITTED_CAMERA, pinchCamera(midpoint, zoom)].map(camera =>
        toContentPoint(computeViewport(camera, FIT_AREA, CONTENT_SIZE), midpoint),
      );
      expect(after).toEqual({ cx: expect.closeTo(before.cx, 6), cy: expect.closeTo(before.cy, 6) });
    }),
  );
});

test('the image cannot be zoomed out beyond its fitted size', () => {
  expect(pinchCamera({ xDp: 195, yDp: 244 }, 0.2).zoom).toBe(1);
});

test('the image cannot be panned out of view', () => {
  expect(pinchCamera({ xDp: 195, yDp: 244 }, 1, 5000).center.cx).toBe(0);
});
