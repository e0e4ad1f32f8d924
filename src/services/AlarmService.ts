// Sets the alarm's mode. A failure of the player never reaches the caller.
import type { AlarmMode } from '../domain/escalation';
import { runBestEffort } from '../helpers/runBestEffort';
import type { AlarmPlayer } from '../ports/AlarmPlayer';

export class AlarmService {
  /** Null after a failure of the player, so that the next `setMode` tries again. */
  private mode: AlarmMode | null = 'off';

  constructor(private readonly player: AlarmPlayer) {}

  setMode(mode: AlarmMode): void {
    if (mode === this.mode) return;
    try {
      if (mode === 'off') this.player.stop();
      else this.player.start({ withSound: mode === 'sound' });
      this.mode = mode;
    } catch {
      this.mode = null;
    }
  }

  vibrateOnce(): void {
    runBestEffort(() => this.player.vibrateOnce());
  }
}
