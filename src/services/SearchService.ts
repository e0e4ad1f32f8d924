// The destination search: saved places as she types, and the geocoder when its policy allows.
import { createStore } from 'zustand/vanilla';
import type { Place } from '../domain/records';
import { matchesQuery } from '../domain/searchQuery';
import { countCharacters, removeInvisibleCharacters } from '../domain/text';
import { MIN_QUERY_LENGTH, SEARCH_DEBOUNCE_MS } from '../domain/thresholds';
import { runBestEffort } from '../helpers/runBestEffort';
import type { Ports } from '../ports';
import type { Unsubscribe } from '../ports/Clock';
import { GeocoderBusyError, type Geocoder } from '../ports/Geocoder';
import type { RouteRepository } from '../storage/RouteRepository';
import type { LocationService } from './LocationService';
import type { ProfileService } from './ProfileService';

const MAX_SAVED_MATCH_COUNT = 5;

export interface SavedPlace {
  place: Place;
  source: 'home' | 'recent' | 'favorite';
}

export interface SearchState {
  query: string;
  /** `idle`: the query is too short. `unsent`: the geocoder has not been asked about it yet. */
  status: 'idle' | 'unsent' | 'searching' | 'done' | 'offline' | 'busy';
  savedMatches: SavedPlace[];
  results: Place[];
}

const IDLE_STATE: SearchState = { query: '', status: 'idle', savedMatches: [], results: [] };

/** Returns home and the recent places, with each label once. */
export function listSavedPlaces(homePlace: Place | null, recentPlaces: Place[]): SavedPlace[] {
  const recents = recentPlaces
    .filter(place => place.label !== homePlace?.label)
    .map((place): SavedPlace => ({ place, source: 'recent' }));
  return homePlace ? [{ place: homePlace, source: 'home' }, ...recents] : recents;
}

export class SearchService {
  readonly store = createStore<SearchState>(() => IDLE_STATE);
  private cachedGeocoder: { serverUrl: string; geocoder: Geocoder } | null = null;
  private favoritePlaces: Place[] = [];
  private cancelDebounce: Unsubscribe | null = null;
  private abortController: AbortController | null = null;

  constructor(
    private readonly ports: Ports,
    private readonly profile: ProfileService,
    private readonly location: LocationService,
    private readonly routes: RouteRepository,
  ) {}

  open(): void {
    runBestEffort(async () => {
      this.favoritePlaces = (await this.routes.readDestinations()).reverse();
    });
  }

  close(): void {
    this.cancelPendingSearch();
    this.favoritePlaces = [];
    this.store.setState(IDLE_STATE);
  }

  setQuery(query: string): void {
    this.cancelPendingSearch();
    if (countCharacters(removeInvisibleCharacters(query)) < MIN_QUERY_LENGTH) {
      return this.store.setState({ ...IDLE_STATE, query });
    }

    this.store.setState({ query, status: 'unsent' });
    this.cancelDebounce = this.ports.clock.scheduleTimeout(() => {
      if (this.getGeocoder().supportsTypeahead) void this.submit();
      else this.store.setState({ savedMatches: this.findSavedMatches(query), results: [] });
    }, SEARCH_DEBOUNCE_MS);
  }

  async submit(): Promise<void> {
    const { query, status } = this.store.getState();
    if (status === 'idle' || status === 'searching') return;
    this.cancelPendingSearch();
    this.abortController = new AbortController();
    const { signal } = this.abortController;

    this.store.setState({ status: 'searching', savedMatches: this.findSavedMatches(query) });
    const outcome = await this.queryGeocoder(query, signal);
    if (!signal.aborted) this.store.setState(outcome);
  }

  /** Drops the geocoder, and with it the queries in its cache. */
  clearCache(): void {
    this.cachedGeocoder = null;
  }

  private async queryGeocoder(
    query: string,
    signal: AbortSignal,
  ): Promise<Pick<SearchState, 'status' | 'results'>> {
    try {
      const isOnline = await this.ports.networkMonitor.isOnline().catch(() => true);
      if (!isOnline || signal.aborted) return { status: 'offline', results: [] };
      const { language } = this.profile.getSettings();
      const origin = this.location.store.getState().lastFix;
      const results = await this.getGeocoder().search(query, { language, origin, signal });
      return { status: 'done', results };
    } catch (error) {
      return { status: error instanceof GeocoderBusyError ? 'busy' : 'offline', results: [] };
    }
  }

  private findSavedMatches(query: string): SavedPlace[] {
    const { homePlace, recentPlaces } = this.profile.getSettings();
    const favorites = this.favoritePlaces.map((place): SavedPlace => ({
      place,
      source: 'favorite',
    }));
    const matches = new Map<string, SavedPlace>();
    for (const savedPlace of [...listSavedPlaces(homePlace, recentPlaces), ...favorites]) {
      const { label } = savedPlace.place;
      if (!matches.has(label) && matchesQuery(label, query)) matches.set(label, savedPlace);
    }
    return [...matches.values()].slice(0, MAX_SAVED_MATCH_COUNT);
  }

  private getGeocoder(): Geocoder {
    const serverUrl = this.profile.getSettings().geocoderUrl ?? this.ports.defaultGeocoderUrl;
    if (this.cachedGeocoder?.serverUrl !== serverUrl) {
      this.cachedGeocoder = { serverUrl, geocoder: this.ports.createGeocoder(serverUrl) };
    }
    return this.cachedGeocoder.geocoder;
  }

  private cancelPendingSearch(): void {
    this.cancelDebounce?.();
    this.abortController?.abort();
  }
}
