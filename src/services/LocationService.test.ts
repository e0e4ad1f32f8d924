import { launchPhone } from '../../test/TestPhone';

const NIGHT_MS = 8 * 3_600_000;

async function reopenAfterSleep(sleepMs) {
  const phone = await launchPhone({ platform: 'ios' });
  await phone.standStill(1);
  phone.ports.deviceStatus.setForeground(false);
  phone.ports.clock.shiftWallTime(sleepMs);
  phone.ports.deviceStatus.setForeground(true);
  return phone;
}

it('ages the last fix by the time that the monotonic clock slept', async () => {
  const { services, ports } = await reopenAfterSleep(NIGHT_MS);

  const { lastFix } = services.location.store.getState();

  expect(ports.clock.getMonotonicTimeMs() - lastFix.timeMs).toBe(NIGHT_MS);
});

it("gives no record last night's position", async () => {
  const { services } = await reopenAfterSleep(NIGHT_MS);

  expect(services.location.getRecordCoordinates()).toEqual({ lat: null, lng: null });
});

it('keeps the last fix current after a short absence', async () => {
  const { services } = await reopenAfterSleep(0);

  expect(services.location.getCurrentFix()).not.toBeNull();
});
