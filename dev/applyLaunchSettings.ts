import { DISCLAIMER_VERSION, type Settings, settingsRecord } from '@/settings/settingsStore';

import { launchParameters } from './devOptions';

/** Stores the settings that the preview's URL names, before the app reads them. */
export async function applyLaunchSettings(): Promise<void> {
  const changes: Partial<Settings> = {};
  const appearance = launchParameters.get('appearance');
  if (appearance === 'light' || appearance === 'dark') changes.appearance = appearance;
  if (launchParameters.get('disclaimer') === 'accepted') {
    changes.acceptedDisclaimerVersion = DISCLAIMER_VERSION;
  }
  if (Object.keys(changes).length > 0) {
    await settingsRecord.save((settings) => ({ ...settings, ...changes }));
  }
}
