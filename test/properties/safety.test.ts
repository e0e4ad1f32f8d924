import { checkSafetyProperties } from './checkSafetyProperties';

it('breaks no safety rule in random sequences of fixes, taps, time, restarts and failures', async () => {
  const totals = await checkSafetyProperties();

  // A generator that never reached these events would pass every rule.
  expect(Math.min(...Object.values(totals))).toBeGreaterThan(0);
});
