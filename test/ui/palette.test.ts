import { getTintColor, PALETTES } from '@/ui/palette';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_ROLES = [
  'text',
  'secondaryText',
  'accent',
  'flood',
  'ebbText',
  'slack',
  'warning',
  'danger',
];

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, palette) => {
  test.each(TEXT_ROLES)('%s has a contrast of 4.5 on every surface', (role) => {
    const contrasts = ['sheet', 'card', 'floating'].map((surface) =>
      getContrast(palette[role], palette[surface]),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(TEXT_ROLES)('%s has a contrast of 4.5 on its tint', (role) => {
    expect(getContrast(palette[role], getTintColor(palette, role))).toBeGreaterThanOrEqual(4.5);
  });

  test('danger has a contrast of 4.5 on fill', () => {
    expect(getContrast(palette.danger, palette.fill)).toBeGreaterThanOrEqual(4.5);
  });

  test('onAccent has a contrast of 4.5 on accent', () => {
    expect(getContrast(palette.onAccent, palette.accent)).toBeGreaterThanOrEqual(4.5);
  });
});
