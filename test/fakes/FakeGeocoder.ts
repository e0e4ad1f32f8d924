// Searches a fixed list of places, and can be set to be empty, slow, failing or busy.
import type { Place } from '../../src/domain/records';
import { matchesQuery } from '../../src/domain/searchQuery';
import type { Clock } from '../../src/ports/Clock';
import { GeocoderBusyError, type Geocoder } from '../../src/ports/Geocoder';

const SLOW_REPLY_DELAY_MS = 4000;

export const GEOCODER_MODES = ['normal', 'empty', 'slow', 'failing', 'busy'] as const;

export class FakeGeocoder implements Geocoder {
  places: Place[] = [];
  mode: (typeof GEOCODER_MODES)[number] = 'normal';
  supportsTypeahead = true;
  readonly queries: string[] = [];

  constructor(private readonly clock: Clock) {}

  async search(query: string): Promise<Place[]> {
    this.queries.push(query);
    if (this.mode === 'failing') throw new Error('The geocoder is set to fail.');
    if (this.mode === 'busy') throw new GeocoderBusyError('The geocoder is set to be busy.');
    if (this.mode === 'empty') return [];
    if (this.mode === 'slow') {
      await new Promise<void>(resolve => this.clock.scheduleTimeout(resolve, SLOW_REPLY_DELAY_MS));
    }
    return this.places.filter(place => matchesQuery(place.label, query));
  }
}
