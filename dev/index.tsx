import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { subscribeKey } from 'valtio/utils';

import { rereadAlertPermission } from '@/alerts/alertStore';
import { verifyEntitlement } from '@/billing/entitlementStore';
import { createApp } from '@/createApp';
import { registerFixHandler } from '@/tracks/recorder';
import { refreshForecast } from '@/weather/forecastStore';

import { applyLaunchSettings } from './applyLaunchSettings';
import { createDevServices } from './createDevServices';
import { devOptions, launchParameters } from './devOptions';
import { DevPanel } from './panel/DevPanel';
import { BrowserAlertBanner } from './standIns/browserAlertScheduler';
import { BrowserDialog } from './standIns/browserSystemUi';

const services = createDevServices();
const App = createApp(services);

registerFixHandler(services);

// Storage operations run in order, so this write precedes the app's first read.
void applyLaunchSettings();
subscribeKey(devOptions, 'tier', () => void verifyEntitlement(services));
subscribeKey(devOptions, 'weather', () => void refreshForecast(services));
subscribeKey(devOptions, 'notifications', () => void rereadAlertPermission(services));

function DevApp(): ReactElement {
  return (
    <>
      <App />
      <BrowserDialog />
      <BrowserAlertBanner />
      {launchParameters.get('panel') !== 'hidden' && <DevPanel />}
    </>
  );
}

registerRootComponent(DevApp);
