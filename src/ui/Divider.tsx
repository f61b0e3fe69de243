import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, usePalette } from './theme';

export function Divider({ inset = GUTTER }: { inset?: number }): ReactElement {
  const backgroundColor = usePalette().separator;
  return <View style={{ height: StyleSheet.hairlineWidth, marginLeft: inset, backgroundColor }} />;
}
