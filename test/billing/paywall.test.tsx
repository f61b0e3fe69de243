import { screen, within } from 'expo-router/testing-library';

import { freeBilling } from '@/adapters/freeBilling';
import { getTier } from '@/billing/entitlementStore';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';

import { createTestServices, TEST_NOW_MS } from '../support/fakes/createTestServices';
import { renderApp, setClock, storeRecord } from '../support/renderApp';
import { pressText } from '../support/userInput';

const rejectOffline = () => Promise.reject(new Error('offline'));
const neverResolve = () => new Promise(() => {});

function renderPaywall(billing = {}, url = '/paywall') {
  const services = createTestServices();
  Object.assign(services.billing, billing);
  return renderApp(url, { services });
}

test('both tiers show the prices of the store', async () => {
  await renderPaywall();
  expect(within(screen.getByTestId('tier-currents')).getByText(/\$11\.00/)).toBeOnTheScreen();
  expect(within(screen.getByTestId('tier-complete')).getByText(/\$22\.00/)).toBeOnTheScreen();
});

test.each([
  ['anyDate', 'currents'],
  ['weather', 'complete'],
  ['constructor', 'currents'],
])('feature=%s selects %s', async (feature, tier) => {
  await renderPaywall({}, `/paywall?feature=${feature}`);
  expect(screen.getByTestId(`tier-${tier}`)).toBeChecked();
});

test('prices show a loading state', async () => {
  await renderPaywall({ getProducts: neverResolve });
  expect(screen.getByLabelText('Loading prices…')).toBeDisabled();
});

test('a pending purchase cannot be repeated', async () => {
  await renderPaywall({ purchaseTier: neverResolve });
  await pressText('Subscribe to Currents');
  expect(screen.getByLabelText('Waiting for the store…')).toBeDisabled();
});

test('a purchase unlocks its tier', async () => {
  await renderPaywall();
  await pressText('Subscribe to Currents');
  expect(screen.getByText('Thank you. Currents is unlocked.')).toBeOnTheScreen();
  expect(getTier()).toBe('currents');
});

test('a cancelled purchase leaves the free tier', async () => {
  await renderPaywall({ purchaseTier: async () => 'cancelled' });
  await pressText('Subscribe to Currents');
  expect(screen.getByText('Purchase cancelled.')).toBeOnTheScreen();
  expect(getTier()).toBe('free');
});

test('a failed purchase is shown', async () => {
  await renderPaywall({ purchaseTier: rejectOffline });
  await pressText('Subscribe to Currents');
  expect(screen.getByText(/store could not be reached/)).toBeOnTheScreen();
});

test('prices that failed to load can be retried', async () => {
  const services = createTestServices();
  services.billing.getProducts.mockRejectedValueOnce(new Error('offline'));
  await renderApp('/paywall', { services });
  await pressText('Try again');
  expect(screen.getByText('Subscribe to Currents')).toBeOnTheScreen();
});

test('a restore unlocks the stored purchase', async () => {
  await renderPaywall({ restorePurchases: async () => ({ tier: 'complete', expiresAtMs: null }) });
  await pressText('Restore purchases');
  expect(screen.getByText('Complete is restored.')).toBeOnTheScreen();
});

test('a restore of a lapsed purchase has nothing to restore', async () => {
  await renderPaywall({ restorePurchases: async () => ({ tier: 'complete', expiresAtMs: 1 }) });
  await pressText('Restore purchases');
  expect(screen.getByText(/No active subscription to restore/)).toBeOnTheScreen();
});

test('a subscriber is not offered the same tier again', async () => {
  await renderApp('/paywall', { tier: 'complete' });
  expect(screen.getByText('You have Complete.')).toBeOnTheScreen();
  expect(screen.queryByText(/^Subscribe to/)).toBeNull();
});

test('the production adapter shows that subscriptions are not available', async () => {
  await renderPaywall(freeBilling);
  expect(screen.getByText(/not available in this version/)).toBeOnTheScreen();
});

test('an expiry drops the tier while the app is open', async () => {
  const { services } = await renderPaywall({
    getEntitlement: async () => ({ tier: 'currents', expiresAtMs: TEST_NOW_MS + HOUR_MS }),
  });
  await setClock(services, TEST_NOW_MS + HOUR_MS);
  expect(screen.getByText(/Your Currents subscription ended/)).toBeOnTheScreen();
});

test.each([
  [6, 'complete'],
  [8, 'free'],
])('offline, a tier verified %i days ago gives %s', async (dayCount, expectedTier) => {
  const lastVerifiedMs = TEST_NOW_MS - dayCount * DAY_MS;
  await storeRecord('entitlement', { tier: 'complete', expiresAtMs: null, lastVerifiedMs });
  await renderPaywall({ getEntitlement: rejectOffline });
  expect(getTier()).toBe(expectedTier);
});

test('a subscription that renews while the app is open keeps its tier', async () => {
  const expiresAtMs = TEST_NOW_MS + 10 * MINUTE_MS;
  const getEntitlement = jest.fn(async () => ({ tier: 'currents', expiresAtMs }));
  const { services } = await renderPaywall({ getEntitlement });
  getEntitlement.mockResolvedValue({ tier: 'currents', expiresAtMs: expiresAtMs + 365 * DAY_MS });
  await setClock(services, expiresAtMs);
  expect(getTier()).toBe('currents');
});

test('a tier lost offline returns with the network while the app is open', async () => {
  const lastVerifiedMs = TEST_NOW_MS - 8 * DAY_MS;
  await storeRecord('entitlement', { tier: 'complete', expiresAtMs: null, lastVerifiedMs });
  const getEntitlement = jest.fn(rejectOffline);
  const { services } = await renderPaywall({ getEntitlement });
  getEntitlement.mockResolvedValue({ tier: 'complete', expiresAtMs: null });
  await setClock(services, TEST_NOW_MS + HOUR_MS);
  expect(getTier()).toBe('complete');
});

test('the tier of a subscriber is selected once it is verified', async () => {
  await renderApp('/paywall', { tier: 'complete' });
  expect(screen.getByTestId('tier-complete')).toBeChecked();
});
