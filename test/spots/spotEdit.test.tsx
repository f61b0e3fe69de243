import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { draftPinStore } from '@/spots/draftPinStore';
import { MAX_SPOT_COUNT } from '@/spots/spotStore';

import { TEST_NOW_MS } from '../support/fakes/createTestServices';
import { TEST_POSITION } from '../support/fakes/fakeLocationSource';
import { advanceTimers, renderApp, storeRecord } from '../support/renderApp';
import { createSpot } from '../support/screenFixtures';
import { pressButton, setSwitch, typeText } from '../support/userInput';
import { createSpots, failNextWrite, listStoredNames, readStoredValue } from './spotsTestSupport';

const NEW_SPOT_URL = '/spot-edit?lat=-38.29&lon=144.72';
const REEF_URL = '/spot-edit?id=reef-a';

async function runNavigation(action: () => void) {
  act(action);
  await advanceTimers();
}

describe('a new spot', () => {
  test('is stored with its name and position, and the sheet closes', async () => {
    const { app } = await renderApp(NEW_SPOT_URL);
    await typeText('Name', 'Reef A');
    await pressButton('Save');
    expect(await readStoredValue('spots')).toEqual([
      createSpot({ id: expect.any(String), createdAtMs: TEST_NOW_MS }),
    ]);
    expect(app.getPathname()).toBe('/');
  });

  test('is saved without the question about unsaved changes', async () => {
    const { services } = await renderApp(NEW_SPOT_URL);
    await typeText('Name', 'Reef A');
    await pressButton('Save');
    expect(services.systemUi.requestConfirmation).not.toHaveBeenCalled();
  });

  test('needs a name and a valid position', async () => {
    await renderApp('/spot-edit?lat=abc&lon=');
    await typeText('Latitude', '38 75');
    await pressButton('Save');
    expect(screen.getAllByRole('alert').map(({ children }) => children[0])).toEqual([
      'Give the spot a name.',
      expect.stringMatching(/^Type a latitude/),
      expect.stringMatching(/^Type a longitude/),
    ]);
    expect(await listStoredNames()).toEqual([]);
  });

  test('leaves nothing behind when it is cancelled', async () => {
    await renderApp(NEW_SPOT_URL);
    await typeText('Name', 'Reef A');
    await setSwitch('Followed', false);
    await pressButton('Close');
    expect([await readStoredValue('spots'), await readStoredValue('follows')]).toEqual([
      undefined,
      undefined,
    ]);
    expect(draftPinStore).toEqual({ isEditing: false, position: null, spotId: null });
  });

  test('is refused at the spot limit', async () => {
    await storeRecord('spots', createSpots(MAX_SPOT_COUNT));
    await renderApp(NEW_SPOT_URL);
    await typeText('Name', 'One more');
    await pressButton('Save');
    expect(screen.getByText(/^Bayturn holds up to 6,000 spots/)).toBeOnTheScreen();
    expect(await listStoredNames()).toHaveLength(MAX_SPOT_COUNT);
  });

  test('stays in the form, with a message, when the write fails', async () => {
    await renderApp(NEW_SPOT_URL);
    await typeText('Name', 'Reef A');
    failNextWrite('spots');
    await pressButton('Save');
    expect(screen.getByText(/^Your spots could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Reef A');
  });

  test('is stored once when its follow state is written at the second attempt', async () => {
    await renderApp(NEW_SPOT_URL);
    await typeText('Name', 'Reef A');
    await setSwitch('Followed', false);
    failNextWrite('follows');
    await pressButton('Save');
    await pressButton('Save');
    expect(await listStoredNames()).toEqual(['Reef A']);
    expect(Object.values(await readStoredValue('follows'))).toEqual([{ isFollowed: false }]);
  });
});

describe('the position', () => {
  test('follows the dragged pin', async () => {
    const { services } = await renderApp(NEW_SPOT_URL);
    const position = { lat: -38.25, lon: 144.75 };
    await runNavigation(() =>
      services.mapPage.postMessage({ type: 'dragSpot', position, isFinal: true }),
    );
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('38° 15.000′ S');
  });

  test('moves the pin when it is typed, south by default', async () => {
    await renderApp(NEW_SPOT_URL);
    await typeText('Latitude', '38 15');
    expect(draftPinStore.position).toEqual({ lat: -38.25, lon: 144.72 });
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('38 15');
  });

  test('on land has no current data', async () => {
    await renderApp('/spot-edit?lat=-38.37&lon=144.95');
    expect(screen.getByText('No current data here.')).toBeOnTheScreen();
  });

  test("can be the phone's own", async () => {
    await renderApp('/spot-edit');
    await pressButton('Use my position');
    expect(draftPinStore.position).toEqual(TEST_POSITION);
  });

  test('links to the system settings when location is denied', async () => {
    const { services } = await renderApp('/spot-edit');
    services.locationSource.requestPermission.mockResolvedValue('denied');
    await pressButton('Use my position');
    await pressButton('Open settings');
    expect(services.systemUi.openSettings).toHaveBeenCalled();
  });

  test('is reported as not found when no fix arrives', async () => {
    const { services } = await renderApp('/spot-edit');
    services.locationSource.getCurrentFix.mockRejectedValue(new Error('Timeout'));
    await pressButton('Use my position');
    expect(screen.getByText(/^Your position could not be found/)).toBeOnTheScreen();
  });

  test('carries a warning when the fix is inaccurate', async () => {
    const { services } = await renderApp('/spot-edit');
    services.locationSource.getCurrentFix.mockResolvedValue({ ...TEST_POSITION, accuracyM: 1500 });
    await pressButton('Use my position');
    expect(screen.getByText(/^Your position may be 1.5 km out/)).toBeOnTheScreen();
  });
});

describe('a stored spot', () => {
  beforeEach(() => storeRecord('spots', [createSpot()]));

  test('closes without a question when nothing changed', async () => {
    const { services } = await renderApp(REEF_URL);
    await pressButton('Close');
    expect(services.systemUi.requestConfirmation).not.toHaveBeenCalled();
  });

  test('is updated in place', async () => {
    await renderApp(REEF_URL);
    await typeText('Name', 'Reef B');
    await setSwitch('Hidden', true);
    await pressButton('Save');
    expect(await readStoredValue('spots')).toEqual([
      createSpot({ name: 'Reef B', isHidden: true }),
    ]);
  });

  test('is deleted with its follow state', async () => {
    await storeRecord('follows', { 'reef-a': { isAlertEnabled: true }, rip: { isFollowed: true } });
    await renderApp(REEF_URL);
    await pressButton('Delete spot');
    expect(await listStoredNames()).toEqual([]);
    expect(await readStoredValue('follows')).toEqual({ rip: { isFollowed: true } });
  });

  test('stays when the deletion is declined', async () => {
    const { services } = await renderApp(REEF_URL);
    services.systemUi.requestConfirmation.mockResolvedValue(false);
    await pressButton('Delete spot');
    expect(await listStoredNames()).toEqual(['Reef A']);
  });

  test('keeps its follow state when the deletion cannot be written', async () => {
    await storeRecord('follows', { 'reef-a': { isAlertEnabled: true } });
    await renderApp(REEF_URL);
    failNextWrite('spots');
    await pressButton('Delete spot');
    expect(await readStoredValue('follows')).toHaveProperty('reef-a');
  });

  test('closes its detail when it is deleted from there', async () => {
    const { app } = await renderApp('/site/reef-a');
    await runNavigation(() => router.push(REEF_URL));
    await pressButton('Delete spot');
    expect(app.getPathname()).toBe('/');
  });

  test('keeps its unsaved name when it moves from the list to the map', async () => {
    await renderApp('/spots');
    await pressButton('Edit Reef A');
    await typeText('Name', 'Reef B');
    await pressButton('Move on the map');
    expect(screen.getByText('Drag the pin to move it')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Reef B');
    expect(draftPinStore.spotId).toBe('reef-a');
  });

  test.each(['deleted', 'popes-eye'])('is not found by the id %s', async (id) => {
    await renderApp(`/spot-edit?id=${id}`);
    expect(screen.getByText('Spot not found')).toBeOnTheScreen();
  });
});
