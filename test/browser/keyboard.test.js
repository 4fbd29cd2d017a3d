import { UNCALIBRATED } from './support/sceneProjects';
import { buildSampleProject, openSeededProject } from './support/seededApp';
import { setUpBrowser } from './support/setUpBrowser';

const getBrowser = setUpBrowser();

/** Runs in the page. */
function isUncovered(element) {
  const { x, y, width, height } = element.getBoundingClientRect();
  return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
}

test('placing an anchor focuses its value field', async () => {
  const app = await openSeededProject(
    getBrowser(),
    buildSampleProject({ ...UNCALIBRATED, step: 5 }),
  );
  await app.tapFinger(await app.locateValue(0, 0));
  await app.waitForFrames();

  expect(await app.page.locator(':focus').getAttribute('aria-label')).toBe('Value at X1');
});

// The browser has no keyboard; each size is what a phone's keyboard leaves of its screen.
describe.each([
  [320, 310],
  [844, 190],
])('in %d × %d dp', (width, height) => {
  test.each([
    [5, 'Value at X1', 'Set X1'],
    [6, 'Value at Y2', 'Next'],
    [8, 'Name of series 2', 'Next'],
  ])('step %d shows the field "%s" and the button "%s"', async (step, fieldName, buttonName) => {
    const app = await openSeededProject(getBrowser(), buildSampleProject({ step }));
    await app.page.setViewportSize({ width, height });
    await app.page.waitForTimeout(1000);
    const field = app.page.getByRole('textbox', { name: fieldName });
    await field.focus();

    expect(await field.evaluate(isUncovered)).toBe(true);
    expect(await app.getButton(buttonName).evaluate(isUncovered)).toBe(true);
  });
});
