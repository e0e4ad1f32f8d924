import { getElapsedMs } from '../../src/domain/walkState';
import { WALKS } from '../../src/storage/collections';
import { createPlace } from '../builders';
import { killProcess } from '../fakes/createFakePorts';
import { startCheckIn, startEscalation, startWalk, startWalkTo, TestPhone } from '../TestPhone';

describe.each(['android', 'ios'])('a process kill on %s', platform => {
  it.each([
    ['active', 'active', async () => undefined],
    ['checking', 'checking', phone => phone.wait(95)],
    ['escalated', 'escalated', phone => phone.wait(125)],
    [
      'paused',
      'active',
      phone => phone.services.monitor.dispatch({ type: 'pause_requested', durationMs: 600_000 }),
    ],
  ])('while %s keeps the whole path and the state', async (_state, expectedPhase, enterState) => {
    const phone = await startWalkTo(createPlace('Library', 2000), { platform });
    await phone.walkTo(400);
    await enterState(phone);
    const { id, destination, pauseEndsAtMs, escalation, track } = phone.getWalk();

    await phone.restart(60);

    expect(phone.getPhase()).toBe(expectedPhase);
    expect(phone.getWalk()).toMatchObject({ id, destination, pauseEndsAtMs, escalation });
    expect(phone.getWalk().track.path).toEqual(track.path);
  });

  it('is reported until she dismisses the notice', async () => {
    const phone = await startWalk({ platform });

    await phone.restart();
    expect(phone.getWalk().wasInterrupted).toBe(true);
    phone.services.monitor.dispatch({ type: 'interruption_dismissed' });
    expect(phone.getWalk().wasInterrupted).toBe(false);
  });
});

describe('a recovered walk', () => {
  it('resets its triggers, and calls from the background', async () => {
    const phone = await startWalk();
    await phone.standStill(100);

    await phone.restart(100);
    phone.ports.deviceStatus.setForeground(false);
    await phone.standStill(160);

    expect(phone.getCallTimesS()).toEqual([350]);
  });

  it('starts the background task again', async () => {
    const phone = await startWalk();

    await phone.restart(100);

    expect(phone.ports.backgroundTask.text).not.toBeNull();
  });

  it('continues its stored track through a second kill', async () => {
    const phone = await startWalk();
    await phone.walkTo(130);
    await phone.restart();
    await phone.walkTo(300);
    const expectedPath = phone.getWalk().track.path;

    await phone.restart();

    expect(phone.getWalk().track.path).toEqual(expectedPath);
  });

  it('counts the downtime as elapsed time', async () => {
    const phone = await startWalk();
    await phone.move(60, 1.4);

    await phone.restart(300);

    expect(getElapsedMs(phone.getWalk())).toBe(360_000);
  });

  it('keeps the backoff of repeated timeouts', async () => {
    const phone = await startWalk();
    await phone.wait(400);

    await phone.restart(60);
    await phone.wait(900);

    expect(phone.getCallTimesS()).toEqual([120, 240, 360, 1260]);
  });

  it('does not repeat the call of its escalation', async () => {
    const phone = await startEscalation();

    await phone.restart();
    await phone.standStill(100);

    expect([phone.getCallTimesS(), phone.ports.alarmPlayer.mode]).toEqual([[150], 'off']);
  });

  it('sounds the alarm of an escalation that placed no call', async () => {
    const phone = await startEscalation({ platform: 'ios' });

    await phone.restart();

    expect(phone.ports.alarmPlayer.mode).toBe('sound');
  });

  it('resumes after the clock was set back while the app was dead', async () => {
    const phone = await startWalk();
    await phone.move(60, 1.4);
    phone.ports.clock.shiftWallTime(-3_600_000);

    await phone.restart(10);
    await phone.standStill(150);

    expect(phone.getCallTimesS()).toEqual([220]);
  });

  it('takes "I\'m okay" from a notification that outlived its process', async () => {
    const { ports } = await startCheckIn();
    killProcess(ports);
    ports.deviceStatus.setForeground(false);
    const phone = new TestPhone(ports);

    await ports.notifier.pressAction('confirm_ok');
    await phone.standStill(60);

    expect([phone.getPhase(), ports.dialer.events]).toEqual(['active', []]);
  });

  it('does not call over the 112 sheet that she opens from such a notification', async () => {
    const killedPhone = await startCheckIn();
    const { ports } = killedPhone;
    await killedPhone.restart();
    killProcess(ports);
    await killedPhone.wait(60);
    const phone = new TestPhone(ports);

    await ports.notifier.pressAction('open_emergency_sheet');
    await phone.wait(29);

    expect([phone.getPhase(), ports.dialer.events]).toEqual(['checking', []]);
  });
});

describe.each([
  [
    'a freeze',
    phone => {
      phone.ports.clock.freezeSeconds(600);
      return phone.wait(0);
    },
  ],
  ['a restart', phone => phone.restart(600)],
])('%s of 10 minutes during a countdown', (_interruption, interrupt) => {
  it('gives her a fresh 30 s prompt, and not an instant call', async () => {
    const phone = await startCheckIn();
    await phone.standStill(20);

    await interrupt(phone);
    await phone.standStill(40);

    expect(phone.getCallTimesS()).toEqual([770]);
    expect(await phone.readCheckIns()).toHaveLength(1);
  });

  it('alerts her again', async () => {
    const phone = await startCheckIn();
    const startAlarm = jest.spyOn(phone.ports.alarmPlayer, 'start');
    const showNotification = jest.spyOn(phone.ports.notifier, 'show');

    await interrupt(phone);
    await phone.wait(5);

    expect(startAlarm).toHaveBeenCalledTimes(1);
    expect(showNotification).toHaveBeenCalledTimes(1);
  });

  it('calls at once when it happens again', async () => {
    const phone = await startCheckIn();
    await interrupt(phone);

    await interrupt(phone);
    await phone.wait(1);

    expect(phone.ports.dialer.placedCalls).toHaveLength(1);
  });
});

it('calls at once after a freeze of under 60 s that outlasts the countdown', async () => {
  const phone = await startCheckIn();

  phone.ports.clock.freezeSeconds(59);
  await phone.wait(0);

  expect(phone.getCallTimesS()).toEqual([179]);
});

describe('a walk that was silent for over an hour', () => {
  it('opens as a summary with its own duration', async () => {
    const phone = await startWalk();
    await phone.move(61, 1.4);

    await phone.restart(3601);

    expect(phone.getWalk().ending.cause).toBe('interruption');
    expect(getElapsedMs(phone.getWalk())).toBeLessThanOrEqual(61_000);
    expect(await phone.readStored(WALKS)).toMatchObject([{ state: 'finished' }]);
  });

  it('closes its prompt as interrupted, and calls nobody', async () => {
    const phone = await startCheckIn();

    await phone.restart(3601);
    await phone.wait(600);

    expect([phone.ports.dialer.events, phone.ports.notifier.visible.size]).toEqual([[], 0]);
    expect(await phone.readCheckIns()).toMatchObject([{ outcome: 'interrupted' }]);
  });

  it('is measured from the last heartbeat, and not from the last fix', async () => {
    const phone = await startEscalation({ platform: 'ios' });
    await phone.wait(3700);

    await phone.restart(60);

    expect(phone.getPhase()).toBe('escalated');
  });
});

describe('the "check-ins have stopped" notification', () => {
  it('stays 120 to 150 s ahead while the walk runs', async () => {
    const phone = await startWalk();
    const { notifier, clock } = phone.ports;

    for (let count = 0; count < 100; count++) {
      await phone.move(1, 1.4);
      const { dueAtMs } = notifier.scheduled.get('monitoring_stopped');
      expect(dueAtMs - clock.getMonotonicTimeMs()).toBeGreaterThanOrEqual(120_000);
      expect(dueAtMs - clock.getMonotonicTimeMs()).toBeLessThanOrEqual(150_000);
    }
  });

  it('is cancelled by Finish', async () => {
    const phone = await startWalk();

    phone.services.monitor.dispatch({ type: 'finish_requested' });

    expect(phone.ports.notifier.scheduled.size).toBe(0);
  });

  it('is left as it is by a process that starts in the background', async () => {
    const { ports } = await startWalk();
    const expectedNotification = ports.notifier.scheduled.get('monitoring_stopped');
    killProcess(ports);
    ports.deviceStatus.setForeground(false);

    await new TestPhone(ports).wait(60);

    expect(ports.notifier.scheduled.get('monitoring_stopped')).toBe(expectedNotification);
  });
});
