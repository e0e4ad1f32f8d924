import { CHECK_INS, INCIDENTS, MEDIA, ROUTES, WALKS } from '../../src/storage/collections';
import { TEST_CONTACT } from '../builders';
import { createFakePorts } from '../fakes/createFakePorts';
import { FakeClock } from '../fakes/FakeClock';
import STORED_DATA from '../fixtures/storedDataV1.json';
import { launchPhone, startWalk, TestPhone } from '../TestPhone';

/** A few minutes after the fixture's last write, so that its walk resumes. */
const LAUNCH_WALL_TIME_MS = Date.UTC(2027, 0, 8, 22, 45);
const STORED_KEYS = Object.keys(STORED_DATA);

const findKey = prefix => STORED_KEYS.find(key => key.startsWith(prefix));
const getLaunchStatus = phone => phone.services.launch.store.getState().status;
const getReadProblem = phone => phone.services.records.store.getState().readProblem;

async function launchWithData(changedEntries = {}, failure = null) {
  const ports = createFakePorts({ clock: new FakeClock(LAUNCH_WALL_TIME_MS) });
  for (const [key, text] of Object.entries({ ...STORED_DATA, ...changedEntries })) {
    ports.keyValueStore.entries.set(key, text);
  }
  ports.keyValueStore.failure = failure;
  const phone = new TestPhone(ports);
  await phone.services.launch.launch();
  return phone;
}

/** Reads every record through the services, and returns how many of each type loaded. */
async function countLoadedRecords(phone) {
  const { profile, monitor, routes, records } = phone.services;
  const readAll = async ({ prefix, schema }) =>
    records.readMany(await records.listKeys(prefix), schema);
  const summaries = await readAll(ROUTES);
  const routeReads = await Promise.allSettled(summaries.map(summary => routes.readRoute(summary)));
  const counts = {
    settings: Number(profile.getSettings().onboarded),
    contact: Number(profile.getContact() !== null),
    currentWalk: Number(monitor.getWalk() !== null),
    route: summaries.length,
    routePoints: routeReads.filter(({ status }) => status === 'fulfilled').length,
    walk: (await readAll(WALKS)).length,
    checkIn: (await readAll(CHECK_INS)).length,
    incident: (await readAll(INCIDENTS)).length,
    media: (await readAll(MEDIA)).length,
  };
  await phone.wait(0);
  return counts;
}

const STORED_COUNTS = {
  settings: 1,
  contact: 1,
  currentWalk: 1,
  route: 1,
  routePoints: 1,
  walk: 2,
  checkIn: 2,
  incident: 2,
  media: 2,
};

describe('the data of format version 1', () => {
  it('loads every record', async () => {
    const phone = await launchWithData();

    expect(await countLoadedRecords(phone)).toEqual(STORED_COUNTS);
    expect(getReadProblem(phone)).toBeNull();
  });

  it('loads her settings and contact', async () => {
    const { services } = await launchWithData();

    expect(services.profile.store.getState()).toMatchObject({
      contact: TEST_CONTACT,
      settings: { language: 'es', homePlace: { label: 'Calle Mayor 1, Madrid' } },
    });
  });

  it('resumes the walk at its prompt, with its path', async () => {
    const phone = await launchWithData();

    expect(phone.getPhase()).toBe('checking');
    expect(phone.getWalk().track.path.distanceM).toBeGreaterThan(80);
  });
});

describe.each([
  ['corrupt', 'corrupt', () => '{"version":1,"data":{"id":7}}'],
  ['truncated', 'corrupt', text => text.slice(0, -10)],
  ['empty', 'corrupt', () => ''],
  ['newer', 'newer_version', text => text.replace('"version":1', '"version":2')],
])('a %s record', (_kind, expectedProblem, corruptText) => {
  it.each([
    ['settings', { settings: 0 }],
    ['contact', { contact: 0 }],
    ['currentWalk', { currentWalk: 0 }],
    ['track/', {}],
    ['route/', { route: 0, routePoints: 0 }],
    ['routePoints/', { routePoints: 0 }],
    ['walk/', { walk: 1 }],
    ['checkIn/', { checkIn: 1 }],
    ['incident/', { incident: 1 }],
    ['media/', { media: 1 }],
  ])('at %s is reported and set aside, and the rest load', async (prefix, changedCounts) => {
    const key = findKey(prefix);
    const text = corruptText(STORED_DATA[key]);

    const phone = await launchWithData({ [key]: text });

    expect(await countLoadedRecords(phone)).toEqual({ ...STORED_COUNTS, ...changedCounts });
    expect([getLaunchStatus(phone), getReadProblem(phone)]).toEqual(['ready', expectedProblem]);
    const { entries } = phone.ports.keyValueStore;
    expect(JSON.parse(entries.get(`unreadable/${key}`)).data).toEqual({ text });
    expect(STORED_KEYS.filter(other => other !== key && !entries.has(other))).toEqual([]);
  });
});

it('deletes a corrupt chunk of the track with the rest of it', async () => {
  const phone = await launchWithData({ [findKey('track/')]: '{"lat":40.4' });

  phone.services.monitor.dispatch({ type: 'finish_requested' });
  phone.services.monitor.closeSummary('discarded');
  await phone.wait(0);

  expect([...phone.ports.keyValueStore.entries.keys()].join()).not.toContain('track/');
});

describe('a failed read', () => {
  const getEntries = phone => Object.fromEntries(phone.ports.keyValueStore.entries);

  it('fails the launch, and is not taken for a fresh install', async () => {
    const phone = await launchWithData({}, 'reads');

    expect([getLaunchStatus(phone), getEntries(phone)]).toEqual(['failed', STORED_DATA]);
  });

  it('is never overwritten by a setting, a contact or a new walk', async () => {
    const phone = await launchWithData({}, 'reads');
    const { profile, starter } = phone.services;

    profile.updateSettings({ onboarded: true });
    await expect(profile.saveContact(TEST_CONTACT)).rejects.toThrow();
    expect(await starter.startFreeWalk()).toBe('blocked');
    await phone.standStill(10);

    expect(getEntries(phone)).toEqual(STORED_DATA);
  });

  it('loads every record on a retry', async () => {
    const phone = await launchWithData({}, 'reads');

    phone.ports.keyValueStore.failure = null;
    await phone.services.launch.launch();

    expect(await countLoadedRecords(phone)).toEqual(STORED_COUNTS);
  });
});

describe('"Delete all my data"', () => {
  async function launchWithEveryRecordType() {
    const phone = await launchWithData({ [findKey('incident/')]: 'corrupt' });
    const { monitor, media } = phone.services;
    await countLoadedRecords(phone);
    monitor.dispatch({ type: 'finish_requested' });
    monitor.closeSummary('finished');
    const { record } = await media.capturePhoto(phone.ports.camera);
    await media.shareItem(record);
    return phone;
  }

  it('leaves no record or file', async () => {
    const phone = await launchWithEveryRecordType();

    await phone.services.privacy.deleteAllData();
    await phone.standStill(60);

    const { keyValueStore, fileStore } = phone.ports;
    const stores = [keyValueStore.entries, fileStore.fileNames, fileStore.shareCopyNames];
    expect(stores.map(store => store.size)).toEqual([0, 0, 0]);
  });

  it('returns the app to a fresh install', async () => {
    const { services } = await launchWithEveryRecordType();

    await services.privacy.deleteAllData();

    expect(services.profile.store.getState()).toMatchObject({
      contact: null,
      settings: { onboarded: false, homePlace: null, recentPlaces: [], language: 'en' },
    });
  });

  it('also drops the changes that a failed write left pending', async () => {
    const phone = await launchPhone();
    phone.ports.keyValueStore.failure = 'writes';
    await phone.holdEmergencyButton();
    phone.ports.keyValueStore.failure = null;

    await phone.services.privacy.deleteAllData();
    phone.ports.deviceStatus.setForeground(false);
    await phone.wait(0);

    expect(phone.ports.keyValueStore.entries.size).toBe(0);
  });

  it('rejects, and keeps the records, when the files cannot be deleted', async () => {
    const phone = await launchWithEveryRecordType();
    phone.ports.fileStore.deleteAllFiles = () => Promise.reject(new Error('Set to fail.'));

    await expect(phone.services.privacy.deleteAllData()).rejects.toThrow();

    expect(await phone.readStored(MEDIA)).toHaveLength(3);
  });

  it('is refused during a walk', async () => {
    const { services } = await startWalk();

    await expect(services.privacy.deleteAllData()).rejects.toThrow();

    expect(services.profile.getContact()).not.toBeNull();
  });
});
