// The replay command: one JSON line for each recording.
import { isValidPoint } from '../../src/domain/fixValidation';
import { toGeoPoint } from '../../src/domain/geometry';
import type { GeoPoint } from '../../src/domain/records';
import { USABLE_ACCURACY_M } from '../../src/domain/thresholds';
import { parseArguments, USAGE, type ReplayArguments } from './parseArguments';
import { readRecording, withFilePath, type RecordedFix } from './recording';
import { replayWalk, saveRoute, type ReplayOptions } from './replayWalk';

/** Stops at the first file that cannot be replayed, with an error that names it. */
export async function runReplay(args: string[], printLine: (line: string) => void): Promise<void> {
  const replayArguments = parseArguments(args);
  if (replayArguments.isHelpRequested) return printLine(USAGE);

  const { filePaths, guidePath } = replayArguments;
  const route =
    guidePath === undefined
      ? undefined
      : await withFilePath(guidePath, () => saveRoute(readRecording(guidePath)));
  for (const file of filePaths) {
    const result = await withFilePath(file, () => replayFile(file, { ...replayArguments, route }));
    printLine(JSON.stringify({ file, ...result }));
  }
}

async function replayFile(filePath: string, { mode, ...options }: ReplayArguments & ReplayOptions) {
  const fixes = readRecording(filePath);
  if (mode === 'destination') options.destination ??= findLastUsablePoint(fixes);
  if (mode === 'repeat') options.route ??= await saveRoute(fixes);
  return replayWalk(fixes, options);
}

function findLastUsablePoint(fixes: RecordedFix[]): GeoPoint {
  const usableFixes = fixes.filter(fix => isValidPoint(fix) && fix.accuracyM <= USABLE_ACCURACY_M);
  const lastFix = usableFixes.sort((left, right) => left.elapsedS - right.elapsedS).at(-1);
  if (lastFix) return toGeoPoint(lastFix);
  throw new Error(`No valid fix has accuracy_m <= ${USABLE_ACCURACY_M}. Pass --destination.`);
}
