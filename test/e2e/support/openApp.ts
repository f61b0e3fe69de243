import type { Browser } from 'playwright-core';

import { launchChromium } from '../../../scripts/chromium';
import {
  openPreview,
  type Preview,
  type PreviewOptions,
} from '../../../scripts/preview/openPreview';

let browser: Browser;
let previews: Preview[] = [];

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  const pageErrors = previews.flatMap((preview) => preview.pageErrors);
  previews = [];
  await Promise.all(browser.contexts().map((context) => context.close()));
  expect(pageErrors).toEqual([]);
});

afterAll(() => browser.close());

/** The test file's browser. Its contexts are closed after each test. */
export function getBrowser() {
  return browser;
}

/** Opens the dev entry at `route`. An uncaught error in the page fails the test. */
export async function openApp(route = '/', options: PreviewOptions = {}) {
  const preview = await openPreview(browser, process.env.PREVIEW_URL, route, options);
  previews.push(preview);
  return preview;
}
