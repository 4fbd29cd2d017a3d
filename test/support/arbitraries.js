import fc from 'fast-check';

/** Uniform between `min` and `max`, unlike `fc.double`, which favors values near zero. */
export const createUniformArbitrary = (min, max) =>
  fc.integer({ min: 0, max: 1e6 }).map(step => min + ((max - min) * step) / 1e6);

const magnitudeArbitrary = createUniformArbitrary(-15, 21).map(exponent => 10 ** exponent);

/** { scale, v1, v2 }, from a range of many decades to one that is a billionth of its magnitude. */
export const axisValuesArbitrary = fc
  .record({
    scale: fc.constantFrom('linear', 'log10'),
    magnitude: magnitudeArbitrary,
    ratio: createUniformArbitrary(-9, 9).map(exponent => 1 + 10 ** exponent),
    signs: fc.constantFrom([1, 1], [-1, 1], [-1, -1], [0, 1]),
    isReversed: fc.boolean(),
  })
  .map(({ scale, magnitude, ratio, signs, isReversed }) => {
    const values = [magnitude / ratio, magnitude].map((value, index) =>
      scale === 'linear' ? signs[index] * value : value,
    );
    const [v1, v2] = isReversed ? values.reverse() : values;
    return { scale, v1, v2 };
  });

/** Text rich in the characters that matter to CSV readers, spreadsheets and file systems. */
export const specialTextArbitrary = fc.string({
  unit: fc.constantFrom(...'ab1 ,;"\'#=+-@\t\r\n/\\:*?<>|.%µ°é日😀', '\ud83d', '\u202e', '\0'),
  maxLength: 20,
});
