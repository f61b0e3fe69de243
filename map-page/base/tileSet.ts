export const TILE_SET_FORMAT = 'tile-set-1';

/** The camera cannot zoom out below this, even on a 320 pt screen. */
export const MIN_TILE_ZOOM = 6;
/** Tiles of this zoom resolve about 2 m, finer than the data, so deeper zooms reuse them. */
export const MAX_TILE_ZOOM = 12;

/** The collections of `assets/data/map-layers.json` that become layers of the vector tiles. */
export const TILE_LAYER_NAMES = [
  'depthBands',
  'seabed',
  'dryingBanks',
  'estimatedAreas',
  'contours',
  'land',
  'structures',
] as const;

export type TileLayerName = (typeof TILE_LAYER_NAMES)[number];

/** Mapbox vector tiles in one buffer. Tile `i` runs from `offsets[i]` to `offsets[i + 1]`. */
export interface TileSet {
  keys: Int32Array;
  offsets: Int32Array;
  bytes: Uint8Array;
}

export function getTileKey(zoom: number, x: number, y: number): number {
  return (((zoom << MAX_TILE_ZOOM) | x) << MAX_TILE_ZOOM) | y;
}

/** Returns a copy of the tile, which MapLibre transfers to its worker. A missing tile is empty. */
export function readTile(tileSet: TileSet, zoom: number, x: number, y: number): ArrayBuffer {
  const { keys, offsets, bytes } = tileSet;
  const index = keys.indexOf(getTileKey(zoom, x, y));
  return index < 0 ? new ArrayBuffer(0) : bytes.slice(offsets[index], offsets[index + 1]).buffer;
}
