/**
 * Renders every scene, light and dark, at each device size into build/screens/.
 * `--scene`, `--device` and `--appearance` each narrow the set by a regular expression.
 */
import { parseArgs } from 'node:util';
import type { Browser, Page } from 'playwright-core';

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

const DEVICES: Device[] = [
  { name: '320', width: 320, height: 568 },
  { name: '390', width: 390, height: 844 },
  { name: '430', width: 430, height: 932 },
  { name: 'tablet', width: 820, height: 1180 },
  { name: 'large-text', width: 390, height: 844, textScale: 2 },
];
const APPEARANCES = ['light', 'dark'];
const ANIMATION_DURATION_MS = 900;

async function waitUntilSettled(page: Page): Promise<void> {
  await page.getByRole('button').first().waitFor();
  await page.getByText('Drawing the bays').waitFor({ state: 'detached' });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

async function captureScene(
  browser: Browser,
  serverUrl: string,
  scene: Scene,
  { name, width, height, textScale }: Device,
  appearance: string,
): Promise<void> {
  const { page } = await openPreview(browser, serverUrl, scene.route, {
    width,
    height,
    deviceScaleFactor: 2,
    records: scene.records,
    parameters: { ...scene.parameters, appearance },
  });
  await scene.prepare?.(page);
  await waitUntilSettled(page);
  if (textScale) await scaleText(page, textScale);
  const outputPath = `build/screens/${name}-${appearance}/${scene.name}.png`;
  await page.screenshot({ path: outputPath });
  await page.context().close();
  console.log(outputPath);
}

async function captureScreens(): Promise<void> {
  const patternOption = { type: 'string', default: '' } as const;
  const { values: patterns } = parseArgs({
    options: { scene: patternOption, device: patternOption, appearance: patternOption },
  });
  const server = await startPreviewServer();
  const browser = await launchChromium();
  try {
    for (const device of DEVICES.filter(({ name }) => name.match(patterns.device))) {
      for (const appearance of APPEARANCES.filter((name) => name.match(patterns.appearance))) {
        for (const scene of SCENES.filter(({ name }) => name.match(patterns.scene))) {
          await captureScene(browser, server.url, scene, device, appearance);
        }
      }
    }
  } finally {
    await browser.close();
    server.stop();
  }
}

void captureScreens();
