// The random input of the safety properties: a phone, and a sequence of things that happen to it.
import fc from 'fast-check';

const TAP_NAMES = [
  'startFreeWalk',
  'startDestinationWalk',
  'confirmOk',
  'callContact',
  'openSheet',
  'closeSheet',
  'beginHold',
  'endHold',
  'confirmStep',
  'pause',
  'resume',
  'finish',
  'saveRoute',
  'discardWalk',
  'saveContact',
  'deleteContact',
  'capturePhoto',
] as const;
export type TapName = (typeof TAP_NAMES)[number];

const CONDITION_NAMES = [
  'background',
  'phoneCall',
  'airplaneMode',
  'phonePermissionDenied',
  'locationPermissionDenied',
  'placeCallFailure',
  'openDialerFailure',
  'notifierFailure',
  'alarmFailure',
  'backgroundTaskFailure',
  'deviceStatusFailure',
] as const;
export type ConditionName = (typeof CONDITION_NAMES)[number];

export type Step =
  | { type: 'wait'; durationS: number }
  | { type: 'move'; durationS: number; speedMps: number; accuracyM: number }
  | { type: 'glitch'; lat: number; lng: number; ageMs: number }
  | { type: 'tap'; name: TapName }
  | { type: 'hold'; durationMs: number }
  | { type: 'notificationAction'; id: 'confirm_ok' | 'call_contact' | 'open_emergency_sheet' }
  | { type: 'freeze'; durationS: number }
  | { type: 'restart'; downtimeS: number }
  | { type: 'shiftClock'; offsetMs: number }
  | { type: 'setCondition'; name: ConditionName; isOn: boolean }
  | { type: 'setStorageFailure'; failure: 'reads' | 'writes' | 'hang' | null }
  | { type: 'failWatch' };

export interface Scenario {
  platform: 'android' | 'ios';
  sensitivity: 'standard' | 'relaxed';
  hasContact: boolean;
  steps: Step[];
}

/** The durations cluster at the thresholds of the rules. */
const durationS = fc.constantFrom(1, 2, 10, 29, 30, 31, 60, 90, 90, 125);

function createStep<T extends Step['type']>(
  weight: number,
  type: T,
  fields: {
    [K in Exclude<keyof Extract<Step, { type: T }>, 'type'>]: fc.Arbitrary<
      Extract<Step, { type: T }>[K]
    >;
  },
) {
  const arbitrary = fc.record({ type: fc.constant(type), ...fields }, { noNullPrototype: true });
  return { weight, arbitrary: arbitrary as fc.Arbitrary<Step> };
}

const step = fc.oneof(
  createStep(16, 'wait', { durationS }),
  createStep(10, 'move', {
    durationS,
    speedMps: fc.constantFrom(0, 0, 1.4, 3, -1.4),
    accuracyM: fc.constantFrom(5, 5, 25, 80),
  }),
  createStep(2, 'glitch', {
    lat: fc.constantFrom(0, NaN, 40.5, 91),
    lng: fc.constantFrom(0, -3.7),
    ageMs: fc.constantFrom(0, 600_000),
  }),
  createStep(28, 'tap', { name: fc.constantFrom(...TAP_NAMES) }),
  createStep(4, 'hold', { durationMs: fc.constantFrom(100, 1499, 1500, 4000) }),
  createStep(5, 'notificationAction', {
    id: fc.constantFrom('confirm_ok', 'call_contact', 'open_emergency_sheet'),
  }),
  createStep(5, 'freeze', { durationS: fc.constantFrom(20, 59, 61, 600) }),
  createStep(7, 'restart', { downtimeS: fc.constantFrom(0, 10, 600, 4000) }),
  createStep(2, 'shiftClock', { offsetMs: fc.constantFrom(-3_600_000, 3_600_000) }),
  createStep(14, 'setCondition', { name: fc.constantFrom(...CONDITION_NAMES), isOn: fc.boolean() }),
  createStep(5, 'setStorageFailure', {
    failure: fc.constantFrom(null, null, 'reads', 'writes', 'writes', 'hang'),
  }),
  createStep(1, 'failWatch', {}),
);

/** Most sequences begin in a walk, and half of them at a prompt, where the rules interact most. */
const openingSteps = fc.constantFrom<Step[]>(
  [],
  [{ type: 'tap', name: 'startDestinationWalk' }],
  [
    { type: 'tap', name: 'startFreeWalk' },
    { type: 'wait', durationS: 90 },
  ],
  [
    { type: 'tap', name: 'startFreeWalk' },
    { type: 'move', durationS: 30, speedMps: 3, accuracyM: 5 },
    { type: 'wait', durationS: 90 },
  ],
);

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  platform: fc.constantFrom('android', 'android', 'ios'),
  sensitivity: fc.constantFrom('standard', 'standard', 'relaxed'),
  hasContact: fc.constantFrom(true, true, true, false),
  steps: fc
    .tuple(openingSteps, fc.array(step, { maxLength: 30, size: 'max' }))
    .map(stepLists => stepLists.flat()),
});
