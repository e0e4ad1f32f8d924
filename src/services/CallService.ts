// Makes the calls and logs each as an Incident. No call waits on storage, a fix or the network.
import uuid from 'react-native-uuid';
import { createStore } from 'zustand/vanilla';
import { EMERGENCY_NUMBER } from '../domain/emergencyNumber';
import type { CallFailureReason, CallReport, Incident } from '../domain/records';
import { isWalkRunning } from '../domain/walkState';
import { toIsoTime } from '../helpers/isoTime';
import type { Ports } from '../ports';
import { INCIDENTS } from '../storage/collections';
import type { RecordStore } from '../storage/RecordStore';
import type { AlarmService } from './AlarmService';
import type { LocationService } from './LocationService';
import { readOrDefault } from './readOrDefault';
import type { WalkStore } from './walkStore';

type ReportListener = (report: CallReport) => void;

export class CallService {
  /** `lastIncident` is the latest call, until she dismisses its notice. */
  readonly store = createStore<{ lastIncident: Incident | null }>(() => ({ lastIncident: null }));
  private openDeferredDialer: (() => void) | null = null;

  constructor(
    private readonly ports: Ports,
    private readonly records: RecordStore,
    private readonly location: LocationService,
    private readonly alarm: AlarmService,
    private readonly walkStore: WalkStore,
  ) {
    ports.deviceStatus.subscribeToForeground(isInForeground => {
      if (!isInForeground) return;
      this.openDeferredDialer?.();
      this.openDeferredDialer = null;
    });
  }

  /**
   * Places the call, or else opens the dialer: at once in the foreground, and otherwise when she
   * opens the app. `onReport` is called before this returns, and again if the dialer opens.
   */
  callContact(phoneE164: string, useSpeakerphone: boolean, onReport?: ReportListener): void {
    this.cancelDeferredDialer();
    const failureReason = this.placeCall(phoneE164, useSpeakerphone);
    const logReport = this.startIncident('contact_call', onReport);
    logReport({ result: failureReason ? 'failed' : 'call_placed', failureReason });
    // In airplane mode the system already has the request, and asks her to turn that mode off.
    if (!failureReason || failureReason === 'airplane_mode') return;

    const openDialer = async () => {
      if (await this.openDialer(phoneE164)) logReport({ result: 'dialer_opened', failureReason });
    };
    if (this.ports.deviceStatus.isAppInForeground()) void openDialer();
    else this.openDeferredDialer = openDialer;
  }

  /** Opens the dialer with 112. Only EmergencyService calls this, after her confirmation. */
  async openEmergencyDialer(): Promise<CallReport> {
    this.cancelDeferredDialer();
    const logReport = this.startIncident('panic_112');
    const report: CallReport = (await this.openDialer(EMERGENCY_NUMBER))
      ? { result: 'dialer_opened', failureReason: null }
      : { result: 'failed', failureReason: 'system_error' };
    logReport(report);
    return report;
  }

  cancelDeferredDialer(): void {
    this.openDeferredDialer = null;
  }

  dismissLastIncident(): void {
    this.store.setState({ lastIncident: null });
  }

  /** Returns null when the call was placed, and otherwise the reason why it was not. */
  private placeCall(phoneE164: string, useSpeakerphone: boolean): CallFailureReason | null {
    const { dialer, deviceStatus } = this.ports;
    if (!dialer.canPlaceCalls) return 'tap_required';
    this.alarm.setMode('off');
    try {
      if (!dialer.placeCall(phoneE164, { useSpeakerphone })) return 'permission_denied';
    } catch {
      return 'system_error';
    }
    // Airplane mode is checked after the attempt, since Wi-Fi calling may still connect it.
    const switches = readOrDefault(() => deviceStatus.getSystemSwitches(), null);
    return switches?.isAirplaneModeOn ? 'airplane_mode' : null;
  }

  private async openDialer(phoneNumber: string): Promise<boolean> {
    try {
      await this.ports.dialer.openDialer(phoneNumber);
      return true;
    } catch {
      return false;
    }
  }

  /** Returns a function that stores the incident with its latest report. */
  private startIncident(type: Incident['type'], onReport?: ReportListener): ReportListener {
    const { walk } = this.walkStore.getState();
    const fields = {
      id: uuid.v4(),
      type,
      walkId: isWalkRunning(walk) ? walk.id : null,
      at: toIsoTime(this.ports.clock.getWallTimeMs()),
      ...this.location.getRecordCoordinates(),
    };
    return report => {
      const incident = { ...fields, ...report };
      void this.records.writeInBackground({ [INCIDENTS.getKey(incident)]: incident });
      this.store.setState({ lastIncident: incident });
      onReport?.(report);
    };
  }
}
