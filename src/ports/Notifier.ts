// Local notifications. All text arrives translated.
import type { Unsubscribe } from './Clock';

export type NotificationId = 'check_in' | 'escalation' | 'monitoring_stopped' | 'arrival';
export type NotificationActionId = 'confirm_ok' | 'call_contact' | 'open_emergency_sheet';

export interface NotificationAction {
  id: NotificationActionId;
  label: string;
  /** False for an action that runs with the phone locked and no screen mounted. */
  opensApp: boolean;
}

export interface NotificationText {
  title: string;
  body: string;
  /**
   * `alarm`: full screen or time-sensitive, and silent because AlarmPlayer sounds. On iOS it
   * also plays the tone once, since the media volume may be zero.
   * `warning`: heads-up or time-sensitive, with the system sound.
   * `status`: silent.
   */
  urgency: 'alarm' | 'warning' | 'status';
  /** The name that Android's settings show for notifications of this urgency. */
  channelName: string;
  actions: NotificationAction[];
}

/** Operations take effect in the order of the calls. */
export interface Notifier {
  show(id: NotificationId, text: NotificationText): Promise<void>;
  /** Shows after `delayMs`, even if the process has died. Replaces a pending or visible `id`. */
  schedule(id: NotificationId, text: NotificationText, delayMs: number): Promise<void>;
  /** Removes a pending or visible notification. */
  cancel(id: NotificationId): Promise<void>;
  /** Called once, at startup. A background event stays open until `listener` settles. */
  subscribeToActions(listener: (actionId: NotificationActionId) => Promise<void>): Unsubscribe;
}
