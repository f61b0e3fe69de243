import type { Page } from 'playwright-core';

import type { Scene } from './scene';

const CURRENTS = { tier: 'currents' };
const COMPLETE = { tier: 'complete' };

function createFollows(siteIds: string[]): Record<string, unknown> {
  return Object.fromEntries(siteIds.map((id) => [id, { isFollowed: true }]));
}

const follows = createFollows(['the-rip', 'lonsdale-wall', 'popes-eye', 'rye-pier']);
const spots = [
  { id: 'reef', name: 'The long ledge north-west of Mud Islands', lat: -38.26, lon: 144.72 },
  { id: 'ramp', name: 'Car park', lat: -38.22, lon: 144.55 },
].map((spot) => ({ ...spot, isHidden: false, source: 'map', createdAtMs: 0 }));

async function openSunday(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /Sun 10 Jan, \d+ window/ }).click();
}

async function openFirstWindow(page: Page): Promise<void> {
  await openSunday(page);
  await page
    .getByRole('button', { name: /^Remind or share/ })
    .first()
    .click();
  await page.getByText('Share as text').waitFor();
}

export const PLANNER_SCENES: Scene[] = [
  { name: 'planner-locked', route: '/planner' },
  { name: 'planner-all-sites', route: '/planner', parameters: CURRENTS, prepare: openSunday },
  {
    name: 'planner-followed',
    route: '/planner',
    parameters: COMPLETE,
    records: { follows, spots },
  },
  {
    name: 'planner-windows',
    route: '/planner',
    parameters: COMPLETE,
    records: { follows, spots },
    prepare: (page) =>
      page.getByText(/^\d+ windows$/).evaluate((element) => element.scrollIntoView()),
  },
  {
    name: 'planner-filtered',
    route: '/planner',
    parameters: COMPLETE,
    records: {
      follows: createFollows(['lonsdale-wall', 'popes-eye']),
      plannerFilters: { isDaylightOnly: true, minLengthMin: 15, turn: 'floodToEbb' },
    },
    async prepare(page) {
      await openSunday(page);
      await page.getByRole('button', { name: '15 min+' }).click();
    },
  },
  {
    name: 'planner-no-windows',
    route: '/planner',
    parameters: CURRENTS,
    records: {
      follows: createFollows(['the-rip']),
      plannerFilters: { isDaylightOnly: false, minLengthMin: 60, turn: 'any' },
    },
  },
  {
    name: 'planner-date-picker',
    route: '/planner',
    parameters: { ...CURRENTS, now: '2027-04-03T22:00:00Z' },
    records: { follows },
    prepare: (page) => page.getByRole('button', { name: 'Choose the first day' }).click(),
  },
  {
    name: 'window',
    route: '/planner',
    parameters: COMPLETE,
    records: { spots },
    prepare: openFirstWindow,
  },
  {
    name: 'window-free',
    route: '/site/the-rip',
    async prepare(page) {
      await page.getByText('Next slack', { exact: true }).last().click();
      await page.getByText('Share as text').waitFor();
    },
  },
  { name: 'window-locked', route: '/window?id=the-rip&timeMs=1800000000000' },
  { name: 'window-not-found', route: '/window?id=deleted&timeMs=1800000000000' },
];
