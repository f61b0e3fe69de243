import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getCurrent } from '@/prediction/current';
import { getPredictionPoint } from '@/prediction/predictionPoint';
import { findSiteById } from '@/prediction/sites';
import { findSlacks } from '@/prediction/slacks';
import { DAY_MS } from '@/time/durations';
import * as haptics from '@/ui/haptics';
import { convertKnotsToMps, convertMpsToKnots } from '@/units/speed';

import { advanceTimers, renderApp } from '../support/renderApp';
import { mockTidalModel } from '../support/screenFixtures';
import { loadBundledTidalModel } from '../support/tidalModels';
import { pressButton } from '../support/userInput';

const CHART_WIDTH = 360;
const TODAY_START_MS = Date.parse('2027-01-09T00:00+11:00');
const HIDDEN = { includeHiddenElements: true };
const point = getPredictionPoint(loadBundledTidalModel(), findSiteById('popes-eye'));

function getChart() {
  return screen.getByRole('adjustable', { name: /^Current through the day/ });
}

async function renderChart(settings = {}) {
  await renderApp('/site/popes-eye', { tier: 'currents', settings });
  fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  await advanceTimers();
}

function dragThrough(positionsX) {
  const events = positionsX.map((x) => ({ x, translationX: x - positionsX[0] }));
  const endEvent = { ...events.at(-1), state: State.END };
  act(() =>
    fireGestureHandler(getByGestureTestId('curve-scrub'), [events[0], ...events, endEvent]),
  );
}

afterEach(() => jest.restoreAllMocks());

test("acceptance check 3: tomorrow's windows at Pope's Eye are shaded to 0.3 kn", async () => {
  await renderChart({ limitKn: 0.3 });
  await pressButton('Next day');

  const edgesX = screen
    .getAllByTestId('window-shade', HIDDEN)
    .flatMap(({ props }) => [props.x, props.x + props.width])
    .filter((x) => x > 0 && x < CHART_WIDTH - 1e-6);
  expect(edgesX.length).toBeGreaterThanOrEqual(6);
  for (const x of edgesX) {
    const { speedMps } = getCurrent(point, TODAY_START_MS + (1 + x / CHART_WIDTH) * DAY_MS);
    expect(convertMpsToKnots(speedMps)).toBeCloseTo(0.3, 2);
  }
});

test('night is shaded before sunrise and after sunset', async () => {
  await renderChart();
  const [morning, evening] = screen.getAllByTestId('night-shade', HIDDEN);
  expect((morning.props.width / CHART_WIDTH) * 24).toBeCloseTo(6.1, 1);
  expect((evening.props.x / CHART_WIDTH) * 24).toBeCloseTo(20.8, 1);
});

test('a drying bank is shaded while it is dry', async () => {
  mockTidalModel({ depthM: -0.9 });
  await renderChart();
  expect(screen.getAllByTestId('dry-shade', HIDDEN).length).toBeGreaterThanOrEqual(2);
});

test('peaks are labelled in the chosen unit', async () => {
  mockTidalModel({ east: { M2: [1.5, 0] } });
  await renderChart({ speedUnit: 'm/s' });
  expect(screen.getAllByText(/^1\.[45]$/, HIDDEN).length).toBeGreaterThanOrEqual(3);
});

test('a day without a slack says so', async () => {
  mockTidalModel({ east: { mean: 1, M2: [0.3, 0] } });
  await renderChart();
  expect(screen.getByText('No slack on this day')).toBeOnTheScreen();
});

test('a drag moves the readout to the time under the finger', async () => {
  mockTidalModel({ east: { mean: 1 } });
  await renderChart();
  dragThrough([100, 140, 180]);
  expect(screen.getByText('12:00 pm · 1.9 kn')).toBeOnTheScreen();
});

test('a drag across the day ticks once at each slack', async () => {
  await renderChart();
  const playTickHaptic = jest.spyOn(haptics, 'playTickHaptic');
  dragThrough(Array.from({ length: CHART_WIDTH + 1 }, (_, x) => x));
  const slacks = findSlacks(point, TODAY_START_MS, TODAY_START_MS + DAY_MS, convertKnotsToMps(0.5));
  expect(playTickHaptic).toHaveBeenCalledTimes(slacks.length);
});

test('a screen reader steps the cursor by half an hour', async () => {
  mockTidalModel({ east: { mean: 1 } });
  await renderChart();
  fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(getChart()).toHaveAccessibilityValue({ text: '4:05 pm, Flooding 1.9 knots' });
});
