// Runs the walk state machine outside React: feeds it time, fixes and taps, and runs its effects.
import uuid from 'react-native-uuid';
import type { CallReport } from '../domain/records';
import { reduceWalk } from '../domain/reduceWalk';
import { EVALUATION_INTERVAL_MS } from '../domain/thresholds';
import { restoreWalk } from '../domain/walkSnapshot';
import {
  createWalkState,
  isWalkRunning,
  type WalkContext,
  type WalkEffect,
  type WalkEvent,
  type WalkPlan,
  type WalkState,
  type WalkTransition,
} from '../domain/walkState';
import { runBestEffort } from '../helpers/runBestEffort';
import type { Ports } from '../ports';
import type { Unsubscribe } from '../ports/Clock';
import type { AlarmService } from './AlarmService';
import type { CallService } from './CallService';
import type { LocationService } from './LocationService';
import type { ProfileService } from './ProfileService';
import { readOrDefault } from './readOrDefault';
import type { WalkRecorder } from './WalkRecorder';
import type { WalkStore } from './walkStore';

interface WalkMonitorDependencies {
  ports: Ports;
  walkStore: WalkStore;
  profile: ProfileService;
  location: LocationService;
  calls: CallService;
  alarm: AlarmService;
  recorder: WalkRecorder;
  offerEmergencySheet: () => void;
}

export class WalkMonitor {
  readonly store: WalkStore;
  private cancelTick: Unsubscribe | null = null;

  constructor(private readonly dependencies: WalkMonitorDependencies) {
    this.store = dependencies.walkStore;
    dependencies.location.store.subscribe(({ lastFix }) => {
      if (lastFix) this.dispatch({ type: 'fix', fix: lastFix });
    });
    dependencies.ports.deviceStatus.subscribeToForeground(isInForeground => {
      if (isInForeground) this.dispatch({ type: 'app_foregrounded' });
    });
  }

  getWalk(): WalkState | null {
    return this.store.getState().walk;
  }

  /** Does nothing while a walk or its summary is open. */
  start(plan: WalkPlan): void {
    if (this.getWalk()) return;
    this.applyTransition({ state: createWalkState(uuid.v4(), plan, this.getContext()) });
  }

  /** Resumes the walk, or reopens the summary, that the last process left. */
  async recover(): Promise<void> {
    const storedWalk = await this.dependencies.recorder.readCurrent();
    if (storedWalk) this.applyTransition({ state: restoreWalk(storedWalk, this.getContext()) });
  }

  dispatch(event: WalkEvent): void {
    const walk = this.getWalk();
    if (isWalkRunning(walk)) this.applyTransition(reduceWalk(walk, event, this.getContext()));
  }

  /** Calls the contact at her request, during a walk or outside one. */
  callContact(): void {
    if (isWalkRunning(this.getWalk())) this.dispatch({ type: 'contact_call_requested' });
    else this.runEffect({ type: 'call_contact', useSpeakerphone: false });
  }

  /** Ends the walk. An escalation shows over the lock screen, so the phone must be unlocked. */
  async finishAfterUnlock(): Promise<void> {
    try {
      if (!(await this.dependencies.ports.deviceStatus.requestUnlock())) return;
    } catch {
      return;
    }
    this.dispatch({ type: 'finish_requested' });
  }

  /** Leaves the summary, which deletes the walk's track. */
  closeSummary(finalState: 'finished' | 'discarded'): void {
    const walk = this.getWalk();
    if (!walk?.ending) return;
    this.dependencies.recorder.close(walk, finalState);
    this.store.setState({ walk: null });
  }

  /** Returns a listener that reports on the call of the escalation that is current now. */
  createCallReporter(): (report: CallReport) => void {
    const startedAtWallMs = this.getWalk()?.escalation?.startedAtWallMs;
    return report => {
      if (startedAtWallMs === undefined) return;
      this.dispatch({ type: 'call_reported', report, startedAtWallMs });
    };
  }

  private applyTransition({ state, effect, acceptedFixes = [] }: WalkTransition): void {
    const { calls, recorder } = this.dependencies;
    const previousState = this.getWalk();
    if (!state.escalation) calls.cancelDeferredDialer();

    // Recorded first: a subscriber can dispatch an event, whose state must be recorded after this.
    runBestEffort(() => recorder.record(previousState, state, acceptedFixes));
    runBestEffort(() => this.store.setState({ walk: state }));
    if (effect) runBestEffort(() => this.runEffect(effect));
    this.updateTimer();
  }

  private runEffect(effect: WalkEffect): void {
    const { alarm, calls, profile, offerEmergencySheet } = this.dependencies;
    switch (effect.type) {
      case 'call_contact': {
        const contact = profile.getContact();
        if (!contact) return;
        return calls.callContact(
          contact.phoneE164,
          effect.useSpeakerphone,
          this.createCallReporter(),
        );
      }
      case 'open_emergency_sheet':
        return offerEmergencySheet();
      case 'vibrate':
        return alarm.vibrateOnce();
    }
  }

  /** Keeps one tick scheduled while the walk runs. It lands on a countdown's exact expiry. */
  private updateTimer(): void {
    const walk = this.getWalk();
    if (!isWalkRunning(walk)) {
      this.cancelTick?.();
      this.cancelTick = null;
      return;
    }
    if (this.cancelTick) return;

    const { clock } = this.dependencies.ports;
    const remainingMs = (walk.countdown?.expiresAtMs ?? Infinity) - clock.getMonotonicTimeMs();
    const delayMs = remainingMs > 0 ? remainingMs : Infinity;
    this.cancelTick = clock.scheduleTimeout(
      () => {
        this.cancelTick = null;
        this.dispatch({ type: 'tick' });
      },
      Math.min(EVALUATION_INTERVAL_MS, delayMs),
    );
  }

  private getContext(): WalkContext {
    const { ports, profile } = this.dependencies;
    return {
      nowMs: ports.clock.getMonotonicTimeMs(),
      wallTimeMs: ports.clock.getWallTimeMs(),
      sensitivity: profile.getSettings().sensitivity,
      hasContact: profile.getContact() !== null,
      isCallActive: readOrDefault(() => ports.dialer.isCallActive(), false),
    };
  }
}
