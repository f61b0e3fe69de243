import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform, RefreshControl, ScrollView } from 'react-native';

import {
  createServicesWithFile,
  deliverUrl,
  mockLaunchUrl,
  waitForReading,
} from '../spots/importTestSupport';
import { createTestServices } from '../support/fakes/createTestServices';
import { advanceTimers, launchApp, renderApp } from '../support/renderApp';
import { installStoredData, storedData } from '../support/storedData';
import { pressButton } from '../support/userInput';

const SITE_URL = 'bayturn://site/the-rip';

function getTopSheetProps() {
  return screen.UNSAFE_getAllByProps({ sheetGrabberVisible: true }).at(-1).props;
}

function listRouteNames(app) {
  return app.getRouterState().routes[0].state.routes.map(({ name }) => name);
}

describe("a site's sheet", () => {
  test('leaves the map interactive when it is directly over it', async () => {
    await renderApp('/');
    await deliverUrl(SITE_URL);
    expect(getTopSheetProps().sheetAllowedDetents).toEqual([0.5, 1]);
  });

  test('covers a sheet below it', async () => {
    await renderApp('/slack');
    fireEvent.press(screen.getAllByText('The Rip')[0]);
    await advanceTimers();
    expect(getTopSheetProps().sheetAllowedDetents).toEqual([1]);
  });

  test('has pull-to-refresh only on iOS', async () => {
    await renderApp('/site/the-rip', { tier: 'complete' });
    expect(screen.UNSAFE_queryAllByType(RefreshControl)).toHaveLength(
      Platform.OS === 'ios' ? 1 : 0,
    );
  });
});

test('the import sheet keeps one scroll view from reading to review', async () => {
  await renderApp('/', { services: createServicesWithFile() });
  await deliverUrl();
  const { instance } = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  await waitForReading();
  expect(screen.getByText('Import 2 spots')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(ScrollView).at(-1).instance === instance).toBe(true);
});

describe('a link opens its sheet over the map', () => {
  test('on a cold start', async () => {
    const { app } = await renderApp(mockLaunchUrl(SITE_URL));
    expect(listRouteNames(app)).toEqual(['index', 'site/[id]']);
  });

  test('when it arrives while the disclaimer is shown', async () => {
    const { app } = await launchApp('/');
    await deliverUrl(SITE_URL);
    await pressButton('I understand');
    expect(listRouteNames(app)).toEqual(['index', 'site/[id]']);
  });

  test('when it arrives while the bundled data is loading', async () => {
    const services = createTestServices();
    const { readDataFile } = services;
    services.readDataFile = (fileName) =>
      new Promise((resolve) => setTimeout(() => resolve(readDataFile(fileName)), 500));
    const { app } = await renderApp('/', { services });
    await deliverUrl(SITE_URL);
    await advanceTimers(1000);
    expect(listRouteNames(app)).toEqual(['index', 'site/[id]']);
  });
});

describe('a swipe down during the renaming of a track', () => {
  async function swipeWithTypedName({ isDiscarded }) {
    const [track] = storedData.records.tracks.value;
    const { app, services } = await launchApp(`/track/${track.id}`, await installStoredData());
    services.systemUi.requestConfirmation.mockResolvedValue(isDiscarded);
    await pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), '100%25 reef');
    const eventName = Platform.OS === 'ios' ? 'nativeDismissCancelled' : 'dismissed';
    fireEvent(screen.getByLabelText('Name'), eventName, { nativeEvent: { dismissCount: 1 } });
    await advanceTimers();
    await advanceTimers();
    return app;
  }

  test('keeps the typed name when the user keeps editing', async () => {
    await swipeWithTypedName({ isDiscarded: false });
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('100%25 reef');
  });

  test('closes the sheet when the user discards the name', async () => {
    const app = await swipeWithTypedName({ isDiscarded: true });
    expect(app.getPathname()).toBe('/');
  });
});
