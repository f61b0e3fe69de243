import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  fileStore,
  fillDisk,
  launch,
  launchHeadless,
  recordFor100Seconds,
  resumeApp,
} from './recorderProcess';
import { createBoatFixes, createFix } from './simulatedFixes';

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
