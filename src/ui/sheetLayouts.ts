import type { SheetLayout } from '@/services/sheetHost';

const FULL_SHEET: SheetLayout = { detents: [1], initialDetentIndex: 0, isMapInteractive: false };
const LIST_SHEET: SheetLayout = {
  detents: [0.5, 1],
  initialDetentIndex: 1,
  isMapInteractive: false,
};
const MAP_SHEET: SheetLayout = { detents: [0.5, 1], initialDetentIndex: 0, isMapInteractive: true };

const SHEET_LAYOUTS: Record<string, SheetLayout> = {
  slack: LIST_SHEET,
  spots: LIST_SHEET,
  tracks: LIST_SHEET,
  menu: { ...LIST_SHEET, detents: [0.7, 1], initialDetentIndex: 0 },
  layers: { ...MAP_SHEET, detents: [0.6, 1] },
  'site/[id]': MAP_SHEET,
  'spot-edit': { ...MAP_SHEET, detents: [0.6, 1] },
  'track/[id]': MAP_SHEET,
};

/**
 * Every route but the map is a sheet. Returns null for the map, whose `stackIndex` is 0. A sheet
 * over another sheet is full height, or the one below would stay visible and take input.
 */
export function getSheetLayout(routeName: string, stackIndex: number): SheetLayout | null {
  if (routeName === 'index') return null;
  return stackIndex > 1 ? FULL_SHEET : (SHEET_LAYOUTS[routeName] ?? FULL_SHEET);
}
