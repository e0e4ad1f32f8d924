import { WALKS } from '../../src/storage/collections';
import { createPlace } from '../builders';
import { launchPhone, startWalk } from '../TestPhone';

function pauseWalk(phone, minutes) {
  phone.services.monitor.dispatch({ type: 'pause_requested', durationMs: minutes * 60_000 });
}

describe('a pause', () => {
  it.each([5, 10, 20])(
    'of %i minutes holds check-ins back, and then resets them',
    async minutes => {
      const phone = await startWalk();

      pauseWalk(phone, minutes);
      await phone.wait(minutes * 60 + 130);

      expect(phone.getCallTimesS()).toEqual([minutes * 60 + 120]);
    },
  );

  it('ends with one vibration', async () => {
    const phone = await startWalk();

    pauseWalk(phone, 5);
    await phone.wait(310);

    expect(phone.ports.alarmPlayer.singleVibrationCount).toBe(1);
  });

  it('can be ended early', async () => {
    const phone = await startWalk();
    pauseWalk(phone, 20);
    await phone.standStill(200);

    phone.services.monitor.dispatch({ type: 'resume_requested' });
    await phone.standStill(160);

    expect(phone.getCallTimesS()).toEqual([350]);
  });

  it('shows the time left in the notification, and then that check-ins are on', async () => {
    const phone = await startWalk();
    pauseWalk(phone, 5);

    await phone.wait(61);
    expect(phone.ports.backgroundTask.text.body).toBe('Check-ins paused · 4 min left');
    await phone.wait(240);
    expect(phone.ports.backgroundTask.text.body).toBe('Check-ins on');
  });

  it('is stored with its end time', async () => {
    const phone = await startWalk();

    pauseWalk(phone, 10);
    await phone.wait(0);

    expect(await phone.readStored(WALKS)).toMatchObject([
      { pausedUntil: '2027-01-08T22:40:00.000Z' },
    ]);
  });

  it('keeps recording, and lets her arrive', async () => {
    const phone = await launchPhone();
    await phone.services.starter.startWalkTo(createPlace('Home', 200));

    pauseWalk(phone, 20);
    await phone.walkTo(200);

    expect(phone.getWalk().ending.cause).toBe('arrival');
    expect(phone.getWalk().track.path.distanceM).toBeGreaterThan(150);
  });

  it('ends when it ran out while the app was dead', async () => {
    const phone = await startWalk();
    pauseWalk(phone, 5);

    await phone.restart(600);
    await phone.wait(1);

    expect(phone.getWalk().pauseEndsAtMs).toBeNull();
  });
});

describe('a practice check-in', () => {
  it('sounds the alarm for 30 s', async () => {
    const phone = await launchPhone();

    phone.services.practice.start();
    await phone.wait(29);
    expect(phone.ports.alarmPlayer.mode).toBe('sound');
    await phone.wait(1);
    expect(phone.ports.alarmPlayer.mode).toBe('off');
  });

  it.each(['ok', 'contact', 'timeout'])('calls nobody and records nothing (%s)', async result => {
    const phone = await launchPhone();
    const expectedEntries = new Map(phone.ports.keyValueStore.entries);

    phone.services.practice.start();
    if (result !== 'timeout') phone.services.practice.end(result);
    await phone.wait(60);

    expect(phone.services.practice.store.getState()).toEqual({ expiresAtMs: null, result });
    expect(phone.ports.dialer.events).toEqual([]);
    expect(phone.ports.keyValueStore.entries).toEqual(expectedEntries);
  });

  it('ends when she leaves the app', async () => {
    const { services, ports } = await launchPhone();
    services.practice.start();

    ports.deviceStatus.setForeground(false);

    expect([ports.alarmPlayer.mode, ports.clock.timerCount]).toEqual(['off', 0]);
  });

  it('cannot start during a walk', async () => {
    const { services } = await startWalk();

    services.practice.start();

    expect(services.practice.store.getState().expiresAtMs).toBeNull();
  });

  it('cannot silence a real prompt', async () => {
    const phone = await startWalk();
    await phone.wait(90);

    phone.services.practice.end(null);
    phone.ports.deviceStatus.setForeground(false);

    expect(phone.ports.alarmPlayer.mode).toBe('sound');
  });
});
