import type { Bounds } from '@/prediction/geometry';
import type { WeatherGrid } from '@/prediction/weather/weatherGrid';

export interface WeatherSource {
  /** Resolves to a 0.25° grid that covers `bounds`. Rejects with a `ForecastError`. */
  fetchGrid(bounds: Bounds): Promise<WeatherGrid>;
}

export type ForecastFailure = 'unconfigured' | 'unreachable' | 'refused' | 'invalid';

export class ForecastError extends Error {
  readonly failure: ForecastFailure;

  constructor(failure: ForecastFailure, message: string) {
    super(message);
    this.name = 'ForecastError';
    this.failure = failure;
  }
}
