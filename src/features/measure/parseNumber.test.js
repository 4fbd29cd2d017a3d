import fc from 'fast-check';
import cases from '../../../test/fixtures/numbers.json';
import { parseNumber } from './parseNumber';

test.each(cases.filter(({ refusal }) => !refusal))('reads "$text" as $value', ({ text, value }) => {
  expect(parseNumber(text).value).toBe(value);
});

test.each(cases.filter(({ refusal }) => refusal))(
  'refuses "$text" as $refusal',
  ({ text, refusal }) => {
    expect(parseNumber(text).refusal).toBe(refusal);
  },
);

test.each([
  ['0,2', 0.2],
  ['0.000 001', 1e-6],
  ['1,00,000', 1e5],
  ['10**3', 1000],
  ['\u200f-5', -5],
])('also reads %j as %d', (text, value) => {
  expect(parseNumber(text).value).toBe(value);
});

test.each(['0.2abc', '1½', '2³', '10₂', '1 1/2'])('also refuses %j', text => {
  expect(parseNumber(text).refusal).toBe('not a number');
});

test.each([
  ['10e-3', '= 0.01'],
  ['1.000', '= 1'],
  ['2,5', '= 2.5'],
  ['2.5', null],
  ['-40', null],
  ['0.001', null],
])('echoes %j as %j', (text, echo) => {
  expect(parseNumber(text).echo).toBe(echo);
});

test('names both readings of an ambiguous comma', () => {
  expect(parseNumber('1,000').message).toContain('1000 or 1.000');
});

test('reads back every stored value from its own text', () => {
  fc.assert(
    fc.property(fc.double({ noNaN: true, noDefaultInfinity: true }), value => {
      expect(parseNumber(String(value)).value).toBe(value || 0);
    }),
  );
});
