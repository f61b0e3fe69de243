import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function addAppStateListener(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Calls `listener` each time the app returns to the foreground. Returns a stop function. */
export function addResumeListener(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') listener();
  });
  return () => subscription.remove();
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(addAppStateListener, () => AppState.currentState !== 'background');
}
