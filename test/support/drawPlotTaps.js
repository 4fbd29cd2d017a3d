// Taps and expectations for the figures that drawPlot draws.
import fc from 'fast-check';
import { measureDistancePx } from '../../src/features/ink/points/inkPatch';
import { describeSeriesInk, snapPoint } from '../../src/features/ink/points/snapPoint';
import { drawPlot, offsetPoint } from './drawPlot';
import { loadSkia } from './loadSkia';

/** A subpixel position in the middle of the figure. */
export const TARGET = { px: 500.25, py: 80.75 };

/** 6 dp when the figure fills the width of a phone, and when it is zoomed 20 times. */
export const REACH_PX = 15;
export const ZOOMED_REACH_PX = 0.75;

export const PROPERTY_OPTIONS = { numRuns: 12 };

export const nearTarget = (deltaX, deltaY) => ({ px: TARGET.px + deltaX, py: TARGET.py + deltaY });

/** Uniform hundredths from `min` to `max`. fc.double would cluster near zero. */
export const arbitraryNumber = (min, max) =>
  fc.integer({ min: 100 * min, max: 100 * max }).map(hundredths => hundredths / 100);

export const arbitraryAngleDeg = fc.integer({ min: 0, max: 359 });

export const arbitraryPointNearTarget = maxDeltaPx =>
  fc
    .tuple(arbitraryNumber(-maxDeltaPx, maxDeltaPx), arbitraryNumber(-maxDeltaPx, maxDeltaPx))
    .map(([deltaX, deltaY]) => nearTarget(deltaX, deltaY));

/** Draws `layers` and resolves to the snap of `tap`. Other options are those of drawPlot. */
export async function snapOnPlot(
  layers,
  { tap, reachPx = REACH_PX, seriesPoints = [], ...options },
) {
  const bitmap = drawPlot(await loadSkia(), layers, options);
  const seriesInk = describeSeriesInk(bitmap, seriesPoints);
  const snapped = snapPoint(bitmap, { point: tap, reachPx, seriesInk });
  bitmap.dispose();
  return snapped;
}

export function expectNear(actual, expected, tolerancePx) {
  expect(actual).not.toBeNull();
  expect(measureDistancePx(actual, expected)).toBeLessThan(tolerancePx);
}

export function expectOnLine(actual, { through, angleDeg }, tolerancePx) {
  expect(actual).not.toBeNull();
  const normal = offsetPoint({ px: 0, py: 0 }, 1, angleDeg + 90);
  const offsetPx = (actual.px - through.px) * normal.px + (actual.py - through.py) * normal.py;
  expect(Math.abs(offsetPx)).toBeLessThan(tolerancePx);
}
