import { useWindowDimensions } from 'react-native';

import { CARD_FONT_SCALE_LIMIT } from './components/card/cardLayout';

const MIN_TALL_SCREEN_HEIGHT = 700;

/** True where the controls, at the user's text size, would leave little of the map visible. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.min(fontScale, CARD_FONT_SCALE_LIMIT) < MIN_TALL_SCREEN_HEIGHT;
}
