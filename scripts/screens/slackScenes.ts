import type { Page } from 'playwright-core';

import type { Scene } from './scene';

const SPOTS = [
  { id: 'wreck', name: 'William Salthouse wreck, western mooring', lat: -38.2728, lon: 144.7051 },
  { id: 'basin', name: 'Snapper ground', lat: -38.1, lon: 144.9 },
  { id: 'bank', name: 'Northern flats', lat: -38.24, lon: 145.33 },
  { id: 'land', name: 'Boat ramp car park', lat: -38.39, lon: 144.84 },
].map((spot) => ({ ...spot, isHidden: false, source: 'map', createdAtMs: 0 }));

const RECORDS = { spots: SPOTS, follows: { 'the-rip': { isFollowed: true } } };
const CURRENTS = { tier: 'currents' };

async function selectFollowed(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Followed' }).click();
}

async function expandSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Resize sheet' }).click();
}

/** Expands the sheet, and scrolls the element with `text` to its middle. */
function createScrollAction(text: string): (page: Page) => Promise<void> {
  return async (page) => {
    await expandSheet(page);
    await page
      .locator('#sheet-frame')
      .getByText(text, { exact: true })
      .first()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  };
}

export const SLACK_SCENES: Scene[] = [
  { name: 'slack-list-free', route: '/slack' },
  { name: 'slack-list-currents', route: '/slack', parameters: CURRENTS },
  { name: 'slack-list-mid-ebb', route: '/slack', parameters: { now: '2027-01-09T08:00:00Z' } },
  { name: 'slack-list-followed', route: '/slack', records: RECORDS, prepare: selectFollowed },
  { name: 'slack-list-nothing-followed', route: '/slack', prepare: selectFollowed },
  { name: 'site', route: '/site/popes-eye' },
  { name: 'site-free', route: '/site/the-rip', prepare: expandSheet },
  {
    name: 'site-day',
    route: '/site/popes-eye',
    parameters: CURRENTS,
    prepare: createScrollAction('noon'),
  },
  {
    name: 'site-25-hour-day',
    route: `/site/the-rip?timeMs=${Date.parse('2027-04-04T02:30+10:00')}`,
    parameters: CURRENTS,
    prepare: createScrollAction('noon'),
  },
  {
    name: 'site-confidence',
    route: '/site/hurricane-wreck',
    parameters: CURRENTS,
    prepare: createScrollAction('How sure are these times?'),
  },
  { name: 'site-long-name', route: '/site/wreck', records: RECORDS },
  {
    name: 'site-weak-current',
    route: '/site/basin',
    records: RECORDS,
    parameters: CURRENTS,
    prepare: expandSheet,
  },
  {
    name: 'site-drying-bank',
    route: '/site/bank',
    records: RECORDS,
    parameters: CURRENTS,
    prepare: expandSheet,
  },
  { name: 'site-no-data', route: '/site/land', records: RECORDS },
  { name: 'site-deleted', route: '/site/deleted' },
];
