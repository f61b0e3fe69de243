import { useIsAllowed } from '@/billing/entitlementStore';
import { useStoredValue } from '@/storage/useStoredValue';
import { useForecast } from '@/weather/useForecast';

import { layerChoicesRecord, type LayerChoices } from './mapViewStore';

/** The stored choices, without a weather layer that the tier or a missing forecast rules out. */
export function useVisibleLayers(): LayerChoices {
  const choices = useStoredValue(layerChoicesRecord);
  const isWeatherAllowed = useIsAllowed('weather');
  const { grid } = useForecast();
  return isWeatherAllowed && grid ? choices : { ...choices, weatherLayer: 'none' };
}
