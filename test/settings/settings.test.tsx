import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { launchApp, renderApp, setClock } from '../support/renderApp';
import { pressControl, pressElement, pressText } from '../support/userInput';

const AFTER_SUNSET_MS = Date.parse('2027-01-09T22:00+11:00');

test('the default limit is 0.5 kn', async () => {
  await renderApp('/settings');
  expect(screen.getByText('0.5 kn')).toBeOnTheScreen();
});

test('a changed limit is kept for the next launch', async () => {
  const { app } = await renderApp('/settings');
  await pressElement(screen.getByLabelText('Decrease Current limit'));
  app.unmount();
  await launchApp('/settings');
  expect(screen.getByText('0.4 kn')).toBeOnTheScreen();
});

test.each([
  [0.1, 'Decrease Current limit'],
  [2, 'Increase Current limit'],
])('at %d kn "%s" is disabled', async (limitKn, label) => {
  await renderApp('/settings', { settings: { limitKn } });
  expect(screen.getByLabelText(label)).toBeDisabled();
});

test('the example window follows the limit', async () => {
  await renderApp('/settings');
  expect(screen.getByText('48 min')).toBeOnTheScreen();
  await pressElement(screen.getByLabelText('Increase Current limit'));
  expect(screen.getByText('57 min')).toBeOnTheScreen();
});

test('the limit is shown in the chosen unit', async () => {
  await renderApp('/settings');
  await pressControl('radio', 'm/s');
  expect(screen.getByText('0.26 m/s')).toBeOnTheScreen();
});

test('the automatic appearance turns dark at sunset', async () => {
  const { services } = await renderApp('/settings');
  await setClock(services, AFTER_SUNSET_MS);
  expect(services.systemUi.setColorScheme.mock.calls).toEqual([['light'], ['dark']]);
});

test('the light appearance holds at night', async () => {
  const { services } = await renderApp('/settings', {
    nowMs: AFTER_SUNSET_MS,
    settings: { appearance: 'light' },
  });
  expect(services.systemUi.setColorScheme).toHaveBeenLastCalledWith('light');
});

test.each([
  ['Disclaimer', 'A planning aid, not for navigation'],
  ['Privacy', 'No user data is collected'],
  ['About', 'Not endorsed by the Bureau'],
])('the %s row opens its sheet', async (title, expectedText) => {
  await renderApp('/settings');
  await pressText(title);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('About links to the conditions of the Bureau', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp('/about');
  await pressText('The Bureau’s conditions of use');
  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('bom.gov.au'));
});
