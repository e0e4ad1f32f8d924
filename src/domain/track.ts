// What a walk keeps of its fixes: sampling, then the jump filter, then the path and the window.
import { isUsableFix, type Fix } from './fix';
import { getDistanceM } from './geometry';
import { EMPTY_JUMP_FILTER, filterJumps, type JumpFilter } from './jumpFilter';
import { getFixWindow } from './stationary';
import {
  SAMPLE_DISTANCE_M,
  SAMPLE_INTERVAL_MS,
  SAMPLE_INTERVAL_TOLERANCE_MS,
  STATIONARY_WINDOW_MS,
} from './thresholds';
import { EMPTY_PATH, extendPath, type WalkedPath } from './walkedPath';

export interface Track {
  /** The last usable fix that sampling kept. An inaccurate fix never delays the next one. */
  lastSample: Fix | null;
  /** The position to draw: the newest fix that is accepted, or too inaccurate to be filtered. */
  displayFix: Fix | null;
  lastUsableFixAtMs: number | null;
  jumpFilter: JumpFilter;
  /** The accepted fixes of the longest stationary window, oldest first. */
  recentFixes: Fix[];
  path: WalkedPath;
}

export const EMPTY_TRACK: Track = {
  lastSample: null,
  displayFix: null,
  lastUsableFixAtMs: null,
  jumpFilter: EMPTY_JUMP_FILTER,
  recentFixes: [],
  path: EMPTY_PATH,
};

export function addFix(track: Track, fix: Fix): { track: Track; acceptedFixes: Fix[] } {
  const previousSample = isUsableFix(fix) ? track.lastSample : track.displayFix;
  if (!isSampleDue(previousSample, fix)) return { track, acceptedFixes: [] };
  if (!isUsableFix(fix)) return { track: { ...track, displayFix: fix }, acceptedFixes: [] };

  const { filter, acceptedFixes } = filterJumps(track.jumpFilter, fix);
  const windowStartMs = fix.timeMs - STATIONARY_WINDOW_MS.relaxed;
  return {
    track: {
      lastSample: fix,
      displayFix: filter.reference,
      lastUsableFixAtMs: fix.timeMs,
      jumpFilter: filter,
      recentFixes: getFixWindow([...track.recentFixes, ...acceptedFixes], windowStartMs),
      path: acceptedFixes.reduce(extendPath, track.path),
    },
    acceptedFixes,
  };
}

export function getLastAcceptedFix({ recentFixes }: Track): Fix | null {
  return recentFixes[recentFixes.length - 1] ?? null;
}

function isSampleDue(lastSample: Fix | null, fix: Fix): boolean {
  return (
    !lastSample ||
    fix.timeMs - lastSample.timeMs >= SAMPLE_INTERVAL_MS - SAMPLE_INTERVAL_TOLERANCE_MS ||
    getDistanceM(lastSample, fix) >= SAMPLE_DISTANCE_M
  );
}
