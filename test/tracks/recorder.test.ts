import { fileStore, fillDisk, launch, recordFor100Seconds, resumeApp } from './recorderProcess';
import { createFix, START_TIME_MS } from './simulatedFixes';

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
