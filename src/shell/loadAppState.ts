import { loadAlertState } from '@/alerts/alertStore';
import { entitlementRecord } from '@/billing/entitlementStore';
import { cameraRecord, layerChoicesRecord } from '@/map/mapViewStore';
import { filtersRecord } from '@/planner/filterStore';
import type { Services } from '@/services/services';
import { loadTidalModel } from '@/services/tidalModelStore';
import { settingsRecord } from '@/settings/settingsStore';
import { followRecord } from '@/spots/followStore';
import { spotsRecord } from '@/spots/spotStore';
import { tracksRecord } from '@/tracks/trackStore';
import { loadFetchTable } from '@/weather/fetchTableStore';
import { loadForecast } from '@/weather/forecastStore';

/** Reads everything that the first screen needs. Rejects only when bundled data is unreadable. */
export async function loadAppState(services: Services): Promise<void> {
  await Promise.all([
    loadTidalModel(services),
    settingsRecord.load(),
    entitlementRecord.load(),
    layerChoicesRecord.load(),
    cameraRecord.load(),
    spotsRecord.load(),
    followRecord.load(),
    tracksRecord.load(),
    filtersRecord.load(),
    loadFetchTable(services),
    loadForecast(),
    loadAlertState(),
  ]);
}
