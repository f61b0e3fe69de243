import { screen } from 'expo-router/testing-library';

import { createTestServices, TEST_NOW_MS } from '../support/fakes/createTestServices';
import { launchApp, storeRecord } from '../support/renderApp';
import { pressElement } from '../support/userInput';
import { createWeatherGrid } from '../support/weatherGrids';
import { postFromPage, renderMap } from './renderMap';

const WIND_LAYERS = {
  currentMode: 'arrows',
  weatherLayer: 'wind',
  isSeabedVisible: false,
  areDryingBanksVisible: true,
};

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
