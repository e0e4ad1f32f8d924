import { TEST_CONTACT } from '../builders';
import { startCheckIn, startEscalation, startWalk } from '../TestPhone';

describe('a timeout on Android', () => {
  it('calls the contact on the speakerphone at 150 s, from the background', async () => {
    const phone = await startWalk();
    phone.ports.deviceStatus.setForeground(false);

    await phone.standStill(200);

    expect(phone.ports.dialer.events).toEqual([
      { kind: 'call', phoneNumber: TEST_CONTACT.phoneE164, useSpeakerphone: true, atMs: 150_000 },
    ]);
  });

  it('records the call', async () => {
    const phone = await startEscalation();

    expect(await phone.readCheckIns()).toMatchObject([
      { outcome: 'timeout_called_contact', resolvedAt: '2027-01-08T22:32:30.000Z' },
    ]);
    expect(await phone.readIncidents()).toMatchObject([
      { type: 'contact_call', result: 'call_placed', failureReason: null },
    ]);
  });

  it('stops the alarm before it places the call', async () => {
    const phone = await startCheckIn();
    const alarmModes = [];
    jest.spyOn(phone.ports.dialer, 'placeCall').mockImplementation(() => {
      alarmModes.push(phone.ports.alarmPlayer.mode);
      return true;
    });

    await phone.standStill(30);

    expect(alarmModes).toEqual(['off']);
  });

  it('does not restart the alarm after the call ends', async () => {
    const phone = await startEscalation();
    const startAlarm = jest.spyOn(phone.ports.alarmPlayer, 'start');

    phone.ports.dialer.isInCall = true;
    await phone.standStill(40);
    phone.ports.dialer.isInCall = false;
    await phone.standStill(40);

    expect(startAlarm).not.toHaveBeenCalled();
  });

  it('leaves a quiet notification, which cannot cover the call screen', async () => {
    const { ports } = await startEscalation();

    expect([...ports.notifier.visible]).toMatchObject([['escalation', { urgency: 'status' }]]);
  });
});

describe('repeated timeouts', () => {
  it('slow to one call every 15 minutes after the third, all night', async () => {
    const phone = await startWalk();

    await phone.wait(8 * 3600);

    const expectedTimesS = Array.from({ length: 31 }, (_, index) => 360 + 900 * (index + 1));
    expect(phone.getCallTimesS()).toEqual([120, 240, 360, ...expectedTimesS]);
  });

  it('also slow down when the phone reports each call as active at once', async () => {
    const phone = await startWalk();
    const { dialer, clock } = phone.ports;
    dialer.isCallActive = () => clock.getMonotonicTimeMs() - dialer.events.at(-1)?.atMs < 20_000;

    await phone.wait(1300);

    expect(phone.getCallTimesS()).toEqual([120, 240, 360, 1260]);
  });

  it.each([
    ['"I\'m okay"', ({ monitor }) => monitor.dispatch({ type: 'ok_confirmed' })],
    ['a call that she starts', ({ monitor }) => monitor.callContact()],
    ['opening the 112 sheet', ({ emergency }) => emergency.openSheet()],
  ])('end their backoff on %s', async (_response, respond) => {
    const phone = await startWalk();
    await phone.wait(360);

    respond(phone.services);
    await phone.wait(240);

    expect(phone.getCallTimesS().slice(-2)).toEqual([480, 600]);
  });
});

describe.each([
  ['permission_denied', ports => (ports.permissionClient.statuses.phone = 'blocked')],
  ['system_error', ports => (ports.dialer.isPlaceCallFailing = true)],
  ['airplane_mode', ports => (ports.deviceStatus.switches.isAirplaneModeOn = true)],
  ['tap_required', undefined],
])('a timeout in the background that cannot call (%s)', (failureReason, configurePorts) => {
  const platform = failureReason === 'tap_required' ? 'ios' : 'android';

  async function timeOutInBackground() {
    const phone = await startCheckIn({ platform, configurePorts });
    phone.ports.deviceStatus.setForeground(false);
    await phone.standStill(30);
    return phone;
  }

  it('claims no call in its state or its history', async () => {
    const phone = await timeOutInBackground();

    expect(phone.getWalk().escalation.report).toEqual({ result: 'failed', failureReason });
    expect(await phone.readIncidents()).toMatchObject([{ result: 'failed', failureReason }]);
    expect(await phone.readCheckIns()).toMatchObject([{ outcome: 'timeout_not_called' }]);
  });

  it('tells her in an urgent notification', async () => {
    const { ports } = await timeOutInBackground();

    expect(ports.notifier.visible.get('escalation')).toMatchObject({
      urgency: 'alarm',
      title: expect.stringContaining('Marta was not called'),
    });
  });

  it('posts that notification anew, since Android does not alert for an update', async () => {
    const phone = await startCheckIn({ platform, configurePorts });
    phone.ports.deviceStatus.setForeground(false);
    const { notifier } = phone.ports;
    const showNotification = notifier.show.bind(notifier);
    const newUrgencies = [];
    notifier.show = (id, text) => {
      if (!notifier.visible.has(id)) newUrgencies.push(text.urgency);
      return showNotification(id, text);
    };

    await phone.standStill(30);

    expect(newUrgencies).toContain('alarm');
  });

  it('keeps the alarm sounding, with no further prompt', async () => {
    const phone = await timeOutInBackground();

    await phone.wait(1200);

    expect(phone.ports.alarmPlayer.mode).toBe('sound');
    expect(await phone.readCheckIns()).toHaveLength(1);
  });

  it('stops the alarm with "I\'m okay", and opens no dialer later', async () => {
    const phone = await timeOutInBackground();

    await phone.ports.notifier.pressAction('confirm_ok');
    phone.ports.deviceStatus.setForeground(true);
    await phone.wait(1);

    expect([phone.ports.alarmPlayer.mode, phone.ports.dialer.events]).toEqual(['off', []]);
  });
});

describe.each([
  ['iPhone', { platform: 'ios' }],
  [
    'Android without the call permission',
    { configurePorts: ports => (ports.permissionClient.statuses.phone = 'blocked') },
  ],
])('a timeout on %s', (_phone, options) => {
  it('opens the dialer in the foreground, and keeps the alarm sounding', async () => {
    const { ports } = await startEscalation(options);

    expect(ports.dialer.openedNumbers).toEqual([TEST_CONTACT.phoneE164]);
    expect(ports.alarmPlayer.mode).toBe('sound');
  });

  it('records an opened dialer, and no call', async () => {
    const phone = await startEscalation(options);

    expect(await phone.readIncidents()).toMatchObject([{ result: 'dialer_opened' }]);
    expect(await phone.readCheckIns()).toMatchObject([{ outcome: 'timeout_not_called' }]);
  });

  it('records a failure when the dialer does not open', async () => {
    const phone = await startCheckIn(options);
    phone.ports.dialer.isOpenDialerFailing = true;

    await phone.standStill(30);

    expect(await phone.readIncidents()).toMatchObject([{ result: 'failed' }]);
  });

  it('opens the dialer once when she opens the app', async () => {
    const phone = await startCheckIn(options);
    phone.ports.deviceStatus.setForeground(false);
    await phone.standStill(60);

    for (const isVisible of [true, false, true]) phone.ports.deviceStatus.setForeground(isVisible);
    await phone.wait(0);

    expect(phone.ports.dialer.openedNumbers).toEqual([TEST_CONTACT.phoneE164]);
    expect(await phone.readIncidents()).toMatchObject([{ result: 'dialer_opened' }]);
  });

  it('does not open the dialer over the 112 sheet that she chose', async () => {
    const phone = await startCheckIn(options);
    phone.ports.deviceStatus.setForeground(false);
    await phone.standStill(60);

    await phone.ports.notifier.pressAction('open_emergency_sheet');
    phone.ports.deviceStatus.setForeground(true);

    expect(phone.ports.dialer.events).toEqual([]);
  });
});

describe.each(['android', 'ios'])('a timeout with no contact on %s', platform => {
  it('opens the 112 sheet, keeps the alarm sounding and never dials', async () => {
    const phone = await startEscalation({ platform, contact: null });

    await phone.wait(600);

    expect(phone.services.emergency.store.getState().isOpen).toBe(true);
    expect([phone.ports.alarmPlayer.mode, phone.ports.dialer.events]).toEqual(['sound', []]);
    expect(await phone.readCheckIns()).toMatchObject([{ outcome: 'timeout_not_called' }]);
  });

  it('stops the alarm when she cancels the sheet, and checks in again', async () => {
    const phone = await startEscalation({ platform, contact: null });

    phone.services.emergency.closeSheet();
    expect(phone.ports.alarmPlayer.mode).toBe('off');
    await phone.standStill(120);
    expect(phone.getPhase()).toBe('checking');
  });
});

describe('returning to the app after a timeout', () => {
  async function leaveAndReturn(phone) {
    phone.ports.deviceStatus.setForeground(false);
    await phone.standStill(20);
    phone.ports.deviceStatus.setForeground(true);
    await phone.wait(0);
  }

  it('ends the alarm on iPhone once the call prompt has opened', async () => {
    const phone = await startEscalation({ platform: 'ios' });

    await leaveAndReturn(phone);

    expect(phone.ports.alarmPlayer.mode).toBe('off');
  });

  it('keeps the alarm on iPhone when that return is what opens the call prompt', async () => {
    const phone = await startCheckIn({ platform: 'ios' });
    await phone.standStill(15);

    await leaveAndReturn(phone);

    expect(phone.ports.alarmPlayer.mode).toBe('sound');
  });

  it('keeps the alarm on Android, where a notification can open the app by itself', async () => {
    const configurePorts = ports => (ports.dialer.isPlaceCallFailing = true);
    const phone = await startEscalation({ configurePorts });

    await leaveAndReturn(phone);

    expect(phone.ports.alarmPlayer.mode).toBe('sound');
  });
});
