import { launchPhone, startWalk } from '../TestPhone';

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
