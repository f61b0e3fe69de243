import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { FeatureCollection } from 'geojson';

import {
  getTileKey,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  TILE_LAYER_NAMES,
  type TileLayerName,
  type TileSet,
} from '../../map-page/base/tileSet';

/** `tolerance` and `buffer` are in tile units, of which a point on the screen is 4 to 8. */
const TILE_OPTIONS = { maxZoom: MAX_TILE_ZOOM, extent: 4096, tolerance: 1.5, buffer: 64 };

/** Cuts the collections into vector tiles, leaving out tiles without features. */
export function cutTiles(collections: Record<TileLayerName, FeatureCollection>): TileSet {
  const indexes = TILE_LAYER_NAMES.map((name) => new GeoJSONVT(collections[name], TILE_OPTIONS));
  const keys: number[] = [];
  const offsets = [0];
  const tiles: Uint8Array[] = [];

  function addTileTree(zoom: number, x: number, y: number): void {
    const layers = TILE_LAYER_NAMES.flatMap((name, layerIndex) => {
      const layer = indexes[layerIndex].getTile(zoom, x, y);
      return layer?.features.length ? [[name, layer] as const] : [];
    });
    if (layers.length === 0) return;
    if (zoom >= MIN_TILE_ZOOM) {
      const options = { version: 2, extent: TILE_OPTIONS.extent };
      const tile = fromGeojsonVt(Object.fromEntries(layers), options);
      keys.push(getTileKey(zoom, x, y));
      offsets.push(offsets[tiles.length] + tile.length);
      tiles.push(tile);
    }
    if (zoom === MAX_TILE_ZOOM) return;
    for (let child = 0; child < 4; child++) {
      addTileTree(zoom + 1, 2 * x + (child % 2), 2 * y + Math.floor(child / 2));
    }
  }

  addTileTree(0, 0, 0);
  return {
    keys: Int32Array.from(keys),
    offsets: Int32Array.from(offsets),
    bytes: new Uint8Array(Buffer.concat(tiles)),
  };
}
