// The form in which records hold wall time.

export function toIsoTime(wallTimeMs: number): string {
  return new Date(wallTimeMs).toISOString();
}
