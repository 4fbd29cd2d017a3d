import { launchChromium } from './launchChromium';

/** Launches Chromium for a test file, and returns a function that gives it. */
export function setUpBrowser() {
  let browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(() => Promise.all(browser.contexts().map(context => context.close())));
  afterAll(() => browser.close());
  return () => browser;
}
