import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Browser, Page } from 'playwright-core';

import type { AppMessage, MapLayers, MapSpot, PageMessage } from '@/map/protocol/messages';
import { SITES } from '@/prediction/sites';

import { createPageState } from '../../map-page/pageState';

declare global {
  interface Window {
    /** What the page has posted to the app, with the time since navigation began. */
    postedMessages: { message: PageMessage; timeMs: number }[];
  }
}

/** The built map page, driven the way react-native-webview drives it. */
export interface MapPage {
  page: Page;
  /** Every URL that the page requested, other than itself and its own blobs. */
  requestedUrls: string[];
  /** Resolves after the frame that follows the messages. */
  send(...messages: AppMessage[]): Promise<void>;
  waitForMessage<Type extends PageMessage['type']>(
    type: Type,
  ): Promise<Extract<PageMessage, { type: Type }>>;
}

export const MAP_PAGE_URL = pathToFileURL(
  path.resolve(__dirname, '../../assets/map/map.html'),
).href;

export const SITE_SPOTS: MapSpot[] = SITES.map(({ id, name, lat, lon }) => ({
  id,
  name,
  lat,
  lon,
  kind: 'site',
  isFollowed: false,
}));

export function createLayersMessage(overrides: Partial<MapLayers> = {}): AppMessage {
  return { type: 'setLayers', layers: { ...createPageState().layers, ...overrides } };
}

/** Runs in the page before its own script. It is text because tsx rewrites named functions. */
function createHostScript(initialMessages: AppMessage[]): string {
  return `
    window.postedMessages = [];
    window.ReactNativeWebView = {
      postMessage(text) {
        const message = JSON.parse(text);
        postedMessages.push({ message, timeMs: performance.now() });
        if (message.type !== 'ready') return;
        for (const reply of ${JSON.stringify(initialMessages)}) postMessage(JSON.stringify(reply), '*');
      },
    };`;
}

/** Opens the page from its file, answers `ready` with `initialMessages` and waits for `drawn`. */
export async function openMapPage(
  browser: Browser,
  initialMessages: AppMessage[],
  { deviceScaleFactor = 1, loadDelayMs = 0 } = {},
): Promise<MapPage> {
  const viewport = { width: 390, height: 844 };
  const context = await browser.newContext({ viewport, deviceScaleFactor, hasTouch: true });
  context.setDefaultTimeout(90_000);
  await context.setOffline(true);
  await context.addInitScript(createHostScript(initialMessages));
  const requestedUrls: string[] = [];
  context.on('request', (request) => {
    const url = request.url();
    if (url !== MAP_PAGE_URL && !url.startsWith('blob:')) requestedUrls.push(url);
  });
  const page = await context.newPage();

  const mapPage: MapPage = {
    page,
    requestedUrls,
    send: (...messages) =>
      page.evaluate(
        (texts) => {
          for (const data of texts) document.dispatchEvent(new MessageEvent('message', { data }));
          return new Promise<void>((resolve) => requestAnimationFrame(() => resolve()));
        },
        messages.map((message) => JSON.stringify(message)),
      ),
    async waitForMessage(type) {
      const handle = await page.waitForFunction(
        (expectedType) =>
          window.postedMessages.findLast(({ message }) => message.type === expectedType)?.message,
        type,
        { polling: 50 },
      );
      return (await handle.jsonValue()) as Extract<PageMessage, { type: typeof type }>;
    },
  };
  await page.waitForTimeout(loadDelayMs);
  await page.goto(MAP_PAGE_URL);
  await mapPage.waitForMessage('drawn');
  return mapPage;
}
