// Where each kind of record is stored. A key starts with its record's time, so keys sort by age.
import type { GenericSchema } from 'valibot';
import {
  checkInSchema,
  incidentSchema,
  mediaRecordSchema,
  routeSummarySchema,
  walkSchema,
} from '../domain/records';

export const SETTINGS_KEY = 'settings';
export const CONTACT_KEY = 'contact';

export interface Collection<T> {
  prefix: string;
  schema: GenericSchema<unknown, T>;
  getKey(record: T): string;
}

function defineCollection<T extends { id: string }>(
  name: string,
  schema: GenericSchema<unknown, T>,
  getTime: (record: T) => string,
): Collection<T> {
  const prefix = `${name}/`;
  return { prefix, schema, getKey: record => `${prefix}${getTime(record)}/${record.id}` };
}

export const WALKS = defineCollection('walk', walkSchema, walk => walk.startedAt);
export const CHECK_INS = defineCollection('checkIn', checkInSchema, checkIn => checkIn.promptedAt);
export const INCIDENTS = defineCollection('incident', incidentSchema, incident => incident.at);
export const MEDIA = defineCollection('media', mediaRecordSchema, media => media.takenAt);
export const ROUTES = defineCollection('route', routeSummarySchema, route => route.createdAt);
