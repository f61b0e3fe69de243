export type ColorScheme = 'light' | 'dark';

const LIGHT_PALETTE = {
  sheet: '#F2F3F7',
  card: '#FFFFFF',
  /** Background of a control on a sheet or card. */
  fill: '#E4E6EC',
  /** The selected segment of a control whose background is `fill`. */
  selectedFill: '#FFFFFF',
  floating: '#FFFFFF',
  floatingEdge: '#0B121A0D',
  text: '#111418',
  secondaryText: '#5B6470',
  separator: '#D5D9DF',
  accent: '#0866C6',
  onAccent: '#FFFFFF',
  flood: '#0866C6',
  ebb: '#C8650A',
  /** `ebb` darkened to a contrast of 4.5:1 on `sheet`. */
  ebbText: '#A35000',
  slack: '#0F7838',
  warning: '#8A5A00',
  /** A tint of the light `warning` would be beige. */
  warningFill: '#FDF0CC',
  danger: '#C02237',
  track: '#D62F43',
  night: '#1B2A4A14',
  scrim: '#0B121A66',
  land: '#F3EEDF',
  shoreline: '#B9AE8E',
  shallowWater: '#A9D5EC',
  deepWater: '#F7FBFD',
};

export type ColorRole = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorRole, string>;

const DARK_PALETTE: Palette = {
  sheet: '#0D1116',
  card: '#1B2027',
  fill: '#2A313A',
  selectedFill: '#4A5460',
  floating: '#171C23',
  floatingEdge: '#FFFFFF26',
  text: '#F5F7FA',
  secondaryText: '#A3ADBA',
  separator: '#39414B',
  accent: '#4DA8FF',
  onAccent: '#06121F',
  flood: '#4DA8FF',
  ebb: '#FFAB4A',
  ebbText: '#FFAB4A',
  slack: '#4CD97B',
  warning: '#F2D04B',
  warningFill: '#37372C',
  danger: '#FF7377',
  track: '#FF5A5F',
  night: '#2B3F8040',
  scrim: '#00000099',
  land: '#262A2E',
  shoreline: '#4A525A',
  shallowWater: '#1D4260',
  deepWater: '#091828',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** Appends an alpha channel to a `#RRGGBB` colour. `opacity` is in the range 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return color + formatChannel(opacity * 255);
}

const TINT_OPACITY = 0.12;

/** The background for text in `role`. It is opaque, so the contrast is the same on any surface. */
export function getTintColor(palette: Palette, role: ColorRole): string {
  if (role === 'warning') return palette.warningFill;
  const channels = [1, 3, 5].map((index) => {
    const [tint, base] = [palette[role], palette.card].map((color) =>
      parseInt(color.slice(index, index + 2), 16),
    );
    return formatChannel(base + (tint - base) * TINT_OPACITY);
  });
  return `#${channels.join('')}`;
}
