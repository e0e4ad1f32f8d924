// Observes the dialer and the prompts, and records each breach of a rule about calls.
// Its durations are literals, so that a change to a threshold cannot change the expectation too.
import type { Incident } from '../../src/domain/records';
import type { WalkState } from '../../src/domain/walkState';
import type { TestPhone } from '../TestPhone';

interface Prompt {
  id: string;
  openedAtMs: number;
  callAttemptCount: number;
  wasSheetOffered: boolean;
}

export class SafetyOracle {
  readonly violations: string[] = [];
  readonly counts = { prompts: 0, timeouts: 0, emergencyDials: 0, recoveries: 0 };
  /** The number that she last saved, by the acknowledgements that she got. */
  contactNumber: string | null = null;
  /** True while the step in progress is her own answer, call or Finish. */
  isUserActing = false;
  hasClockChanged = false;
  holdStartedAtMs: number | null = null;
  confirmStepCount = 0;
  openPrompt: Prompt | null = null;
  private timedOutPrompts: Prompt[] = [];
  private readonly incidentIds = new Set<string>();
  private readonly resolutionTimesMs = new Map<string, number>();
  private readonly endedWalkIds = new Set<string>();
  private readonly resolvedPromptIds = new Set<string>();

  constructor(private readonly phone: TestPhone) {
    const { dialer } = phone.ports;
    const placeCall = dialer.placeCall.bind(dialer);
    const openDialer = dialer.openDialer.bind(dialer);
    dialer.placeCall = (phoneE164, options) => {
      this.checkRule(phoneE164 === this.contactNumber, `placed a call to ${phoneE164}`);
      return placeCall(phoneE164, options);
    };
    dialer.openDialer = phoneNumber => {
      if (phoneNumber === '112') this.checkEmergencyDial();
      return openDialer(phoneNumber);
    };
  }

  /** Call it for each new process. A kill with unsaved changes returns to an earlier state. */
  observeProcess(hasLostChanges: boolean): void {
    if (hasLostChanges) {
      this.endedWalkIds.clear();
      this.resolvedPromptIds.clear();
      this.resolutionTimesMs.clear();
    }
    const { monitor, calls, emergency } = this.phone.services;
    const killedPrompt = this.openPrompt;
    this.openPrompt = null;
    this.cancelConfirmation();
    monitor.store.subscribe(({ walk }, previous) => {
      if (walk?.wasInterrupted && !previous.walk) this.counts.recoveries++;
      this.observeWalk(walk, previous.walk ? null : killedPrompt);
    });
    calls.store.subscribe(({ lastIncident }) => lastIncident && this.observeCall(lastIncident));
    emergency.store.subscribe(({ isOpen }, previous) => {
      if (isOpen && !previous.isOpen) this.cancelConfirmation();
      for (const prompt of this.timedOutPrompts) prompt.wasSheetOffered ||= isOpen;
    });
  }

  cancelConfirmation(): void {
    this.holdStartedAtMs = null;
    this.confirmStepCount = 0;
  }

  /** Checks what must hold once a step has had all its effects. */
  checkSettledState(): void {
    const { alarmPlayer, notifier, backgroundTask, deviceStatus, locationSource, clock } =
      this.phone.ports;
    for (const prompt of this.timedOutPrompts.splice(0)) this.checkTimeout(prompt);

    const phase = this.phone.getPhase();
    this.checkRule(locationSource.watches.size <= 1, 'ran two location watches');
    if (phase === 'checking' || phase === 'escalated') return;
    this.checkRule(alarmPlayer.mode === 'off', `sounded the alarm while ${phase}`);

    if (phase === 'active' || this.phone.services.launch.store.getState().status !== 'ready')
      return;
    this.checkRule(!notifier.visible.has('check_in'), 'showed a check-in with no walk');
    this.checkRule(!notifier.visible.has('escalation'), 'showed an escalation with no walk');
    this.checkRule(notifier.scheduled.size === 0, 'kept the watchdog with no walk');
    this.checkRule(backgroundTask.text === null, 'kept the background task with no walk');
    if (deviceStatus.isAppInForeground()) return;
    this.checkRule(locationSource.watches.size + clock.timerCount === 0, 'ran in the background');
  }

  checkRule(condition: boolean, violation: string): void {
    if (!condition) this.violations.push(`At ${this.getNowMs()} ms the app ${violation}.`);
  }

  private observeWalk(walk: WalkState | null, killedPrompt: Prompt | null): void {
    const promptId = walk?.countdown ? `${walk.id}-${walk.lastCheckIn?.number}` : null;
    if (walk && this.openPrompt && this.openPrompt.id !== promptId) {
      this.closePrompt(walk.id, this.openPrompt);
    }
    if (!walk) return;
    this.checkRule(
      walk.ending !== null || !this.endedWalkIds.has(walk.id),
      'resumed an ended walk',
    );
    if (walk.ending) this.endedWalkIds.add(walk.id);
    if (!promptId || this.openPrompt) return;
    if (promptId === killedPrompt?.id) {
      // A new process measures its downtime in wall time, so a clock change counts as downtime.
      if (this.hasClockChanged) killedPrompt.openedAtMs = -Infinity;
      this.openPrompt = killedPrompt;
      return;
    }

    const nowMs = this.getNowMs();
    const sinceResolutionMs = nowMs - (this.resolutionTimesMs.get(walk.id) ?? -Infinity);
    this.checkRule(sinceResolutionMs >= 60_000, `prompted ${sinceResolutionMs} ms after the last`);
    this.checkRule(!this.resolvedPromptIds.has(promptId), 'reopened a resolved prompt');
    // A prompt that is restored from an earlier state has had its countdown in another process.
    const isRestored = walk.countdown?.hasRestartedForInterruption;
    this.openPrompt = {
      id: promptId,
      openedAtMs: isRestored ? -Infinity : nowMs,
      callAttemptCount: 0,
      wasSheetOffered: false,
    };
    this.counts.prompts++;
  }

  private closePrompt(walkId: string, prompt: Prompt): void {
    const nowMs = this.getNowMs();
    this.openPrompt = null;
    this.resolvedPromptIds.add(prompt.id);
    this.resolutionTimesMs.set(walkId, nowMs);
    if (
      this.isUserActing ||
      this.phone.services.monitor.getWalk()?.escalation?.target === 'emergency'
    )
      return;

    this.checkRule(nowMs - prompt.openedAtMs >= 30_000, 'timed out before 30 s');
    this.timedOutPrompts.push(prompt);
    this.counts.timeouts++;
  }

  private checkTimeout({ callAttemptCount, wasSheetOffered }: Prompt): void {
    const expectedCount = this.contactNumber ? 1 : 0;
    this.checkRule(
      callAttemptCount === expectedCount,
      `made ${callAttemptCount} calls for a timeout`,
    );
    this.checkRule(this.contactNumber !== null || wasSheetOffered, 'offered no 112 sheet');
  }

  private observeCall(incident: Incident): void {
    const isNew = !this.incidentIds.has(incident.id);
    this.incidentIds.add(incident.id);
    if (incident.result === 'call_placed' && !this.isStatusUnreadable()) {
      const lastEvent = this.phone.ports.dialer.events.at(-1);
      const isConnected = lastEvent?.kind === 'call' && lastEvent.atMs === this.getNowMs();
      this.checkRule(isConnected, 'claimed a call that did not start');
    }
    if (!isNew || incident.type !== 'contact_call' || this.isUserActing) return;

    const prompt = this.timedOutPrompts.at(-1);
    if (prompt) prompt.callAttemptCount++;
    this.checkRule(prompt !== undefined, 'called with no unanswered prompt');
  }

  private checkEmergencyDial(): void {
    const heldMs = this.getNowMs() - (this.holdStartedAtMs ?? Infinity);
    this.checkRule(
      heldMs >= 1500 || this.confirmStepCount >= 2,
      'dialled 112 with no confirmation',
    );
    this.cancelConfirmation();
    this.counts.emergencyDials++;
  }

  /** True while `setCondition` shadows `getSystemSwitches`, which hides airplane mode. */
  private isStatusUnreadable(): boolean {
    return Object.hasOwn(this.phone.ports.deviceStatus, 'getSystemSwitches');
  }

  private getNowMs(): number {
    return this.phone.ports.clock.getMonotonicTimeMs();
  }
}
