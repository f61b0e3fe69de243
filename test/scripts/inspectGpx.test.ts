import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createGpx, createWaypoint } from '../support/gpxFixtures';

function inspectText(text: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'bayturn-gpx-'));
  const filePath = path.join(directory, 'marks');
  writeFileSync(filePath, text);
  const result = spawnSync('npm', ['run', '-s', 'inspect-gpx', '--', filePath], {
    encoding: 'utf8',
  });
  rmSync(directory, { recursive: true });
  return result;
}

test('prints valid points as JSON and names invalid ones on stderr', () => {
  const body =
    createWaypoint('Reef A') + createWaypoint('Bad', '') + createWaypoint('007', -33.85, 151.22);
  const { status, stdout, stderr } = inspectText(createGpx(body));
  expect({ status, points: JSON.parse(stdout), stderr }).toEqual({
    status: 0,
    points: [
      { name: 'Reef A', lat: -38.29, lon: 144.72, isInsideBays: true },
      { name: '007', lat: -33.85, lon: 151.22, isInsideBays: false },
    ],
    stderr: 'Point 2 ("Bad") has no valid position.\n',
  });
});

test("fails with the app's message", () => {
  expect(inspectText('Bait, ice, fuel')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'Not a readable GPX file.\n',
  });
});
