import cases from '../../../../test/fixtures/fits.json';
import { fitModel } from './fitModel';

const fitCase = ({ model, points }) =>
  fitModel(
    model,
    points.map(([x, y]) => ({ x, y })),
  );

describe.each(cases.filter(({ coefficients }) => coefficients))('$name', fitTestCase => {
  test('has the reference coefficients to 9 digits', () => {
    const { coefficients } = fitCase(fitTestCase);

    fitTestCase.coefficients.forEach((expected, index) => {
      expect(Math.abs(coefficients[index] - expected)).toBeLessThan(
        5e-10 * Math.abs(expected) || 1e-12,
      );
    });
  });

  test('has the reference R²', () => {
    const expected = fitTestCase.r2?.toFixed(8);

    expect(fitCase(fitTestCase).r2?.toFixed(8)).toBe(expected);
  });
});

test.each(cases.filter(({ refusal }) => refusal))('$name is refused: $refusal', fitTestCase => {
  expect(fitCase(fitTestCase).refusal.toLowerCase()).toBe(fitTestCase.refusal.toLowerCase());
});
