import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getPredictionPoint } from '@/prediction/predictionPoint';
import { RIP_SITE } from '@/prediction/sites';
import { getSlackOutlook } from '@/prediction/slacks';
import { spotsRecord } from '@/spots/spotStore';
import { getTargets } from '@/spots/targets';
import { DAY_MS } from '@/time/durations';
import { formatTime } from '@/time/formatTime';
import { mapFocusStore } from '@/ui/mapFocusStore';
import { convertKnotsToMps } from '@/units/speed';

import { TEST_NOW_MS } from '../support/fakes/createTestServices';
import { renderApp, setClock, storeRecord } from '../support/renderApp';
import { createSpot, mockTidalModel } from '../support/screenFixtures';
import { loadBundledTidalModel } from '../support/tidalModels';
import { pressButton } from '../support/userInput';

const ripPoint = getPredictionPoint(loadBundledTidalModel(), RIP_SITE);

function findRipSlack(timeMs) {
  return getSlackOutlook(ripPoint, timeMs, convertKnotsToMps(0.5)).slack;
}

afterEach(() => jest.restoreAllMocks());

describe('on Free', () => {
  test('the next slack names the stream that begins and the lag from the tide', async () => {
    await renderApp('/site/the-rip');
    expect(screen.getByRole('button', { name: /Next slack/ })).toHaveTextContent(
      new RegExp(`${formatTime(findRipSlack(TEST_NOW_MS).timeMs)}.*(ebb|flood) begins`),
    );
    expect(screen.getByText(/about 3 h from local high or low water/)).toBeOnTheScreen();
  });

  test('the position predicted is named', async () => {
    await renderApp('/site/the-rip');
    expect(screen.getByText('38° 18.180′ S 144° 37.560′ E')).toBeOnTheScreen();
  });

  test('the current now is given in the chosen unit', async () => {
    mockTidalModel({ east: { mean: -1 } });
    await renderApp('/site/the-rip', { settings: { speedUnit: 'm/s' } });
    expect(
      screen.getByLabelText(/^Current now 1\.0 metres per second\. Ebbing west/),
    ).toBeOnTheScreen();
  });

  test('the tide now and the sun are shown, without the highs and lows', async () => {
    await renderApp('/site/the-rip');
    expect(screen.getByText(/^\d\.\d m, (rising|falling)$/)).toBeOnTheScreen();
    expect(screen.getByText(/^6:0\d am$/)).toBeOnTheScreen();
    expect(screen.getByText(/^8:4\d pm$/)).toBeOnTheScreen();
    expect(screen.queryByText(/^High water/)).toBeNull();
  });

  test.each([/^Choose a date/, 'Next day', /^The whole day/])(
    'acceptance check 2: the control %s opens the Paywall',
    async (name) => {
      const { app } = await renderApp('/site/the-rip');
      await pressButton(name);
      expect(app.getPathname()).toBe('/paywall');
    },
  );

  test('a link to another day shows today', async () => {
    await renderApp(`/site/the-rip?timeMs=${findRipSlack(TEST_NOW_MS + 3 * DAY_MS).timeMs}`);
    expect(screen.getByText('Today, Sat 9 Jan')).toBeOnTheScreen();
    expect(screen.queryByText(/12 Jan/)).toBeNull();
    expect(screen.queryByText(/^Slack windows/)).toBeNull();
  });
});

describe('confidence', () => {
  test.each([
    ['the-rip', /^Usually within \d+ min of the official table$/],
    ['popes-eye', /^Modelled, not measured · may be .* out$/],
  ])('%s states its own', async (siteId, expected) => {
    await renderApp(`/site/${siteId}`);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('the note opens About', async () => {
    const { app } = await renderApp('/site/the-rip');
    await pressButton(/About these predictions/);
    expect(app.getPathname()).toBe('/about');
  });

  test.each([
    [0.1, 1],
    [1.5, 0],
  ])('a limit of %d kn gives %d warning of a short window', async (limitKn, expectedCount) => {
    mockTidalModel({});
    await renderApp('/site/popes-eye', { settings: { limitKn } });
    expect(screen.queryAllByText(/out by more than this window lasts/)).toHaveLength(expectedCount);
  });
});

test('on Complete, a missing forecast leaves the windows in place', async () => {
  await renderApp('/site/the-rip', { tier: 'complete' });
  expect(screen.getByText('Forecast unavailable offline.')).toBeOnTheScreen();
  expect(screen.getByText('Slack windows under 0.5 kn')).toBeOnTheScreen();
});

test('the star follows and unfollows the site', async () => {
  const isFollowed = () => getTargets().find(({ id }) => id === 'the-rip').isFollowed;
  await renderApp('/site/the-rip');
  await pressButton('Follow');
  expect(isFollowed()).toBe(true);
  await pressButton('Unfollow');
  expect(isFollowed()).toBe(false);
});

test('the map keeps the site in view until the sheet closes', async () => {
  await renderApp('/site/the-rip');
  expect(mapFocusStore.focus).toEqual({
    targetId: 'the-rip',
    position: { lat: RIP_SITE.lat, lon: RIP_SITE.lon },
  });
  await pressButton('Close');
  expect(mapFocusStore.focus).toBeNull();
});

describe('a spot', () => {
  test('can be edited', async () => {
    await storeRecord('spots', [createSpot()]);
    const { app } = await renderApp('/site/reef-a');
    await pressButton('Edit spot');
    expect(app.getPathnameWithParams()).toBe('/spot-edit?id=reef-a');
  });

  test('on land has no prediction', async () => {
    await storeRecord('spots', [createSpot({ lat: -38.39, lon: 144.84 })]);
    await renderApp('/site/reef-a', { tier: 'complete' });
    expect(screen.getByRole('heading', { name: 'No current data here.' })).toBeOnTheScreen();
    expect(screen.queryByText('Next slack')).toBeNull();
  });

  test('that is deleted leads back to the map', async () => {
    await storeRecord('spots', [createSpot()]);
    const { app } = await renderApp('/site/reef-a');
    await act(() => spotsRecord.save(() => []));
    await pressButton('Back to the map');
    expect(app.getPathname()).toBe('/');
  });
});

describe('on Currents', () => {
  test('the arrows step a day, and "Now" returns', async () => {
    await renderApp('/site/the-rip', { tier: 'currents' });
    await pressButton('Next day');
    expect(screen.getByText('Tomorrow, Sun 10 Jan')).toBeOnTheScreen();
    await pressButton('Return to now');
    await pressButton('Previous day');
    expect(screen.getByText('Yesterday, Fri 8 Jan')).toBeOnTheScreen();
  });

  test('the picker selects any date', async () => {
    await renderApp('/site/the-rip', { tier: 'currents' });
    await pressButton(/^Choose a date/);
    fireEvent.changeText(screen.getByTestId('date-picker'), '2029-03-17');
    expect(screen.getByText('Sat 17 Mar 2029')).toBeOnTheScreen();
  });

  test('today advances at midnight', async () => {
    const { services } = await renderApp('/site/the-rip', { tier: 'currents' });
    await setClock(services, Date.parse('2027-01-10T00:01+11:00'));
    expect(screen.getByText('Today, Sun 10 Jan')).toBeOnTheScreen();
  });

  test("the day's high and low waters are listed", async () => {
    await renderApp('/site/stony-point-jetty', { tier: 'currents' });
    expect(screen.getAllByText(/^(High|Low) water -?\d\.\d m$/).length).toBeGreaterThanOrEqual(3);
  });

  test('a link to a slack opens its day with the cursor on it', async () => {
    const { timeMs } = findRipSlack(TEST_NOW_MS + 2.75 * DAY_MS);
    await renderApp(`/site/the-rip?timeMs=${timeMs}`, { tier: 'currents' });
    expect(screen.getByText('Slack on Tue 12 Jan')).toBeOnTheScreen();
    expect(
      screen.getByRole('adjustable', { name: /^Current through the day/ }),
    ).toHaveAccessibilityValue({
      text: new RegExp(`^${formatTime(timeMs)}`),
    });
  });

  test.each(['soon', '', '-1', '1e20'])('a link with timeMs "%s" shows today', async (value) => {
    await renderApp(`/site/the-rip?timeMs=${value}`, { tier: 'currents' });
    expect(screen.getByText('Today, Sat 9 Jan')).toBeOnTheScreen();
  });

  test("a window's row opens that window", async () => {
    const { timeMs } = findRipSlack(Date.parse('2027-01-09T06:00+11:00'));
    const { app } = await renderApp('/site/the-rip', { tier: 'currents' });
    await pressButton(new RegExp(`^${formatTime(timeMs)}`));
    expect(app.getPathnameWithParams()).toBe(`/window?id=the-rip&timeMs=${timeMs}`);
  });

  test('a lapsed subscription returns the open sheet to today', async () => {
    const { services } = await renderApp(`/site/the-rip?timeMs=${TEST_NOW_MS + 30 * DAY_MS}`, {
      tier: 'currents',
    });
    services.billing.getEntitlement.mockRejectedValue(new Error('offline'));
    await setClock(services, TEST_NOW_MS + 8 * DAY_MS);
    expect(screen.getByText('Today, Sun 17 Jan')).toBeOnTheScreen();
    expect(screen.queryByText(/^Slack windows/)).toBeNull();
  });
});
