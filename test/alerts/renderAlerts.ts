import { getPredictionPoint } from '@/prediction/predictionPoint';
import { RIP_SITE } from '@/prediction/sites';
import { findSlacks } from '@/prediction/slacks';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';
import { convertKnotsToMps } from '@/units/speed';

import { createTestServices, TEST_NOW_MS } from '../support/fakes/createTestServices';
import { advanceTimers, renderApp, storeRecord } from '../support/renderApp';
import { loadBundledTidalModel } from '../support/tidalModels';
import { createWeatherGrid } from '../support/weatherGrids';

export const RIP_POINT = getPredictionPoint(loadBundledTidalModel(), RIP_SITE);
export const RIP_SLACKS = findSlacks(
  RIP_POINT,
  TEST_NOW_MS + 3 * HOUR_MS,
  TEST_NOW_MS + 6 * DAY_MS,
  convertKnotsToMps(0.5),
);
const EBB_START_MS = RIP_SLACKS.find(({ type }) => type === 'floodToEbb').timeMs;
export const MID_EBB_HOUR_MS = Math.round(EBB_START_MS / HOUR_MS + 3) * HOUR_MS;

/** Light air, but for one hour of wind against the ebb at the Rip. */
export function createSquallGrid(windKn: number) {
  return createWeatherGrid({
    nowMs: TEST_NOW_MS,
    windKn: (timeMs) => (timeMs === MID_EBB_HOUR_MS ? windKn : 3),
    windFromDeg: RIP_POINT.floodDirectionDeg + 180,
  });
}

export async function renderAlerts({
  url = '/alerts',
  targetIds = [RIP_SITE.id],
  grid = null,
  settings = {},
  permission = 'granted',
  tier = 'complete',
  nowMs = TEST_NOW_MS,
} = {}) {
  await storeRecord(
    'follows',
    Object.fromEntries(targetIds.map((id) => [id, { isAlertEnabled: true }])),
  );
  const services = createTestServices({ tier, nowMs });
  services.alertScheduler.permission = permission;
  if (grid) services.weatherSource.fetchGrid.mockResolvedValue(grid);
  const { app } = await renderApp(url, { services, settings });
  await advanceTimers(1000);
  return { app, services, scheduler: services.alertScheduler };
}

export const filterWindAlerts = (alerts) => alerts.filter(({ kind }) => kind === 'windAgainst');
export const getLeadsMin = (alerts) =>
  new Set(alerts.map((alert) => (alert.eventTimeMs - alert.fireAtMs) / MINUTE_MS));
