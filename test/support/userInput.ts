import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTimers } from './renderApp';

/** Lets the work that an input spreads over several turns of the event loop finish. */
const SETTLE_DURATION_MS = 100;

export async function pressElement(element: Parameters<typeof fireEvent.press>[0]) {
  fireEvent.press(element);
  await advanceTimers(SETTLE_DURATION_MS);
}

export function pressControl(role: string, name: string | RegExp) {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function pressText(text: string | RegExp) {
  return pressElement(screen.getByText(text));
}

export async function setSwitch(name: string, isOn: boolean) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn);
  await advanceTimers(SETTLE_DURATION_MS);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers(SETTLE_DURATION_MS);
}
