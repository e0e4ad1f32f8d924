// Drops invalid fixes, and moves the timestamps of the others onto the monotonic clock.
import type { Fix, MeasuredPoint, RawFix } from './fix';
import { CLOCK_RESYNC_DURATION_MS, TIMESTAMP_TOLERANCE_MS } from './thresholds';

export interface FixTimeline {
  /** Monotonic time minus the source's timestamp, for a fix that arrives with no delay. */
  offsetMs: number;
  /** A different offset that recent fixes agree on. */
  candidate: { offsetMs: number; sinceMs: number } | null;
  lastTimeMs: number;
  lastTimestampMs: number | null;
}

/** Returns the timeline of a watch that starts at `nowMs`. Earlier fixes are cached ones. */
export function createFixTimeline(nowMs: number, wallTimeMs: number): FixTimeline {
  return {
    offsetMs: nowMs - wallTimeMs,
    candidate: null,
    lastTimeMs: nowMs - 1,
    lastTimestampMs: null,
  };
}

export function validateFix(
  previousTimeline: FixTimeline,
  rawFix: RawFix,
  nowMs: number,
): { timeline: FixTimeline; fix: Fix | null } {
  const isNewTimestamp =
    Number.isFinite(rawFix.timestampMs) && rawFix.timestampMs !== previousTimeline.lastTimestampMs;
  if (!isValidPoint(rawFix) || !isNewTimestamp) return { timeline: previousTimeline, fix: null };

  const timeline = synchronizeOffset(previousTimeline, nowMs - rawFix.timestampMs, nowMs);
  const timeMs = Math.min(nowMs, rawFix.timestampMs + timeline.offsetMs);
  if (timeMs <= timeline.lastTimeMs) return { timeline, fix: null };

  const { lat, lng, accuracyM, speedMps } = rawFix;
  const hasSpeed = speedMps !== null && Number.isFinite(speedMps) && speedMps >= 0;
  return {
    timeline: { ...timeline, lastTimeMs: timeMs, lastTimestampMs: rawFix.timestampMs },
    fix: { lat, lng, accuracyM, speedMps: hasSpeed ? speedMps : null, timeMs },
  };
}

export function isValidPoint({ lat, lng, accuracyM }: MeasuredPoint): boolean {
  return (
    [lat, lng, accuracyM].every(Number.isFinite) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lng) <= 180 &&
    (lat !== 0 || lng !== 0) &&
    accuracyM > 0
  );
}

/**
 * Adopts `offsetMs` once it has held for CLOCK_RESYNC_DURATION_MS. That happens when the phone's
 * clock is changed or differs from GPS time, and never for a cached fix or a late batch.
 */
function synchronizeOffset(timeline: FixTimeline, offsetMs: number, nowMs: number): FixTimeline {
  const matchesOffset = (otherMs: number) => Math.abs(offsetMs - otherMs) <= TIMESTAMP_TOLERANCE_MS;
  const { candidate } = timeline;

  if (matchesOffset(timeline.offsetMs)) return { ...timeline, candidate: null };
  if (!candidate || !matchesOffset(candidate.offsetMs)) {
    return { ...timeline, candidate: { offsetMs, sinceMs: nowMs } };
  }
  if (nowMs - candidate.sinceMs < CLOCK_RESYNC_DURATION_MS) return timeline;
  return { ...timeline, offsetMs, candidate: null };
}
