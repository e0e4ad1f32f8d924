// Converts a Nominatim search response into places with short labels.
import * as v from 'valibot';
import { getDistanceM } from '../domain/geometry';
import { geoPointSchema, type Place } from '../domain/records';

/** Nominatim returns each segment of a street, and each entrance of a station, separately. */
const DUPLICATE_RADIUS_M = 500;
const PREFERRED_PART_COUNT = 3;
const HOUSE_NUMBER = /^(?:\d{1,4}(?:\s?(?:bis|[a-z]))?(?:\s?[-/;,]\s?\d{1,4}[a-z]?)*|s\/n)$/i;
const POSTCODE = /^\d{5}$/;

// Keys of an entry's `address`, in order of preference.
const DISTRICT_KEYS = ['neighbourhood', 'quarter', 'suburb', 'city_district', 'borough', 'hamlet'];
const TOWN_KEYS = ['city', 'town', 'village', 'municipality'];
const REGION_KEYS = ['province', 'state_district', 'state', 'country'];

const coordinateSchema = v.union([
  v.number(),
  v.pipe(v.string(), v.decimal(), v.transform(Number)),
]);
const textSchema = v.pipe(v.string(), v.trim());

/** Only the position and `display_name` are required: servers differ in the rest. */
const entrySchema = v.object({
  lat: v.pipe(coordinateSchema, geoPointSchema.entries.lat),
  lon: v.pipe(coordinateSchema, geoPointSchema.entries.lng),
  display_name: textSchema,
  name: v.fallback(textSchema, ''),
  address: v.fallback(v.record(v.string(), v.fallback(textSchema, '')), {}),
});
type Entry = v.InferOutput<typeof entrySchema>;

/** Skips malformed and duplicate entries. Throws if `body` is not an array. */
export function parseNominatimPlaces(body: unknown): Place[] {
  if (!Array.isArray(body)) throw new Error('The search response body is not a JSON array.');

  const places: Place[] = [];
  for (const item of body) {
    const result = v.safeParse(entrySchema, item);
    if (!result.success) continue;
    const entry = result.output;
    const place = { label: formatLabel(entry), lat: entry.lat, lng: entry.lon };
    if (place.label && !places.some(other => isDuplicate(place, other))) places.push(place);
  }
  return places;
}

function isDuplicate(place: Place, other: Place): boolean {
  return place.label === other.label && getDistanceM(place, other) <= DUPLICATE_RADIUS_M;
}

/** Returns the title, then the locality. Screens split the label at its first comma. */
function formatLabel(entry: Entry): string {
  const { name, address } = entry;
  const [displayTitle = '', ...displayLocality] = splitDisplayName(entry);
  const title = name && !HOUSE_NUMBER.test(name) ? name : displayTitle;
  const findAddressPart = (keys: string[]) => keys.map(key => address[key]).find(Boolean);

  const street = address.road && [address.road, address.house_number].filter(Boolean).join(' ');
  const locality = [street, findAddressPart(DISTRICT_KEYS), findAddressPart(TOWN_KEYS)];
  const region = findAddressPart(REGION_KEYS);
  const parts = getDistinctParts([title, ...locality]);
  // The region tells apart towns that share a name. With no `address`, only `display_name` can.
  const extraParts = region ? [region] : displayLocality.filter(part => !POSTCODE.test(part));
  return getDistinctParts([...parts, ...extraParts])
    .slice(0, Math.max(parts.length, PREFERRED_PART_COUNT))
    .join(', ');
}

/** Splits `display_name` at its commas, and moves a house number after the street that follows. */
function splitDisplayName({ display_name: displayName, address }: Entry): string[] {
  const parts: string[] = [];
  let houseNumber = '';
  for (const part of displayName.split(/,(?: |$)/).map(text => text.trim())) {
    if (part === address.house_number || HOUSE_NUMBER.test(part)) {
      houseNumber = part;
    } else if (part) {
      parts.push(`${part} ${houseNumber}`.trim());
      houseNumber = '';
    }
  }
  return parts;
}

/** Drops empty and repeated parts, and replaces the commas inside a part. */
function getDistinctParts(parts: (string | undefined)[]): string[] {
  const cleanedParts = parts.map(part => (part ?? '').replace(/[\s,]+/g, ' ').trim());
  return Array.from(new Set(cleanedParts)).filter(Boolean);
}
