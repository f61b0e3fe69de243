import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import type { SheetLayout } from '@/services/sheetHost';
import { GUTTER, MIN_TOUCH_SIZE } from '@/ui/theme';

import type { MapViewport, ScreenRectangle } from './protocol/messages';

export const BUTTON_GAP = 12;

interface MeasuredViewport {
  viewport: MapViewport;
  handleTopLayout(event: LayoutChangeEvent): void;
  handleCardLayout(event: LayoutChangeEvent): void;
}

/** Describes the parts of the map that the controls, the card or a sheet cover. */
export function useMapViewport(sheetLayout: SheetLayout | null): MeasuredViewport {
  const { width, height } = useWindowDimensions();
  const [topHeight, setTopHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);
  const sheetFraction = sheetLayout?.isMapInteractive ? sheetLayout.detents[0] : null;

  const viewport = useMemo((): MapViewport => {
    if (sheetFraction !== null) {
      return { padding: { top: topHeight, bottom: sheetFraction * height }, controlFrames: [] };
    }
    const getColumnFrame = (x: number, buttonCount: number): ScreenRectangle => {
      const columnHeight = buttonCount * (MIN_TOUCH_SIZE + BUTTON_GAP);
      return {
        x,
        y: height - cardHeight - columnHeight,
        width: MIN_TOUCH_SIZE,
        height: columnHeight,
      };
    };
    return {
      padding: { top: topHeight, bottom: cardHeight },
      controlFrames: [
        getColumnFrame(GUTTER, 1),
        getColumnFrame(width - GUTTER - MIN_TOUCH_SIZE, 2),
      ],
    };
  }, [width, height, topHeight, cardHeight, sheetFraction]);

  return {
    viewport,
    handleTopLayout: (event) => setTopHeight(event.nativeEvent.layout.height),
    handleCardLayout: (event) => setCardHeight(event.nativeEvent.layout.height),
  };
}
