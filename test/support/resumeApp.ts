import { act } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { advanceTimers } from './renderApp';

/** Brings the app to the foreground, by calling each AppState listener that is still subscribed. */
export async function resumeApp() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_call, index) => results[index].value.remove.mock.calls.length === 0,
  );
  act(() =>
    activeCalls.forEach(([eventType, listener]) => eventType === 'change' && listener('active')),
  );
  await advanceTimers();
}
