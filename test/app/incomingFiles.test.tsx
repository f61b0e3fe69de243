import { screen } from 'expo-router/testing-library';

import {
  CONTENT_URI,
  createServicesWithFile,
  deliverUrl,
  listRows,
  mockLaunchUrl,
  shareFile,
  waitForReading,
} from '../spots/importTestSupport';
import { createFakeImportedFile } from '../support/fakes/fakeFileImporter';
import { createGpx, createWaypoint, THREE_POINT_GPX } from '../support/gpxFixtures';
import { advanceTimers, launchApp, renderApp } from '../support/renderApp';
import { pressButton } from '../support/userInput';

const INCOMING_URLS = [
  ['iOS "Open in"', 'file:///private/var/mobile/Documents/Inbox/Bay%20marks.gpx'],
  ['a VIEW intent with no suffix', CONTENT_URI],
  ['a SEND intent', 'bayturn://expo-sharing'],
];

describe.each(INCOMING_URLS)('a file from %s', (_label, url) => {
  test('is listed on a cold start', async () => {
    const { services } = await renderApp(mockLaunchUrl(url), {
      services: createServicesWithFile(),
    });
    await waitForReading();
    expect(services.fileImporter.openIncomingFile.mock.calls).toEqual([[url]]);
    expect(listRows()).toHaveLength(3);
  });

  test('is listed after the disclaimer is accepted', async () => {
    await launchApp(mockLaunchUrl(url), createServicesWithFile());
    await pressButton('I understand');
    await waitForReading();
    expect(listRows()).toHaveLength(3);
  });
});

describe('arrival', () => {
  test('a file that arrives while the disclaimer is shown waits for it', async () => {
    await launchApp('/', createServicesWithFile());
    await deliverUrl();
    await pressButton('I understand');
    await waitForReading();
    expect(listRows()).toHaveLength(3);
  });

  test('the map is below the sheet of a cold start', async () => {
    const { app } = await renderApp(mockLaunchUrl(CONTENT_URI), {
      services: createServicesWithFile(),
    });
    await waitForReading();
    await pressButton('Close');
    expect(app.getPathname()).toBe('/');
  });

  test('a second file replaces the first', async () => {
    const { services } = await shareFile(THREE_POINT_GPX);
    const secondFile = createFakeImportedFile(createGpx(createWaypoint('Other')));
    services.fileImporter.openIncomingFile.mockReturnValue(secondFile);
    await deliverUrl();
    await waitForReading();
    expect(listRows()).toEqual([['Other', true]]);
  });

  test("the app's own links pass through", async () => {
    const { app } = await renderApp();
    await deliverUrl('bayturn://spots');
    await advanceTimers();
    expect(app.getPathname()).toBe('/spots');
  });

  test('a file from the picker is listed', async () => {
    const { services } = await renderApp('/spots');
    services.fileImporter.pickFile.mockResolvedValue(createFakeImportedFile(THREE_POINT_GPX));
    await pressButton('Import a GPX file');
    await waitForReading();
    expect(listRows()).toHaveLength(3);
  });

  test('a cancelled picker leaves the Spots screen as it was', async () => {
    const { app } = await renderApp('/spots');
    await pressButton('Import a GPX file');
    expect(app.getPathname()).toBe('/spots');
  });

  test('progress is shown before the file is read', async () => {
    const file = createFakeImportedFile(THREE_POINT_GPX);
    await renderApp('/', { services: createServicesWithFile(file) });
    await deliverUrl();
    expect(screen.getByText('Reading your file…')).toBeOnTheScreen();
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
