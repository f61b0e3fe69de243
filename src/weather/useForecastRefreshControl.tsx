import { type ReactElement, useState } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsAllowed } from '@/billing/entitlementStore';
import { useServices } from '@/services/services';
import { usePalette } from '@/ui/theme';

import { refreshForecast } from './forecastStore';

/**
 * Pull-to-refresh for a sheet that shows weather. Undefined when the tier shows none, and on
 * Android, where the control wraps the scroll view and the sheet then takes every downward drag.
 */
export function useForecastRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const services = useServices();
  const palette = usePalette();
  const isAllowed = useIsAllowed('weather');
  // The spinner shifts the content, so it follows the gesture only, not automatic refreshes.
  const [isPulled, setIsPulled] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsPulled(true);
    await refreshForecast(services);
    setIsPulled(false);
  }

  if (!isAllowed || Platform.OS === 'android') return undefined;
  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={handleRefresh}
      tintColor={palette.secondaryText}
      colors={[palette.accent]}
      progressBackgroundColor={palette.card}
    />
  );
}
