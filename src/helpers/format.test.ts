import {
  formatCoordinates,
  formatDateTime,
  formatDistance,
  formatElapsedTime,
  formatRoundedDuration,
  formatTimeOfDay,
} from './format';

const LOCAL_TIME_MS = new Date(2027, 0, 8, 23, 5).getTime();

describe('formatDistance', () => {
  it.each([
    [0, 'en', '0\u00A0m'],
    [296, 'en', '300\u00A0m'],
    [994, 'en', '990\u00A0m'],
    [996, 'en', '1.0\u00A0km'],
    [1240, 'es', '1,2\u00A0km'],
    [123_456, 'es', '123\u00A0km'],
  ])('formats %d m in %s as %s', (distanceM, language, expectedText) => {
    expect(formatDistance(distanceM, language)).toBe(expectedText);
  });
});

describe('formatElapsedTime', () => {
  it.each([
    [-500, '00:00'],
    [59_999, '00:59'],
    [3_599_000, '59:59'],
    [3_600_000, '1:00:00'],
    [36_492_000, '10:08:12'],
  ])('formats %d ms as %s', (durationMs, expectedText) => {
    expect(formatElapsedTime(durationMs)).toBe(expectedText);
  });
});

describe('formatRoundedDuration', () => {
  it.each([
    [-500, '0\u00A0s'],
    [59_999, '59\u00A0s'],
    [60_000, '1\u00A0min'],
    [3_590_000, '1\u00A0h 0\u00A0min'],
    [3_900_000, '1\u00A0h 5\u00A0min'],
  ])('formats %d ms as %s', (durationMs, expectedText) => {
    expect(formatRoundedDuration(durationMs)).toBe(expectedText);
  });
});

describe('formatTimeOfDay', () => {
  it('pads the 24-hour local time', () => {
    expect(formatTimeOfDay(new Date(2027, 0, 8, 0, 7).getTime())).toBe('00:07');
  });

  it('converts an ISO time to local time', () => {
    expect(formatTimeOfDay(new Date(LOCAL_TIME_MS).toISOString())).toBe('23:05');
  });
});

describe('formatDateTime', () => {
  it.each([
    ['en', '8 Jan 2027 · 23:05'],
    ['es', '8 ene 2027 · 23:05'],
  ])('formats a time in %s as %s', (language, expectedText) => {
    expect(formatDateTime(LOCAL_TIME_MS, language)).toBe(expectedText);
  });
});

describe('formatCoordinates', () => {
  it('gives five decimals with a decimal point', () => {
    expect(formatCoordinates({ lat: 40.4168, lng: -3.703796 })).toBe('40.41680, -3.70380');
  });
});
