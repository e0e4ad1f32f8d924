// Notifier on react-native-notify-kit, for local notifications only.
import { Platform } from 'react-native';
import notifee, {
  EventType,
  TriggerType,
  type Event,
  type IOSNotificationCategory,
  type Notification,
} from 'react-native-notify-kit';
import type {
  NotificationActionId,
  NotificationId,
  NotificationText,
  Notifier,
} from '../ports/Notifier';
import {
  buildAndroidNotification,
  buildCategory,
  buildChannel,
  buildIosNotification,
} from './notificationPayloads';
import { createOperationQueue } from './operationQueue';

export function createNotifier(): Notifier {
  const enqueueOperation = createOperationQueue();
  // iOS replaces the whole set of categories on each call.
  const categories = new Map<NotificationId, IOSNotificationCategory>();

  /** Registers the channel or category each time, so that its text follows the language. */
  async function prepareNotification(
    id: NotificationId,
    text: NotificationText,
  ): Promise<Notification> {
    if (Platform.OS === 'android') {
      await notifee.createChannel(buildChannel(text));
      return buildAndroidNotification(id, text);
    }
    categories.set(id, buildCategory(id, text));
    await notifee.setNotificationCategories([...categories.values()]);
    return buildIosNotification(id, text);
  }

  return {
    show: (id, text) =>
      enqueueOperation(async () => {
        await notifee.displayNotification(await prepareNotification(id, text));
      }),

    schedule: (id, text, delayMs) =>
      enqueueOperation(async () => {
        // The new trigger replaces a pending one, so there is no moment without a trigger.
        await notifee.createTriggerNotification(await prepareNotification(id, text), {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.now() + delayMs,
        });
        await notifee.cancelDisplayedNotification(id);
      }),

    cancel: id => enqueueOperation(() => notifee.cancelNotification(id)),

    subscribeToActions(listener) {
      async function handleEvent({ type, detail }: Event): Promise<void> {
        if (type !== EventType.ACTION_PRESS || !detail.pressAction) return;
        await listener(detail.pressAction.id as NotificationActionId);
      }

      notifee.onBackgroundEvent(handleEvent);
      const unsubscribeFromForeground = notifee.onForegroundEvent(handleEvent);
      return () => {
        // The library has one background handler, which can only be replaced.
        notifee.onBackgroundEvent(() => Promise.resolve());
        unsubscribeFromForeground();
      };
    },
  };
}
