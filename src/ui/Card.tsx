import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { GUTTER, RADII, usePalette } from './theme';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export function Card({ isPadded = false, style, ...viewProps }: CardProps): ReactElement {
  const backgroundColor = usePalette().card;
  return (
    <View
      {...viewProps}
      style={[styles.card, isPadded && styles.padded, { backgroundColor }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderCurve: 'continuous', overflow: 'hidden' },
  padded: { padding: GUTTER, gap: 8 },
});
