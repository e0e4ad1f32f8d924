// Sets the alarm's mode. A failure of the player never reaches the caller.
import type { AlarmMode } from '../domain/escalation';
import { runBestEffort } from '../helpers/runBestEffort';
import type { AlarmPlayer } from '../ports/AlarmPlayer';

export class AlarmService {
  private mode: AlarmMode = 'off';

  constructor(private readonly player: AlarmPlayer) {}

  setMode(mode: AlarmMode): void {
    if (mode === this.mode) return;
    this.mode = mode;
    runBestEffort(() =>
      mode === 'off' ? this.player.stop() : this.player.start({ withSound: mode === 'sound' }),
    );
  }

  vibrateOnce(): void {
    runBestEffort(() => this.player.vibrateOnce());
  }
}
