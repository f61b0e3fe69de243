import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { draftPinStore } from '@/spots/draftPinStore';

import { advanceTimers, renderApp } from '../support/renderApp';
import { pressButton, typeText } from '../support/userInput';

/** Dispatches the action of Android's back button. */
async function goBack() {
  act(() => router.back());
  await advanceTimers();
}

/** Sends the event of the native sheet, as a swipe down does. */
async function swipeSheetDown() {
  const eventName = Platform.OS === 'ios' ? 'nativeDismissCancelled' : 'dismissed';
  fireEvent(screen.getByLabelText('Name'), eventName, { nativeEvent: { dismissCount: 1 } });
  await advanceTimers();
  await advanceTimers();
}

const DISMISSALS = [
  ['the close button', () => pressButton('Close')],
  ['the back action', goBack],
  ['a swipe down', swipeSheetDown],
] as const;

async function renderTypedDraft({ isDiscarded }) {
  const { app, services } = await renderApp('/spot-edit?lat=-38.29&lon=144.72');
  services.systemUi.requestConfirmation.mockResolvedValue(isDiscarded);
  await typeText('Name', '100%25 reef');
  return { app, services };
}

test.each(DISMISSALS)(
  'typed text survives %s when the user keeps editing',
  async (_label, dismiss) => {
    const { services } = await renderTypedDraft({ isDiscarded: false });
    await dismiss();
    expect(services.systemUi.requestConfirmation).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('100%25 reef');
    expect(draftPinStore.position).toEqual({ lat: -38.29, lon: 144.72 });
  },
);

test.each(DISMISSALS)(
  'typed text is discarded by %s after the question',
  async (_label, dismiss) => {
    const { app, services } = await renderTypedDraft({ isDiscarded: true });
    await dismiss();
    expect(services.systemUi.requestConfirmation).toHaveBeenCalledTimes(1);
    expect(app.getPathname()).toBe('/');
  },
);
