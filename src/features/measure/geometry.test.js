import fc from 'fast-check';
import { createUniformArbitrary } from '../../../test/support/arbitraries';
import {
  DEFAULT_GEOMETRY,
  computeAlignedProjection,
  computeTransferMatrix,
  computeWorkingProjection,
  listRectVertices,
} from './geometry';
import { applyMatrix } from './matrix';
import { reviseGeometry } from './reviseGeometry';

const SOURCE_SIZE = { width: 1000, height: 700 };
const CROP = { x: 40, y: 25, w: 900, h: 620 };
const FINE_CROP = { x: 30, y: 10, w: 500, h: 400 };
const CORNERS = [
  { sx: 140, sy: 100 },
  { sx: 860, sy: 100 },
  { sx: 900, sy: 600 },
  { sx: 100, sy: 600 },
];

const geometryArbitrary = fc.record({
  crop1: fc.constantFrom(null, CROP),
  corners: fc.constantFrom(null, CORNERS),
  quarterTurns: fc.integer({ min: 0, max: 3 }),
  rotationDeg: createUniformArbitrary(-45, 45),
  crop2: fc.constantFrom(null, FINE_CROP),
});

const projectGeometry = changes =>
  computeWorkingProjection(SOURCE_SIZE, { ...DEFAULT_GEOMETRY, ...changes });

test('two crops translate by whole pixels', () => {
  expect(applyMatrix(projectGeometry({ crop1: CROP, crop2: FINE_CROP }).matrix, 100, 100)).toEqual([
    30, 65,
  ]);
});

test('a quarter turn moves the top left corner to the top right', () => {
  const { matrix, width } = projectGeometry({ quarterTurns: 1 });

  expect([width, applyMatrix(matrix, 0, 0)]).toEqual([700, [700, 0]]);
});

test('a perspective correction puts the crossing of the diagonals at the center', () => {
  const { matrix } = projectGeometry({ corners: CORNERS });
  const [[left, top], , [right, bottom]] = CORNERS.map(({ sx, sy }) => applyMatrix(matrix, sx, sy));

  expect(applyMatrix(matrix, 500, 336.842)).toEqual([
    expect.closeTo((left + right) / 2),
    expect.closeTo((top + bottom) / 2),
  ]);
});

test('any rotation keeps the whole crop inside the aligned image', () => {
  fc.assert(
    fc.property(createUniformArbitrary(-45, 45), rotationDeg => {
      const { matrix, width, height } = projectGeometry({ crop1: CROP, rotationDeg });
      for (const [ax, ay] of listRectVertices(CROP).map(vertex => applyMatrix(matrix, ...vertex))) {
        expect(Math.min(ax, ay, width - ax, height - ay)).toBeGreaterThan(-0.51);
      }
    }),
  );
});

test('a rotated 4,000 px image stays within 4,096 px', () => {
  const projection = computeAlignedProjection(
    { width: 4000, height: 4000 },
    { ...DEFAULT_GEOMETRY, rotationDeg: 45 },
  );

  expect(projection).toMatchObject({ width: 4096, height: 4096 });
});

test('a transferred point stays on the same source pixel', () => {
  fc.assert(
    fc.property(geometryArbitrary, geometryArbitrary, (from, to) => {
      const [before, after] = [from, to].map(geometry =>
        applyMatrix(projectGeometry(geometry).matrix, 321, 456),
      );
      expect(applyMatrix(computeTransferMatrix(SOURCE_SIZE, from, to), ...before)).toEqual(
        after.map(coordinate => expect.closeTo(coordinate, 6)),
      );
    }),
  );
});

test('the fine crop follows a quarter turn', () => {
  const revised = reviseGeometry(
    SOURCE_SIZE,
    { ...DEFAULT_GEOMETRY, crop2: FINE_CROP },
    { quarterTurns: 1 },
  );

  expect(revised.crop2).toEqual({ x: 290, y: 30, w: 400, h: 500 });
});

test('a new first crop drops the fine crop', () => {
  expect(
    reviseGeometry(SOURCE_SIZE, { ...DEFAULT_GEOMETRY, crop2: FINE_CROP }, { crop1: CROP }).crop2,
  ).toBeNull();
});
