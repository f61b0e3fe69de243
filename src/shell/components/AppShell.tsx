import { SplashScreen } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { startClock } from '@/services/clockStore';
import { useServices } from '@/services/services';
import { DisclaimerGate } from '@/settings/components/DisclaimerGate';

import { loadAppState } from '../loadAppState';
import { AppearanceProvider } from './AppearanceProvider';
import { AppNavigator } from './AppNavigator';

type LoadState = { status: 'loading' | 'ready' } | { status: 'failed'; error: unknown };

void SplashScreen.preventAutoHideAsync();

export function AppShell(): ReactElement | null {
  const services = useServices();
  const [loadState, setLoadState] = useState<LoadState>({ status: 'loading' });

  useEffect(() => startClock(services.clock), [services]);

  useEffect(() => {
    loadAppState(services)
      .then(
        () => setLoadState({ status: 'ready' }),
        (error: unknown) => setLoadState({ status: 'failed', error }),
      )
      .finally(SplashScreen.hideAsync);
  }, [services]);

  if (loadState.status === 'failed') throw loadState.error;
  if (loadState.status === 'loading') return null;
  return (
    <GestureHandlerRootView>
      <AppearanceProvider>
        <DisclaimerGate>
          <AppNavigator />
        </DisclaimerGate>
      </AppearanceProvider>
    </GestureHandlerRootView>
  );
}
