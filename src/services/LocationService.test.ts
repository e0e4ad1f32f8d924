import { launchPhone } from '../../test/TestPhone';

const SLEEP_DURATION_MS = 8 * 3_600_000;

async function reopenAfterSleep(sleepMs) {
  const phone = await launchPhone({ platform: 'ios' });
  await phone.standStill(1);
  phone.ports.deviceStatus.setForeground(false);
  phone.ports.clock.shiftWallTime(sleepMs);
  phone.ports.deviceStatus.setForeground(true);
  return phone;
}

it('ages the last fix by the time that the monotonic clock slept', async () => {
  const { services, ports } = await reopenAfterSleep(SLEEP_DURATION_MS);

  const { lastFix } = services.location.store.getState();

  expect(ports.clock.getMonotonicTimeMs() - lastFix.timeMs).toBe(SLEEP_DURATION_MS);
});

it('gives a record no position after 8 hours of sleep', async () => {
  const { services } = await reopenAfterSleep(SLEEP_DURATION_MS);

  expect(services.location.getRecordCoordinates()).toEqual({ lat: null, lng: null });
});

it('keeps the last fix current when the phone has not slept', async () => {
  const { services } = await reopenAfterSleep(0);

  expect(services.location.getCurrentFix()).not.toBeNull();
});
