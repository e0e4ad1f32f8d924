// The rules that a scenario cannot isolate. test/services covers the others.
import { reduceWalk } from './reduceWalk';
import { createWalkState, getWalkPhase } from './walkState';

function createContext(nowS) {
  const nowMs = nowS * 1000;
  return {
    nowMs,
    wallTimeMs: nowMs,
    sensitivity: 'standard',
    hasContact: true,
    isCallActive: false,
  };
}

const reduceAt = (state, nowS, event = { type: 'tick' }) =>
  reduceWalk(state, event, createContext(nowS)).state;

/** Returns a free walk whose `no_gps` prompt opened at 90 s. */
function createCheckingState() {
  const state = createWalkState('walk', { destination: null, guide: null }, createContext(0));
  return reduceAt(reduceAt(state, 45), 90);
}

it('opens no prompt within 60 s of the last answer, even when a trigger is due', () => {
  const answeredState = reduceAt(createCheckingState(), 100, { type: 'ok_confirmed' });
  const dueState = { ...answeredState, resetAtMs: 0 };

  expect(getWalkPhase(reduceAt(dueState, 159))).toBe('active');
  expect(getWalkPhase(reduceAt(dueState, 160))).toBe('checking');
});

it('ignores the late report of a call that an earlier escalation made', () => {
  const timedOutState = reduceAt(createCheckingState(), 120);
  const emergencyState = reduceAt(timedOutState, 125, { type: 'emergency_hold_completed' });

  const state = reduceAt(emergencyState, 126, {
    type: 'call_reported',
    report: { result: 'dialer_opened', failureReason: 'tap_required' },
    startedAtWallMs: 120_000,
  });

  expect(state.escalation).toMatchObject({ target: 'emergency', report: null });
});

it('ignores every event after the walk has ended', () => {
  const state = reduceAt(createCheckingState(), 100, { type: 'finish_requested' });

  const transition = reduceWalk(state, { type: 'contact_call_requested' }, createContext(500));

  expect(transition).toEqual({ state });
});
