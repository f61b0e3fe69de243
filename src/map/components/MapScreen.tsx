import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/ui/theme';

export function MapScreen(): ReactElement {
  return <View style={{ flex: 1, backgroundColor: usePalette().shallowWater }} />;
}
