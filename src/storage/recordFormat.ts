// The stored form of a record: JSON with the format version beside the data.
import * as v from 'valibot';

const FORMAT_VERSION = 1;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.unknown() }),
);

export type ReadProblem = 'corrupt' | 'newer_version';

export function encodeRecord(record: object): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: record });
}

export function decodeRecord<T>(
  text: string,
  schema: v.GenericSchema<unknown, T>,
): { problem: null; record: T } | { problem: ReadProblem } {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return { problem: 'corrupt' };
  if (envelope.output.version > FORMAT_VERSION) return { problem: 'newer_version' };

  const record = v.safeParse(schema, envelope.output.data);
  return record.success ? { problem: null, record: record.output } : { problem: 'corrupt' };
}
