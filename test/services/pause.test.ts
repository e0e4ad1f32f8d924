import { WALKS } from '../../src/storage/collections';
import { createPlace } from '../builders';
import { startWalk, startWalkTo } from '../TestPhone';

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

  it('lets her arrive', async () => {
    const phone = await startWalkTo(createPlace('Home', 200));

    pauseWalk(phone, 20);
    await phone.walkTo(200);

    expect(phone.getWalk().ending.cause).toBe('arrival');
  });

  it('keeps recording her path', async () => {
    const phone = await startWalk();

    pauseWalk(phone, 20);
    await phone.walkTo(200);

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
