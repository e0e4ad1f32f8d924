import { FakeClock } from '../../test/fakes/FakeClock';
import { createRateLimiter } from './nominatimRateLimiter';

function setUpLimiter() {
  const clock = new FakeClock();
  const limiter = createRateLimiter(clock, 1000);
  const slotTimesMs = [];
  const requestSlot = (signal = new AbortController().signal) =>
    limiter.acquireSlot(signal).then(() => slotTimesMs.push(clock.getMonotonicTimeMs()));
  return { clock, requestSlot, slotTimesMs };
}

it('spaces simultaneous callers by the interval', async () => {
  const { clock, requestSlot, slotTimesMs } = setUpLimiter();

  for (let count = 0; count < 3; count++) requestSlot();
  await clock.advanceSeconds(5);

  expect(slotTimesMs).toEqual([0, 1000, 2000]);
});

it('allows no burst after an idle period', async () => {
  const { clock, requestSlot, slotTimesMs } = setUpLimiter();
  await requestSlot();
  await clock.advanceSeconds(60);

  for (let count = 0; count < 2; count++) requestSlot();
  await clock.advanceSeconds(5);

  expect(slotTimesMs).toEqual([0, 60_000, 61_000]);
});

it('gives the slot of an aborted caller to the next one', async () => {
  const { clock, requestSlot, slotTimesMs } = setUpLimiter();
  const controller = new AbortController();
  await requestSlot();
  requestSlot(controller.signal).catch(() => {});
  requestSlot();

  controller.abort();
  await clock.advanceSeconds(5);

  expect(slotTimesMs).toEqual([0, 1000]);
});

it('cancels the timer of an aborted caller', async () => {
  const { clock, requestSlot } = setUpLimiter();
  const controller = new AbortController();
  await requestSlot();
  const slot = requestSlot(controller.signal);

  controller.abort();

  await expect(slot).rejects.toMatchObject({ name: 'AbortError' });
  expect(clock.timerCount).toBe(0);
});
