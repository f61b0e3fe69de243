import {
  DarkTheme,
  DefaultTheme,
  type NativeStackNavigationOptions,
  Stack,
  ThemeProvider,
} from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useServices } from '@/services/services';
import { getSheetLayout } from '@/ui/sheetLayouts';
import { RADII, useAppColorScheme, usePalette } from '@/ui/theme';

import { startAppTasks } from '../startAppTasks';

export function AppNavigator(): ReactElement {
  const services = useServices();
  const palette = usePalette();
  const colorScheme = useAppColorScheme();
  const { presentation, Frame } = services.sheetHost;

  useEffect(() => startAppTasks(services), [services]);

  function getScreenOptions(routeName: string): NativeStackNavigationOptions {
    const layout = getSheetLayout(routeName);
    if (!layout) return { headerShown: false };
    return {
      headerShown: false,
      presentation,
      sheetAllowedDetents: layout.detents,
      sheetInitialDetentIndex: layout.initialDetentIndex,
      sheetLargestUndimmedDetentIndex: layout.isMapInteractive ? 0 : 'none',
      sheetGrabberVisible: true,
      sheetCornerRadius: RADII.floating,
      contentStyle: { backgroundColor: palette.sheet },
    };
  }

  return (
    <ThemeProvider value={colorScheme === 'dark' ? DarkTheme : DefaultTheme}>
      <Stack
        screenOptions={({ route }) => getScreenOptions(route.name)}
        screenLayout={({ route, children }) => {
          const layout = getSheetLayout(route.name);
          return layout ? <Frame layout={layout}>{children}</Frame> : children;
        }}
      />
    </ThemeProvider>
  );
}
