/** Exports the production entry for both phones, and checks each export's sources and size. */
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

const OUTPUT_DIRECTORY = 'build/export';
const MAX_EXPORT_BYTES = 40_000_000;
const TOOLING_SOURCE_PATTERN = /^\/?(dev|test)\//;

function readJson<Value>(fileName: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function checkPlatform(platform: string, { bundle, assets }: PlatformFiles): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/src/createApp.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/createApp.tsx`);
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${toolingSources.join(', ')}`);
  }

  const fileNames = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...fileNames].reduce(
    (sum, fileName) => sum + statSync(path.join(OUTPUT_DIRECTORY, fileName)).size,
    0,
  );
  if (byteCount > MAX_EXPORT_BYTES) {
    throw new Error(
      `The ${platform} export is ${byteCount} bytes; the limit is ${MAX_EXPORT_BYTES}`,
    );
  }
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(1)} MB, no dev/ or test/ source`);
}

execSync(
  `npx expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  { stdio: 'inherit' },
);
const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformFiles> }>('metadata.json');
for (const platform of ['ios', 'android']) checkPlatform(platform, fileMetadata[platform]);
