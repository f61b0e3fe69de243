import type { BayId, Position } from '@/prediction/geometry';

import type { StationId } from '../references/tideStations';

/** Cell size at a longitude or latitude. It varies linearly between consecutive stops. */
export type SpacingStop = readonly [coordinateDeg: number, cellSizeM: number];

/** The open boundary's tide at one longitude: a station's tide, scaled and delayed. */
export interface ForcingAnchor {
  lon: number;
  stationId: StationId;
  amplitudeFactor: number;
  delayMin: number;
}

/** A station at which the solver's M2 is scored, with the largest acceptable errors. */
export interface StationTarget {
  stationId: StationId;
  amplitudeTolerance: number;
  timeToleranceMin: number;
}

export interface BayConfiguration {
  id: BayId;
  name: string;
  /** Ascending. The first and last stops are the edges of the domain. */
  lonSpacing: readonly SpacingStop[];
  latSpacing: readonly SpacingStop[];
  /**
   * A position in the bay. Only water connected to it is modelled, and the open boundary is
   * wherever that water meets the edge of the domain.
   */
  seed: Position;
  /**
   * Circles that span each entrance from shore to shore. The app gets no currents for the open sea
   * beyond them, because the model lacks Bass Strait's own streams.
   */
  approaches: readonly (Position & { radiusM: number })[];
  /** Depths are capped at this value, which sets the gravity-wave substep. */
  maxDepthM: number;
  /** A divisor of 600 in which the fastest stream crosses less than half a cell. */
  stepS: number;
  getManningCoefficient: (lon: number, lat: number) => number;
  /** Ascending in longitude; interpolated linearly between anchors and constant beyond them. */
  forcingAnchors: readonly ForcingAnchor[];
  stationTargets: readonly StationTarget[];
  /** The gauge whose spectrum separates constituents that the run is too short to resolve. */
  inferenceStationId: StationId;
}
