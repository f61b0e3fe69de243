import { BAY_CONFIGURATIONS } from './bays/bayConfigurations';
import { calibrateBay } from './calibration/calibrateBay';
import { runPipelineCommand } from './commandLine';
import { loadDepthModel } from './loadDepthModel';
import { readTideStations } from './references/tideStations';

runPipelineCommand(async ({ dataDirectory, bay }) => {
  const depthModel = await loadDepthModel(dataDirectory);
  const stations = readTideStations(dataDirectory);
  for (const configuration of bay ? [bay] : BAY_CONFIGURATIONS) {
    calibrateBay(configuration, depthModel, stations, 'build/calibration');
  }
});
