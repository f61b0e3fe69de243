/** Prints the sea state for a given wind and swell as JSON. See docs/waves.md. */
import { readBundledFetchTable, readBundledTidalModel } from './bundledData';
import { printJson, runScript } from './runScript';
import { createWavesReport } from './waves/createWavesReport';

runScript(() =>
  printJson(
    createWavesReport(readBundledTidalModel(), readBundledFetchTable(), process.argv.slice(2)),
  ),
);
