import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeFileStore } from '../support/fakes/fakeFileServices';
import { createFakeLocationSource } from '../support/fakes/fakeLocationSource';
import { createBoatFixes, START_TIME_MS } from './simulatedFixes';

/** The disk, which outlives each process. It is empty at the start of each test. */
export let fileStore;
let resumeListeners;

beforeEach(() => {
  fileStore = createFakeFileStore();
});

/** A new process on the same storage, with only the entry point run: a launch without screens. */
export function launchHeadless(second = 0) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  resumeListeners = [];
  jest.doMock('@/services/appLifecycle', () => ({
    addResumeListener: (listener) => resumeListeners.push(listener),
  }));
  const clock = { getTimeMs: () => START_TIME_MS + second * 1000 };
  const locationSource = createFakeLocationSource(clock);
  const services = { clock, locationSource, fileStore };
  const recorder = jest.requireActual('@/tracks/recorder');
  const { tracksRecord } = jest.requireActual('@/tracks/trackStore');
  recorder.registerFixHandler(services);
  return {
    locationSource,
    state: jest.requireActual('@/tracks/recordingStore').recordingStore,
    faults: jest.requireActual('@/storage/storageFaultStore').storageFaultStore,
    mapTrack: jest.requireActual('@/tracks/mapTrack'),
    getTracks: () => tracksRecord.state.value,
    readPath: (trackId) =>
      jest.requireActual('@/tracks/trackFiles').readTrackPath(fileStore, trackId),
    start: () => recorder.startRecording(services),
    stop: () => recorder.stopRecording(services),
    deliver: locationSource.deliverFixes,
    async showScreens() {
      await tracksRecord.load();
      recorder.startRecorderTasks(services);
      await flushPromises();
    },
  };
}

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

export async function launch(second = 0) {
  const app = launchHeadless(second);
  await app.showScreens();
  return app;
}

export async function resumeApp() {
  resumeListeners.forEach((listener) => listener());
  await flushPromises();
}

/** Records 51 points over 600 m, and leaves the recording running. */
export async function recordFor100Seconds() {
  const app = await launch();
  await app.start();
  await app.deliver(createBoatFixes(0, 100));
  return app;
}

/** Fails every write after its first few characters. Returns a function that ends the failure. */
export function fillDisk() {
  const appendText = fileStore.appendText.getMockImplementation();
  fileStore.appendText.mockImplementation(async (fileName, text) => {
    await appendText(fileName, text.slice(0, 9));
    throw new Error('ENOSPC');
  });
  return () => fileStore.appendText.mockImplementation(appendText);
}
