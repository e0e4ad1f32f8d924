// Validates the command line of `npm run replay`.
import { parseArgs } from 'node:util';
import type { GeoPoint } from '../../src/domain/records';

export const USAGE = `Usage: npm run -s replay -- [options] FILE.csv...
  --mode=free|destination|repeat  Default: free
  --destination=LAT,LNG           For --mode=destination. Default: the file's last usable fix
  --guide=FILE.csv                For --mode=repeat. Default: the file itself
  --answer=ok|none                Answer each prompt at once (default), or never
  --sensitivity=standard|relaxed  Default: standard
  --end-time-s=N                  Run the clock to N s. Default: the last row, rounded up`;

export type ReplayArguments = ReturnType<typeof parseArguments>;

export function parseArguments(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      mode: { type: 'string', default: 'free' },
      destination: { type: 'string' },
      guide: { type: 'string' },
      answer: { type: 'string', default: 'ok' },
      sensitivity: { type: 'string', default: 'standard' },
      'end-time-s': { type: 'string' },
      help: { type: 'boolean', default: false },
    },
  });
  const { destination, guide, 'end-time-s': endTime } = values;
  const mode = parseChoice('mode', values.mode, ['free', 'destination', 'repeat']);
  if (destination !== undefined && mode !== 'destination') {
    throw new Error(`--destination needs --mode=destination, got --mode=${mode}.`);
  }
  if (guide !== undefined && mode !== 'repeat') {
    throw new Error(`--guide needs --mode=repeat, got --mode=${mode}.`);
  }
  if (positionals.length === 0 && !values.help) throw new Error(`No file given.\n${USAGE}`);

  return {
    filePaths: positionals,
    isHelpRequested: values.help,
    mode,
    guidePath: guide,
    destination: destination === undefined ? undefined : parseDestination(destination),
    answer: parseChoice('answer', values.answer, ['ok', 'none']),
    sensitivity: parseChoice('sensitivity', values.sensitivity, ['standard', 'relaxed']),
    endTimeS: endTime === undefined ? undefined : parseEndTime(endTime),
  };
}

function parseChoice<const T extends string>(name: string, text: string, choices: T[]): T {
  const choice = choices.find(candidate => candidate === text);
  if (choice) return choice;
  throw new Error(`--${name} must be one of ${choices.join(', ')}, got "${text}".`);
}

function parseDestination(text: string): GeoPoint {
  const [lat = NaN, lng = NaN, ...extraValues] = text.split(',').map(parseNumber);
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && extraValues.length === 0) return { lat, lng };
  throw new Error(`--destination must be LAT,LNG in degrees, got "${text}".`);
}

function parseEndTime(text: string): number {
  const endTimeS = parseNumber(text);
  if (Number.isFinite(endTimeS) && endTimeS >= 0) return endTimeS;
  throw new Error(`--end-time-s must be a number of 0 or more, got "${text}".`);
}

function parseNumber(text: string): number {
  return text.trim() === '' ? NaN : Number(text);
}
