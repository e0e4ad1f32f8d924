// Records calls. Like a phone, it needs the call permission and connects nothing in airplane mode.
import type { Clock } from '../../src/ports/Clock';
import type { Dialer } from '../../src/ports/Dialer';
import type { FakeDeviceStatus } from './FakeDeviceStatus';
import type { FakePermissionClient } from './FakePermissionClient';

export interface DialerEvent {
  kind: 'call' | 'dialer';
  phoneNumber: string;
  useSpeakerphone: boolean;
  atMs: number;
}

export class FakeDialer implements Dialer {
  readonly events: DialerEvent[] = [];
  isInCall = false;
  isPlaceCallFailing = false;
  isOpenDialerFailing = false;

  constructor(
    readonly canPlaceCalls: boolean,
    private readonly clock: Clock,
    private readonly permissions: FakePermissionClient,
    private readonly deviceStatus: FakeDeviceStatus,
  ) {}

  get placedCalls(): string[] {
    return this.events.filter(({ kind }) => kind === 'call').map(event => event.phoneNumber);
  }

  get openedNumbers(): string[] {
    return this.events.filter(({ kind }) => kind === 'dialer').map(event => event.phoneNumber);
  }

  placeCall(phoneE164: string, { useSpeakerphone }: { useSpeakerphone: boolean }): boolean {
    if (this.isPlaceCallFailing) throw new Error('placeCall is set to fail.');
    if (this.permissions.statuses.phone !== 'granted') return false;
    if (!this.deviceStatus.switches.isAirplaneModeOn)
      this.record('call', phoneE164, useSpeakerphone);
    return true;
  }

  async openDialer(phoneNumber: string): Promise<void> {
    if (this.isOpenDialerFailing) throw new Error('openDialer is set to fail.');
    if (this.deviceStatus.isAppInForeground()) this.record('dialer', phoneNumber, false);
  }

  isCallActive(): boolean {
    return this.canPlaceCalls && this.isInCall;
  }

  private record(kind: DialerEvent['kind'], phoneNumber: string, useSpeakerphone: boolean): void {
    this.events.push({ kind, phoneNumber, useSpeakerphone, atMs: this.clock.getMonotonicTimeMs() });
  }
}
