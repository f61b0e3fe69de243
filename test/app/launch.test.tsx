import { screen } from 'expo-router/testing-library';

import { createTestServices } from '../support/fakes/createTestServices';
import { launchApp, renderApp } from '../support/renderApp';
import { pressText } from '../support/userInput';

test('the first launch shows the disclaimer', async () => {
  await launchApp();
  expect(screen.getByText('A planning aid, not for navigation')).toBeOnTheScreen();
});

test('an accepted disclaimer is not shown at the next launch', async () => {
  const { app } = await launchApp();
  await pressText('I understand');
  app.unmount();
  await launchApp();
  expect(screen.queryByText('I understand')).toBeNull();
});

test('a link opened before the disclaimer is followed after it', async () => {
  await launchApp('/no-such-page');
  await pressText('I understand');
  expect(screen.getByText('Page not found')).toBeOnTheScreen();
});

test('an unknown route leads back to the map', async () => {
  const { app } = await renderApp('/no-such-page');
  await pressText('Back to the map');
  expect(app.getPathname()).toBe('/');
});

test('unreadable bundled data shows the error screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createTestServices();
  services.readDataFile = () => Promise.reject(new Error('ENOENT'));
  await launchApp('/', services);
  expect(screen.getByText('Bayturn hit a problem')).toBeOnTheScreen();
  consoleError.mockRestore();
});
