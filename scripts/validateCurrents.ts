import { readFileSync } from 'node:fs';

import { decodeTidalModel } from '@/prediction/tidalModel';

import { BAY_CONFIGURATIONS } from '../pipeline/bays/bayConfigurations';
import { runPipelineCommand } from '../pipeline/commandLine';
import {
  readCompasPoints,
  readRipEvents,
  readStonyPointTides,
} from '../pipeline/references/referenceTables';
import { formatSection } from '../pipeline/validation/checks';
import { drawCharts } from '../pipeline/validation/drawCharts';
import { validateCompas, validateStations } from '../pipeline/validation/m2Sections';
import { describeSites } from '../pipeline/validation/siteSection';
import { readSolverReport } from '../pipeline/validation/solverReport';
import {
  validateBundledRip,
  validateHeldOutRip,
  validateStonyPoint,
} from '../pipeline/validation/tableSections';
import { validateWesternPort } from '../pipeline/validation/westernPortSection';

const CHART_PATH = 'build/validation/model-against-reference.svg';

runPipelineCommand(({ dataDirectory }) => {
  const model = decodeTidalModel(readFileSync('assets/data/currents.bin'));
  const report = readSolverReport();
  const ripEvents = readRipEvents(dataDirectory);
  const sections = [
    validateHeldOutRip(ripEvents, Float64Array.from(report.ripAlongTerms)),
    validateBundledRip(model, ripEvents),
    validateStations(
      BAY_CONFIGURATIONS.flatMap((bay) => bay.stationTargets),
      report.stationErrors,
    ),
    validateStonyPoint(model, readStonyPointTides(dataDirectory)),
    validateWesternPort(model, report.westernPortDryingAreaKm2),
    validateCompas(model, readCompasPoints(dataDirectory)),
    describeSites(model),
  ];
  console.log(sections.map(formatSection).join('\n'));
  drawCharts(
    CHART_PATH,
    sections.flatMap((section) => section.charts),
  );
  console.log(`Charts: ${CHART_PATH}`);

  const failures = sections.filter(
    ({ isRequired, checks }) => isRequired && checks.some(({ target }) => target?.isMet === false),
  );
  if (failures.length > 0) {
    throw new Error(`Required targets missed in: ${failures.map(({ title }) => title).join('; ')}`);
  }
});
