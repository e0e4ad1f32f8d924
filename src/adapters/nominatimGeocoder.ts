// Geocoder for a Nominatim server, within the public server's usage policy:
// https://operations.osmfoundation.org/policies/nominatim/
import type { GeoPoint, Place } from '../domain/records';
import { normalizeAddress } from '../domain/searchQuery';
import { SEARCH_REQUEST_INTERVAL_MS, SEARCH_TIMEOUT_MS } from '../domain/thresholds';
import type { Clock } from '../ports/Clock';
import { GeocoderBusyError, type Geocoder, type SearchOptions } from '../ports/Geocoder';
import { parseNominatimPlaces } from './nominatimPlaces';
import { createRateLimiter, throwIfAborted } from './nominatimRateLimiter';

export const PUBLIC_NOMINATIM_URL = 'https://nominatim.openstreetmap.org';
export const MAX_CACHED_QUERY_COUNT = 50;

const USER_AGENT = 'Tuvera/1.0 (walking safety app)';
const RESULT_LIMIT = 10;
const BUSY_STATUSES = [403, 429];
const VIEWBOX_STEPS_PER_DEGREE = 10;
const VIEWBOX_RADIUS_STEPS = 2;
const URL_HOST = /^(?:[a-z]+:\/\/)?(?:[^/?#]*@)?([^:/?#]*)/i;
/** The OpenStreetMap Foundation's domains, which all lead to the public server. */
const PUBLIC_HOST = /(?:^|\.)(?:openstreetmap\.(?:org|com|net)|osm\.org)\.?$/i;

/** The rate limit and the cache belong to the returned instance: keep one for each `serverUrl`. */
export function createNominatimGeocoder(serverUrl: string, clock: Clock): Geocoder {
  const baseUrl = serverUrl.trim().replace(/\/+$/, '');
  const rateLimiter = createRateLimiter(clock, SEARCH_REQUEST_INTERVAL_MS);
  const cache = new Map<string, Place[]>();

  /** Evicts the least recently used entry, which is the first in a Map's insertion order. */
  function cachePlaces(key: string, places: Place[]): void {
    cache.delete(key);
    cache.set(key, places);
    const [oldestKey] = cache.keys();
    if (oldestKey && cache.size > MAX_CACHED_QUERY_COUNT) cache.delete(oldestKey);
  }

  return {
    supportsTypeahead: !PUBLIC_HOST.test(URL_HOST.exec(baseUrl)?.[1] ?? ''),

    async search(query, options) {
      const { signal } = options;
      throwIfAborted(signal);
      const address = normalizeAddress(query);
      if (!address) return [];

      const cacheKey = buildQueryString(address.toLowerCase(), options);
      let places = cache.get(cacheKey);
      if (!places) {
        await rateLimiter.acquireSlot(signal);
        const url = `${baseUrl}/search?${buildQueryString(address, options)}`;
        // The same query may have been answered during the wait.
        places = cache.get(cacheKey) ?? parseNominatimPlaces(await fetchJson(url, clock, signal));
      }
      cachePlaces(cacheKey, places);
      throwIfAborted(signal);
      return [...places];
    },
  };
}

function buildQueryString(address: string, { language, origin }: SearchOptions): string {
  return new URLSearchParams({
    q: address,
    format: 'json',
    addressdetails: '1',
    limit: String(RESULT_LIMIT),
    'accept-language': language,
    ...(origin && { viewbox: formatViewbox(origin) }),
  }).toString();
}

/** Returns "west,south,east,north" on a 0.1° grid, so that `origin` stays on the phone. */
function formatViewbox({ lat, lng }: GeoPoint): string {
  return [
    getViewboxEdge(lng, -VIEWBOX_RADIUS_STEPS, 180),
    getViewboxEdge(lat, -VIEWBOX_RADIUS_STEPS, 90),
    getViewboxEdge(lng, VIEWBOX_RADIUS_STEPS, 180),
    getViewboxEdge(lat, VIEWBOX_RADIUS_STEPS, 90),
  ].join(',');
}

function getViewboxEdge(degrees: number, offsetSteps: number, maxDegrees: number): number {
  const steps = Math.round(degrees * VIEWBOX_STEPS_PER_DEGREE) + offsetSteps;
  return Math.max(-maxDegrees, Math.min(maxDegrees, steps / VIEWBOX_STEPS_PER_DEGREE));
}

/** React Native has no `AbortSignal.any` or `.timeout`, so one controller combines the two. */
async function fetchJson(url: string, clock: Clock, signal: AbortSignal): Promise<unknown> {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const cancelTimeout = clock.scheduleTimeout(abortRequest, SEARCH_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(url, {
      headers: { Accept: 'application/json', 'User-Agent': USER_AGENT },
      signal: controller.signal,
    });
    // Error bodies can be HTML, so the status is checked first.
    const statusMessage = `The search server responded with status ${response.status}.`;
    if (BUSY_STATUSES.includes(response.status)) throw new GeocoderBusyError(statusMessage);
    if (!response.ok) throw new Error(statusMessage);
    return await response.json();
  } catch (error) {
    throwIfAborted(signal);
    if (!controller.signal.aborted) throw error;
  } finally {
    cancelTimeout();
    signal.removeEventListener('abort', abortRequest);
  }
  throw new Error(`The search request timed out after ${SEARCH_TIMEOUT_MS} ms.`);
}
