// Renders every app icon and launch image from assets/icon.svg. Run it with `npm run icons`.
import { readFileSync, writeFileSync } from 'node:fs';
import { launchChromium } from '../../test/browser/support/launchChromium.js';
import { ANDROID_RESOURCE_DIRECTORY, TARGETS } from './targets.mjs';

const svg = readFileSync('assets/icon.svg', 'utf8');

async function renderTarget(page, { path, sizePx, css }) {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`<style>body { margin: 0; } svg { display: block; } ${css}</style>${svg}`);
  // Chromium writes no alpha channel if every pixel is opaque, as the App Store icon requires.
  await page.screenshot({ path, omitBackground: true });
}

async function writeAndroidBackgroundColor(page) {
  await page.setContent(svg);
  const color = await page.locator('#background').getAttribute('fill');
  writeFileSync(
    `${ANDROID_RESOURCE_DIRECTORY}/values/icon_background.xml`,
    `<!-- Generated from assets/icon.svg by "npm run icons". -->
<resources>
    <color name="icon_background">${color}</color>
</resources>
`,
  );
}

const browser = await launchChromium();
try {
  const page = await browser.newPage();
  for (const target of TARGETS) {
    await renderTarget(page, target);
  }
  await writeAndroidBackgroundColor(page);
} finally {
  await browser.close();
}
console.log(`Rendered ${TARGETS.length} images`);
