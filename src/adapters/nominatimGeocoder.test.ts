// React Native's own AbortController, which lacks `reason` and `throwIfAborted`.
import { AbortController as PhoneAbortController } from 'abort-controller/dist/abort-controller';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { URL } from 'node:url';
import { FakeClock } from '../../test/fakes/FakeClock';
import { GeocoderBusyError } from '../ports/Geocoder';
import {
  createNominatimGeocoder,
  MAX_CACHED_QUERY_COUNT,
  PUBLIC_NOMINATIM_URL,
} from './nominatimGeocoder';

const ENTRY = {
  lat: '40.4327',
  lon: '-3.7010',
  display_name: 'Plaza de Olavide, Chamberí, Madrid',
};
const PLACE = { label: 'Plaza de Olavide, Chamberí, Madrid', lat: 40.4327, lng: -3.701 };
const HTML_BODY = '<html><body>Access denied</body></html>';

let server;
let serverUrl;
let requests;
let sendResponse;
let clock;
let geocoder;

const sendJson = (response, body) => response.end(JSON.stringify(body));
const getSentQueries = () => requests.map(request => request.parameters.q);

function searchPlaces(query, options = {}) {
  const { signal } = new PhoneAbortController();
  return geocoder.search(query, { language: 'es', origin: null, signal, ...options });
}

/** Searches once the rate limit allows it. */
async function searchAfterInterval(query, options) {
  await clock.advanceSeconds(1);
  return searchPlaces(query, options);
}

/** Starts a search and waits until the server has its request, which stays unanswered. */
async function startPendingSearch(query, options) {
  sendResponse = () => {};
  const requestEvent = once(server, 'request');
  const result = searchPlaces(query, options);
  result.catch(() => {});
  const [, response] = await requestEvent;
  return { result, response };
}

beforeEach(async () => {
  requests = [];
  sendResponse = response => sendJson(response, [ENTRY]);
  server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, serverUrl);
    requests.push({
      pathname,
      parameters: Object.fromEntries(searchParams),
      headers: request.headers,
      receivedAtMs: clock.getMonotonicTimeMs(),
    });
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  serverUrl = `http://127.0.0.1:${server.address().port}`;
  clock = new FakeClock();
  geocoder = createNominatimGeocoder(serverUrl, clock);
});

afterEach(async () => {
  jest.restoreAllMocks();
  server.closeAllConnections();
  await once(server.close(), 'close');
});

describe('supportsTypeahead', () => {
  it.each([
    PUBLIC_NOMINATIM_URL,
    ' HTTPS://Nominatim.OpenStreetMap.ORG/ ',
    'https://nominatim.openstreetmap.org.:443/search?q=x',
    'http://user@nominatim.openstreetmap.org',
    'nominatim.openstreetmap.org',
    'https://nominatim.osm.org',
  ])('is false for the public server at %j', url => {
    expect(createNominatimGeocoder(url, clock).supportsTypeahead).toBe(false);
  });

  it.each([
    'https://nominatim.example.org',
    'https://nominatim.openstreetmap.org.example.org',
    'https://example.org/nominatim.openstreetmap.org',
  ])('is true for another server at %j', url => {
    expect(createNominatimGeocoder(url, clock).supportsTypeahead).toBe(true);
  });
});

describe('request', () => {
  it('has the normalized address, the language and no filter', async () => {
    await searchPlaces('C/ Embajadores 35, 3º B', { language: 'en' });

    expect(requests[0].parameters).toEqual({
      q: 'Calle Embajadores 35',
      format: 'json',
      addressdetails: '1',
      limit: '10',
      'accept-language': 'en',
    });
  });

  it('goes to /search under the base path', async () => {
    geocoder = createNominatimGeocoder(`${serverUrl}/geo/`, clock);

    await searchPlaces('Olavide');

    expect(requests[0].pathname).toBe('/geo/search');
  });

  it('names the app in the User-Agent', async () => {
    await searchPlaces('Olavide');

    expect(requests[0].headers['user-agent']).toMatch(/^Tuvera\//);
  });

  describe.each([
    ['Node', URLSearchParams],
    ['React Native', require('react-native/Libraries/Blob/URLSearchParams').URLSearchParams],
  ])('with the URLSearchParams of %s', (_, implementation) => {
    it.each(['H&M &limit=1', 'Bar #1', 'Begoña, Chamberí', 'Café 🌙 👩‍👩‍👧', '100% A+B?'])(
      'delivers %j as text',
      async query => {
        jest
          .spyOn(globalThis, 'URLSearchParams')
          .mockImplementation(parameters => new implementation(parameters));

        await searchPlaces(query);

        expect(getSentQueries()).toEqual([query]);
      },
    );
  });

  it.each([
    [{ lat: 40.41683, lng: -3.70379 }, '-3.9,40.2,-3.5,40.6'],
    [{ lat: 39.98, lng: 0.18 }, '0,39.8,0.4,40.2'],
    [{ lat: -89.97, lng: 179.96 }, '179.8,-90,180,-89.8'],
  ])('has an unbounded viewbox on a 0.1° grid around %j', async (origin, expected) => {
    await searchPlaces('Olavide', { origin });

    expect(requests[0].parameters.viewbox).toBe(expected);
    expect(requests[0].parameters.bounded).toBeUndefined();
  });

  it('is not sent for a blank query', async () => {
    expect(await searchPlaces(' \u200e')).toEqual([]);
    expect(requests).toEqual([]);
  });
});

describe('response', () => {
  it('has its string coordinates converted to numbers', async () => {
    expect(await searchPlaces('Olavide')).toEqual([PLACE]);
  });

  it('has its malformed and duplicate entries skipped', async () => {
    sendResponse = response =>
      sendJson(response, [null, 'x', { ...ENTRY, lat: 'N' }, ENTRY, ENTRY]);

    expect(await searchPlaces('Olavide')).toEqual([PLACE]);
  });

  it.each([403, 429])('with status %d and HTML rejects with GeocoderBusyError', async status => {
    sendResponse = response => response.writeHead(status).end(HTML_BODY);

    await expect(searchPlaces('Olavide')).rejects.toBeInstanceOf(GeocoderBusyError);
  });

  it.each([200, 400, 503])('with status %d and HTML rejects with another error', async status => {
    sendResponse = response => response.writeHead(status).end(HTML_BODY);

    await expect(searchPlaces('Olavide')).rejects.not.toBeInstanceOf(GeocoderBusyError);
  });

  it('that never starts because the connection drops rejects', async () => {
    sendResponse = response => response.destroy();

    await expect(searchPlaces('Olavide')).rejects.toBeDefined();
  });

  it('reaches its own search when responses arrive out of order', async () => {
    const first = await startPendingSearch('Sol');
    await clock.advanceSeconds(1);
    const second = await startPendingSearch('Olavide');

    sendJson(second.response, [ENTRY]);
    expect(await second.result).toEqual([PLACE]);
    sendJson(first.response, []);
    expect(await first.result).toEqual([]);
  });
});

describe('timeout', () => {
  it('allows a response just before 8 s', async () => {
    const { result, response } = await startPendingSearch('Olavide');

    await clock.advanceSeconds(7.9);
    sendJson(response, [ENTRY]);

    expect(await result).toEqual([PLACE]);
  });

  it('rejects at 8 s when the server sends nothing', async () => {
    const { result } = await startPendingSearch('Olavide');

    await clock.advanceSeconds(8);

    await expect(result).rejects.toThrow('timed out after 8000 ms');
  });

  it('rejects at 8 s when the body never ends', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    const { result, response } = await startPendingSearch('Olavide');
    response.write('[');
    await fetchSpy.mock.results[0].value;

    await clock.advanceSeconds(8);

    await expect(result).rejects.toThrow('timed out after 8000 ms');
  });

  it('leaves no timer after a response', async () => {
    await searchPlaces('Olavide');

    expect(clock.timerCount).toBe(0);
  });
});

describe('cancellation', () => {
  it('rejects a search in flight', async () => {
    const controller = new PhoneAbortController();
    const { result } = await startPendingSearch('Olavide', { signal: controller.signal });

    controller.abort();

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('closes the connection of a search in flight', async () => {
    const controller = new PhoneAbortController();
    const { response } = await startPendingSearch('Olavide', { signal: controller.signal });

    controller.abort();

    await expect(once(response, 'close')).resolves.toBeDefined();
  });

  it('rejects a cached query whose signal has aborted', async () => {
    const controller = new PhoneAbortController();
    await searchPlaces('Olavide');

    controller.abort();

    await expect(searchPlaces('Olavide', { signal: controller.signal })).rejects.toMatchObject({
      name: 'AbortError',
    });
  });
});

describe('rate limit', () => {
  it('sends simultaneous searches one second apart', async () => {
    const results = ['Sol', 'Olavide', 'Atocha'].map(query => searchPlaces(query));

    for (const result of results) {
      await result;
      await clock.advanceSeconds(1);
    }

    expect(requests.map(request => request.receivedAtMs)).toEqual([0, 1000, 2000]);
  });

  it('never sends a query that is aborted while it waits', async () => {
    const controller = new PhoneAbortController();
    await searchPlaces('Ola');
    searchPlaces('Olav', { signal: controller.signal }).catch(() => {});
    await clock.advanceSeconds(0.9);

    controller.abort();
    const result = searchPlaces('Olavide');
    await clock.advanceSeconds(0.1);
    await result;

    expect(getSentQueries()).toEqual(['Ola', 'Olavide']);
  });
});

describe('cache', () => {
  it('answers another spelling of a query without a request or a wait', async () => {
    await searchPlaces('Pza. de Olavide');

    expect(await searchPlaces(' plaza  de OLAVIDE')).toEqual([PLACE]);
    expect(requests).toHaveLength(1);
  });

  it('answers a waiting query that an earlier search has completed', async () => {
    const [first, second] = [searchPlaces('Olavide'), searchPlaces('Olavide')];

    await first;
    await clock.advanceSeconds(1);
    await second;

    expect(requests).toHaveLength(1);
  });

  it('answers a query from a nearby origin', async () => {
    await searchPlaces('Olavide', { origin: { lat: 40.41, lng: -3.71 } });
    await searchAfterInterval('Olavide', { origin: { lat: 40.42, lng: -3.69 } });

    expect(requests).toHaveLength(1);
  });

  it.each([{ language: 'en' }, { origin: { lat: 41.4, lng: 2.2 } }])(
    'does not answer the query with %j',
    async options => {
      await searchPlaces('Olavide');
      await searchAfterInterval('Olavide', options);

      expect(requests).toHaveLength(2);
    },
  );

  it('stores an empty result', async () => {
    sendResponse = response => sendJson(response, []);

    await searchPlaces('Olavide');
    await searchAfterInterval('Olavide');

    expect(requests).toHaveLength(1);
  });

  it('does not store a failure', async () => {
    sendResponse = response => response.writeHead(429).end();
    await searchPlaces('Olavide').catch(() => {});
    sendResponse = response => sendJson(response, [ENTRY]);

    expect(await searchAfterInterval('Olavide')).toEqual([PLACE]);
  });

  it('evicts the least recently used query when it is full', async () => {
    for (let index = 0; index < MAX_CACHED_QUERY_COUNT; index++) {
      await searchAfterInterval(`Mayor ${index}`);
    }

    for (const query of ['Mayor 0', 'Olavide', 'Mayor 0', 'Mayor 1']) {
      await searchAfterInterval(query);
    }

    expect(getSentQueries().slice(MAX_CACHED_QUERY_COUNT)).toEqual(['Olavide', 'Mayor 1']);
  });
});
