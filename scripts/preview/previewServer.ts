import { execSync } from 'node:child_process';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

export interface PreviewServer {
  url: string;
  stop(): void;
}

const OUTPUT_DIRECTORY = path.resolve('build/preview');

/**
 * Exports the dev entry for the browser and serves it on loopback. When PREVIEW_URL names a running
 * `npm run dev`, that server is used instead.
 */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: () => undefined };

  execSync('npm run -s build-map-page', { stdio: 'inherit' });
  execSync(`npx expo export --platform web --output-dir "${OUTPUT_DIRECTORY}"`, {
    cwd: 'dev',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true, dotfiles: true }));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
