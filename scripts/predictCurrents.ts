/** Prints currents, slacks, peaks and tides as JSON. See docs/prediction.md. */
import { readBundledTidalModel } from './bundledData';
import { createCurrentsReport } from './currents/createCurrentsReport';
import { printJson, runScript } from './runScript';

runScript(() => printJson(createCurrentsReport(readBundledTidalModel(), process.argv.slice(2))));
