import { screen } from 'expo-router/testing-library';

import { readGpxPoints } from '@/gpx/gpxReader';

import { renderApp, storeRecord } from '../support/renderApp';
import { createSpot } from '../support/screenFixtures';
import { pressButton, pressControl, typeText } from '../support/userInput';
import { createSpots, listStoredNames } from './spotsTestSupport';

const SPOTS = [
  createSpot({ id: 'wall', name: 'Wall & ledge', isHidden: true }),
  createSpot({ id: 'reef-b', name: 'Reef B' }),
  createSpot(),
];

async function renderSpots(spots = SPOTS) {
  await storeRecord('spots', spots);
  return renderApp('/spots');
}

function listRowNames() {
  return screen
    .queryAllByRole('button', { name: /^Edit / })
    .map(({ props }) => props.accessibilityLabel.replace('Edit ', ''));
}

function listExportedNames(services) {
  const [{ text }] = services.fileSharer.shareFile.mock.lastCall;
  return readGpxPoints(Buffer.from(text)).map(({ name }) => name);
}

test('with no spots, it offers to add one', async () => {
  const { app } = await renderSpots([]);
  await pressButton('Add a spot');
  expect(app.getPathname()).toBe('/spot-edit');
});

test('it lists every spot by name, hidden ones too', async () => {
  await renderSpots();
  expect(listRowNames()).toEqual(['Reef A', 'Reef B', 'Wall & ledge']);
  expect(screen.getByRole('button', { name: 'Wall & ledge, Hidden' })).toBeOnTheScreen();
});

test("a row opens the spot's detail", async () => {
  const { app } = await renderSpots();
  await pressButton('Reef A');
  expect(app.getPathname()).toBe('/site/reef-a');
});

test('it shows an edit on return', async () => {
  await renderSpots();
  await pressButton('Edit Reef B');
  await typeText('Name', 'Bommie');
  await pressButton('Save');
  expect(listRowNames()).toEqual(['Bommie', 'Reef A', 'Wall & ledge']);
});

test('a search with no match says so', async () => {
  await renderSpots();
  await typeText('Search spots', 'squid');
  expect(screen.getByText('No matching spots')).toBeOnTheScreen();
});

test('of 5,000 spots, only the first rows are rendered', async () => {
  await renderSpots(createSpots(5000));
  expect(screen.getByText('5,000 spots')).toBeOnTheScreen();
  expect(listRowNames().length).toBeLessThan(50);
});

test('a search finds a spot that is not rendered', async () => {
  await renderSpots(createSpots(5000));
  await typeText('Search spots', '4999');
  expect(listRowNames()).toEqual(['Spot 4999']);
});

test('all spots are exported as one GPX file', async () => {
  const { services } = await renderSpots();
  await pressButton('Export all');
  expect(services.fileSharer.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'Bayturn-spots.gpx', mimeType: 'application/gpx+xml' }),
  );
  expect(listExportedNames(services)).toEqual(['Reef A', 'Reef B', 'Wall & ledge']);
});

test('only the selected spots are exported', async () => {
  const { services } = await renderSpots();
  await pressButton('Select');
  await pressControl('checkbox', 'Reef B');
  await pressButton('Export');
  expect(listExportedNames(services)).toEqual(['Reef B']);
});

test('"Select all" takes the matches of a search, which can then be deleted', async () => {
  await renderSpots();
  await pressButton('Select');
  await typeText('Search spots', 'reef');
  await pressControl('checkbox', 'Select all');
  await pressButton('Delete');
  expect(await listStoredNames()).toEqual(['Wall & ledge']);
});

test('an export above the import limit is also offered in files that can be imported', async () => {
  const { services } = await renderSpots(createSpots(501));
  await pressButton('Export all');
  await pressButton('Export file 1 of 2');
  expect(listExportedNames(services)).toHaveLength(500);
  await pressButton('Export file 2 of 2');
  expect(listExportedNames(services)).toEqual(['Spot 501']);
});

test('a failed export is reported', async () => {
  const { services } = await renderSpots();
  services.fileSharer.shareFile.mockRejectedValue(new Error('ENOSPC'));
  await pressButton('Export all');
  expect(screen.getByText(/^Your spots could not be exported/)).toBeOnTheScreen();
});
