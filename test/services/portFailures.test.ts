import { TEST_CONTACT } from '../builders';
import { launchPhone, startCheckIn, startWalk } from '../TestPhone';

function throwError() {
  throw new Error('The port is set to fail.');
}
const FAILURES = {
  throws: throwError,
  rejects: async () => throwError(),
  'never settles': () => new Promise(() => undefined),
};

const SYNCHRONOUS_METHODS = [
  'alarmPlayer.start',
  'alarmPlayer.stop',
  'deviceStatus.getSystemSwitches',
  'deviceStatus.setShowOverLockScreen',
  'dialer.isCallActive',
  'localeSource.getLanguageCodes',
  'locationSource.watchPosition',
  'notifier.subscribeToActions',
];
const ASYNCHRONOUS_METHODS = [
  'backgroundTask.start',
  'fileStore.deleteShareCopies',
  'fileStore.prepareDirectories',
  'networkMonitor.isOnline',
  'notifier.cancel',
  'notifier.schedule',
  'notifier.show',
];

describe.each([
  ...SYNCHRONOUS_METHODS.map(method => [method, 'throws']),
  ...ASYNCHRONOUS_METHODS.flatMap(method => Object.keys(FAILURES).map(name => [method, name])),
])('when %s %s from launch on', (method, failure) => {
  const [portName, methodName] = method.split('.');
  const configurePorts = ports => (ports[portName][methodName] = FAILURES[failure]);

  it('the timeout places one call, and reports it as placed', async () => {
    const phone = await startWalk({ configurePorts });

    await phone.wait(125);

    expect(phone.ports.dialer.events).toMatchObject([{ kind: 'call', atMs: 120_000 }]);
    expect(await phone.readCheckIns()).toMatchObject([{ outcome: 'timeout_called_contact' }]);
  });

  it('112 works', async () => {
    const phone = await startWalk({ configurePorts });

    await phone.holdEmergencyButton();

    expect(phone.ports.dialer.openedNumbers).toEqual(['112']);
  });
});

describe.each(['writes', 'reads', 'hang'])('with the storage failure "%s" in a walk', failure => {
  async function startFailingWalk() {
    const phone = await launchPhone();
    phone.ports.keyValueStore.failure = failure;
    await phone.services.starter.startFreeWalk();
    return phone;
  }

  it('the call goes out on time', async () => {
    const phone = await startFailingWalk();

    await phone.standStill(160);

    expect(phone.getCallTimesS()).toEqual([150]);
  });

  it('"I\'m okay" from the notification prevents the call', async () => {
    const phone = await startFailingWalk();
    await phone.standStill(149);

    await phone.ports.notifier.pressAction('confirm_ok');
    await phone.standStill(60);

    expect(phone.ports.dialer.events).toEqual([]);
  });
});

describe('after failed writes', () => {
  async function escalateWithFailingWrites() {
    const phone = await startWalk();
    phone.ports.keyValueStore.failure = 'writes';
    await phone.standStill(150);
    return phone;
  }

  it('the failure is reported', async () => {
    const phone = await escalateWithFailingWrites();

    expect(phone.services.records.store.getState().hasWriteFailure).toBe(true);
  });

  it('the next write stores what was missed', async () => {
    const phone = await escalateWithFailingWrites();

    phone.ports.keyValueStore.failure = null;
    await phone.standStill(10);

    expect(await phone.readIncidents()).toHaveLength(1);
    expect(phone.services.records.store.getState().hasWriteFailure).toBe(false);
  });

  it('leaving the app stores a Finish that was missed', async () => {
    const phone = await escalateWithFailingWrites();
    phone.services.monitor.dispatch({ type: 'finish_requested' });
    await phone.wait(0);

    phone.ports.keyValueStore.failure = null;
    phone.ports.deviceStatus.setForeground(false);
    await phone.restart();

    expect(phone.getPhase()).toBe('finished');
  });
});

it('calls when permissions can no longer be read', async () => {
  const phone = await launchPhone();
  phone.ports.permissionClient.check = FAILURES.rejects;

  await phone.services.starter.startFreeWalk();
  await phone.standStill(150);

  expect(phone.ports.dialer.placedCalls).toEqual([TEST_CONTACT.phoneE164]);
});

it('calls when a subscriber of the walk throws', async () => {
  const phone = await startWalk();
  phone.services.monitor.store.subscribe(throwError);

  await phone.standStill(150);

  expect(phone.getCallTimesS()).toEqual([150]);
});

it('starts the alarm on the next tick when the player fails once', async () => {
  const phone = await startWalk();
  jest.spyOn(phone.ports.alarmPlayer, 'start').mockImplementationOnce(throwError);

  await phone.wait(91);

  expect(phone.ports.alarmPlayer.mode).toBe('sound');
});

it('stops the alarm on the next tick when the player fails once', async () => {
  const phone = await startCheckIn();
  jest.spyOn(phone.ports.alarmPlayer, 'stop').mockImplementationOnce(throwError);

  phone.services.monitor.dispatch({ type: 'ok_confirmed' });
  await phone.wait(1);

  expect(phone.ports.alarmPlayer.mode).toBe('off');
});

it('keeps the walk running when the unlock request fails', async () => {
  const phone = await startWalk();
  phone.ports.deviceStatus.requestUnlock = throwError;

  await phone.services.monitor.finishAfterUnlock();

  expect(phone.getPhase()).toBe('active');
});
