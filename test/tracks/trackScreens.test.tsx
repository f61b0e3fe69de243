import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getMapTrackSegments } from '@/tracks/mapTrack';
import { formatPointLine } from '@/tracks/pointLines';

import { createTestServices } from '../support/fakes/createTestServices';
import { advanceTimers, renderApp, setClock, storeRecord } from '../support/renderApp';
import { pressButton, pressText } from '../support/userInput';
import { createBoatFixes, createFix, START_TIME_MS } from './simulatedFixes';

const TRACK = {
  id: 'first',
  name: 'Reef & <wreck>/run',
  startTimeMs: START_TIME_MS,
  durationMs: 120_000,
  distanceM: 720,
  thumbnail: [0, 50, 99, 50],
};

async function openStoredTrack(points = createBoatFixes(0, 120)) {
  const services = createTestServices();
  services.fileStore.files.set('first.points', points.map(formatPointLine).join(''));
  await storeRecord('tracks', [TRACK]);
  return renderApp('/track/first', { services });
}

async function renameTrackTo(text) {
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), text);
  await pressButton('Save');
}

describe('recording overlay', () => {
  async function recordTwoMinutes() {
    const { services } = await renderApp('/');
    await pressButton('Record a track');
    await setClock(services, START_TIME_MS + 120_000);
    await act(() => services.locationSource.deliverFixes(createBoatFixes(0, 120)));
    return services;
  }

  test('shows the elapsed time, the distance and the current', async () => {
    await recordTwoMinutes();
    expect(screen.getByLabelText('Time, 2:00')).toBeTruthy();
    expect(screen.getByLabelText(/^Distance, 72\d m$/)).toBeTruthy();
    expect(screen.getByLabelText(/^Current, \d\.\d knots$/)).toBeTruthy();
  });

  test('withdraws the current when fixes stop arriving', async () => {
    const services = await recordTwoMinutes();
    await setClock(services, START_TIME_MS + 160_000);
    expect(screen.getByText('Waiting for a GPS signal')).toBeTruthy();
    expect(screen.queryByLabelText(/^Current, \d/)).toBeNull();
  });

  test('stop opens the new track', async () => {
    await recordTwoMinutes();
    await pressButton('Stop recording');
    expect(screen.getByRole('heading', { name: 'Track near Queenscliff Pier' })).toBeTruthy();
  });

  test('a denied permission links to the system settings', async () => {
    const { services } = await renderApp('/');
    services.locationSource.requestPermission.mockResolvedValue('denied');
    await pressButton('Record a track');
    await pressButton('Open settings');
    expect(services.systemUi.openSettings).toHaveBeenCalled();
  });

  test('says when recording cannot continue with the screen off', async () => {
    const { services } = await renderApp('/');
    services.locationSource.startUpdates.mockResolvedValue('foregroundOnly');
    await pressButton('Record a track');
    expect(screen.getByText(/pause while the screen is off/)).toBeTruthy();
  });
});

describe('track list', () => {
  test('shows the date, distance and duration', async () => {
    await storeRecord('tracks', [TRACK]);
    await renderApp('/tracks');
    expect(screen.getByText('Sat 9 Jan, 3:35 pm')).toBeTruthy();
    expect(screen.getByText('720 m · 2 min')).toBeTruthy();
  });

  test('closing a track returns to the list', async () => {
    await storeRecord('tracks', [TRACK]);
    await renderApp('/tracks');
    await pressText(TRACK.name);
    expect(screen.queryByRole('heading', { name: 'Tracks' })).toBeNull();
    await pressButton('Close');
    expect(screen.getByRole('heading', { name: 'Tracks' })).toBeTruthy();
  });

  test('renders one screen of 1,000 tracks and reads no point file', async () => {
    await storeRecord(
      'tracks',
      Array.from({ length: 1000 }, (_, index) => ({ ...TRACK, id: `${index}` })),
    );
    const { services } = await renderApp('/tracks');
    expect(screen.getAllByText(TRACK.name).length).toBeLessThan(30);
    expect(services.fileStore.readText).not.toHaveBeenCalled();
  });

  test('the empty list starts a recording on the map', async () => {
    await renderApp('/tracks');
    await pressButton('Start recording');
    expect(screen.getByRole('button', { name: 'Stop recording' })).toBeTruthy();
  });
});

describe('track sheet', () => {
  test('draws the track on the map only while it is open', async () => {
    await openStoredTrack();
    expect(getMapTrackSegments()[0]).toHaveLength(121);
    await pressButton('All tracks');
    expect(getMapTrackSegments()).toEqual([]);
  });

  test('exports escaped GPX under a safe file name, with a trkseg on each side of a gap', async () => {
    const { services } = await openStoredTrack([
      ...createBoatFixes(0, 2),
      ...createBoatFixes(200, 202),
    ]);
    await pressButton('Export GPX');
    const [[file]] = services.fileSharer.shareFile.mock.calls;
    expect(file.fileName).toBe('2027-01-09-Reef-wreck-run.gpx');
    expect(file.text).toContain('<name>Reef &amp; &lt;wreck&gt;/run</name>');
    expect(file.text.match(/<trkseg>/g)).toHaveLength(2);
  });

  test('a long track loads between frames and exports every point', async () => {
    const points = Array.from({ length: 12_000 }, (_, index) => createFix(index * 5, index));
    const { services } = await openStoredTrack(points);
    await advanceTimers(100);
    expect(getMapTrackSegments()[0].length).toBeLessThanOrEqual(5001);
    await pressButton('Export GPX');
    await advanceTimers(100);
    expect(services.fileSharer.shareFile.mock.calls[0][0].text.match(/<trkpt/g)).toHaveLength(
      12_000,
    );
  });

  test('a failed export is reported', async () => {
    const { services } = await openStoredTrack();
    services.fileSharer.shareFile.mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Export GPX');
    expect(screen.getByText(/could not be exported/)).toBeTruthy();
  });

  test('a new name is trimmed and shown', async () => {
    await openStoredTrack();
    await renameTrackTo('  Snapper run ');
    expect(screen.getByRole('heading', { name: 'Snapper run' })).toBeTruthy();
  });

  test.each([' ', 'x'.repeat(41)])('the name "%s" is refused', async (text) => {
    await openStoredTrack();
    await renameTrackTo(text);
    expect(screen.getByText('Use 1 to 40 characters.')).toBeTruthy();
  });

  test('closing with an unsaved name asks first', async () => {
    const { services, app } = await openStoredTrack();
    services.systemUi.requestConfirmation.mockResolvedValue(false);
    await pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Unsaved');
    await pressButton('Close');
    expect(services.systemUi.requestConfirmation).toHaveBeenCalled();
    expect(app.getPathname()).toBe('/track/first');
  });

  test('a confirmed delete removes the track and its points', async () => {
    const { services } = await openStoredTrack();
    await pressButton('Delete');
    expect(screen.getByText('No tracks yet')).toBeTruthy();
    expect(services.fileStore.files.size).toBe(0);
  });

  test('a cancelled delete keeps the points', async () => {
    const { services } = await openStoredTrack();
    services.systemUi.requestConfirmation.mockResolvedValue(false);
    await pressButton('Delete');
    expect(services.fileStore.files.has('first.points')).toBe(true);
  });

  test('unreadable points are reported, and export is disabled', async () => {
    await storeRecord('tracks', [TRACK]);
    await renderApp('/track/first');
    expect(screen.getByText(/points could not be read/)).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Export GPX' })).toBeDisabled();
  });

  test('a link to a deleted track has its own screen', async () => {
    await renderApp('/track/deleted');
    expect(screen.getByText('Track not found')).toBeTruthy();
  });
});
