/** Prints, as JSON, the points that the app would offer to import from a GPX file. */
import { readFileSync, statSync } from 'node:fs';

import { checkGpxSize } from '@/gpx/gpxLimits';
import { readGpxPoints } from '@/gpx/gpxReader';
import { isInsideBays } from '@/prediction/geometry';

import { printJson, resolveArgumentPath, runScript } from './runScript';

runScript(() => {
  const args = process.argv.slice(2);
  if (args.length !== 1) throw new Error('Usage: npm run -s inspect-gpx -- FILE');
  const filePath = resolveArgumentPath(args[0]);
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
