import { buildSampleProject, openSeededProject } from './support/seededApp';
import { setUpBrowser } from './support/setUpBrowser';

const getBrowser = setUpBrowser();

let app;
let blankPosition;
let palmPosition;

beforeEach(async () => {
  app = await openSeededProject(getBrowser(), buildSampleProject({ step: 7 }));
  blankPosition = await app.locateValue(5, 80);
  palmPosition = await app.locateValue(9, 35);
});

async function countAddedPoints() {
  await app.waitForFrames();
  const label = await app.page.getByRole('button', { name: 'Run B' }).getAttribute('aria-label');
  return Number(label.split(' ').pop()) - 8;
}

const readValues = () =>
  Promise.all(
    ['x', 'y'].map(async kind =>
      Number(await app.page.getByTestId(`readout-${kind}`).textContent()),
    ),
  );

test('a pinch zooms and adds no point', async () => {
  const fitted = await app.getImageBox();
  await app.pinchFingers(blankPosition, 2);

  expect((await app.getImageBox()).width).toBeCloseTo(2 * fitted.width, 0);
  expect(await countAddedPoints()).toBe(0);
});

test('a palm beside a finger adds no point', async () => {
  await app.sendTouches('touchStart', [palmPosition]);
  await app.sendTouches('touchStart', [palmPosition, blankPosition]);
  await app.sendTouches('touchEnd', []);

  expect(await countAddedPoints()).toBe(0);
});

test("a palm beside a pen leaves only the pen's point", async () => {
  await app.sendPen('mousePressed', blankPosition);
  await app.sendTouches('touchStart', [palmPosition]);
  await app.sendPen('mouseReleased', blankPosition);
  await app.sendTouches('touchEnd', []);

  expect(await countAddedPoints()).toBe(1);
  expect(await readValues()).toEqual([expect.closeTo(5, 2), expect.closeTo(80, 1)]);
});

test('a long-press deletes the point under it', async () => {
  await app.sendTouches('touchStart', [await app.locateValue(8, 61.2)]);
  await app.page.getByText('Point deleted').waitFor();
  await app.sendTouches('touchEnd', []);

  expect(await countAddedPoints()).toBe(-1);
});

test('the center of the loupe shows the pixel under the contact', async () => {
  await app.sendTouches('touchStart', [blankPosition]);
  const image = await app.getImageBox();
  const [loupe, magnified] = await Promise.all(
    ['loupe', 'loupe-image'].map(testId => app.page.getByTestId(testId).boundingBox()),
  );
  const toFractions = (x, y, box) => [(x - box.x) / box.width, (y - box.y) / box.height];

  expect(toFractions(loupe.x + loupe.width / 2, loupe.y + loupe.height / 2, magnified)).toEqual(
    toFractions(blankPosition.x, blankPosition.y, image).map(fraction =>
      expect.closeTo(fraction, 4),
    ),
  );
});

test('the nudge step shrinks as the zoom grows', async () => {
  async function measureNudge() {
    const [, yBefore] = await readValues();
    await app.pressButton('Nudge up');
    await app.waitForFrames();
    return (await readValues())[1] - yBefore;
  }
  await app.tapFinger(blankPosition);
  await app.waitForFrames();
  const fittedStep = await measureNudge();
  await app.pinchFingers(blankPosition, 4);

  expect(fittedStep / (await measureNudge())).toBeCloseTo(4, 1);
});

test('turning the phone keeps the zoom', async () => {
  await app.pinchFingers(blankPosition, 3);
  await app.page.setViewportSize({ width: 844, height: 390 });
  await app.page.waitForTimeout(1000);
  const zoomed = await app.getImageBox();
  await app.pressButton('Fit to screen');

  expect(zoomed.width / (await app.getImageBox()).width).toBeCloseTo(3, 1);
});

test('the image stays still when the canvas is resized under a finger', async () => {
  const boxBefore = await app.getImageBox();
  await app.sendTouches('touchStart', [blankPosition]);
  await app.page.setViewportSize({ width: 390, height: 600 });
  await app.page.waitForTimeout(300);

  expect(await app.getImageBox()).toEqual(boxBefore);
});

test('a swiped row can be duplicated', async () => {
  await app.pressButton('Projects');
  await app.getButton('Menu for Drug clearance').waitFor();
  await app.dragFinger({ x: 300, y: 120 }, { x: 50, y: 120 });
  // Chromium takes a tap during the swipe's fling as the end of the fling, not as a click.
  await app.page.waitForTimeout(3000);
  await app.pressButton('Duplicate');

  expect(await app.page.getByText('(copy)').textContent()).toBe('Drug clearance (copy)');
});
