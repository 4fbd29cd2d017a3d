import { openApp } from './support/openApp';
import { calibrateSamplePhoto, locateSampleValue } from './support/samplePhoto';
import { setUpBrowser } from './support/setUpBrowser';

const DESKTOP = { viewport: { width: 1280, height: 940 }, hasTouch: false, isMobile: false };

const getBrowser = setUpBrowser();

async function takePhoto(options) {
  const app = await openApp(getBrowser(), options);
  await app.pressButton('New plot');
  await app.pressButton('Take photo');
  return app;
}

async function reloadAfterSave({ page }) {
  // The browser's database writes to IndexedDB on a timer.
  await page.waitForTimeout(2000);
  await page.reload();
}

test('a project, its image and its points survive a reload', async () => {
  const app = await takePhoto();
  for (const step of [2, 3, 4]) {
    await app.completeStep(step);
  }
  await calibrateSamplePhoto(app, -1.8);
  await app.completeStep(6);
  for (const x of [2, 4, 6]) {
    await app.tapFinger(await locateSampleValue(app, -1.8, x, 90));
  }
  const boxBefore = await app.getImageBox();
  await reloadAfterSave(app);
  await app.page.getByText('Digitize · 1 series').tap();

  expect(await app.getImageBox()).toEqual(boxBefore);
  expect(await app.getButton('Series 1 · 3').count()).toBe(1);
});

test('a deleted project stays deleted after a reload', async () => {
  const app = await takePhoto();
  await app.waitForStep(2);
  await app.pressButton('Projects');
  await app.page.getByRole('button', { name: 'Menu for' }).tap();
  await app.page.getByRole('menuitem', { name: 'Delete' }).tap();
  await app.pressButton('Delete');
  await reloadAfterSave(app);

  expect(await app.page.getByText('No plots').textContent()).toBe('No plots yet');
});

describe('with a mouse alone', () => {
  let app;
  let fitted;

  beforeEach(async () => {
    app = await takePhoto(DESKTOP);
    fitted = await app.getImageBox();
    await app.page.mouse.move(fitted.x + 100, fitted.y + 100);
  });

  test('the app is in a phone-sized frame', async () => {
    expect(await app.page.locator('#phone').boundingBox()).toMatchObject({
      width: 390,
      height: 844,
    });
  });

  test('swiping a row reveals its actions and does not open it', async () => {
    await app.pressButton('Projects');
    const { x, y } = await app.page.getByText('no series yet').boundingBox();
    await app.page.mouse.move(x + 150, y);
    await app.page.mouse.down();
    await app.page.mouse.move(x - 50, y, { steps: 10 });
    await app.page.mouse.up();
    await app.pressButton('Rename');

    expect(await app.page.getByRole('textbox').inputValue()).toMatch(/^Plot /);
  });

  test('the wheel zooms', async () => {
    await app.page.mouse.wheel(0, -600);
    await app.waitForFrames();

    expect((await app.getImageBox()).width).toBeGreaterThan(1.5 * fitted.width);
  });

  test('a drag with the right button pans', async () => {
    await app.page.mouse.down({ button: 'right' });
    await app.page.mouse.move(fitted.x + 160, fitted.y + 130, { steps: 2 });
    await app.page.mouse.up({ button: 'right' });

    expect(await app.getImageBox()).toMatchObject({
      x: expect.closeTo(fitted.x + 60, 0),
      y: expect.closeTo(fitted.y + 30, 0),
      width: expect.closeTo(fitted.width, 0),
    });
  });
});
