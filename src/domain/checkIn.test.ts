import { getRemainingSeconds } from './checkIn';

it.each([
  [0, 30],
  [29_001, 1],
  [31_000, 0],
])('shows the countdown at %i ms as %i s', (nowMs, expectedSeconds) => {
  expect(getRemainingSeconds(30_000, nowMs)).toBe(expectedSeconds);
});
