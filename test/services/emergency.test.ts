import { createFakePorts } from '../fakes/createFakePorts';
import { launchPhone, startCheckIn, startWalk, TestPhone } from '../TestPhone';

const getSheet = phone => phone.services.emergency.store.getState();

describe.each(['android', 'ios'])('112 on %s', platform => {
  it('dials nothing when the sheet only opens', async () => {
    const phone = await launchPhone({ platform });

    phone.services.emergency.openSheet();
    await phone.wait(60);

    expect([getSheet(phone).isOpen, phone.ports.dialer.events]).toEqual([true, []]);
  });

  it('opens the dialer once after a hold of 1.5 s, however long she holds', async () => {
    const phone = await launchPhone({ platform });

    await phone.holdEmergencyButton(10);

    expect(phone.ports.dialer.events).toMatchObject([
      { kind: 'dialer', phoneNumber: '112', atMs: 1500 },
    ]);
  });

  it('closes the sheet after a hold', async () => {
    const phone = await launchPhone({ platform });

    await phone.holdEmergencyButton();

    expect(getSheet(phone).isOpen).toBe(false);
  });

  it('logs an incident after a hold', async () => {
    const phone = await launchPhone({ platform });

    await phone.holdEmergencyButton();

    expect(await phone.readIncidents()).toMatchObject([
      { type: 'panic_112', result: 'dialer_opened', walkId: null },
    ]);
  });

  it('needs no permission and no fix', async () => {
    const phone = await launchPhone({
      platform,
      contact: null,
      configurePorts: ports => ports.permissionClient.resetToFreshInstall(),
    });

    await phone.holdEmergencyButton();

    expect(phone.ports.dialer.openedNumbers).toEqual(['112']);
  });

  it.each(['hang', 'reads'])('works with the storage failure "%s" at launch', async failure => {
    const ports = createFakePorts({ platform });
    ports.keyValueStore.failure = failure;

    await new TestPhone(ports).holdEmergencyButton();

    expect(ports.dialer.openedNumbers).toEqual(['112']);
  });
});

describe('the hold', () => {
  it('starts again from zero after an early release', async () => {
    const phone = await launchPhone();

    await phone.holdEmergencyButton(1.499);
    await phone.holdEmergencyButton(1.499);
    await phone.wait(10);

    expect(phone.ports.dialer.events).toEqual([]);
  });

  it('does nothing while the sheet is closed', async () => {
    const phone = await launchPhone();

    phone.services.emergency.beginHold();
    await phone.wait(10);

    expect(phone.ports.dialer.events).toEqual([]);
  });

  it.each([
    ['the sheet closes', phone => phone.services.emergency.closeSheet()],
    [
      'the app leaves the foreground',
      ({ ports }) => [false, true].forEach(value => ports.deviceStatus.setForeground(value)),
    ],
  ])('is cancelled when %s', async (_event, interrupt) => {
    const phone = await launchPhone();
    phone.services.emergency.openSheet();
    phone.services.emergency.beginHold();

    interrupt(phone);
    await phone.wait(10);

    expect(phone.ports.dialer.events).toEqual([]);
  });
});

describe('the two-step confirmation', () => {
  it('dials on the second step', async () => {
    const { services, ports } = await launchPhone();
    services.emergency.openSheet();

    services.emergency.confirmStep();
    expect(ports.dialer.events).toEqual([]);
    services.emergency.confirmStep();
    expect(ports.dialer.openedNumbers).toEqual(['112']);
  });

  it.each([
    ['the sheet closes', ({ services }) => services.emergency.closeSheet()],
    ['the app leaves the foreground', ({ ports }) => ports.deviceStatus.setForeground(false)],
  ])('forgets the first step when %s', async (_event, interrupt) => {
    const phone = await launchPhone();
    phone.services.emergency.openSheet();
    phone.services.emergency.confirmStep();

    interrupt(phone);
    phone.ports.deviceStatus.setForeground(true);
    phone.services.emergency.openSheet();
    phone.services.emergency.confirmStep();

    expect(phone.ports.dialer.events).toEqual([]);
  });

  it('does nothing while the sheet is closed', async () => {
    const { services, ports } = await launchPhone();

    services.emergency.confirmStep();
    services.emergency.confirmStep();

    expect(ports.dialer.events).toEqual([]);
  });
});

describe('the sheet during a prompt', () => {
  it('restarts the countdown once', async () => {
    const phone = await startCheckIn();

    for (let count = 0; count < 2; count++) {
      await phone.standStill(25);
      phone.services.emergency.openSheet();
      phone.services.emergency.closeSheet();
    }
    await phone.standStill(30);

    expect(phone.getCallTimesS()).toEqual([175]);
  });

  it('restarts the countdown to exactly 30 s, between two ticks', async () => {
    const phone = await startCheckIn();
    await phone.wait(0.25);

    phone.services.emergency.openSheet();
    await phone.wait(40);

    expect(phone.getCallTimesS()).toEqual([150.25]);
  });

  it('closes with "I\'m okay" from the notification', async () => {
    const phone = await startCheckIn();
    phone.services.emergency.openSheet();

    await phone.ports.notifier.pressAction('confirm_ok');

    expect(getSheet(phone).isOpen).toBe(false);
  });

  it('records called_112 and escalates, with no contact call, after a hold with 1 s left', async () => {
    const phone = await startCheckIn();
    await phone.standStill(29);

    await phone.holdEmergencyButton();
    await phone.standStill(60);

    expect([phone.getPhase(), phone.ports.dialer.placedCalls]).toEqual(['escalated', []]);
    expect(await phone.readCheckIns()).toMatchObject([{ outcome: 'called_112' }]);
  });

  it('stops the alarm before the dialer opens', async () => {
    const phone = await startCheckIn();
    const alarmModes = [];
    phone.ports.dialer.openDialer = async () => void alarmModes.push(phone.ports.alarmPlayer.mode);

    await phone.holdEmergencyButton();

    expect(alarmModes).toEqual(['off']);
  });
});

it('only opens the sheet from the notification, also with storage that never answers', async () => {
  const ports = createFakePorts();
  ports.keyValueStore.failure = 'hang';
  const phone = new TestPhone(ports);

  await ports.notifier.pressAction('open_emergency_sheet');
  await phone.wait(10);

  expect([getSheet(phone).isOpen, ports.dialer.events]).toEqual([true, []]);
});

it('says so and records a failure when the dialer does not open', async () => {
  const phone = await startCheckIn();
  phone.ports.dialer.isOpenDialerFailing = true;

  await phone.holdEmergencyButton();

  expect(getSheet(phone)).toMatchObject({ isOpen: true, hasDialerFailed: true });
  expect(phone.ports.notifier.visible.get('escalation').title).toBe('112 was not called');
  expect(await phone.readIncidents()).toMatchObject([{ type: 'panic_112', result: 'failed' }]);
});

it('dials when the walk state machine throws', async () => {
  const phone = await launchPhone();
  phone.services.emergency.openSheet();
  phone.services.emergency.beginHold();
  phone.services.monitor.dispatch = () => {
    throw new Error('dispatch is set to fail.');
  };

  await phone.wait(2);

  expect(phone.ports.dialer.openedNumbers).toEqual(['112']);
});

it('makes three 112 calls and two escalations in one launch', async () => {
  const phone = await startWalk();

  for (let count = 0; count < 2; count++) {
    await phone.holdEmergencyButton();
    await phone.standStill(152);
    phone.services.monitor.dispatch({ type: 'ok_confirmed' });
  }
  await phone.holdEmergencyButton();

  const kinds = phone.ports.dialer.events.map(event => event.kind);
  expect(kinds).toEqual(['dialer', 'call', 'dialer', 'call', 'dialer']);
  expect(await phone.readIncidents()).toHaveLength(5);
});
