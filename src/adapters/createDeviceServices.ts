import Constants from 'expo-constants';
import { File } from 'expo-file-system';

import type { Services } from '@/services/services';

import { resolveDataFileUri } from './dataAssets';
import { createHttpWeatherSource } from './forecast/httpWeatherSource';
import { freeBilling } from './freeBilling';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeFileImporter } from './nativeFileImporter';
import { nativeFileSharer } from './nativeFileSharer';
import { nativeFileStore } from './nativeFileStore';
import { createNativeLocationSource } from './nativeLocationSource';
import { nativeSheetHost } from './nativeSheetHost';
import { nativeSystemUi } from './nativeSystemUi';
import { createNotificationAlertScheduler } from './notificationAlertScheduler';
import { WebViewMapHost } from './WebViewMapHost';

export function createDeviceServices(): Services {
  const clock = { getTimeMs: Date.now };
  return {
    clock,
    weatherSource: createHttpWeatherSource(Constants.expoConfig?.extra, clock),
    alertScheduler: createNotificationAlertScheduler(clock),
    billing: freeBilling,
    locationSource: createNativeLocationSource(),
    fileStore: nativeFileStore,
    fileImporter: nativeFileImporter,
    fileSharer: nativeFileSharer,
    systemUi: nativeSystemUi,
    sheetHost: nativeSheetHost,
    readDataFile: async (fileName) => new File(await resolveDataFileUri(fileName)).bytes(),
    MapHost: WebViewMapHost,
    DatePicker: NativeDatePicker,
  };
}
