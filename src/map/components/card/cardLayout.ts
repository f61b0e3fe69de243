/** The card floats over the map and cannot scroll, so its text grows less than a sheet's. */
export const CARD_FONT_SCALE_LIMIT = 1.3;

export const CURVE_HEIGHT = 44;
