// The length of a favourite route in words, and whether it is a loop.
import type { TFunction } from 'i18next';
import type { Language, RouteSummary } from '../../domain/records';
import { formatDistance } from '../../helpers/format';

export function describeRouteLength(t: TFunction, route: RouteSummary, language: Language): string {
  const distance = formatDistance(route.distanceM, language);
  return route.isLoop ? `${distance} · ${t('routes.loop')}` : distance;
}
