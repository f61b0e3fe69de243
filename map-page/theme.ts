import { applyOpacity, PALETTES, type ColorScheme } from '@/ui/palette';

const LABEL_COLORS = {
  light: { landText: '#5C5540', waterText: '#235A80', waterHalo: '#E3F1F9' },
  dark: { landText: '#B4BCC6', waterText: '#CFE5F6', waterHalo: '#0F2538' },
};

/** Sets the colour variables that `page.css` reads. */
export function applyTheme(element: HTMLElement, colorScheme: ColorScheme): void {
  const palette = PALETTES[colorScheme];
  const { landText, waterText, waterHalo } = LABEL_COLORS[colorScheme];
  const variables = {
    '--text': palette.text,
    '--accent': palette.accent,
    '--on-accent': palette.onAccent,
    '--pill': applyOpacity(colorScheme === 'dark' ? palette.sheet : palette.card, 0.9),
    '--pill-edge': applyOpacity(palette.text, colorScheme === 'dark' ? 0.3 : 0.12),
    '--readout': applyOpacity(palette.floating, 0.72),
    '--land-text': landText,
    '--land-halo': palette.land,
    '--water-text': waterText,
    '--water-halo': waterHalo,
  };
  for (const [name, value] of Object.entries(variables)) element.style.setProperty(name, value);
}
