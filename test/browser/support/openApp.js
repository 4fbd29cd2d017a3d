import { readFile } from 'node:fs/promises';
import { createPointers } from './createPointers';

const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
};

/** Opens the app in a fresh browser profile, and returns the actions that a user has. */
export async function openApp(
  browser,
  { url = process.env.APP_URL, query = '', ...contextOptions } = {},
) {
  const context = await browser.newContext({
    ...PHONE,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    ...contextOptions,
  });
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => message.type() === 'error' && errors.push(message.text()));
  await page.goto(url + query);

  const getButton = name => page.getByRole('button', { name, exact: true });
  const pressButton = name =>
    contextOptions.hasTouch === false ? getButton(name).click() : getButton(name).tap();
  const fillField = (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);
  const waitForStep = step => page.getByText(`Step ${step} of 9`).waitFor();
  const waitForFrames = () =>
    page.evaluate(
      () => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );

  async function getImageBox() {
    await page.getByTestId('plot-image').waitFor();
    await waitForFrames();
    return page.getByTestId('plot-image').boundingBox();
  }

  return {
    ...createPointers(session),
    page,
    session,
    errors,
    getButton,
    pressButton,
    waitForStep,
    waitForFrames,
    getImageBox,
    fillField,

    async completeStep(step) {
      await waitForStep(step);
      await pressButton('Next');
      await waitForStep(step + 1);
    },

    async confirmAnchor(name, text) {
      await fillField(`Value at ${name}`, text);
      await pressButton(`Set ${name}`);
    },

    /** Returns the page position of a pixel of the displayed image, which is `imageWidth` wide. */
    async locatePixel([pixelX, pixelY], imageWidth) {
      const box = await getImageBox();
      const scale = box.width / imageWidth;
      return { x: box.x + pixelX * scale, y: box.y + pixelY * scale };
    },

    async choosePicture(path) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressButton('Choose picture'),
      ]);
      await chooser.setFiles(path);
    },

    async downloadCsv() {
      const [download] = await Promise.all([page.waitForEvent('download'), pressButton('Share')]);
      return {
        fileName: download.suggestedFilename(),
        bytes: await readFile(await download.path()),
      };
    },
  };
}
