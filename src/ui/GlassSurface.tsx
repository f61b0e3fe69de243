import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { applyOpacity } from './palette';
import { RADII, useAppColorScheme, usePalette } from './theme';

/** A surface that floats over the map: Liquid Glass where the system has it, otherwise opaque. */
export function GlassSurface({ style, ...viewProps }: ViewProps): ReactElement {
  const palette = usePalette();
  const colorScheme = useAppColorScheme();
  if (isLiquidGlassAvailable()) {
    return (
      <GlassView
        {...viewProps}
        colorScheme={colorScheme}
        tintColor={applyOpacity(palette.floating, 0.6)}
        style={[styles.surface, style]}
      />
    );
  }
  return (
    <View
      {...viewProps}
      style={[
        styles.surface,
        styles.shadow,
        { backgroundColor: palette.floating, outlineColor: palette.floatingEdge },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: RADII.floating },
  shadow: { boxShadow: '0 3px 14px rgba(4, 20, 36, 0.2)', outlineWidth: 1, outlineStyle: 'solid' },
});
