// The 112 sheet and its guard: only a completed hold or a two-step confirmation opens the dialer.
import { createStore } from 'zustand/vanilla';
import { EMERGENCY_HOLD_MS } from '../domain/thresholds';
import { runBestEffort } from '../helpers/runBestEffort';
import type { Ports } from '../ports';
import type { Unsubscribe } from '../ports/Clock';
import type { CallService } from './CallService';
import type { WalkMonitor } from './WalkMonitor';

export interface EmergencySheetState {
  isOpen: boolean;
  /** True between the two steps of the screen-reader confirmation. */
  isAwaitingConfirmation: boolean;
  hasDialerFailed: boolean;
}

const CLOSED_SHEET: EmergencySheetState = {
  isOpen: false,
  isAwaitingConfirmation: false,
  hasDialerFailed: false,
};

export class EmergencyService {
  readonly store = createStore<EmergencySheetState>(() => CLOSED_SHEET);
  private cancelHoldTimer: Unsubscribe | null = null;

  constructor(
    private readonly ports: Ports,
    private readonly calls: CallService,
    private readonly monitor: WalkMonitor,
  ) {
    // A touch that the background interrupts may never report its release.
    ports.deviceStatus.subscribeToForeground(isInForeground => {
      if (isInForeground) return;
      this.endHold();
      this.store.setState({ isAwaitingConfirmation: false });
    });
  }

  openSheet(): void {
    this.store.setState({ isOpen: true });
    this.calls.cancelDeferredDialer();
    this.monitor.dispatch({ type: 'emergency_sheet_opened' });
  }

  /** Opens the sheet after a timeout with no contact. It is not her response, so the alarm stays. */
  offerSheet(): void {
    this.store.setState({ isOpen: true });
  }

  closeSheet(): void {
    if (!this.store.getState().isOpen) return;
    this.endHold();
    this.store.setState(CLOSED_SHEET);
    this.monitor.dispatch({ type: 'emergency_sheet_cancelled' });
  }

  beginHold(): void {
    if (!this.store.getState().isOpen) return;
    this.endHold();
    const { clock } = this.ports;
    this.cancelHoldTimer = clock.scheduleTimeout(() => void this.dial(), EMERGENCY_HOLD_MS);
  }

  endHold(): void {
    this.cancelHoldTimer?.();
    this.cancelHoldTimer = null;
  }

  /** One step of the confirmation for assistive technology, which cannot always hold. */
  confirmStep(): void {
    const { isOpen, isAwaitingConfirmation } = this.store.getState();
    if (!isOpen) return;
    if (isAwaitingConfirmation) void this.dial();
    else this.store.setState({ isAwaitingConfirmation: true });
  }

  private async dial(): Promise<void> {
    this.endHold();
    runBestEffort(() => this.store.setState(CLOSED_SHEET));
    runBestEffort(() => this.monitor.dispatch({ type: 'emergency_hold_completed' }));
    const reportCall = this.monitor.createCallReporter();

    const report = await this.calls.openEmergencyDialer();
    reportCall(report);
    if (report.result === 'failed') this.store.setState({ isOpen: true, hasDialerFailed: true });
  }
}
