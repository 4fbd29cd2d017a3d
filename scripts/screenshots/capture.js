// Writes every scene, or those named in the arguments, at every size and in both themes.
import { SCENES, openScene } from '../../test/browser/support/scenes';
import { runWithSeededPage } from '../../test/browser/support/seededApp';

const OUTPUT_DIRECTORY = 'build/screenshots';
const SIZES = [
  [390, 844],
  [320, 568],
  [844, 390],
  [820, 1180],
];
const RELAYOUT_DELAY_MS = 150;

const requestedNames = process.argv.slice(2);

runWithSeededPage('screenshots-page', async browser => {
  for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(SCENES)) {
    const { page } = await openScene(browser, SCENES[name]);
    for (const [width, height] of SIZES) {
      await page.setViewportSize({ width, height });
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(RELAYOUT_DELAY_MS);
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${width}x${height}-${colorScheme}/${name}.png`,
        });
      }
    }
    await page.context().close();
    console.log(name);
  }
});
