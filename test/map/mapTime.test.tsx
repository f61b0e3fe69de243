import { fireEvent, screen } from 'expo-router/testing-library';

import { resetMapTime } from '@/map/mapTimeStore';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';

import { createTestServices, TEST_NOW_MS } from '../support/fakes/createTestServices';
import { advanceTimers, setClock } from '../support/renderApp';
import { pressElement, pressText } from '../support/userInput';
import { renderMap } from './renderMap';

async function dragSlider(fraction) {
  const slider = screen.getByLabelText('Map time');
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(slider, 'responderMove', { nativeEvent: { locationX: 300 * fraction } });
  await advanceTimers();
}

beforeEach(resetMapTime);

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
    await pressText('Now');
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
    await pressText(/^Show Sat 1 Jul 2028/);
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
