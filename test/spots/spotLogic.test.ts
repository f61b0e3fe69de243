import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { getPlanarDistanceM } from '@/prediction/geometry';
import { createImportCandidates } from '@/spots/importCandidates';
import { importSpots } from '@/spots/spotActions';
import {
  createSpotDraft,
  EMPTY_DRAFT,
  getDraftErrors,
  getDraftValues,
  setDraftCoordinateText,
} from '@/spots/spotDraft';
import { indexSpots, searchSpots } from '@/spots/spotSearch';
import { MAX_SPOT_COUNT, spotsRecord } from '@/spots/spotStore';

const POSITION = { lat: -38.2912345, lon: 144.7212345 };
const VALUES = { name: 'Reef A', ...POSITION, isHidden: false, isFollowed: true };
const ANDROID_ENTRY_LIMIT_BYTES = 2_000_000;

describe('a draft', () => {
  test('keeps the exact position when only its name changes', () => {
    const draft = { ...createSpotDraft(VALUES), name: ' Reef  B ' };
    expect(getDraftValues(draft)).toEqual({ ...VALUES, name: 'Reef B' });
  });

  test.each([
    ['', 'Give the spot a name.'],
    [' \n', 'Give the spot a name.'],
    ['a', undefined],
    ['🐟'.repeat(40), undefined],
    ['a'.repeat(41), 'Use 40 characters or fewer.'],
  ])('named "%s" has the error %s', (name, expectedError) => {
    expect(getDraftErrors({ ...EMPTY_DRAFT, name }).name).toBe(expectedError);
  });

  test('takes both coordinates from a pasted position', () => {
    const draft = setDraftCoordinateText(EMPTY_DRAFT, 'lat', '-38.25, 144.75');
    expect([draft.lat.text, draft.lon.text]).toEqual(['38° 15.000′ S', '144° 45.000′ E']);
  });

  test('does not rewrite text while it is typed key by key', () => {
    const text = '38 17 144 37';
    const draft = [...text].reduce(
      (current, key) => setDraftCoordinateText(current, 'lat', current.lat.text + key),
      EMPTY_DRAFT,
    );
    expect(draft.lat.text).toBe(text);
  });
});

describe('search', () => {
  const index = indexSpots(
    ['Mark 10', 'pope’s Eye', 'Mark 2', 'Récif (north)'].map((name) => ({ name })),
  );

  test.each([
    ['', ['Mark 2', 'Mark 10', 'pope’s Eye', 'Récif (north)']],
    ['POPES', ['pope’s Eye']],
    ['north recif ', ['Récif (north)']],
    ['(', ['Récif (north)']],
    ['squid', []],
  ])('for "%s" lists %j', (query, expectedNames) => {
    expect(searchSpots(index, query).map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('import flags', () => {
  test('a later point at the position of an earlier one names it', () => {
    const points = ['First', 'Second'].map((name) => ({ name, position: POSITION }));
    expect(createImportCandidates(points, []).map(({ flag }) => flag)).toEqual([
      null,
      { type: 'repeatedInFile', otherName: 'First' },
    ]);
  });

  test('a point is already saved exactly when a spot is within 5 m', () => {
    const offset = fc.integer({ min: 0, max: 2000 }).map((steps) => steps / 1e7);
    const position = fc
      .tuple(offset, offset)
      .map(([lat, lon]) => ({ lat: POSITION.lat + lat, lon: POSITION.lon + lon }));
    fc.assert(
      fc.property(position, fc.array(position), (point, savedPositions) => {
        const spots = savedPositions.map((saved) => ({ name: 'Saved', ...saved }));
        const [{ flag }] = createImportCandidates([{ name: 'New', position: point }], spots);
        expect(flag !== null).toBe(spots.some((spot) => getPlanarDistanceM(spot, point) <= 5));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

test("the largest possible list of spots fits in one entry of Android's storage", async () => {
  const waypoint = { name: '🐟'.repeat(40), lat: -38.123456789012, lon: -144.123456789012 };
  await spotsRecord.load();
  const clock = { getTimeMs: () => 1_800_000_000_000 };
  expect(await importSpots({ clock }, Array(MAX_SPOT_COUNT).fill(waypoint))).toBe('saved');
  const sizeBytes = Buffer.byteLength(await AsyncStorage.getItem('spots'));
  expect(sizeBytes).toBeLessThan(ANDROID_ENTRY_LIMIT_BYTES);
});
