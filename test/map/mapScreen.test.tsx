import { act, fireEvent, screen } from 'expo-router/testing-library';

import { setTappedPosition } from '@/map/mapMarkerStore';
import { resetMapTime } from '@/map/mapTimeStore';
import { findSiteById, SITES } from '@/prediction/sites';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';

import { createTestServices, TEST_NOW_MS } from '../support/fakes/createTestServices';
import { advanceTimers, launchApp, renderApp, setClock, storeRecord } from '../support/renderApp';
import { createWeatherGrid } from '../support/weatherGrids';

const SOUTH_CHANNEL = { lat: -38.3, lon: 144.7 };
const CAMERA = { lat: -38.45, lon: 145.2, zoom: 12 };
const WIND_LAYERS = {
  currentMode: 'arrows',
  weatherLayer: 'wind',
  isSeabedVisible: false,
  areDryingBanksVisible: true,
};

async function postFromPage(services, message) {
  act(() => services.mapPage.postMessage(message));
  await advanceTimers();
}

async function renderMap(url = '/', options = {}) {
  const { app, services } = await renderApp(url, options);
  await postFromPage(services, { type: 'ready' });
  await postFromPage(services, { type: 'drawn' });
  return { app, services, getMessage: services.mapPage.getLastMessage };
}

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTimers();
}

async function dragSlider(fraction) {
  const slider = screen.getByLabelText('Map time');
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(slider, 'responderMove', { nativeEvent: { locationX: 300 * fraction } });
  await advanceTimers();
}

beforeEach(() => {
  resetMapTime();
  setTappedPosition(null);
});

describe('the page', () => {
  test('receives nothing before it is ready', async () => {
    const { services } = await renderApp();
    expect(services.mapPage.messages).toEqual([]);
  });

  test('receives the 14 sites', async () => {
    const { getMessage } = await renderMap();
    expect(getMessage('setSpots').spots.map(({ id }) => id)).toEqual(SITES.map(({ id }) => id));
  });

  test('receives the whole state again after it restarts', async () => {
    const { services } = await renderMap();
    const firstMessages = services.mapPage.messages.splice(0);
    await postFromPage(services, { type: 'ready' });
    expect(services.mapPage.messages).toEqual(firstMessages);
  });

  test('cannot act through an invalid message', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { app, services } = await renderMap();
    await postFromPage(services, { type: 'longPress', position: { lat: 'x', lon: 0 } });
    expect(app.getPathname()).toBe('/');
    warn.mockRestore();
  });

  test('can be restarted after a fatal error', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { services } = await renderMap();
    await postFromPage(services, { type: 'pageError', message: 'no WebGL', isFatal: true });
    await pressElement(screen.getByText('Try again'));
    expect(screen.getByText('Drawing the bays…')).toBeOnTheScreen();
    warn.mockRestore();
  });

  test('is paused under a full sheet', async () => {
    const { getMessage } = await renderMap('/settings');
    expect(getMessage('setActive').isActive).toBe(false);
  });

  test('starts at the camera of the last launch', async () => {
    const { app, services } = await renderMap();
    await postFromPage(services, { type: 'cameraChanged', camera: CAMERA });
    app.unmount();
    const { getMessage } = await renderMap();
    expect(getMessage('setCamera').camera).toEqual(CAMERA);
  });
});

describe('a tap', () => {
  const createTap = (changes) => ({
    type: 'tap',
    position: SOUTH_CHANNEL,
    targetId: null,
    isOnLand: false,
    ...changes,
  });

  test('on a site opens its detail', async () => {
    const { app, services } = await renderMap();
    await postFromPage(services, createTap({ targetId: 'popes-eye' }));
    expect(app.getPathname()).toBe('/site/popes-eye');
  });

  test('on water shows the current there on the free tier', async () => {
    const { services } = await renderMap();
    await postFromPage(services, createTap({}));
    expect(screen.getByText(/^(Flooding|Ebbing) [a-z-]+, (building|easing)$/)).toBeOnTheScreen();
  });

  test('outside the model says that there is no data', async () => {
    const { services } = await renderMap();
    await postFromPage(services, createTap({ position: { lat: -38.9, lon: 144.2 } }));
    expect(screen.getByText('No current data here.')).toBeOnTheScreen();
  });
});

describe('the card', () => {
  test('features the Rip when no site is followed', async () => {
    await renderMap();
    expect(screen.getByText('Next slack · The Rip')).toBeOnTheScreen();
  });

  test('features the followed site nearest to the camera', async () => {
    await storeRecord('follows', {
      'popes-eye': { isFollowed: true },
      'cowes-jetty': { isFollowed: true },
    });
    await storeRecord('mapCamera', { camera: CAMERA });
    await renderMap();
    expect(screen.getByText(`Next slack · ${findSiteById('cowes-jetty').name}`)).toBeOnTheScreen();
  });

  test('states the uncertainty of its time', async () => {
    await renderMap();
    expect(screen.getByText(/^±\d+ min$/)).toBeOnTheScreen();
  });

  test('opens the Slack List', async () => {
    const { app } = await renderMap();
    await pressElement(screen.getByText('Next slack · The Rip'));
    expect(app.getPathname()).toBe('/slack');
  });
});

describe('the time', () => {
  test('advances with the clock', async () => {
    const { services, getMessage } = await renderMap();
    await setClock(services, TEST_NOW_MS + 5 * MINUTE_MS);
    expect(getMessage('setCurrentField').timeMs).toBe(TEST_NOW_MS + 5 * MINUTE_MS);
  });

  test('slider opens the Paywall on the free tier', async () => {
    const { app } = await renderMap();
    await pressElement(screen.getByLabelText(/^Map time: now/));
    expect(app.getPathnameWithParams()).toBe('/paywall?feature=mapTime');
  });

  test('picker is locked on the free tier, also through a link', async () => {
    await renderMap('/map-time');
    expect(screen.queryByTestId('date-picker')).toBeNull();
    expect(screen.getByText('Unlock with Currents')).toBeOnTheScreen();
  });

  test('slider spans three days from the present hour', async () => {
    const { getMessage } = await renderMap('/', { tier: 'currents' });
    await dragSlider(1.2);
    expect(getMessage('setCurrentField').timeMs).toBe(TEST_NOW_MS - 35 * MINUTE_MS + 3 * DAY_MS);
  });

  test('of another instant is announced', async () => {
    await renderMap('/', { tier: 'currents' });
    await dragSlider(0.5);
    expect(screen.getByText('Not now · Mon 11 Jan, 3:00 am')).toBeOnTheScreen();
  });

  test('returns to the clock on "Now"', async () => {
    const { getMessage } = await renderMap('/', { tier: 'currents' });
    await dragSlider(0.5);
    await pressElement(screen.getByText('Now'));
    expect(getMessage('setCurrentField').timeMs).toBe(TEST_NOW_MS);
  });

  test('advances during play', async () => {
    const { getMessage } = await renderMap('/', { tier: 'currents' });
    await pressElement(screen.getByLabelText('Play'));
    await advanceTimers(1000);
    expect(getMessage('setCurrentField').timeMs).toBeGreaterThan(TEST_NOW_MS + HOUR_MS);
  });

  test('picker selects a Melbourne time on any date', async () => {
    const { getMessage } = await renderMap('/map-time', { tier: 'currents' });
    fireEvent.changeText(screen.getByTestId('date-picker'), '2028-07-01');
    fireEvent.changeText(screen.getByTestId('time-picker'), '06:30');
    await pressElement(screen.getByText(/^Show Sat 1 Jul 2028/));
    expect(getMessage('setCurrentField').timeMs).toBe(Date.parse('2028-07-01T06:30+10:00'));
  });

  test('returns to the clock when the tier lapses', async () => {
    const services = createTestServices();
    services.billing.getEntitlement.mockResolvedValue({
      tier: 'currents',
      expiresAtMs: TEST_NOW_MS + HOUR_MS,
    });
    const { getMessage } = await renderMap('/', { services });
    await dragSlider(0.5);
    await setClock(services, TEST_NOW_MS + HOUR_MS);
    expect(getMessage('setCurrentField').timeMs).toBe(TEST_NOW_MS + HOUR_MS);
  });
});

describe('locate', () => {
  test('requests no permission until it is pressed', async () => {
    const { services } = await renderMap();
    expect(services.locationSource.requestPermission).not.toHaveBeenCalled();
  });

  test('centres the map on the fix', async () => {
    const { services, getMessage } = await renderMap();
    services.locationSource.getCurrentFix.mockResolvedValue({
      ...SOUTH_CHANNEL,
      accuracyM: Infinity,
    });
    await pressElement(screen.getByLabelText('Show my position'));
    expect(getMessage('centerOn').position).toEqual(SOUTH_CHANNEL);
  });

  test('links to the system settings when denied', async () => {
    const { services } = await renderMap();
    services.locationSource.requestPermission.mockResolvedValue('denied');
    await pressElement(screen.getByLabelText('Show my position'));
    await pressElement(screen.getByText('Open settings'));
    expect(services.systemUi.openSettings).toHaveBeenCalled();
  });

  test('says when the user is outside the bays', async () => {
    const { services } = await renderMap();
    services.locationSource.getCurrentFix.mockResolvedValue({
      lat: -33.9,
      lon: 151.2,
      accuracyM: 5,
    });
    await pressElement(screen.getByLabelText('Show my position'));
    expect(screen.getByText(/You are outside/)).toBeOnTheScreen();
  });
});

describe('layers', () => {
  test('persist across launches', async () => {
    const { app } = await renderMap('/layers');
    await pressElement(screen.getByLabelText('Flow'));
    await pressElement(screen.getByLabelText('Seabed'));
    app.unmount();
    const { services } = await launchApp();
    await postFromPage(services, { type: 'ready' });
    expect(services.mapPage.getLastMessage('setLayers').layers).toMatchObject({
      currentMode: 'flow',
      isSeabedVisible: true,
    });
  });

  test('of weather open the Paywall below Complete', async () => {
    const { app } = await renderMap('/layers', { tier: 'currents' });
    await pressElement(screen.getByLabelText('Wind, locked'));
    expect(app.getPathnameWithParams()).toBe('/paywall?feature=weather');
  });

  test('of weather are greyed without a forecast', async () => {
    await renderMap('/layers', { tier: 'complete' });
    expect(screen.getByLabelText('Waves')).toBeDisabled();
    expect(screen.getByText('Forecast unavailable offline.')).toBeOnTheScreen();
  });

  test.each([
    ['complete', 'wind'],
    ['currents', 'none'],
  ])('on %s, a stored wind layer is drawn as "%s"', async (tier, expectedLayer) => {
    await storeRecord('mapLayers', WIND_LAYERS);
    const services = createTestServices({ tier });
    services.weatherSource.fetchGrid.mockResolvedValue(
      createWeatherGrid({ nowMs: TEST_NOW_MS, windKn: 15, windFromDeg: 225 }),
    );
    const { getMessage } = await renderMap('/', { services });
    expect(getMessage('setLayers').layers.weatherLayer).toBe(expectedLayer);
  });
});
