/** Scores the wave model against buoy records and prints JSON. See docs/waves.md. */
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { readBundledFetchTable, readBundledTidalModel } from './bundledData';
import { printJson, resolveArgumentPath, runScript } from './runScript';
import { parseBuoyFile } from './waves/buoyRecords';
import { scoreBuoys } from './waves/scoreBuoys';

runScript(() => {
  const { positionals: filePaths } = parseArgs({ allowPositionals: true });
  if (filePaths.length === 0) throw new Error('Usage: npm run validate-waves -- FILE...');
  const files = filePaths.map((filePath) =>
    parseBuoyFile(filePath, readFileSync(resolveArgumentPath(filePath), 'utf8')),
  );
  printJson(scoreBuoys(readBundledTidalModel(), readBundledFetchTable(), files));
});
