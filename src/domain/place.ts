// Place labels, and the identity of places in the saved lists.
import { getDistanceM } from './geometry';
import type { Place } from './records';
import { ARRIVAL_RADIUS_M, MAX_RECENT_PLACE_COUNT } from './thresholds';
import type { WalkPlan } from './walkState';

/** Splits `label` at its first comma. `locality` is empty when there is none. */
export function splitPlaceLabel(label: string): { title: string; locality: string } {
  const [title = '', ...localityParts] = label.split(',');
  return { title: title.trim(), locality: localityParts.join(',').trim() };
}

/** A repeated route keeps its whole name, where a comma does not start a locality. */
export function getDestinationTitle({ destination, guide }: WalkPlan): string | null {
  if (!destination) return null;
  return guide ? destination.label : splitPlaceLabel(destination.label).title;
}

export function isSamePlace(left: Place, right: Place): boolean {
  return left.label === right.label && getDistanceM(left, right) <= ARRIVAL_RADIUS_M;
}

/** Puts `place` first. It replaces an entry with the same label, whose pin she may have moved. */
export function addRecentPlace(recentPlaces: Place[], place: Place): Place[] {
  const otherPlaces = recentPlaces.filter(({ label }) => label !== place.label);
  return [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT);
}
