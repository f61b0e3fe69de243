import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeFileStore } from '../support/fakes/fakeFileServices';
import { createFakeLocationSource } from '../support/fakes/fakeLocationSource';
import { createBoatFixes, createFix, START_TIME_MS } from './simulatedFixes';

let fileStore;
let resumeListeners;

beforeEach(() => {
  fileStore = createFakeFileStore();
});

/** A new process on the same storage, with only the entry point run: a launch without screens. */
function launchHeadless(second = 0) {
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

async function launch(second = 0) {
  const app = launchHeadless(second);
  await app.showScreens();
  return app;
}

async function resumeApp() {
  resumeListeners.forEach((listener) => listener());
  await flushPromises();
}

/** Records 51 points over 600 m, and leaves the recording running. */
async function recordFor100Seconds() {
  const app = await launch();
  await app.start();
  await app.deliver(createBoatFixes(0, 100));
  return app;
}

/** Fails every write after its first few characters. Returns a function that ends the failure. */
function fillDisk() {
  const appendText = fileStore.appendText.getMockImplementation();
  fileStore.appendText.mockImplementation(async (fileName, text) => {
    await appendText(fileName, text.slice(0, 9));
    throw new Error('ENOSPC');
  });
  return () => fileStore.appendText.mockImplementation(appendText);
}

describe('starting', () => {
  test('permission is not requested before the first start', async () => {
    const app = await launch();
    expect(app.locationSource.requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    ['permissionDenied', (source) => source.requestPermission.mockResolvedValue('denied')],
    ['locationDisabled', (source) => source.getAvailability.mockResolvedValue('disabled')],
    ['approximateLocation', (source) => source.getAvailability.mockResolvedValue('approximate')],
    [
      'startFailed',
      (source) => source.requestPermission.mockRejectedValue(new Error('No activity')),
    ],
    ['startFailed', (source) => source.startUpdates.mockRejectedValue(new Error('Not allowed'))],
    ['storageFull', fillDisk],
  ])('a start that fails with %s leaves nothing behind', async (notice, injectFault) => {
    const app = await launch();
    injectFault(app.locationSource);
    await app.start();
    expect(app.state).toEqual({ progress: null, notice });
    expect(fileStore.files.size).toBe(0);
  });

  test('two presses start one recording', async () => {
    const app = await launch();
    await Promise.all([app.start(), app.start()]);
    expect(app.locationSource.startUpdates).toHaveBeenCalledTimes(1);
  });

  test('the foreground-only notice clears when background updates start after a resume', async () => {
    const app = await launch();
    app.locationSource.startUpdates.mockResolvedValueOnce('foregroundOnly');
    await app.start();
    expect(app.state.notice).toBe('foregroundOnly');
    await resumeApp();
    expect(app.state.notice).toBeNull();
  });
});

describe('recording', () => {
  test('stopping lists the track with its duration and distance', async () => {
    const app = await recordFor100Seconds();
    const id = await app.stop();
    expect(app.getTracks()).toMatchObject([
      { id, startTimeMs: START_TIME_MS, durationMs: 100_000, distanceM: expect.closeTo(600, -1) },
    ]);
  });

  test('stopping ends the location updates', async () => {
    const app = await recordFor100Seconds();
    app.locationSource.stopUpdates.mockClear();
    await app.stop();
    expect(app.locationSource.stopUpdates).toHaveBeenCalled();
  });

  test('a track of one point is kept', async () => {
    const app = await launch();
    await app.start();
    await app.deliver([createFix(0)]);
    await app.stop();
    expect(app.getTracks()).toHaveLength(1);
  });

  test('a recording with only inaccurate fixes saves nothing and says so', async () => {
    const app = await launch();
    await app.start();
    await app.deliver([createFix(0, 0, 0, 65)]);
    expect(await app.stop()).toBeNull();
    expect(app.state.notice).toBe('noPoints');
    expect(fileStore.files.size).toBe(0);
  });

  test('the map receives each point once, with its segment start', async () => {
    const app = await launch();
    await app.start();
    const listener = jest.fn();
    app.mapTrack.addMapTrackListener(listener);
    await app.deliver([createFix(0), createFix(1), createFix(5), createFix(200)]);
    expect(listener.mock.calls.map(([change]) => change.isSegmentStart)).toEqual([
      true,
      false,
      true,
    ]);
  });

  test('a permission withdrawn in the background ends the recording and keeps the track', async () => {
    const app = await recordFor100Seconds();
    app.locationSource.startUpdates.mockRejectedValue(new Error('Unauthorized'));
    await resumeApp();
    expect(app.state).toEqual({ progress: null, notice: 'interrupted' });
    expect(app.getTracks()).toHaveLength(1);
  });
});

describe('after a kill', () => {
  test('a launch within two hours continues the recording in a new segment', async () => {
    await recordFor100Seconds();
    const app = await launch(400);
    expect(app.locationSource.startUpdates).toHaveBeenCalled();
    await app.deliver(createBoatFixes(400, 420));
    const { segments } = await app.readPath(await app.stop());
    expect(segments.map(({ length }) => length)).toEqual([51, 11]);
  });

  test('a launch the next day lists the track and does not record', async () => {
    await recordFor100Seconds();
    const app = await launch(86_400);
    expect(app.getTracks()).toMatchObject([{ durationMs: 100_000 }]);
    expect(app.state).toEqual({ progress: null, notice: 'interrupted' });
    expect(app.locationSource.startUpdates).not.toHaveBeenCalled();
  });

  test('a torn last line costs only that point', async () => {
    await recordFor100Seconds();
    const [[fileName, text]] = fileStore.files;
    fileStore.files.set(fileName, text.slice(0, -2));
    const app = await launch(102);
    await app.deliver([createFix(102, 612)]);
    expect((await app.readPath(await app.stop())).pointCount).toBe(51);
  });

  test('a launch without screens appends its fixes', async () => {
    await recordFor100Seconds();
    const headlessApp = launchHeadless(110);
    await Promise.all([
      headlessApp.deliver(createBoatFixes(101, 110)),
      headlessApp.deliver(createBoatFixes(111, 120)),
    ]);
    expect(headlessApp.locationSource.stopUpdates).not.toHaveBeenCalled();
    const app = await launch(86_400);
    expect(app.getTracks()).toMatchObject([{ durationMs: 120_000 }]);
  });

  test('a launch without screens stops updates that have no recording', async () => {
    const app = launchHeadless();
    await app.deliver([createFix(0)]);
    expect(app.locationSource.stopUpdates).toHaveBeenCalled();
  });

  test('a failed read in a launch without screens leaves the updates running', async () => {
    await recordFor100Seconds();
    const app = launchHeadless(110);
    fileStore.readText.mockRejectedValueOnce(new Error('EIO'));
    await app.deliver([createFix(110, 660)]);
    await app.deliver([createFix(115, 690)]);
    expect(app.locationSource.stopUpdates).not.toHaveBeenCalled();
    expect((await app.readPath(await app.stop())).pointCount).toBe(52);
  });

  test('a stopped recording whose marker could not be deleted does not restart', async () => {
    const firstApp = await recordFor100Seconds();
    fileStore.deleteFile.mockRejectedValueOnce(new Error('EIO'));
    await firstApp.stop();
    const app = await launch(110);
    expect(app.state.progress).toBeNull();
    expect(app.getTracks()).toHaveLength(1);
  });
});

describe('storage faults', () => {
  test('a full disk is reported', async () => {
    const app = await recordFor100Seconds();
    fillDisk();
    await app.deliver(createBoatFixes(101, 110));
    expect(app.faults.messages).toEqual([expect.stringContaining('could not be saved')]);
  });

  test('points held during a full disk are written once there is space', async () => {
    const firstApp = await recordFor100Seconds();
    const freeDisk = fillDisk();
    await firstApp.deliver(createBoatFixes(101, 110));
    const trackId = await firstApp.stop();
    freeDisk();
    await resumeApp();
    expect(firstApp.faults.messages).toEqual([]);
    expect((await launchHeadless().readPath(trackId)).pointCount).toBe(56);
  });

  test('a track whose list entry could not be written is recovered at the next launch', async () => {
    const firstApp = await recordFor100Seconds();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('ENOSPC'));
    const id = await firstApp.stop();
    expect((await launch(110)).getTracks()).toMatchObject([{ id }]);
  });

  test('a corrupt track list is rebuilt from the point files', async () => {
    const firstApp = await recordFor100Seconds();
    const id = await firstApp.stop();
    await AsyncStorage.setItem('tracks', '{"version":1,"val');
    expect((await launch(110)).getTracks()).toMatchObject([{ id, durationMs: 100_000 }]);
  });
});
