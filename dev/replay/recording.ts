// Reads a GPS recording: a CSV file with one fix a row.
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import type { MeasuredPoint } from '../../src/domain/fix';

const COLUMN_NAMES = ['elapsed_s', 'lat', 'lng', 'accuracy_m', 'speed_mps'] as const;
const DEFAULT_ACCURACY_M = 5;
/** A phone can report these values, so they are left for the app's filter to drop. */
const NON_FINITE_PATTERN = /^[+-]?(nan|inf|infinity)$/i;

type ColumnName = (typeof COLUMN_NAMES)[number];
type CsvRecord = Record<ColumnName, string>;

export interface RecordedFix extends MeasuredPoint {
  elapsedS: number;
  speedMps: number | null;
}

export function readRecording(filePath: string): RecordedFix[] {
  const fixes = parse<RecordedFix, CsvRecord>(readFileSync(filePath), {
    bom: true,
    trim: true,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    columns: parseHeader,
    on_record: (record, { lines }) => parseFix(record, lines),
  });
  if (fixes.length === 0) throw new Error('The recording has no data rows.');
  return fixes;
}

function parseHeader(header: string[]): string[] {
  const names = header.map(name => name.toLowerCase());
  for (const expectedName of COLUMN_NAMES) {
    if (names.filter(name => name === expectedName).length !== 1) {
      throw new Error(`The header must have one ${expectedName} column, got "${header.join()}".`);
    }
  }
  return names;
}

function parseFix(record: CsvRecord, lineNumber: number): RecordedFix {
  const parseFiniteNumber = (name: ColumnName) => {
    const text = record[name];
    if (text.trim() !== '' && Number.isFinite(Number(text))) return Number(text);
    throw new Error(`Line ${lineNumber}: ${name} must be a number such as 12.5, got "${text}".`);
  };
  const parseMeasurement = (name: ColumnName) =>
    NON_FINITE_PATTERN.test(record[name]) ? NaN : parseFiniteNumber(name);

  return {
    elapsedS: parseFiniteNumber('elapsed_s'),
    lat: parseMeasurement('lat'),
    lng: parseMeasurement('lng'),
    accuracyM: record.accuracy_m === '' ? DEFAULT_ACCURACY_M : parseMeasurement('accuracy_m'),
    speedMps: record.speed_mps === '' ? null : parseMeasurement('speed_mps'),
  };
}

/** Runs `operation`, and prefixes the message of its error with `filePath`. */
export async function withFilePath<T>(filePath: string, operation: () => T | Promise<T>) {
  try {
    return await operation();
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`, { cause: error });
  }
}
