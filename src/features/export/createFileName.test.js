import fc from 'fast-check';
import { specialTextArbitrary } from '../../../test/support/arbitraries';
import { createFileName } from './createFileName';

test.each([
  ['Plot 2027-01-07 14:32', 'Plot 2027-01-07 14-32.csv'],
  ['a/b\\c*d?e"f<g>h|i', 'a-b-c-d-e-f-g-h-i.csv'],
  ['#5 100% é 日本', '#5 100% é 日本.csv'],
  ['...', 'Plot.csv'],
  [' .hidden. ', 'hidden.csv'],
  ['CON', 'CON_.csv'],
  ['half \ud83d', 'half.csv'],
])('%j becomes %j', (projectName, expected) => {
  expect(createFileName(projectName)).toBe(expected);
});

test('80 emoji are cut to 200 bytes, between code points', () => {
  expect(createFileName('😀'.repeat(80))).toBe(`${'😀'.repeat(50)}.csv`);
});

test('any name gives a visible .csv file with no forbidden character', () => {
  fc.assert(
    fc.property(specialTextArbitrary, projectName => {
      expect(createFileName(projectName)).toMatch(/^(?![. ])[^/\\:*?"<>|\p{Cc}\p{Cs}]+\.csv$/u);
    }),
  );
});
