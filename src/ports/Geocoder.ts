// Address and place search.
import type { GeoPoint, Language, Place } from '../domain/records';

export interface SearchOptions {
  language: Language;
  /** Results near this point rank first. Only a coarse box around it leaves the phone. */
  origin: GeoPoint | null;
  signal: AbortSignal;
}

export interface Geocoder {
  /** False when the server's policy forbids a query for each pause in typing. */
  readonly supportsTypeahead: boolean;
  /** Rejects with GeocoderBusyError when the server refuses the client; else with any error. */
  search(query: string, options: SearchOptions): Promise<Place[]>;
}

export class GeocoderBusyError extends Error {}
