import { screen, within } from 'expo-router/testing-library';

import { getPredictionPoint } from '@/prediction/predictionPoint';
import { RIP_SITE } from '@/prediction/sites';
import { getSlackOutlook } from '@/prediction/slacks';
import * as cardCurve from '@/slack/cardCurve';
import { MINUTE_MS } from '@/time/durations';
import { formatTime } from '@/time/formatTime';
import { convertKnotsToMps } from '@/units/speed';

import { TEST_NOW_MS } from '../support/fakes/createTestServices';
import { advanceTimers, renderApp, setClock, storeRecord } from '../support/renderApp';
import { createSpot, mockTidalModel } from '../support/screenFixtures';
import { loadBundledTidalModel } from '../support/tidalModels';
import { pressControl, pressElement, pressText } from '../support/userInput';

const FOLLOWED_ONLY = { settings: { isListFollowedOnly: true } };
const { slack: ripSlack } = getSlackOutlook(
  getPredictionPoint(loadBundledTidalModel(), RIP_SITE),
  TEST_NOW_MS,
  convertKnotsToMps(0.5),
);

afterEach(() => jest.restoreAllMocks());

function getCard(name) {
  return screen.getByRole('button', { name: new RegExp(`^${name}(, followed)?\\. `) });
}

test('a card gives the next slack with its type, window and uncertainty', async () => {
  await renderApp('/slack');
  const card = within(getCard('The Rip'));
  expect(card.getByText(formatTime(ripSlack.timeMs))).toBeOnTheScreen();
  expect(card.getByText(/^(High → low · ebb|Low → high · flood) begins$/)).toBeOnTheScreen();
  expect(card.getByText(/^(Window|Slow period) \d.* – /)).toBeOnTheScreen();
  expect(card.getByText(/^±\d+ min$/)).toBeOnTheScreen();
});

test('the countdown follows the clock into the window', async () => {
  const { services } = await renderApp('/slack', { nowMs: ripSlack.timeMs - 130 * MINUTE_MS });
  expect(getCard('The Rip')).toHaveTextContent(/in 2 h 10 min/);
  await setClock(services, ripSlack.timeMs - 129 * MINUTE_MS);
  expect(getCard('The Rip')).toHaveTextContent(/in 2 h 9 min/);
  await setClock(services, ripSlack.timeMs);
  expect(getCard('The Rip')).toHaveTextContent(/now.*Window open · .* left/);
});

test('a card shows an open window whose slack has passed, beside the next slack', async () => {
  const model = mockTidalModel({ east: { M2: [0.35, 0] } });
  const point = getPredictionPoint(model, RIP_SITE);
  const { window } = getSlackOutlook(point, TEST_NOW_MS, convertKnotsToMps(0.5)).slack;
  await renderApp('/slack', { nowMs: window.endTimeMs - 10 * MINUTE_MS });
  expect(getCard('The Rip')).toHaveTextContent(/in \d h.*Window open · 10 min left/);
});

test('a card opens its site', async () => {
  const { app } = await renderApp('/slack');
  await pressElement(getCard('The Rip'));
  expect(app.getPathname()).toBe('/site/the-rip');
});

test('the filter with nothing followed says what to do', async () => {
  await renderApp('/slack');
  await pressControl('radio', 'Followed');
  expect(screen.getByText('Follow a site or spot to see it here.')).toBeOnTheScreen();
  await pressText('Show all sites');
  expect(getCard('The Rip')).toBeOnTheScreen();
});

test('the filter lists followed sites by bay, then visible followed spots', async () => {
  await storeRecord('spots', [
    createSpot(),
    createSpot({ id: 'hidden', name: 'Hidden reef', isHidden: true }),
    createSpot({ id: 'unfollowed', name: 'Unfollowed reef' }),
  ]);
  await storeRecord('follows', {
    'cowes-jetty': { isFollowed: true },
    unfollowed: { isFollowed: false },
  });
  await renderApp('/slack', FOLLOWED_ONLY);
  const titles = screen.getAllByText(/^(Port Phillip|Western Port|Your spots|.*(reef|Jetty).*)$/i);
  expect(titles.map((title) => title.props.children)).toEqual([
    'Your spots',
    'Reef A',
    'Western Port',
    'Cowes Jetty',
  ]);
});

test('a spot on land gets no prediction from nearby water', async () => {
  await storeRecord('spots', [createSpot({ lat: -38.39, lon: 144.84 })]);
  await renderApp('/slack', FOLLOWED_ONLY);
  expect(getCard('Reef A')).toHaveTextContent('Reef ANo current data here.');
});

test.each([
  ['Under your limit 12 h either side', { east: { M2: [0.1, 0] } }],
  ['No window · stays over your limit', { north: { M2: [0.6, 90] } }],
  ['No slack in the next 48 h', { east: { mean: 1, M2: [0.3, 0] } }],
  ['Lull · eases, does not turn', { east: { mean: 0.6, M2: [0.5, 0] } }],
  ['Dry at this tide', { depthM: -3 }],
])('a card can read "%s"', async (expected, node) => {
  mockTidalModel(node);
  await renderApp('/slack');
  expect(within(getCard('The Rip')).getByText(expected)).toBeOnTheScreen();
});

test('speeds are shown in the chosen unit', async () => {
  mockTidalModel({ east: { mean: 1 } });
  await renderApp('/slack', { settings: { speedUnit: 'm/s' } });
  expect(screen.getByText('Under 0.26 m/s · Melbourne time')).toBeOnTheScreen();
  expect(getCard('The Rip')).toHaveTextContent(/Flooding 1\.0 m\/s/);
});

test('of 5,000 spots only the mounted cards compute a curve', async () => {
  const createCardCurve = jest.spyOn(cardCurve, 'createCardCurve');
  const spots = Array.from({ length: 5000 }, (_, index) => createSpot({ id: `spot-${index}` }));
  await storeRecord('spots', spots);
  await renderApp('/slack', FOLLOWED_ONLY);
  expect(createCardCurve.mock.calls.length).toBeGreaterThan(0);
  expect(createCardCurve.mock.calls.length).toBeLessThan(20);
});

test('the next minute computes no curve again', async () => {
  const { services } = await renderApp('/slack', { tier: 'currents' });
  await advanceTimers(1000);
  const createCardCurve = jest.spyOn(cardCurve, 'createCardCurve');
  await setClock(services, TEST_NOW_MS + MINUTE_MS);
  expect(createCardCurve).not.toHaveBeenCalled();
});
