import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { useServices } from '@/services/services';
import { useResolvedColorScheme } from '@/settings/useResolvedColorScheme';
import { ColorSchemeContext } from '@/ui/theme';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { systemUi } = useServices();
  const colorScheme = useResolvedColorScheme();

  useEffect(() => systemUi.setColorScheme(colorScheme), [systemUi, colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
