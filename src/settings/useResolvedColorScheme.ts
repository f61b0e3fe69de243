import { useNowMs } from '@/services/clockStore';
import { isSunUp } from '@/time/daylight';
import type { ColorScheme } from '@/ui/palette';

import { useSettings } from './settingsStore';

const BAYS_CENTER = { lat: -38.25, lon: 145 };

/** The chosen appearance, with "automatic" resolved by the sun over the bays. */
export function useResolvedColorScheme(): ColorScheme {
  const { appearance } = useSettings();
  const nowMs = useNowMs();
  if (appearance !== 'automatic') return appearance;
  return isSunUp(nowMs, BAYS_CENTER) ? 'light' : 'dark';
}
