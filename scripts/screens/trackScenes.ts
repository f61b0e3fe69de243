import type { Page } from 'playwright-core';

import { SECOND_MS } from '@/time/durations';
import { formatPointLine } from '@/tracks/pointLines';
import { createThumbnail } from '@/tracks/thumbnail';
import { createTrackPath, extendTrackPath, type TrackPath } from '@/tracks/trackPath';

import type { Scene } from './scene';

const POINT_COUNT = 900;

/** A wandering course south of Queenscliff. Each `seed` gives another shape. */
function createSamplePath(seed: number): TrackPath {
  const path = createTrackPath();
  const startTimeMs = Date.parse('2027-01-07T21:10:00Z') - seed * 500_000 * SECOND_MS;
  for (let index = 0; index < POINT_COUNT; index++) {
    const angle = (index / POINT_COUNT) * (5.6 - (seed % 4) * 0.7);
    extendTrackPath(path, {
      lat: -38.287 + 0.006 * Math.sin(angle * (1 + (seed % 3))) + 0.001 * Math.sin(angle * 5),
      lon: 144.672 + 0.018 * Math.cos(angle + seed) + 0.002 * Math.sin(angle * 4),
      accuracyM: 5,
      timeMs: startTimeMs + index * (5 + (seed % 5)) * SECOND_MS,
    });
  }
  return path;
}

const SAMPLE_TRACKS = [
  'Whiting drift off Queenscliff on the ebb',
  "Track near Pope's Eye",
  'Swan Bay paddle',
  'Track near Lonsdale Wall',
].map((name, seed) => {
  const path = createSamplePath(seed);
  const { durationMs, distanceM, segments } = path;
  const [[{ timeMs: startTimeMs }]] = segments;
  const thumbnail = createThumbnail(path);
  return { id: `sample-${seed}`, name, startTimeMs, durationMs, distanceM, thumbnail };
});

const records = { tracks: SAMPLE_TRACKS };

/** Stores the first track's points where the preview's file store finds them, and opens it. */
async function openFirstTrack(page: Page): Promise<void> {
  const text = createSamplePath(0).segments.flat().map(formatPointLine).join('');
  await page.evaluate((fileText) => localStorage.setItem('file:sample-0.points', fileText), text);
  await page.getByText(SAMPLE_TRACKS[0].name).click();
  await page.getByRole('button', { name: 'Export GPX' }).waitFor();
}

function recordUntil(text: string | RegExp): Scene['prepare'] {
  return async (page) => {
    await page.getByRole('button', { name: 'Record a track' }).click();
    await page.getByText(text).waitFor();
  };
}

export const TRACK_SCENES: Scene[] = [
  { name: 'tracks-empty', route: '/tracks' },
  { name: 'tracks', route: '/tracks', records },
  { name: 'track', route: '/tracks', records, prepare: openFirstTrack },
  {
    name: 'track-rename-invalid',
    route: '/tracks',
    records,
    async prepare(page) {
      await openFirstTrack(page);
      await page.getByRole('button', { name: 'Rename' }).click();
      await page.getByRole('textbox', { name: 'Name' }).fill(' ');
      await page.getByRole('button', { name: 'Save' }).click();
    },
  },
  { name: 'track-unreadable', route: '/track/sample-1', records },
  { name: 'track-not-found', route: '/track/deleted' },
  { name: 'recording', route: '/', prepare: recordUntil(/^[1-9]\d+ m$/) },
  {
    name: 'recording-foreground-only',
    route: '/',
    parameters: { location: 'foreground' },
    prepare: recordUntil('Keep Bayturn open'),
  },
  {
    name: 'recording-denied',
    route: '/',
    parameters: { location: 'denied' },
    prepare: recordUntil('Open settings'),
  },
];
