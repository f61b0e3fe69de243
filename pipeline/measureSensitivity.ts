import { BAY_CONFIGURATIONS } from './bays/bayConfigurations';
import { logProgress, runPipelineCommand } from './commandLine';
import { loadDepthModel } from './loadDepthModel';
import { readTideStations } from './references/tideStations';
import { measureSlackSpread } from './sensitivity/measureSlackSpread';

runPipelineCommand(async ({ dataDirectory, bay }) => {
  const depthModel = await loadDepthModel(dataDirectory);
  const stations = readTideStations(dataDirectory);
  await Promise.all(
    (bay ? [bay] : BAY_CONFIGURATIONS).map((configuration) =>
      measureSlackSpread(configuration, depthModel, stations),
    ),
  );
  logProgress('Wrote pipeline/results. Run build-data to bundle the spreads.');
});
