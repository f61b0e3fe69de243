import * as z from 'zod';

import type { WeatherGrid } from '@/prediction/weather/weatherGrid';

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
const positionSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export const cameraSchema = positionSchema.extend({ zoom: z.number().min(0).max(24) });
const pixelLengthSchema = z.number().min(0);

export const currentModeSchema = z.enum(['arrows', 'color', 'flow']);
export const weatherLayerSchema = z.enum(['none', 'wind', 'waves', 'storm']);

const layersSchema = z.object({
  currentMode: currentModeSchema,
  isSeabedVisible: z.boolean(),
  areDryingBanksVisible: z.boolean(),
  weatherLayer: weatherLayerSchema,
  colorScheme: z.enum(['light', 'dark']),
  isMotionReduced: z.boolean(),
  speedUnit: z.enum(['kn', 'm/s']),
  /** The system's text size factor. */
  fontScale: z.number().positive(),
});

const spotSchema = positionSchema.extend({
  id: z.string(),
  kind: z.enum(['site', 'spot']),
  name: z.string(),
  isFollowed: z.boolean(),
});

const rectangleSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: pixelLengthSchema,
  height: pixelLengthSchema,
});

const viewportSchema = z.object({
  /** Heights covered by the status bar and by the card or sheet. */
  padding: z.object({ top: pixelLengthSchema, bottom: pixelLengthSchema }),
  /** Frames of the floating controls, which labels avoid. */
  controlFrames: z.array(rectangleSchema),
});

const userPositionSchema = positionSchema.extend({ accuracyM: z.number().min(0).nullable() });

const weatherValueSchema = z.number().nullable();
const weatherCellSchema = positionSchema.extend({
  u10Mps: weatherValueSchema,
  v10Mps: weatherValueSchema,
  gustMps: weatherValueSchema,
  capeJPerKg: weatherValueSchema,
  swellHeightM: weatherValueSchema,
  swellPeriodS: weatherValueSchema,
  swellFromDeg: weatherValueSchema,
});
const weatherGridSchema: z.ZodType<WeatherGrid> = z.object({
  runTimeMs: z.number(),
  fetchedAtMs: z.number(),
  hours: z.array(z.object({ validTimeMs: z.number(), cells: z.array(weatherCellSchema) })),
});

const appMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setLayers'), layers: layersSchema }),
  z.object({ type: z.literal('setSpots'), spots: z.array(spotSchema) }),
  z.object({ type: z.literal('setSelectedSpot'), id: z.string().nullable() }),
  z.object({ type: z.literal('setCurrentField'), timeMs: z.number() }),
  z.object({ type: z.literal('setWeather'), grid: weatherGridSchema.nullable() }),
  z.object({ type: z.literal('setDraftPin'), position: positionSchema.nullable() }),
  z.object({ type: z.literal('setTappedPoint'), position: positionSchema.nullable() }),
  z.object({ type: z.literal('setUserPosition'), position: userPositionSchema.nullable() }),
  z.object({ type: z.literal('setTrack'), segments: z.array(z.array(positionSchema)) }),
  z.object({
    type: z.literal('appendTrackPoint'),
    position: positionSchema,
    isSegmentStart: z.boolean(),
  }),
  z.object({ type: z.literal('setViewport'), viewport: viewportSchema }),
  z.object({ type: z.literal('setCamera'), camera: cameraSchema.nullable() }),
  z.object({
    type: z.literal('centerOn'),
    position: positionSchema,
    minZoom: cameraSchema.shape.zoom.optional(),
  }),
  z.object({ type: z.literal('revealPosition'), position: positionSchema }),
  z.object({
    type: z.literal('fitBounds'),
    bounds: z.object({
      south: latitudeSchema,
      west: longitudeSchema,
      north: latitudeSchema,
      east: longitudeSchema,
    }),
  }),
  z.object({ type: z.literal('setActive'), isActive: z.boolean() }),
]);

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('drawn') }),
  z.object({
    type: z.literal('tap'),
    position: positionSchema,
    targetId: z.string().nullable(),
    isOnLand: z.boolean(),
  }),
  z.object({ type: z.literal('longPress'), position: positionSchema }),
  z.object({ type: z.literal('dragSpot'), position: positionSchema, isFinal: z.boolean() }),
  z.object({ type: z.literal('cameraChanged'), camera: cameraSchema }),
  z.object({ type: z.literal('pageError'), message: z.string(), isFatal: z.boolean() }),
]);

export type AppMessage = z.infer<typeof appMessageSchema>;
export type PageMessage = z.infer<typeof pageMessageSchema>;
export type CurrentMode = z.infer<typeof currentModeSchema>;
export type WeatherLayer = z.infer<typeof weatherLayerSchema>;
export type MapLayers = z.infer<typeof layersSchema>;
export type MapSpot = z.infer<typeof spotSchema>;
export type MapCamera = z.infer<typeof cameraSchema>;
export type MapUserPosition = z.infer<typeof userPositionSchema>;
export type MapViewport = z.infer<typeof viewportSchema>;
export type ScreenRectangle = z.infer<typeof rectangleSchema>;

/** Parses a message from the app. Throws if `text` is not JSON or does not match the schema. */
export function parseAppMessage(text: string): AppMessage {
  return appMessageSchema.parse(JSON.parse(text));
}

/** Parses a message from the page. Throws if `text` is not JSON or does not match the schema. */
export function parsePageMessage(text: string): PageMessage {
  return pageMessageSchema.parse(JSON.parse(text));
}
