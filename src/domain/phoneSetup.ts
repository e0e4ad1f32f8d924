// What check-ins need from the phone, and which of those needs block a walk.

/** In order of importance. The first three block a walk; the others only warn. */
export const SETUP_ITEM_IDS = [
  'location',
  'preciseLocation',
  'locationServices',
  'contact',
  'airplaneMode',
  'phone',
  'notifications',
  'backgroundLocation',
  'batterySaver',
  'fullScreenAlerts',
  'batteryOptimization',
] as const;
export type SetupItemId = (typeof SETUP_ITEM_IDS)[number];

const BLOCKING_ITEM_IDS: readonly SetupItemId[] = SETUP_ITEM_IDS.slice(0, 3);

/** Null marks an item that does not exist on this phone. */
export type SetupReadiness = Record<SetupItemId, boolean | null>;

/** Whether the phone can call the contact with no tap, only after one, or not at all. */
export type CallCapability = 'automatic' | 'tap_required' | 'unavailable';

export function listSetupProblems(readiness: SetupReadiness): SetupItemId[] {
  return SETUP_ITEM_IDS.filter(id => readiness[id] === false);
}

export function isBlockingItem(id: SetupItemId): boolean {
  return BLOCKING_ITEM_IDS.includes(id);
}

export function findWalkBlocker(readiness: SetupReadiness): SetupItemId | null {
  return BLOCKING_ITEM_IDS.find(id => readiness[id] === false) ?? null;
}
