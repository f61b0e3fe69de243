import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';

import { CONTOUR_COLORS, DRYING_BANK_CLASS, SEABED_CLASSES } from '@/map/protocol/legends';
import type { MapLayers } from '@/map/protocol/messages';
import { PALETTES, type ColorScheme } from '@/ui/palette';

import type { TileLayerName } from './tileSet';

/** Colour fields go beneath this layer. The land is above it too, so the shoreline clips them. */
export const FIRST_CONTOUR_LAYER_ID = 'surveyedContours';

export const TILE_SOURCE_ID = 'chart';
export const STIPPLE_IMAGE_ID = 'stipple';

/** Water colours at 5, 10 and 20 m, between the palette's shallow and deep water. */
const MIDDLE_WATER_COLORS: Record<ColorScheme, [string, string, string]> = {
  light: ['#BEE0F2', '#D1E9F6', '#E6F3FA'],
  dark: ['#183953', '#143048', '#0E2337'],
};

const DRYING_LINE_COLORS: Record<ColorScheme, string> = { light: '#7F9A62', dark: '#6F9274' };

function interpolateByZoom(...stops: number[]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops];
}

function selectTileLayer(name: TileLayerName): { source: string; 'source-layer': string } {
  return { source: TILE_SOURCE_ID, 'source-layer': name };
}

function getVisibility(isVisible: boolean): { visibility: 'visible' | 'none' } {
  return { visibility: isVisible ? 'visible' : 'none' };
}

function createDepthLayers(colorScheme: ColorScheme): LayerSpecification[] {
  const { shallowWater, deepWater } = PALETTES[colorScheme];
  const [color5M, color10M, color20M] = MIDDLE_WATER_COLORS[colorScheme];
  const stops = [0, shallowWater, 5, color5M, 10, color10M, 20, color20M, 50, deepWater];
  return [
    { id: 'shallows', type: 'background', paint: { 'background-color': shallowWater } },
    {
      id: 'depthBands',
      type: 'fill',
      ...selectTileLayer('depthBands'),
      layout: { 'fill-sort-key': ['get', 'minDepthM'] },
      paint: {
        'fill-color': ['interpolate', ['linear'], ['get', 'minDepthM'], ...stops],
        'fill-antialias': false,
      },
    },
  ];
}

function createBottomLayers(layers: MapLayers): LayerSpecification[] {
  const { colorScheme } = layers;
  const seabedColors = Object.fromEntries(
    Object.entries(SEABED_CLASSES).map(([kind, { colors }]) => [kind, colors[colorScheme]]),
  );
  const createSeabedLayer = (id: string, filter: ExpressionSpecification): LayerSpecification => ({
    id,
    type: 'fill',
    ...selectTileLayer('seabed'),
    filter,
    layout: getVisibility(layers.isSeabedVisible),
    paint: { 'fill-color': ['to-color', ['get', ['get', 'kind'], ['literal', seabedColors]]] },
  });
  // With both layers on, a bank shows where the seabed class says little, and its edge everywhere.
  return [
    createSeabedLayer('mixedSeabed', ['==', ['get', 'kind'], 'mixed']),
    {
      id: 'dryingBanks',
      type: 'fill',
      ...selectTileLayer('dryingBanks'),
      layout: getVisibility(layers.areDryingBanksVisible),
      paint: { 'fill-color': DRYING_BANK_CLASS.colors[colorScheme], 'fill-antialias': false },
    },
    createSeabedLayer('classifiedSeabed', ['!=', ['get', 'kind'], 'mixed']),
    {
      id: 'dryingLines',
      type: 'line',
      ...selectTileLayer('dryingBanks'),
      layout: getVisibility(layers.areDryingBanksVisible),
      paint: {
        'line-color': DRYING_LINE_COLORS[colorScheme],
        'line-width': interpolateByZoom(8, 0.3, 11, 0.6, 14, 1.1),
      },
    },
    {
      id: 'estimatedAreas',
      type: 'fill',
      ...selectTileLayer('estimatedAreas'),
      paint: { 'fill-pattern': STIPPLE_IMAGE_ID, 'fill-antialias': false, 'fill-opacity': 0.4 },
    },
  ];
}

function createContourLayer(layers: MapLayers, isEstimated: boolean): LayerSpecification {
  // Over a colour field a contour is neutral, and faint until the map is close enough to use it.
  const isOverColor = layers.currentMode !== 'arrows' || layers.weatherLayer !== 'none';
  const { colorScheme } = layers;
  return {
    id: isEstimated ? 'estimatedContours' : FIRST_CONTOUR_LAYER_ID,
    type: 'line',
    ...selectTileLayer('contours'),
    filter: ['==', ['get', 'isEstimated'], isEstimated],
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': isOverColor ? PALETTES[colorScheme].text : CONTOUR_COLORS[colorScheme],
      'line-width': interpolateByZoom(8, 0.5, 11, 0.7, 14, 1.1),
      'line-opacity': isOverColor
        ? interpolateByZoom(8, 0.06, 11, 0.11, 12.5, 0.3)
        : interpolateByZoom(8, 0.3, 11, 0.5, 14, 0.7),
      ...(isEstimated && { 'line-dasharray': [5, 4] }),
    },
  };
}

function createLandLayers(colorScheme: ColorScheme): LayerSpecification[] {
  const { land, shoreline, secondaryText } = PALETTES[colorScheme];
  return [
    {
      id: 'land',
      type: 'fill',
      ...selectTileLayer('land'),
      paint: { 'fill-color': land, 'fill-antialias': false },
    },
    {
      id: 'shoreline',
      type: 'line',
      ...selectTileLayer('land'),
      layout: { 'line-join': 'round' },
      paint: { 'line-color': shoreline, 'line-width': interpolateByZoom(8, 0.7, 12, 1, 15, 1.5) },
    },
    {
      id: 'structures',
      type: 'line',
      ...selectTileLayer('structures'),
      minzoom: 11.5,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': secondaryText,
        'line-width': interpolateByZoom(11.5, 0.5, 13, 1.3, 15, 3),
      },
    },
  ];
}

/** Returns the base map's layers from bottom to top. */
export function createBaseLayers(layers: MapLayers): LayerSpecification[] {
  return [
    ...createDepthLayers(layers.colorScheme),
    ...createBottomLayers(layers),
    createContourLayer(layers, false),
    createContourLayer(layers, true),
    ...createLandLayers(layers.colorScheme),
  ];
}
