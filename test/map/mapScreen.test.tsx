import { screen } from 'expo-router/testing-library';

import { setTappedPosition } from '@/map/mapMarkerStore';
import { findSiteById, SITES } from '@/prediction/sites';

import { renderApp, storeRecord } from '../support/renderApp';
import { pressElement, pressText } from '../support/userInput';
import { postFromPage, renderMap } from './renderMap';

const SOUTH_CHANNEL = { lat: -38.3, lon: 144.7 };
const CAMERA = { lat: -38.45, lon: 145.2, zoom: 12 };

beforeEach(() => {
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
    await pressText('Try again');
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
    await pressText('Next slack · The Rip');
    expect(app.getPathname()).toBe('/slack');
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
    await pressText('Open settings');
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
