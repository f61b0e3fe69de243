/** Bundles `map-page/` and its data into one HTML file that makes no network request. */
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { TILE_SET_FORMAT } from '../map-page/base/tileSet';
import { encodeContainer } from '../pipeline/encoding/encodeContainer';
import { cutTiles } from './mapPage/cutTiles';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'assets/map/map.html');
const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/data');

function bundleEntryPoint(entryPoint: string): string {
  const { outputFiles } = buildSync({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16.4', 'chrome90'],
    write: false,
  });
  return outputFiles[0].text;
}

/** Returns blocks that the browser does not execute. `map-page/embeddedData.ts` reads them. */
function createDataBlocks(): string {
  const readData = (fileName: string): Buffer => readFileSync(path.join(DATA_DIRECTORY, fileName));
  const collections = JSON.parse(readData('map-layers.json').toString());
  const { bounds, land, contours, places } = collections;
  const blocks = {
    // The escape keeps a `</script>` inside a JSON string from ending the block.
    baseMap: JSON.stringify({ bounds, land, contours, places }).replaceAll('<', '\\u003c'),
    tileSet: Buffer.from(encodeContainer(cutTiles(collections), TILE_SET_FORMAT)).toString(
      'base64',
    ),
    tidalModel: readData('currents.bin').toString('base64'),
    fetchTable: readData('fetch.bin').toString('base64'),
  };
  return Object.entries(blocks)
    .map(([id, text]) => `<script type="text/plain" id="${id}">${text}</script>`)
    .join('\n');
}

function createPolicy(script: string): string {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  return [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}' blob:`,
    'worker-src blob:',
    "style-src 'unsafe-inline'",
    'img-src data: blob:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

function createPage(): string {
  const script = bundleEntryPoint('map-page/main.ts');
  return `<!doctype html>
<html lang="en-AU">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${createPolicy(script)}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover">
<title>Map</title>
<style>${bundleEntryPoint('map-page/page.css')}</style>
</head>
<body>
<div id="map"></div>
${createDataBlocks()}
<script>${script}</script>
</body>
</html>
`;
}

const page = createPage();
// The rename is atomic, so a running Metro server never reads a partial file.
const temporaryPath = `${OUTPUT_PATH}.${process.pid}.tmp`;
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(temporaryPath, page);
renameSync(temporaryPath, OUTPUT_PATH);
console.error(`Wrote assets/map/map.html (${(page.length / 1e6).toFixed(1)} MB)`);
