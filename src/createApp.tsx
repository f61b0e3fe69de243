import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { type Services, ServicesContext } from '@/services/services';

const routes = require.context('./app');

export function createApp(services: Services): ComponentType {
  return function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  };
}
