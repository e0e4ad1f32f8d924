// The position of a capture or an incident, in words.
import type { TFunction } from 'i18next';
import { formatCoordinates } from '../helpers/format';

export function describePosition(
  t: TFunction,
  { lat, lng }: { lat: number | null; lng: number | null },
): string {
  return lat === null || lng === null ? t('common.noPosition') : formatCoordinates({ lat, lng });
}
