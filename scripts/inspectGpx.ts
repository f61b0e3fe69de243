/** Prints, as JSON, the points that the app would offer to import from a GPX file. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { checkGpxSize } from '@/gpx/gpxLimits';
import { readGpxPoints } from '@/gpx/gpxReader';
import { isInsideBays } from '@/prediction/geometry';

import { printJson, runScript } from './runScript';

runScript(() => {
  const args = process.argv.slice(2);
  if (args.length !== 1) throw new Error('Usage: npm run -s inspect-gpx -- FILE');
  // npm runs a script in the project's root, and records the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', args[0]);
  checkGpxSize(statSync(filePath).size);
  const points = readGpxPoints(readFileSync(filePath));

  points.forEach(({ name, position }, index) => {
    if (!position) console.error(`Point ${index + 1} ("${name}") has no valid position.`);
  });
  printJson(
    points.flatMap(({ name, position }) =>
      position ? [{ name, ...position, isInsideBays: isInsideBays(position) }] : [],
    ),
  );
});
