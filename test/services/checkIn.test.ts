import { TEST_CONTACT } from '../builders';
import { launchPhone, startCheckIn, startEscalation, startWalk } from '../TestPhone';

const confirmOk = phone => phone.services.monitor.dispatch({ type: 'ok_confirmed' });
const finishWalk = phone => phone.services.monitor.dispatch({ type: 'finish_requested' });

describe.each(['android', 'ios'])('a prompt on %s', platform => {
  it('sounds the alarm', async () => {
    const { ports } = await startCheckIn({ platform });

    expect(ports.alarmPlayer.mode).toBe('sound');
  });

  it('shows over the lock screen', async () => {
    const { ports } = await startCheckIn({ platform });

    expect(ports.deviceStatus.isShownOverLockScreen).toBe(true);
  });

  it('keeps its notification quiet while the app shows the prompt', async () => {
    const { ports } = await startCheckIn({ platform });

    expect(ports.notifier.visible.get('check_in').urgency).toBe('status');
  });

  it('posts an urgent notification with the three answers in the background', async () => {
    const { ports } = await startCheckIn({ platform });

    ports.deviceStatus.setForeground(false);

    expect(ports.notifier.visible.get('check_in')).toMatchObject({
      title: 'Are you okay?',
      urgency: 'alarm',
      actions: [
        { id: 'confirm_ok', opensApp: false },
        { id: 'call_contact', opensApp: platform === 'ios' },
        { id: 'open_emergency_sheet', opensApp: true },
      ],
    });
  });

  it('is stored as pending', async () => {
    const phone = await startCheckIn({ platform });

    expect(await phone.readCheckIns()).toMatchObject([
      { reason: 'stationary', outcome: null, resolvedAt: null },
    ]);
  });

  it('ends with "I\'m okay": no alarm, notification or lock-screen access remains', async () => {
    const phone = await startCheckIn({ platform });

    confirmOk(phone);

    expect(phone.getPhase()).toBe('active');
    expect(phone.ports.alarmPlayer.mode).toBe('off');
    expect(phone.ports.notifier.visible.size).toBe(0);
    expect(phone.ports.deviceStatus.isShownOverLockScreen).toBe(false);
  });

  it.each([
    ['the screen', confirmOk],
    ['the notification', phone => phone.ports.notifier.pressAction('confirm_ok')],
  ])('leads to no call after "I\'m okay" from %s with 1 s left', async (_source, answer) => {
    const phone = await startCheckIn({ platform });
    await phone.standStill(29);

    await answer(phone);
    await phone.move(600, 1.4);

    expect(phone.ports.dialer.events).toEqual([]);
    expect(await phone.readCheckIns()).toMatchObject([{ outcome: 'ok' }]);
  });

  it('leads to no alarm or call after Finish', async () => {
    const phone = await startCheckIn({ platform });

    finishWalk(phone);
    await phone.standStill(600);

    expect([phone.ports.dialer.events, phone.ports.alarmPlayer.mode]).toEqual([[], 'off']);
    expect(await phone.readCheckIns()).toMatchObject([{ outcome: 'interrupted' }]);
  });

  it('ignores a pause request', async () => {
    const phone = await startCheckIn({ platform });

    phone.services.monitor.dispatch({ type: 'pause_requested', durationMs: 300_000 });

    expect(phone.getWalk().pauseEndsAtMs).toBeNull();
  });
});

describe('the check-in notification', () => {
  it.each([
    ['on Android', {}, "If you don't answer, we'll call Marta."],
    ['on iPhone', { platform: 'ios' }, 'Calling Marta needs a tap.'],
    ['with no contact', { contact: null }, 'nobody is called'],
    [
      'without the call permission',
      { configurePorts: ports => (ports.permissionClient.statuses.phone = 'blocked') },
      'Calling Marta needs a tap.',
    ],
  ])('states the result of a timeout %s', async (_condition, options, expectedText) => {
    const { ports } = await startCheckIn(options);

    expect(ports.notifier.visible.get('check_in').body).toContain(expectedText);
  });

  it('reports airplane mode that is switched on while the app is in the background', async () => {
    const phone = await startWalk();
    phone.ports.deviceStatus.setForeground(false);

    phone.ports.deviceStatus.switches.isAirplaneModeOn = true;
    await phone.standStill(120);

    expect(phone.ports.notifier.visible.get('check_in').body).toContain('Airplane mode stops');
  });

  it('includes no contact call when there is no contact', async () => {
    const { ports } = await startCheckIn({ contact: null });

    const actionIds = ports.notifier.visible.get('check_in').actions.map(action => action.id);

    expect(actionIds).toEqual(['confirm_ok', 'open_emergency_sheet']);
  });
});

describe('a call that she starts', () => {
  it('goes out at once from a prompt, without the speakerphone', async () => {
    const phone = await startCheckIn();

    await phone.ports.notifier.pressAction('call_contact');

    expect(phone.ports.dialer.events).toEqual([
      { kind: 'call', phoneNumber: TEST_CONTACT.phoneE164, useSpeakerphone: false, atMs: 120_000 },
    ]);
  });

  it('answers the prompt and escalates, with no second call at zero', async () => {
    const phone = await startCheckIn();

    phone.services.monitor.callContact();
    await phone.standStill(60);

    expect([phone.getPhase(), phone.getCallTimesS()]).toEqual(['escalated', [120]]);
    expect(await phone.readCheckIns()).toMatchObject([{ outcome: 'called_contact' }]);
  });

  it('leaves the prompt open when there is no contact', async () => {
    const phone = await startCheckIn({ contact: null });

    await phone.ports.notifier.pressAction('call_contact');

    expect(phone.getPhase()).toBe('checking');
  });

  it('keeps an active walk active', async () => {
    const phone = await startWalk();
    await phone.standStill(5);

    phone.services.monitor.callContact();
    await phone.wait(0);

    expect(phone.getPhase()).toBe('active');
  });

  it('is logged with the walk and her position', async () => {
    const phone = await startWalk();
    await phone.standStill(5);

    phone.services.monitor.callContact();
    await phone.wait(0);

    expect(await phone.readIncidents()).toMatchObject([
      { type: 'contact_call', result: 'call_placed', walkId: phone.getWalk().id, lat: 40.4168 },
    ]);
  });

  it.each([
    ['android', 'call_placed'],
    ['ios', 'dialer_opened'],
  ])('is logged outside a walk on %s as %s', async (platform, result) => {
    const phone = await launchPhone({ platform });

    phone.services.monitor.callContact();
    await phone.wait(0);

    expect(await phone.readIncidents()).toMatchObject([{ result, walkId: null, lat: null }]);
  });

  it('is logged with no position when the last fix is over 5 minutes old', async () => {
    const phone = await launchPhone();
    await phone.standStill(1);
    await phone.wait(301);

    phone.services.monitor.callContact();
    await phone.wait(0);

    expect(await phone.readIncidents()).toMatchObject([{ lat: null, lng: null }]);
  });
});

describe('the contact during a walk', () => {
  it('is read at the moment of the call', async () => {
    const phone = await startCheckIn();

    await phone.services.profile.saveContact({ ...TEST_CONTACT, phoneE164: '+34699000111' });
    await phone.standStill(30);

    expect(phone.ports.dialer.placedCalls).toEqual(['+34699000111']);
  });

  it('is not called once deleted, and the 112 sheet opens instead', async () => {
    const phone = await startCheckIn();

    await phone.services.profile.deleteContact();
    await phone.standStill(30);

    expect(phone.ports.dialer.events).toEqual([]);
    expect(phone.services.emergency.store.getState().isOpen).toBe(true);
  });

  it('stays as it was when the change cannot be stored', async () => {
    const phone = await startCheckIn();
    phone.ports.keyValueStore.failure = 'writes';

    const save = phone.services.profile.saveContact({ ...TEST_CONTACT, phoneE164: '+34699000111' });
    await expect(save).rejects.toThrow();
    await phone.standStill(30);

    expect(phone.ports.dialer.placedCalls).toEqual([TEST_CONTACT.phoneE164]);
  });
});

describe('an escalation', () => {
  it('returns to the walk with "I\'m okay", and keeps the outcome of its check-in', async () => {
    const phone = await startEscalation();

    confirmOk(phone);
    await phone.wait(0);

    expect(phone.getPhase()).toBe('active');
    expect(await phone.readCheckIns()).toMatchObject([{ outcome: 'timeout_called_contact' }]);
  });

  it('shows over the lock screen', async () => {
    const { ports } = await startEscalation();

    expect(ports.deviceStatus.isShownOverLockScreen).toBe(true);
  });

  it('keeps recording her path', async () => {
    const phone = await startEscalation();

    await phone.walkTo(110);

    expect(phone.getWalk().track.path.distanceM).toBeGreaterThan(90);
  });

  it('can call again', async () => {
    const phone = await startEscalation();
    await phone.standStill(10);

    phone.services.monitor.callContact();

    expect([phone.getPhase(), phone.getCallTimesS()]).toEqual(['escalated', [150, 160]]);
  });

  it.each([
    ['finished', true],
    ['escalated', false],
  ])('is %s after Finish when isUnlockAccepted is %s', async (expectedPhase, isUnlockAccepted) => {
    const phone = await startEscalation();
    phone.ports.deviceStatus.isUnlockAccepted = isUnlockAccepted;

    await phone.services.monitor.finishAfterUnlock();

    expect(phone.getPhase()).toBe(expectedPhase);
  });
});
