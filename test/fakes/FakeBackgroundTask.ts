// Records the text of the foreground service's notification.
import type { BackgroundTask, BackgroundTaskText } from '../../src/ports/BackgroundTask';

export class FakeBackgroundTask implements BackgroundTask {
  /** Null while the task is not running. */
  text: BackgroundTaskText | null = null;
  isStartFailing = false;

  async start(text: BackgroundTaskText): Promise<void> {
    if (this.isStartFailing) throw new Error('The background task is set to fail.');
    this.text = text;
  }

  async update(text: BackgroundTaskText): Promise<void> {
    this.text = text;
  }

  async stop(): Promise<void> {
    this.text = null;
  }
}
