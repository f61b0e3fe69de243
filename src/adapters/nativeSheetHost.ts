import type { SheetHost } from '@/services/sheetHost';

/** The platform draws the sheet, so the frame adds nothing. */
export const nativeSheetHost: SheetHost = {
  presentation: 'formSheet',
  Frame: ({ children }) => children,
};
