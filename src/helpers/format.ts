// Formats distances, durations, dates and coordinates for display.
import type { GeoPoint, Language } from '../domain/records';
import { MINUTE_MS, SECOND_MS } from '../domain/thresholds';

const LOCALES: Record<Language, string> = { es: 'es-ES', en: 'en-GB' };
const DECIMAL_SEPARATORS: Record<Language, string> = { es: ',', en: '.' };
const NO_BREAK_SPACE = '\u00A0';

/** Returns the number and the unit apart: meters in tens, and kilometers from 1,000 m. */
export function formatDistanceParts(distanceM: number, language: Language) {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return { value: String(roundedM), unit: 'm' };
  const value = (roundedM / 1000).toFixed(roundedM < 100_000 ? 1 : 0);
  return { value: value.replace('.', DECIMAL_SEPARATORS[language]), unit: 'km' };
}

export function formatDistance(distanceM: number, language: Language): string {
  const { value, unit } = formatDistanceParts(distanceM, language);
  return `${value}${NO_BREAK_SPACE}${unit}`;
}

/** Returns `08:12`, or `1:08:12` from one hour. */
export function formatElapsedTime(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = `${padNumber(Math.floor(totalSeconds / 60) % 60)}:${padNumber(totalSeconds % 60)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Returns `40 s`, `17 min` or `1 h 5 min`. */
export function formatRoundedDuration(durationMs: number): string {
  const formatWithUnit = (value: number, unit: string) => `${value}${NO_BREAK_SPACE}${unit}`;
  if (durationMs < MINUTE_MS)
    return formatWithUnit(Math.max(0, Math.floor(durationMs / SECOND_MS)), 's');
  const minutes = Math.round(durationMs / MINUTE_MS);
  if (minutes < 60) return formatWithUnit(minutes, 'min');
  return `${formatWithUnit(Math.floor(minutes / 60), 'h')} ${formatWithUnit(minutes % 60, 'min')}`;
}

/** Returns the 24-hour local time, such as `23:05`. */
export function formatTimeOfDay(time: number | string): string {
  const date = new Date(time);
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

export function formatDate(time: number | string, language: Language): string {
  const options = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  return new Date(time).toLocaleDateString(LOCALES[language], options);
}

export function formatDateTime(time: number | string, language: Language): string {
  return `${formatDate(time, language)} · ${formatTimeOfDay(time)}`;
}

/** Keeps a decimal point in every language, as emergency services expect. */
export function formatCoordinates({ lat, lng }: GeoPoint): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}
