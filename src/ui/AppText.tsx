import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorRole } from './palette';
import { TEXT_STYLES, type TextVariant, usePalette } from './theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isBold?: boolean;
}

/** Large variants grow less with the system text size, as the platforms' own titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  readout: 1.25,
  figure: 1.4,
  title: 1.6,
};

export function AppText({
  variant = 'body',
  color = 'text',
  isBold = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        isBold && styles.bold,
        { color: palette[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  bold: { fontWeight: '600' },
});
