import { Platform } from 'react-native';

import { createDeviceServices } from '@/adapters/createDeviceServices';
import { resolveDataFileUri } from '@/adapters/dataAssets';
import type { Services } from '@/services/services';

import { launchParameters } from './devOptions';
import { createBrowserAlertScheduler } from './standIns/browserAlertScheduler';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserFileImporter } from './standIns/browserFileImporter';
import { browserFileSharer } from './standIns/browserFileSharer';
import { browserFileStore } from './standIns/browserFileStore';
import { browserSheetHost } from './standIns/browserSheetHost';
import { browserSystemUi } from './standIns/browserSystemUi';
import { IframeMapHost } from './standIns/IframeMapHost';
import { offsetClock } from './standIns/offsetClock';
import { replayedLocationSource } from './standIns/replayedLocationSource';
import { simulatedBilling } from './standIns/simulatedBilling';
import { simulatedWeather } from './standIns/simulatedWeather';

/** A development build has no store and no forecast host, on a phone as in the browser. */
const HOSTED_STAND_INS = {
  clock: offsetClock,
  billing: simulatedBilling,
  weatherSource: simulatedWeather,
} satisfies Partial<Services>;

function createBrowserServices(): Services {
  return {
    ...HOSTED_STAND_INS,
    locationSource: replayedLocationSource,
    fileStore: browserFileStore,
    fileImporter: browserFileImporter,
    fileSharer: browserFileSharer,
    alertScheduler: createBrowserAlertScheduler(),
    systemUi: browserSystemUi,
    sheetHost: browserSheetHost,
    readDataFile: async (fileName) => {
      if (launchParameters.get('data') === 'unreadable') throw new Error(`Cannot read ${fileName}`);
      const response = await fetch(await resolveDataFileUri(fileName));
      return new Uint8Array(await response.arrayBuffer());
    },
    MapHost: IframeMapHost,
    DatePicker: BrowserDatePicker,
  };
}

export function createDevServices(): Services {
  return Platform.OS === 'web'
    ? createBrowserServices()
    : { ...createDeviceServices(), ...HOSTED_STAND_INS };
}
