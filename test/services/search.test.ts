import { createPlace } from '../builders';
import { launchPhone } from '../TestPhone';

const SOL = createPlace('Puerta del Sol, Madrid', 300);
const RETIRO = createPlace('Parque del Retiro, Madrid', 1500);

async function openSearch(geocoderFields = {}) {
  const phone = await launchPhone();
  Object.assign(phone.ports.geocoder, { places: [SOL, RETIRO], ...geocoderFields });
  phone.services.search.open();
  return phone;
}

async function typeQuery(phone, query, keystrokeIntervalS = 0.1) {
  for (let length = 1; length <= query.length; length++) {
    if (length > 1) await phone.wait(keystrokeIntervalS);
    phone.services.search.setQuery(query.slice(0, length));
  }
}

async function searchFor(phone, query) {
  phone.services.search.setQuery(query);
  await phone.wait(0.4);
}

const getState = phone => phone.services.search.store.getState();

describe('on a server that allows typeahead', () => {
  it('sends one query, 400 ms after the last keystroke', async () => {
    const phone = await openSearch();
    await typeQuery(phone, 'retiro');

    await phone.wait(0.399);
    expect(phone.ports.geocoder.queries).toEqual([]);
    await phone.wait(0.002);
    expect(phone.ports.geocoder.queries).toEqual(['retiro']);
    expect(getState(phone)).toMatchObject({ status: 'done', results: [RETIRO] });
  });

  it.each(['re', '  re  ', 're\u200b'])('sends nothing for %j, also on submit', async query => {
    const phone = await openSearch();

    await searchFor(phone, query);
    await phone.services.search.submit();

    expect([getState(phone).status, phone.ports.geocoder.queries]).toEqual(['idle', []]);
  });

  it('sends a submitted query at once, and only once', async () => {
    const phone = await openSearch();
    phone.services.search.setQuery('sol');

    await phone.services.search.submit();
    await phone.wait(1);

    expect(phone.ports.geocoder.queries).toEqual(['sol']);
  });
});

describe('on a server that forbids typeahead', () => {
  it.each([0.1, 1])('sends nothing until submit, at %d s a keystroke', async intervalS => {
    const phone = await openSearch({ supportsTypeahead: false });

    await typeQuery(phone, 'retiro', intervalS);
    await phone.wait(10);
    expect([getState(phone).status, phone.ports.geocoder.queries]).toEqual(['unsent', []]);
    await phone.services.search.submit();
    expect(phone.ports.geocoder.queries).toEqual(['retiro']);
  });

  it('drops the results of the previous query', async () => {
    const phone = await openSearch({ supportsTypeahead: false });
    phone.services.search.setQuery('sol');
    await phone.services.search.submit();

    await searchFor(phone, 'retiro');

    expect(getState(phone).results).toEqual([]);
  });
});

describe('a stale query', () => {
  it('has its late reply ignored', async () => {
    const phone = await openSearch({ mode: 'slow' });
    await searchFor(phone, 'sol');
    phone.ports.geocoder.mode = 'normal';

    await searchFor(phone, 'retiro');
    await phone.wait(10);

    expect(getState(phone)).toMatchObject({ status: 'done', results: [RETIRO] });
  });

  it('is cancelled when the search closes', async () => {
    const phone = await openSearch({ mode: 'slow' });
    const search = jest.spyOn(phone.ports.geocoder, 'search');
    await searchFor(phone, 'sol');

    phone.services.search.close();
    await phone.wait(10);

    expect(search.mock.calls[0][1].signal.aborted).toBe(true);
    expect(getState(phone)).toMatchObject({ status: 'idle', results: [] });
  });

  it('is not sent when it goes stale during the connection check', async () => {
    const phone = await openSearch();
    phone.services.search.setQuery('sol');

    void phone.services.search.submit();
    phone.services.search.setQuery('');
    await phone.wait(1);

    expect(phone.ports.geocoder.queries).toEqual([]);
  });
});

describe('the status', () => {
  it.each([
    ['empty', 'done'],
    ['slow', 'searching'],
    ['failing', 'offline'],
    ['busy', 'busy'],
  ])('with a geocoder that is %s is %s', async (mode, status) => {
    const phone = await openSearch({ mode });

    await searchFor(phone, 'sol');

    expect(getState(phone)).toMatchObject({ status, results: [] });
  });

  it('is offline, with nothing sent, when there is no connection', async () => {
    const phone = await openSearch();
    phone.ports.network.isConnected = false;

    await searchFor(phone, 'sol');

    expect([getState(phone).status, phone.ports.geocoder.queries]).toEqual(['offline', []]);
  });

  it('is done when only the connection check fails', async () => {
    const phone = await openSearch();
    phone.ports.networkMonitor.isOnline = () => Promise.reject(new Error('Set to fail.'));

    await searchFor(phone, 'sol');

    expect(getState(phone)).toMatchObject({ status: 'done', results: [SOL] });
  });

  it('recovers on a second submit', async () => {
    const phone = await openSearch({ mode: 'busy' });
    await searchFor(phone, 'sol');

    phone.ports.geocoder.mode = 'normal';
    await phone.services.search.submit();

    expect(getState(phone).results).toEqual([SOL]);
  });
});

it.each([true, false])(
  'lists home, recent and favourite places once each, offline (typeahead: %s)',
  async supportsTypeahead => {
    const phone = await openSearch({ supportsTypeahead });
    const { starter, monitor, routes, profile, search } = phone.services;
    const homePlace = createPlace('Calle Mayor 1, Madrid', 900);
    await starter.startWalkTo(SOL);
    await phone.walkTo(100);
    monitor.dispatch({ type: 'finish_requested' });
    await routes.saveCurrentWalk('To Sol');
    profile.updateSettings({ homePlace, recentPlaces: [RETIRO, homePlace] });
    phone.ports.network.isConnected = false;

    search.open();
    await searchFor(phone, 'madrid');

    expect(getState(phone).savedMatches).toEqual([
      { source: 'home', place: homePlace },
      { source: 'recent', place: RETIRO },
      { source: 'favorite', place: SOL },
    ]);
  },
);

it('passes her language and position to the geocoder', async () => {
  const phone = await openSearch();
  const search = jest.spyOn(phone.ports.geocoder, 'search');
  phone.services.profile.updateSettings({ language: 'es' });
  await phone.standStill(1);

  await searchFor(phone, 'sol');

  expect(search.mock.calls[0][1]).toMatchObject({ language: 'es', origin: { lat: 40.4168 } });
});

it('keeps one geocoder, and so one rate limit, until the server setting changes', async () => {
  const phone = await openSearch();
  const createGeocoder = jest.spyOn(phone.ports, 'createGeocoder');

  await searchFor(phone, 'sol');
  await searchFor(phone, 'retiro');
  phone.services.profile.updateSettings({ geocoderUrl: 'https://other.example.org' });
  await searchFor(phone, 'sol');

  expect(createGeocoder.mock.calls.flat()).toEqual([
    'https://search.example.org',
    'https://other.example.org',
  ]);
});
