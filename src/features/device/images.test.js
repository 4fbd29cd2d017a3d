import { readFileSync } from 'node:fs';
import expectedResults from '../../../test/fixtures/pictures/expected.json';
import { createTestDevice } from '../../../test/support/createTestDevice';
import { loadSkia } from '../../../test/support/loadSkia';
import { DEFAULT_GEOMETRY, computeWorkingProjection } from '../measure/geometry';
import { IDENTITY_MATRIX, createTranslation } from '../measure/matrix';

const readFixture = fileName =>
  readFileSync(`${__dirname}/../../../test/fixtures/pictures/${fileName}`);

async function importBytes(bytes, mimeType) {
  const { fileSystem, services } = await createTestDevice();
  const { images } = services;
  fileSystem.entries.set('/picked', bytes);
  return {
    images,
    result: await images.importImage({ sourcePath: '/picked', mimeType, baseName: 'image' }),
  };
}

const importFixture = fileName =>
  importBytes(readFixture(fileName), fileName.endsWith('.jpg') ? 'image/jpeg' : 'image/png');

/** Returns the stored image's size, and its red value at each corner, in reading order. */
async function measureStoredImage(images, name) {
  const bitmap = await images.loadBitmap(name);
  const { width, height } = bitmap;
  const readRed = (x, y) =>
    bitmap.readPatch({ matrix: createTranslation(-x, -y), width: 1, height: 1 }).data[0];
  const cornerValues = [3, height - 4].flatMap(y => [3, width - 4].map(x => readRed(x, y)));
  bitmap.dispose();
  return { width, height, cornerValues };
}

test.each(Object.entries(expectedResults).filter(([, { width }]) => width))(
  '%s is stored upright and on white, at %j',
  async (fileName, expectedSize) => {
    const { images, result } = await importFixture(fileName);
    const { cornerValues, ...storedSize } = await measureStoredImage(images, result.name);

    expect(result).toMatchObject(expectedSize);
    expect(storedSize).toEqual(expectedSize);
    // The fixture has a black square at its top left.
    expect(cornerValues[0]).toBeLessThan(60);
    expect(Math.min(...cornerValues.slice(1))).toBeGreaterThan(240);
  },
);

test.each([
  ['40x40.png', 'tooSmall'],
  ['empty.png', 'unreadable'],
  ['text.png', 'unreadable'],
])('%s is refused as %s and leaves no file', async (fileName, refusal) => {
  const { images, result } = await importFixture(fileName);

  expect(result).toEqual({ refusal });
  expect(await images.listNames()).toEqual([]);
});

test('a truncated JPEG is refused or opened at its full size', async () => {
  const { result } = await importFixture('truncated.jpg');

  expect(['unreadable', 320]).toContain(result.refusal ?? result.width);
});

test('a transparent PNG of 5,000 px is reduced on white', async () => {
  const surface = (await loadSkia()).Surface.Make(5000, 200);
  const { images, result } = await importBytes(
    surface.makeImageSnapshot().encodeToBytes(),
    'image/png',
  );

  expect(await measureStoredImage(images, result.name)).toEqual({
    width: 4000,
    height: 160,
    cornerValues: [255, 255, 255, 255],
  });
});

test('a plain crop is stored without resampling', async () => {
  const { images, result } = await importFixture('progressive.jpg');
  const source = await images.loadBitmap(result.name);
  const size = { width: 200, height: 150 };
  const expected = source.readPatch({ ...size, matrix: createTranslation(-13, -7) });
  const geometry = { ...DEFAULT_GEOMETRY, crop1: { x: 13, y: 7, w: 200, h: 150 } };
  await images.savePng(
    source.projectAndDispose(computeWorkingProjection(result, geometry)),
    'working.png',
  );
  const stored = (await images.loadBitmap('working.png')).readPatch({
    ...size,
    matrix: IDENTITY_MATRIX,
  });

  expect(Buffer.compare(stored.data, expected.data)).toBe(0);
});

test('an empty name cannot remove the image directory', async () => {
  const { images } = await importFixture('grey.png');

  expect(() => images.removeImage('')).toThrow(RangeError);
});
