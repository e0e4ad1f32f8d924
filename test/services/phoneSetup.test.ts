import { getGpsStatus } from '../../src/domain/fix';
import { listSetupProblems } from '../../src/domain/phoneSetup';
import { getReadiness, isLocationAvailable } from '../../src/services/PhoneSetupService';
import { createPlace, createPoint } from '../builders';
import { launchPhone, startWalk, startWalkTo } from '../TestPhone';

function listProblems({ services }) {
  const hasContact = services.profile.getContact() !== null;
  return listSetupProblems(getReadiness(services.phoneSetup.store.getState(), hasContact));
}

const blockPermission = name => ports => (ports.permissionClient.statuses[name] = 'blocked');
const setSwitch = (name, value) => ports => (ports.deviceStatus.switches[name] = value);

describe('Start', () => {
  it.each([
    ['location', blockPermission('location')],
    ['preciseLocation', blockPermission('preciseLocation')],
    ['locationServices', setSwitch('isLocationEnabled', false)],
  ])('is blocked, with the reason and no later alarm, by %s', async (itemId, changePhone) => {
    const phone = await launchPhone();
    changePhone(phone.ports);

    const result = await phone.services.starter.startFreeWalk();
    await phone.wait(200);

    expect([result, listProblems(phone), phone.getPhase()]).toEqual(['blocked', [itemId], null]);
  });

  it.each([
    ['backgroundLocation', blockPermission('backgroundLocation')],
    ['notifications', blockPermission('notifications')],
    ['phone', blockPermission('phone')],
    ['fullScreenAlerts', blockPermission('fullScreenAlerts')],
    ['airplaneMode', setSwitch('isAirplaneModeOn', true)],
    ['batterySaver', setSwitch('isBatterySaverOn', true)],
    ['batteryOptimization', setSwitch('isBatteryOptimizationOn', true)],
  ])('only warns about %s', async (itemId, configurePorts) => {
    const phone = await startWalk({ configurePorts });

    expect([phone.getPhase(), listProblems(phone)]).toEqual(['active', [itemId]]);
  });

  it('only warns about a missing contact', async () => {
    const phone = await startWalk({ contact: null });

    expect([phone.getPhase(), listProblems(phone)]).toEqual(['active', ['contact']]);
  });

  it.each([
    ['android', ['location', 'notifications', 'phone']],
    ['ios', ['location', 'notifications']],
  ])('asks on a fresh %s install for %j', async (platform, expectedNames) => {
    const configurePorts = ports => ports.permissionClient.resetToFreshInstall();

    const { ports } = await startWalk({ platform, configurePorts });

    expect(ports.permissionClient.requestedNames).toEqual(expectedNames);
  });

  it('does not wait for the answer to the notification dialog', async () => {
    const phone = await startWalk({
      configurePorts: ({ permissionClient }) => {
        permissionClient.statuses.notifications = 'denied';
        permissionClient.request = () => new Promise(() => undefined);
      },
    });

    expect(phone.getPhase()).toBe('active');
  });

  it('starts one walk on a double tap', async () => {
    const phone = await launchPhone();
    const start = jest.spyOn(phone.ports.backgroundTask, 'start');

    await Promise.all([0, 1].map(() => phone.services.starter.startFreeWalk()));

    expect(start).toHaveBeenCalledTimes(1);
  });

  it('does not claim a start while a summary is open', async () => {
    const { services } = await startWalk();
    services.monitor.dispatch({ type: 'finish_requested' });

    expect(await services.starter.startFreeWalk()).toBe('blocked');
  });

  it('walks to the stored home offline', async () => {
    const homePlace = createPlace('Calle Mayor 1', 500);
    const phone = await launchPhone();
    phone.services.profile.updateSettings({ homePlace });
    phone.ports.network.isConnected = false;
    await phone.restart();

    await phone.services.starter.startWalkTo(phone.services.profile.getSettings().homePlace);

    expect(phone.getWalk().destination).toEqual(homePlace);
  });

  it('adds the destination to the recent places', async () => {
    const destination = createPlace('Calle Mayor 1', 500);

    const { services } = await startWalkTo(destination);

    expect(services.profile.getSettings().recentPlaces).toEqual([destination]);
  });
});

describe('the setup list', () => {
  it('has no problem on a ready iPhone', async () => {
    expect(listProblems(await launchPhone({ platform: 'ios' }))).toEqual([]);
  });

  it('refreshes when she returns from system settings', async () => {
    const phone = await launchPhone({ configurePorts: blockPermission('phone') });
    phone.ports.deviceStatus.setForeground(false);

    phone.ports.permissionClient.statuses.phone = 'granted';
    phone.ports.deviceStatus.setForeground(true);
    await phone.wait(0);

    expect(listProblems(phone)).toEqual([]);
  });

  it.each([
    ['granted', []],
    ['denied', []],
    ['blocked', ['notifications']],
  ])('after a request that ends as %s, opens the settings pages %j', async (answer, pages) => {
    const { services, ports } = await launchPhone({
      configurePorts: ({ permissionClient }) => {
        permissionClient.statuses.notifications = 'denied';
        permissionClient.answers.notifications = answer;
      },
    });

    await services.phoneSetup.fixItem('notifications');

    expect(ports.permissionClient.openedPages).toEqual(pages);
  });
});

describe.each([
  [
    'location',
    isOn => ports => (ports.permissionClient.statuses.location = isOn ? 'granted' : 'blocked'),
  ],
  ['locationServices', isOn => setSwitch('isLocationEnabled', isOn)],
])('when %s is lost during a walk in the background', (itemId, setAccess) => {
  async function loseLocation() {
    const phone = await startWalk();
    phone.ports.deviceStatus.setForeground(false);
    await phone.move(20, 1.4);
    setAccess(false)(phone.ports);
    phone.ports.locationSource.failWatches();
    await phone.wait(10);
    return phone;
  }

  it('reports the problem', async () => {
    expect(listProblems(await loseLocation())).toEqual([itemId]);
  });

  it('still checks in and calls', async () => {
    const phone = await loseLocation();

    await phone.wait(120);

    expect(phone.ports.dialer.placedCalls).toHaveLength(1);
  });

  it('tracks again once it returns, without her opening the app', async () => {
    const phone = await loseLocation();

    setAccess(true)(phone.ports);
    await phone.move(200, 1.4);

    expect([listProblems(phone), phone.getWalk().lastCheckIn]).toEqual([[], null]);
    expect(phone.ports.locationSource.watches.size).toBe(1);
  });
});

it('replaces a watch that location being switched off may have silenced', async () => {
  const phone = await startWalk();

  for (const isLocationEnabled of [false, true]) {
    phone.ports.deviceStatus.switches.isLocationEnabled = isLocationEnabled;
    await phone.wait(5);
  }

  const { watches, watchStartCount } = phone.ports.locationSource;
  expect([watches.size, watchStartCount]).toEqual([1, 2]);
});

it.each([
  ['good', { accuracyM: 20, ageS: 14, isLocationEnabled: true }],
  ['weak', { accuracyM: 21, ageS: 0, isLocationEnabled: true }],
  ['weak', { accuracyM: 5, ageS: 15, isLocationEnabled: true }],
  ['off', { accuracyM: 5, ageS: 5, isLocationEnabled: false }],
])('rates GPS as %s for %j', async (expectedStatus, { accuracyM, ageS, isLocationEnabled }) => {
  const phone = await launchPhone();
  const { services, ports } = phone;
  ports.locationSource.emitFix({ ...createPoint(0), accuracyM });
  ports.deviceStatus.switches.isLocationEnabled = isLocationEnabled;

  await phone.wait(ageS);

  const isAvailable = isLocationAvailable(services.phoneSetup.store.getState());
  const { lastFix } = services.location.store.getState();
  expect(getGpsStatus(isAvailable, lastFix, ports.clock.getMonotonicTimeMs())).toBe(expectedStatus);
});
