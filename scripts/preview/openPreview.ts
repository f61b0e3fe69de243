import type { Browser, Page } from 'playwright-core';

export interface PreviewOptions {
  /** The dev entry's URL parameters, such as `tier`, `now` and `appearance`. */
  parameters?: Record<string, string>;
  width?: number;
  height?: number;
  deviceScaleFactor?: number;
  /** The device's IANA time zone. */
  timezoneId?: string;
  /** Values of stored records by key, written before the first launch only. */
  records?: Record<string, unknown>;
}

export interface Preview {
  page: Page;
  /** URLs outside the preview server that the page requested. Each request was blocked. */
  blockedUrls: string[];
  pageErrors: Error[];
}

const DEFAULT_PARAMETERS = {
  disclaimer: 'accepted',
  panel: 'hidden',
  now: '2027-01-09T04:35:00Z',
};
const ACTION_TIMEOUT_MS = 90_000;

/** Opens `route` as a fresh install with no network. Close it with `page.context().close()`. */
export async function openPreview(
  browser: Browser,
  serverUrl: string,
  route: string,
  { parameters, width = 390, height = 844, records = {}, ...contextOptions }: PreviewOptions = {},
): Promise<Preview> {
  const url = new URL(route, serverUrl);
  for (const [name, value] of Object.entries({ ...DEFAULT_PARAMETERS, ...parameters })) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  }
  const localStorage = Object.entries(records).map(([name, value]) => ({
    name,
    value: JSON.stringify({ version: 1, value }),
  }));
  const context = await browser.newContext({
    timezoneId: 'Australia/Melbourne',
    ...contextOptions,
    viewport: { width, height },
    storageState: { cookies: [], origins: [{ origin: url.origin, localStorage }] },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const blockedUrls: string[] = [];
  await context.route(
    (requestUrl) => requestUrl.origin !== url.origin,
    (request) => {
      blockedUrls.push(request.request().url());
      return request.abort();
    },
  );
  // A dev server would otherwise reload the page when a source file changes.
  await context.routeWebSocket(/./, () => undefined);

  const page = await context.newPage();
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  await page.goto(url.href);
  return { page, blockedUrls, pageErrors };
}
