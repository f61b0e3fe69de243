import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import type { SheetLayout } from '@/services/sheetHost';
import { GUTTER, MIN_TOUCH_SIZE } from '@/ui/theme';

import type { MapViewport } from './protocol/messages';
import { useIsShortScreen } from './useIsShortScreen';

export const BUTTON_GAP = 12;

interface MeasuredViewport {
  viewport: MapViewport;
  handleTopLayout(event: LayoutChangeEvent): void;
  handleCardLayout(event: LayoutChangeEvent): void;
}

/** Describes the parts of the map that the controls, the card or a sheet cover. */
export function useMapViewport(sheetLayout: SheetLayout | null): MeasuredViewport {
  const { width, height } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const [topHeight, setTopHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);
  const sheetFraction = sheetLayout?.isMapInteractive ? sheetLayout.detents[0] : null;

  const viewport = useMemo((): MapViewport => {
    if (sheetFraction !== null) {
      return { padding: { top: topHeight, bottom: sheetFraction * height }, controlFrames: [] };
    }
    const pitch = MIN_TOUCH_SIZE + BUTTON_GAP;
    const size = { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE };
    const menu = { ...size, x: width - GUTTER - MIN_TOUCH_SIZE, y: height - cardHeight - pitch };
    const locate = isShortScreen ? { ...menu, x: menu.x - pitch } : { ...menu, y: menu.y - pitch };
    const layers = { ...menu, x: GUTTER };
    return {
      padding: { top: topHeight, bottom: cardHeight },
      controlFrames: [menu, locate, layers],
    };
  }, [width, height, topHeight, cardHeight, sheetFraction, isShortScreen]);

  return {
    viewport,
    handleTopLayout: (event) => setTopHeight(event.nativeEvent.layout.height),
    handleCardLayout: (event) => setCardHeight(event.nativeEvent.layout.height),
  };
}
