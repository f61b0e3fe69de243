import { type ComponentType, createContext, use } from 'react';

import type { AlertScheduler } from './alertScheduler';
import type { Billing } from './billing';
import type { DatePickerProps } from './datePicker';
import type { FileImporter } from './fileImporter';
import type { FileSharer } from './fileSharer';
import type { FileStore } from './fileStore';
import type { LocationSource } from './locationSource';
import type { MapHostProps } from './mapHost';
import type { SheetHost } from './sheetHost';
import type { SystemUi } from './systemUi';
import type { WeatherSource } from './weatherSource';

export interface Clock {
  getTimeMs(): number;
}

export type DataFileName = 'currents.bin' | 'fetch.bin';

/** Everything that differs between a phone, a test and the browser preview. */
export interface Services {
  clock: Clock;
  billing: Billing;
  weatherSource: WeatherSource;
  alertScheduler: AlertScheduler;
  locationSource: LocationSource;
  fileStore: FileStore;
  fileImporter: FileImporter;
  fileSharer: FileSharer;
  systemUi: SystemUi;
  sheetHost: SheetHost;
  readDataFile(fileName: DataFileName): Promise<Uint8Array>;
  MapHost: ComponentType<MapHostProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
