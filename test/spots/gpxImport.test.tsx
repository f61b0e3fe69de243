import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { MAX_SPOT_COUNT } from '@/spots/spotStore';
import { mapFocusStore } from '@/ui/mapFocusStore';

import { createFakeImportedFile } from '../support/fakes/fakeFileImporter';
import {
  createGpx,
  createWaypoint,
  createWaypoints,
  THREE_POINT_GPX,
} from '../support/gpxFixtures';
import { launchApp, renderApp, storeRecord } from '../support/renderApp';
import { createSpot } from '../support/screenFixtures';
import { pressButton, pressControl } from '../support/userInput';
import {
  CONTENT_URI,
  createServicesWithFile,
  listRows,
  mockLaunchUrl,
  shareFile,
  waitForReading,
} from './importTestSupport';
import {
  createSpots,
  failNextWrite,
  interceptNextWrite,
  listStoredNames,
  readStoredValue,
} from './spotsTestSupport';

describe('the list', () => {
  test('acceptance check 6: of 3 waypoints, the 2 in the bays are checked and imported', async () => {
    await shareFile(THREE_POINT_GPX);
    expect(listRows()).toEqual([
      ['Reef A', true],
      ['Sydney Harbour, Outside the bays', false],
      ['Reef B', true],
    ]);
    await pressButton('Import 2 spots');
    expect(screen.getByText('2 spots imported')).toBeOnTheScreen();
    expect(await readStoredValue('spots')).toMatchObject([
      { name: 'Reef A', lat: -38.29, lon: 144.72, source: 'gpx' },
      { name: 'Reef B', lat: -38.1, lon: 144.85, source: 'gpx' },
    ]);
  });

  test("imports the user's own choice", async () => {
    await shareFile(THREE_POINT_GPX);
    await pressControl('checkbox', 'Reef A');
    await pressControl('checkbox', /^Sydney/);
    await pressButton('Import 2 spots');
    expect(await listStoredNames()).toEqual(['Sydney Harbour', 'Reef B']);
  });

  test('leaves duplicates unchecked, with the reason', async () => {
    await storeRecord('spots', [createSpot({ name: 'My reef' })]);
    await shareFile(
      createGpx(
        createWaypoint('Reef A') +
          createWaypoint('B', -38.1, 144.85) +
          createWaypoint('C', -38.1, 144.85),
      ),
    );
    expect(listRows()).toEqual([
      ['Reef A, Already saved as My reef', false],
      ['B', true],
      ['C, Same position as B', false],
    ]);
  });

  test('reports an invalid position, which "Select all" skips', async () => {
    await shareFile(createGpx(createWaypoint('Bad', '', '') + createWaypoint('Far', -33, 151)));
    await pressControl('checkbox', 'Select all');
    expect(listRows()).toEqual([
      ['Bad, Invalid position in the file', false],
      ['Far, Outside the bays', true],
    ]);
  });

  test('shows the imported spots on the map', async () => {
    const { app } = await shareFile(THREE_POINT_GPX);
    await pressButton('Import 2 spots');
    await pressButton('Show on the map');
    expect([app.getPathname(), mapFocusStore.focus]).toEqual([
      '/',
      { bounds: { west: 144.72, south: -38.29, east: 144.85, north: -38.1 } },
    ]);
  });
});

describe('refusals', () => {
  test('acceptance check 7: a text file named .gpx is not readable and creates no spot', async () => {
    await shareFile('Bait, ice, fuel');
    expect(screen.getByText('Not a readable GPX file.')).toBeOnTheScreen();
    expect(await listStoredNames()).toEqual([]);
  });

  test('a refused file is released', async () => {
    const { file } = await shareFile('Bait, ice, fuel');
    expect(file.release).toHaveBeenCalledTimes(1);
  });

  test('a file over 5 MB is refused unread', async () => {
    const { file } = await shareFile(' '.repeat(7 * 1024 * 1024));
    expect(screen.getByText('This file is 7.0 MB. The limit is 5 MB.')).toBeOnTheScreen();
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('a file over 500 points is refused with its count', async () => {
    await shareFile(createGpx(createWaypoints(1200)));
    expect(screen.getByText('This file has 1,200 points. The limit is 500.')).toBeOnTheScreen();
  });

  test('a file that cannot be accessed says so', async () => {
    const file = createFakeImportedFile(THREE_POINT_GPX);
    file.readBytes.mockRejectedValue(new Error('SecurityException'));
    await renderApp(mockLaunchUrl(CONTENT_URI), { services: createServicesWithFile(file) });
    await waitForReading();
    expect(screen.getByText('This file could not be opened.')).toBeOnTheScreen();
  });
});

describe('all or nothing', () => {
  test('an import past the spot limit adds no spot', async () => {
    await storeRecord('spots', createSpots(MAX_SPOT_COUNT - 1));
    await shareFile(THREE_POINT_GPX);
    await pressButton('Import 2 spots');
    expect(screen.getByText(/^Nothing was imported. There is room for 1 more/)).toBeOnTheScreen();
    expect(await listStoredNames()).toHaveLength(MAX_SPOT_COUNT - 1);
  });

  test('a failed write is reported, adds no spot and can be retried', async () => {
    await shareFile(THREE_POINT_GPX);
    failNextWrite('spots');
    await pressButton('Import 2 spots');
    expect(screen.getByText(/^Your spots could not be saved/)).toBeOnTheScreen();
    expect(await listStoredNames()).toEqual([]);
    await pressButton('Import 2 spots');
    expect(await listStoredNames()).toEqual(['Reef A', 'Reef B']);
  });

  test.each([
    ['before', '3 spots'],
    ['after', '503 spots'],
  ])('a kill %s the first write reaches the disk leaves %s', async (moment, expectedText) => {
    await storeRecord('spots', createSpots(3));
    const { app } = await shareFile(createGpx(createWaypoints(500)));
    let entriesAtKill;
    interceptNextWrite('spots', async (write) => {
      if (moment === 'after') await write();
      entriesAtKill = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    });
    await pressButton('Import 500 spots');
    app.unmount();

    await AsyncStorage.clear();
    await AsyncStorage.multiSet(entriesAtKill);
    await launchApp('/spots');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
