// The records that the app keeps. Each schema validates stored data and defines the record's type.
import * as v from 'valibot';

const isoDateTime = v.pipe(v.string(), v.isoTimestamp());
const latitude = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
const longitude = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));
const optionalCoordinates = { lat: v.nullable(latitude), lng: v.nullable(longitude) };

export const geoPointSchema = v.object({ lat: latitude, lng: longitude });
export type GeoPoint = v.InferOutput<typeof geoPointSchema>;

export const placeSchema = v.object({ label: v.string(), ...geoPointSchema.entries });
export type Place = v.InferOutput<typeof placeSchema>;

export const contactSchema = v.object({
  id: v.string(),
  name: v.string(),
  phoneE164: v.pipe(v.string(), v.regex(/^\+\d{6,15}$/)),
  relation: v.nullable(v.string()),
  createdAt: isoDateTime,
});
export type EmergencyContact = v.InferOutput<typeof contactSchema>;

export const settingsSchema = v.object({
  sensitivity: v.picklist(['standard', 'relaxed']),
  language: v.picklist(['es', 'en']),
  onboarded: v.boolean(),
  homePlace: v.nullable(placeSchema),
  recentPlaces: v.array(placeSchema),
  /** Null selects the build's default server. */
  geocoderUrl: v.nullable(v.string()),
});
export type Settings = v.InferOutput<typeof settingsSchema>;
export type Sensitivity = Settings['sensitivity'];
export type Language = Settings['language'];

export const walkSchema = v.object({
  id: v.string(),
  mode: v.picklist(['destination', 'free']),
  destination: v.nullable(placeSchema),
  guideRouteId: v.nullable(v.string()),
  state: v.picklist(['active', 'checking', 'escalated', 'finished', 'discarded']),
  startedAt: isoDateTime,
  endedAt: v.nullable(isoDateTime),
  distanceM: v.number(),
  lastProgressAt: isoDateTime,
  minDistanceToDestM: v.nullable(v.number()),
  pausedUntil: v.nullable(isoDateTime),
});
export type Walk = v.InferOutput<typeof walkSchema>;

export const trackPointSchema = v.object({
  walkId: v.string(),
  seq: v.number(),
  ...geoPointSchema.entries,
  accuracyM: v.number(),
  speedMps: v.nullable(v.number()),
  recordedAt: isoDateTime,
});
export type TrackPoint = v.InferOutput<typeof trackPointSchema>;

/** A favourite route without its full path, which lists do not need. */
export const routeSummarySchema = v.object({
  id: v.string(),
  name: v.string(),
  distanceM: v.number(),
  destination: v.nullable(placeSchema),
  isLoop: v.boolean(),
  thumbnailPoints: v.array(geoPointSchema),
  createdAt: isoDateTime,
  lastUsedAt: v.nullable(isoDateTime),
});
export type RouteSummary = v.InferOutput<typeof routeSummarySchema>;
export type FavoriteRoute = RouteSummary & { points: GeoPoint[] };

export const checkInSchema = v.object({
  id: v.string(),
  walkId: v.string(),
  reason: v.picklist(['stationary', 'not_approaching', 'no_gps']),
  promptedAt: isoDateTime,
  /** Null, like `resolvedAt`, while the prompt is open. */
  outcome: v.nullable(
    v.picklist([
      'ok',
      'called_contact',
      'called_112',
      'timeout_called_contact',
      'timeout_not_called',
      'interrupted',
    ]),
  ),
  resolvedAt: v.nullable(isoDateTime),
});
export type CheckIn = v.InferOutput<typeof checkInSchema>;
export type CheckInReason = CheckIn['reason'];
export type CheckInOutcome = NonNullable<CheckIn['outcome']>;

/** What is known about a call attempt. The app cannot know whether a call was answered. */
export const callReportSchema = v.object({
  result: v.picklist(['call_placed', 'dialer_opened', 'failed']),
  /** Why the app did not place the call itself. */
  failureReason: v.nullable(
    v.picklist(['tap_required', 'permission_denied', 'airplane_mode', 'system_error']),
  ),
});
export type CallReport = v.InferOutput<typeof callReportSchema>;
export type CallFailureReason = NonNullable<CallReport['failureReason']>;

export const incidentSchema = v.object({
  id: v.string(),
  type: v.picklist(['panic_112', 'contact_call']),
  walkId: v.nullable(v.string()),
  at: isoDateTime,
  ...optionalCoordinates,
  ...callReportSchema.entries,
});
export type Incident = v.InferOutput<typeof incidentSchema>;

/** Holds `fileName` and no URI, because the iOS container path changes between app versions. */
export const mediaRecordSchema = v.object({
  id: v.string(),
  kind: v.picklist(['photo', 'video']),
  fileName: v.string(),
  durationS: v.nullable(v.number()),
  takenAt: isoDateTime,
  ...optionalCoordinates,
});
export type MediaRecord = v.InferOutput<typeof mediaRecordSchema>;
export type MediaItem = MediaRecord & { fileUri: string };
export type MediaKind = MediaRecord['kind'];
