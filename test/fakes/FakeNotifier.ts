// Holds the visible and the scheduled notifications, and presses their buttons.
import type { Clock } from '../../src/ports/Clock';
import type {
  NotificationActionId,
  NotificationId,
  NotificationText,
  Notifier,
} from '../../src/ports/Notifier';

export class FakeNotifier implements Notifier {
  readonly visible = new Map<NotificationId, NotificationText>();
  readonly scheduled = new Map<NotificationId, { text: NotificationText; dueAtMs: number }>();
  private listener: ((actionId: NotificationActionId) => Promise<void>) | null = null;

  constructor(private readonly clock: Clock) {}

  async show(id: NotificationId, text: NotificationText): Promise<void> {
    this.visible.set(id, text);
  }

  async schedule(id: NotificationId, text: NotificationText, delayMs: number): Promise<void> {
    this.visible.delete(id);
    this.scheduled.set(id, { text, dueAtMs: this.clock.getMonotonicTimeMs() + delayMs });
  }

  async cancel(id: NotificationId): Promise<void> {
    this.visible.delete(id);
    this.scheduled.delete(id);
  }

  subscribeToActions(listener: (actionId: NotificationActionId) => Promise<void>): () => void {
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }

  async pressAction(actionId: NotificationActionId): Promise<void> {
    await this.listener?.(actionId);
  }
}
