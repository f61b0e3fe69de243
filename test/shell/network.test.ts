import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const NETWORK_API_PATTERN =
  /from 'axios'|from 'expo\/fetch'|\bfetch\(|XMLHttpRequest|WebSocket|EventSource|sendBeacon|downloadFileAsync|PushToken/;

function listSourcePaths(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => path.join(directory, fileName));
}

test('the forecast adapter is the only source file that uses a network API', () => {
  const networkPaths = [
    'index.ts',
    ...listSourcePaths('src'),
    ...listSourcePaths('map-page'),
  ].filter((sourcePath) => NETWORK_API_PATTERN.test(readFileSync(sourcePath, 'utf8')));
  expect(networkPaths).toEqual([path.join('src', 'adapters', 'forecast', 'httpWeatherSource.ts')]);
});
