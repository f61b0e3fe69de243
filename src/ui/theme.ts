import { createContext, use } from 'react';
import type { TextStyle } from 'react-native';

import { type ColorScheme, type Palette, PALETTES } from './palette';

export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
/** Sheets and floating cards stop widening here, so that they stay readable on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
export const RADII = { control: 12, button: 14, card: 18, floating: 24, pill: 999 } as const;
export const PRESSED_OPACITY = 0.55;
export const DISABLED_OPACITY = 0.45;

export const TEXT_STYLES = {
  readout: { fontSize: 52, fontWeight: '700', letterSpacing: -1.5 },
  figure: { fontSize: 28, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 22, fontWeight: '700', letterSpacing: -0.3 },
  headline: { fontSize: 18, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 17, fontWeight: '400' },
  secondary: { fontSize: 15, fontWeight: '400' },
  caption: { fontSize: 13, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useAppColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useAppColorScheme()];
}
