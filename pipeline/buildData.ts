import { writeFileSync } from 'node:fs';

import { BAY_CONFIGURATIONS } from './bays/bayConfigurations';
import { logProgress, runPipelineCommand } from './commandLine';
import { encodeTidalModel } from './encoding/encodeTidalModel';
import { buildFetchTable } from './fetch/buildFetchTable';
import { loadDepthModel } from './loadDepthModel';
import { writeMapLayers } from './map-layers/writeMapLayers';
import { buildTidalModel } from './output/buildTidalModel';
import { readRipEvents } from './references/referenceTables';
import { readTideStations } from './references/tideStations';
import { createBayGrid } from './solver/bayGrid';
import { loadRun } from './solver/loadRun';
import { LONG_SCHEDULE } from './solver/schedules';
import { runCachedStage } from './stageCache';
import { writeSolverReport } from './validation/solverReport';

runPipelineCommand(async ({ dataDirectory }) => {
  const stations = readTideStations(dataDirectory);
  const ripEvents = readRipEvents(dataDirectory);

  logProgress('Depth model');
  const depthModel = await loadDepthModel(dataDirectory);

  logProgress('Map layers');
  await writeMapLayers(depthModel, dataDirectory, 'assets/data/map-layers.json');

  logProgress('Wave fetch');
  const fetchTable = await runCachedStage({
    name: 'fetch',
    modulePath: 'pipeline/fetch/buildFetchTable.ts',
    inputValues: depthModel,
    compute: () => buildFetchTable(depthModel),
  });
  writeFileSync('assets/data/fetch.bin', fetchTable);

  logProgress('Solver, one process for each bay');
  const runs = await Promise.all(
    BAY_CONFIGURATIONS.map((bay) =>
      loadRun(`${bay.id}-long-run`, bay, createBayGrid(bay, depthModel), stations, LONG_SCHEDULE),
    ),
  );

  const { source, report } = buildTidalModel(runs, depthModel, stations, ripEvents);
  const bytes = encodeTidalModel(source);
  writeFileSync('assets/data/currents.bin', bytes);
  writeSolverReport(report);
  logProgress(`Wrote assets/data; currents.bin has ${(bytes.length / 1e6).toFixed(1)} MB`);
});
