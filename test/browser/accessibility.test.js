import axe from 'axe-core';
import { SCENES, openScene } from './support/scenes';
import { setUpBrowser } from './support/setUpBrowser';

const getBrowser = setUpBrowser();

async function listSeriousViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // Paper's buttons fade to their new colors.
  await page.waitForTimeout(300);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme}: ${id}: ${html}`));
}

/** Runs in the page. The step bar's targets may be narrower than 44 dp, but not shorter. */
function listSmallTargets() {
  const selector =
    'button, input, [role=button], [role=switch], [role=radio], [role=slider], [role=menuitem]';
  return Array.from(document.querySelectorAll(selector)).flatMap(element => {
    const { width, height } = element.getBoundingClientRect();
    const name = element.getAttribute('aria-label') ?? element.textContent;
    const isLargeEnough = height > 43.9 && (width > 43.9 || name.startsWith('Step '));
    return isLargeEnough ? [] : [`${name}: ${width} × ${height} dp`];
  });
}

test.each(Object.keys(SCENES))('%s has no accessibility fault', async name => {
  const { page } = await openScene(getBrowser(), SCENES[name], { deviceScaleFactor: 1 });
  await page.addScriptTag({ content: axe.source });

  expect([
    ...(await listSeriousViolations(page, 'light')),
    ...(await listSeriousViolations(page, 'dark')),
    ...(await page.evaluate(listSmallTargets)),
  ]).toEqual([]);
});
