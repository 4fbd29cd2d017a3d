import fc from 'fast-check';
import { listLinearTicks, listLogTicks } from '../../../../test/support/drawAxes';
import { estimateTickConvergence } from './tickSpacing';

const OPTIONS = { tolerance: 0.0015, maxConvergence: 0.6 };
const LINEAR_POSITIONS = listLinearTicks().map(tick => tick.position);
const LOG_POSITIONS = listLogTicks()
  .slice(4, 26)
  .map(tick => 1.3 * tick.position);

function applyConvergence(positions, convergence) {
  return positions.map(position => position / (1 + convergence * position));
}

test.each([
  ['even', LINEAR_POSITIONS],
  ['logarithmic', LOG_POSITIONS],
  ['reversed logarithmic', LOG_POSITIONS.map(position => 1 - position).reverse()],
  ['even, among stray marks', [0, 0.05, 0.13, 0.25, 0.45, 0.52, 0.65, 0.85, 1]],
])('the convergence is recovered when the spacing is %s', (_, positions) => {
  fc.assert(
    fc.property(fc.integer({ min: -25, max: 25 }), percent => {
      const convergence = percent / 100;
      const estimate = estimateTickConvergence(applyConvergence(positions, convergence), OPTIONS);
      expect(estimate).toBeCloseTo(convergence, 6);
    }),
    { numRuns: 20 },
  );
});

test.each([
  ['three ticks', [0.1, 0.5, 0.85]],
  ['irregular ticks', [0.03, 0.21, 0.3, 0.62, 0.71, 0.97]],
])('%s give no estimate', (_, positions) => {
  expect(estimateTickConvergence(positions, OPTIONS)).toBeNull();
});
