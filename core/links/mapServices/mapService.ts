import type { Coordinates } from '@/core/geo/coordinates';

export interface MapPlace {
  coordinates: Coordinates | null;
  /** The place name as the URL has it. `parseMapUrl` drops one that is empty or a position. */
  label?: string;
}

export interface MapService {
  /** Matches the result of `getWebAddress` for the service's map pages. */
  addressPattern?: RegExp;
  /** The URL schemes of the service's apps, without the colon. */
  schemes?: string[];
  parseUrl: (url: URL) => MapPlace;
}
