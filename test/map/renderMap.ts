import { act } from 'expo-router/testing-library';

import { advanceTimers, renderApp } from '../support/renderApp';

export async function postFromPage(services, message) {
  act(() => services.mapPage.postMessage(message));
  await advanceTimers();
}

export async function renderMap(url = '/', options = {}) {
  const { app, services } = await renderApp(url, options);
  await postFromPage(services, { type: 'ready' });
  await postFromPage(services, { type: 'drawn' });
  return { app, services, getMessage: services.mapPage.getLastMessage };
}
