import { readFileSync } from 'node:fs';
import { csvParseRows } from 'd3-dsv';
import { DEFAULT_GEOMETRY, computeWorkingProjection } from '../../src/features/measure/geometry';
import { applyMatrix } from '../../src/features/measure/matrix';
import { drawPng } from '../support/drawPng';
import { TEST_IMAGE_SIZE } from '../support/projectBuilders';
import { openApp } from './support/openApp';
import { getRotatedSize, rotatePixel } from './support/samplePhoto';
import { setUpBrowser } from './support/setUpBrowser';

const getBrowser = setUpBrowser();

async function startProject(file) {
  const app = await openApp(getBrowser());
  await app.pressButton('New plot');
  await app.choosePicture(file);
  return app;
}

async function exportValues(app) {
  await app.completeStep(7);
  await app.completeStep(8);
  const [, ...records] = csvParseRows((await app.downloadCsv()).bytes.toString());
  return records.map(([, x, y]) => [Number(x), Number(y)]);
}

describe('a tilted semi-log plot, cropped, rotated, cropped again and zoomed', () => {
  const TILT_DEG = 2;
  const FIRST_CROP_OFFSET = [70, 40];
  const FINE_CROP_OFFSET = [35, 20];
  const XS = [4, 4.5, 5, 5.5, 6];
  const computeDecades = x => 0.5 + 0.2 * x;

  /** x runs from 0 to 10, and y over three decades. */
  function locateInSource(x, decades) {
    const [offsetX, offsetY] = rotatePixel(
      [200 + 70 * x, 600 - 160 * decades],
      TEST_IMAGE_SIZE,
      TILT_DEG,
    );
    return [TEST_IMAGE_SIZE.width / 2 + offsetX, TEST_IMAGE_SIZE.height / 2 + offsetY];
  }

  const cropSize = ({ width, height }, [left, top]) => ({
    width: width - left,
    height: height - top,
  });
  const cropPixel = ([x, y], [left, top]) => [x - left, y - top];
  const croppedSize = cropSize(TEST_IMAGE_SIZE, FIRST_CROP_OFFSET);
  const alignedSize = getRotatedSize(croppedSize, -TILT_DEG);

  function locateOnScreen(app, x, decades) {
    const [offsetX, offsetY] = rotatePixel(
      cropPixel(locateInSource(x, decades), FIRST_CROP_OFFSET),
      croppedSize,
      -TILT_DEG,
    );
    const aligned = [alignedSize.width / 2 + offsetX, alignedSize.height / 2 + offsetY];
    return app.locatePixel(
      cropPixel(aligned, FINE_CROP_OFFSET),
      Math.round(cropSize(alignedSize, FINE_CROP_OFFSET).width),
    );
  }

  async function dragCropCorner(app, offset, { width }) {
    await app.dragFinger(
      await app.locatePixel([0, 0], width),
      await app.locatePixel(offset, width),
    );
  }

  test.each([
    ['a finger', 'tapFinger', true],
    ['a finger with Snap off', 'tapFinger', false],
    ['a pen', 'tapPen', true],
  ])('is digitized by %s to within 0.1%% of each span', async (_name, tapMethod, isSnapEnabled) => {
    const polylines = [
      [
        [0, 0],
        [10, 0],
        [10, 3],
        [0, 3],
        [0, 0],
      ],
      [1, 9].map(x => [x, computeDecades(x)]),
    ].map(values => values.map(value => locateInSource(...value)));
    const app = await startProject({
      name: 'plot.png',
      mimeType: 'image/png',
      buffer: await drawPng(polylines),
    });
    const tapValue = async (x, decades) => app[tapMethod](await locateOnScreen(app, x, decades));

    await dragCropCorner(app, FIRST_CROP_OFFSET, TEST_IMAGE_SIZE);
    await app.completeStep(2);
    await app.completeStep(3);
    await dragCropCorner(app, FINE_CROP_OFFSET, alignedSize);
    await app.completeStep(4);
    if (!isSnapEnabled) {
      await app.pressButton('Snap');
    }
    for (const [name, x, decades, text] of [
      ['X1', 0, 0, '0'],
      ['X2', 10, 0, '10'],
      ['Y1', 0, 0, '1'],
      ['Y2', 0, 3, '10^3'],
    ]) {
      await tapValue(x, decades);
      await app.confirmAnchor(name, text);
    }
    await app.getButton('Log').last().tap();
    await app.completeStep(6);
    // Fingers are ignored for half a second after a pen lifts.
    await app.page.waitForTimeout(500);
    await app.pinchFingers(await locateOnScreen(app, 5, 1.5), 3);
    expect((await app.getImageBox()).width).toBeGreaterThan(1000);
    for (const x of XS) {
      await tapValue(x, computeDecades(x));
    }

    const values = await exportValues(app);
    const spanErrors = XS.flatMap((x, index) => [
      Math.abs(values[index][0] - x) / 10,
      Math.abs(Math.log10(values[index][1]) - computeDecades(x)) / 3,
    ]);
    expect(values).toHaveLength(XS.length);
    expect(Math.max(...spanErrors)).toBeLessThan(0.001);
    expect(app.errors).toEqual([]);
  });
});

test('simulated imprecise taps on a generated photo give a median error under 0.1% of the span', async () => {
  const casePath = `${__dirname}/../../bench/corpus/photo-05-line-markers`;
  const { width, height, frame, axes, taps, series } = JSON.parse(readFileSync(`${casePath}.json`));
  const app = await startProject(`${casePath}.jpg`);
  // Where the user sees each tapped source pixel once the perspective is corrected.
  const working = computeWorkingProjection(
    { width, height },
    { ...DEFAULT_GEOMETRY, corners: frame.map(([sx, sy]) => ({ sx, sy })) },
  );
  const tapCorrected = async tap =>
    app.tapFinger(await app.locatePixel(applyMatrix(working.matrix, ...tap), working.width));

  await app.completeStep(2);
  await app.pressButton('Corners');
  for (const corner of taps.corners) {
    await app.tapFinger(await app.locatePixel(corner, width));
  }
  await app.pressButton('Apply');
  await app.completeStep(3);
  await app.completeStep(4);
  for (const [name, tap] of Object.entries(taps.anchors)) {
    await tapCorrected(tap);
    await app.confirmAnchor(name.toUpperCase(), String(axes[name[0]][`v${name[1]}`]));
  }
  await app.completeStep(6);
  for (const tap of taps.series[0].points) {
    await tapCorrected(tap);
  }

  const [xSpan, ySpan] = [axes.x, axes.y].map(({ min, max }) => max - min);
  const spanErrors = (await exportValues(app)).map(([x, y]) =>
    Math.min(
      ...series[0].data.map(([trueX, trueY]) =>
        Math.hypot((x - trueX) / xSpan, (y - trueY) / ySpan),
      ),
    ),
  );
  expect(spanErrors).toHaveLength(taps.series[0].points.length);
  expect(spanErrors.filter(error => error < 0.001).length).toBeGreaterThan(spanErrors.length / 2);
});
