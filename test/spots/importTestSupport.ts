import { act, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { createTestServices } from '../support/fakes/createTestServices';
import { createFakeImportedFile } from '../support/fakes/fakeFileImporter';
import { THREE_POINT_GPX } from '../support/gpxFixtures';
import { advanceTimers, renderApp } from '../support/renderApp';

// The router's testing library replaces the module.
const ExpoLinking = jest.requireMock('expo-linking');

export const CONTENT_URI = 'content://com.whatsapp.provider.media/item/primary%3A8f41';

export function createServicesWithFile(file = createFakeImportedFile(THREE_POINT_GPX)) {
  const services = createTestServices();
  services.fileImporter.openIncomingFile.mockReturnValue(file);
  return services;
}

export async function waitForReading() {
  await advanceTimers(100);
}

/** Makes the system report `url` at launch. Returns the location with which the router asks for it. */
export function mockLaunchUrl(url: string) {
  jest.spyOn(ExpoLinking, 'getLinkingURL').mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  return null;
}

/** Delivers `url` to the running app's link listener. */
export async function deliverUrl(url = CONTENT_URI) {
  const [, listener] = jest.mocked(ExpoLinking.addEventListener).mock.lastCall;
  await act(async () => listener({ url }));
}

export async function shareFile(content: string) {
  const file = createFakeImportedFile(content);
  const { app, services } = await renderApp('/', { services: createServicesWithFile(file) });
  await deliverUrl();
  await waitForReading();
  return { app, services, file };
}

/** The label and state of each point, without "Select all". */
export function listRows() {
  const rows = screen.getAllByRole('checkbox').slice(1);
  return rows.map(({ props }) => [props.accessibilityLabel, props.accessibilityState.checked]);
}

beforeAll(() => {
  jest.spyOn(ExpoLinking, 'addEventListener');
});
