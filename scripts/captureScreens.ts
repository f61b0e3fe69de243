/**
 * Renders every scene, light and dark, at each device size into build/screens/.
 * `--scene`, `--device` and `--appearance` each narrow the set by a regular expression.
 */
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';

import { launchChromium } from './chromium';
import { openPreview } from './preview/openPreview';
import { startPreviewServer } from './preview/previewServer';
import { SCENES } from './screens/allScenes';
import { scaleText } from './screens/scaleText';
import type { Scene } from './screens/scene';

interface Device {
  name: string;
  width: number;
  height: number;
  textScale?: number;
}

interface Capture {
  scene: Scene;
  appearance: string;
}

/** A scene is opened once and resized. Scaled text cannot be undone, so it comes last. */
const DEVICES: Device[] = [
  { name: '390', width: 390, height: 844 },
  { name: '320', width: 320, height: 568 },
  { name: '430', width: 430, height: 932 },
  { name: 'tablet', width: 820, height: 1180 },
  { name: 'large-text', width: 390, height: 844, textScale: 2 },
];
const APPEARANCES = ['light', 'dark'];
const REDRAW_DURATION_MS = 700;

const PATTERN_OPTION = { type: 'string', default: '' } as const;
const { values: patterns } = parseArgs({
  options: { scene: PATTERN_OPTION, device: PATTERN_OPTION, appearance: PATTERN_OPTION },
});

async function saveScreenshots(page: Page, { scene, appearance }: Capture): Promise<void> {
  await scene.prepare?.(page);
  await page.getByRole('button').first().waitFor();
  await page.getByText('Drawing the bays').waitFor({ state: 'detached' });
  for (const { name, width, height, textScale } of DEVICES) {
    if (!name.match(patterns.device)) continue;
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(REDRAW_DURATION_MS);
    if (textScale) await scaleText(page, textScale);
    await page.screenshot({ path: `build/screens/${name}-${appearance}/${scene.name}.png` });
  }
}

/** Takes captures from the shared `queue` until it is empty. */
async function runWorker(serverUrl: string, queue: Capture[]): Promise<void> {
  const browser = await launchChromium();
  for (let capture = queue.shift(); capture; capture = queue.shift()) {
    const { scene, appearance } = capture;
    const { page } = await openPreview(browser, serverUrl, scene.route, {
      deviceScaleFactor: 1.5,
      records: scene.records,
      parameters: { ...scene.parameters, appearance },
    });
    try {
      await saveScreenshots(page, capture);
      console.log(`${scene.name}, ${appearance}`);
    } catch (error) {
      console.error(`Scene ${scene.name} (${appearance}) failed: ${String(error)}`);
      process.exitCode = 1;
    }
    await page.context().close();
  }
  await browser.close();
}

async function captureScreens(): Promise<void> {
  const scenes = SCENES.filter(({ name }) => name.match(patterns.scene));
  const appearances = APPEARANCES.filter((name) => name.match(patterns.appearance));
  const queue = appearances.flatMap((appearance) => scenes.map((scene) => ({ scene, appearance })));
  const server = await startPreviewServer();
  const workerCount = Math.ceil(availableParallelism() / 2);
  await Promise.all(Array.from({ length: workerCount }, () => runWorker(server.url, queue)));
  server.stop();
}

void captureScreens();
