import { proxy } from 'valtio';

/** The first choice of each option is its default. */
export const DEV_OPTION_CHOICES = {
  tier: ['free', 'currents', 'complete', 'lapsed'],
  billing: ['ok', 'cancel', 'offline', 'unavailable'],
  weather: ['ok', 'slow', 'fail', 'empty', 'stale'],
  notifications: ['granted', 'denied'],
  location: ['granted', 'denied', 'foreground'],
} as const;

export type DevOptionName = keyof typeof DEV_OPTION_CHOICES;
export type DevOptions = { [Name in DevOptionName]: (typeof DEV_OPTION_CHOICES)[Name][number] };

/** The preview's query string at launch. Empty on a phone. */
export const launchParameters = new URLSearchParams(globalThis.location?.search);

function readOption(name: string, choices: readonly string[]): string {
  const value = launchParameters.get(name) ?? choices[0];
  if (!choices.includes(value)) {
    throw new Error(`URL parameter ${name}=${value} is not one of ${choices.join(', ')}`);
  }
  return value;
}

export const devOptions = proxy(
  Object.fromEntries(
    Object.entries(DEV_OPTION_CHOICES).map(([name, choices]) => [name, readOption(name, choices)]),
  ) as DevOptions,
);
