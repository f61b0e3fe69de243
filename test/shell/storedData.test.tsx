import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { announcedEpisodesRecord } from '@/alerts/announcedEpisodeStore';
import { remindersRecord } from '@/alerts/reminderStore';
import { entitlementRecord } from '@/billing/entitlementStore';
import { cameraRecord, layerChoicesRecord } from '@/map/mapViewStore';
import { filtersRecord } from '@/planner/filterStore';
import { settingsRecord } from '@/settings/settingsStore';
import { loadAppState } from '@/shell/loadAppState';
import { followRecord } from '@/spots/followStore';
import { spotsRecord } from '@/spots/spotStore';
import { readTrackPath } from '@/tracks/trackFiles';
import { tracksRecord } from '@/tracks/trackStore';
import { forecastRecord } from '@/weather/forecastStore';

import { advanceTimers, launchApp } from '../support/renderApp';
import { installStoredData, storedData } from '../support/storedData';

const RECORDS = {
  settings: settingsRecord,
  entitlement: entitlementRecord,
  mapLayers: layerChoicesRecord,
  mapCamera: cameraRecord,
  spots: spotsRecord,
  follows: followRecord,
  tracks: tracksRecord,
  plannerFilters: filtersRecord,
  forecast: forecastRecord,
  reminders: remindersRecord,
  announcedEpisodes: announcedEpisodesRecord,
};
const KEYS = Object.keys(storedData.records);

describe('the data of release 1.0.0', () => {
  test('covers every key that the app reads', async () => {
    const services = await installStoredData();
    AsyncStorage.getItem.mockClear();
    await loadAppState(services);
    expect(AsyncStorage.getItem.mock.calls.map(([key]) => key).sort()).toEqual([...KEYS].sort());
  });

  test.each(KEYS)('opens its %s record whole', async (key) => {
    await loadAppState(await installStoredData());
    expect(RECORDS[key].state.value).toEqual(storedData.records[key].value);
  });

  test('opens its track with every point', async () => {
    const { fileStore } = await installStoredData();
    const path = await readTrackPath(fileStore, storedData.records.tracks.value[0].id);
    expect(path.pointCount).toBe(4);
  });
});

describe.each(KEYS)('a truncated %s record', (key) => {
  const truncatedText = JSON.stringify(storedData.records[key]).slice(0, -9);

  async function launchWithTruncatedRecord() {
    const services = await installStoredData();
    await AsyncStorage.setItem(key, truncatedText);
    await launchApp('/', services);
    await advanceTimers(2000);
  }

  test('is reported to the user', async () => {
    await launchWithTruncatedRecord();
    expect(screen.getByText(/could not be read\. The saved copy has been kept/)).toBeOnTheScreen();
  });

  test('survives the next write', async () => {
    await launchWithTruncatedRecord();
    await RECORDS[key].save((value) => value);
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(entries.map(([, text]) => text)).toContain(truncatedText);
  });
});

test.each(KEYS)('a failed write of the %s record is reported to the user', async (key) => {
  await launchApp('/', await installStoredData());
  await advanceTimers(2000);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('ENOSPC'));
  void RECORDS[key].save((value) => value);
  await advanceTimers();
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});
