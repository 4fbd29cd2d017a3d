import fc from 'fast-check';
import cases from '../../../../test/fixtures/fits.json';
import { axisValuesArbitrary, createUniformArbitrary } from '../../../../test/support/arbitraries';
import { buildAxes } from '../../../../test/support/projectBuilders';
import { buildRows } from '../../measure/tableRows';
import { fitModel } from './fitModel';
import { formatEquation } from './formatEquation';
import { MODELS } from './models';
import { typesetEquation } from './typesetEquation';

function compileEquation(text) {
  const expression = text
    .replace('y = ', '')
    .replaceAll('^', '**')
    .replace('exp', 'Math.exp')
    .replace('ln', 'Math.log');
  return new Function('x', `return ${expression};`);
}

function expectTextReproducesCurve(fit) {
  const evaluateText = compileEquation(formatEquation(fit).text);
  const { min, max } = fit.xRange;
  const xs = Array.from({ length: 101 }, (_, index) => min + ((max - min) * index) / 100);
  const ys = xs.map(fit.evaluate);
  const maxError = Math.max(...xs.map((x, index) => Math.abs(evaluateText(x) - ys[index])));
  expect(maxError).toBeLessThanOrEqual(
    0.001 * (Math.max(...ys) - Math.min(...ys) || Math.abs(ys[0])),
  );
}

test.each(cases.filter(({ refusal }) => !refusal))(
  'the text of $name reproduces its curve',
  ({ model, points }) => {
    expectTextReproducesCurve(
      fitModel(
        model,
        points.map(([x, y]) => ({ x, y })),
      ),
    );
  },
);

test('the text reproduces the curve for any model and magnitude', () => {
  const coordinate = createUniformArbitrary(100, 600);
  const pointsArbitrary = fc.array(fc.record({ px: coordinate, py: coordinate }), { minLength: 4 });
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(MODELS)),
      axisValuesArbitrary,
      axisValuesArbitrary,
      pointsArbitrary,
      (model, x, y, points) => {
        const fit = fitModel(model, buildRows(points, buildAxes({ x, y })));
        fc.pre(!fit.refusal);
        expectTextReproducesCurve(fit);
      },
    ),
    { numRuns: 1000 },
  );
});

test.each([
  ['linear', x => 2 * x - 1, 'y = 2.000*x - 1.000'],
  ['poly2', x => -3 * x * x + x + 4, 'y = -3.000*x^2 + 1.000*x + 4.000'],
  ['exponential', x => 90 * Math.exp(-0.25 * x), 'y = 90.00*exp(-0.2500*x)'],
  ['power', x => 3e-9 * x ** -0.5, 'y = 3.000e-9*x^(-0.5000)'],
  ['log', x => 1 - 2 * Math.log(x), 'y = 1.000 - 2.000*ln(x)'],
])('writes a %s fit in plain text', (model, evaluate, expected) => {
  const rows = [1, 2, 3, 5, 8].map(x => ({ x, y: evaluate(x) }));

  expect(formatEquation(fitModel(model, rows)).text).toBe(expected);
});

test.each([
  ['y = 90.00*exp(-0.2500*(x - 2015))', ['−0.2500 · (x − 2015)']],
  ['y = 3.000e-9*x^(-0.5000)', ['−9', '−0.5000']],
  ['y = 1.000*x^3 - 2.000*x^2', ['3', '2']],
])('raises the exponents of %s', (text, expected) => {
  const raisedRuns = typesetEquation(text)
    .flat()
    .filter(run => run.isRaised);

  expect(raisedRuns.map(run => run.text)).toEqual(expected);
});
