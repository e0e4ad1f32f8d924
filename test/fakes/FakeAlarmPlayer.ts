// Records what the alarm is doing.
import type { AlarmMode } from '../../src/domain/escalation';
import type { AlarmPlayer } from '../../src/ports/AlarmPlayer';

export class FakeAlarmPlayer implements AlarmPlayer {
  mode: AlarmMode = 'off';
  singleVibrationCount = 0;

  start({ withSound }: { withSound: boolean }): void {
    this.mode = withSound ? 'sound' : 'vibration';
  }

  stop(): void {
    this.mode = 'off';
  }

  vibrateOnce(): void {
    this.singleVibrationCount++;
  }
}
