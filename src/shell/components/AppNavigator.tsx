import {
  DarkTheme,
  DefaultTheme,
  type NativeStackNavigationOptions,
  Stack,
  ThemeProvider,
} from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useServices } from '@/services/services';
import type { SheetLayout } from '@/services/sheetHost';
import { getSheetLayout } from '@/ui/sheetLayouts';
import { RADII, useAppColorScheme, usePalette } from '@/ui/theme';

import { startAppTasks } from '../startAppTasks';

interface ScreenContext {
  route: { key: string; name: string };
  navigation: { getState(): { routes: { key: string }[] } };
}

function getScreenLayout({ route, navigation }: ScreenContext): SheetLayout | null {
  const stackIndex = navigation.getState().routes.findIndex(({ key }) => key === route.key);
  return getSheetLayout(route.name, stackIndex);
}

export function AppNavigator(): ReactElement {
  const services = useServices();
  const palette = usePalette();
  const colorScheme = useAppColorScheme();
  const { presentation, Frame } = services.sheetHost;

  useEffect(() => startAppTasks(services), [services]);

  function getScreenOptions(context: ScreenContext): NativeStackNavigationOptions {
    const layout = getScreenLayout(context);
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
        screenOptions={getScreenOptions}
        screenLayout={({ children, ...context }) => {
          const layout = getScreenLayout(context);
          return layout ? <Frame layout={layout}>{children}</Frame> : children;
        }}
      />
    </ThemeProvider>
  );
}
