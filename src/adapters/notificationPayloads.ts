// Maps a NotificationText to react-native-notify-kit's channel, category and notification.
import {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type IOSNotificationCategory,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from 'react-native-notify-kit';
import type { NotificationId, NotificationText } from '../ports/Notifier';
import { LIGHT_PALETTE } from '../theme/palettes';
import { ALARM_TONE_FILE_NAME, NOTIFICATION_ICON_NAME } from './resourceNames';

type Urgency = NotificationText['urgency'];

/** Android fixes these values when it creates a channel: changing one needs a new channel id. */
export const CHANNELS: Record<Urgency, Omit<AndroidChannel, 'name'>> = {
  alarm: { id: 'alarm', importance: AndroidImportance.HIGH, vibration: true },
  warning: { id: 'warning', importance: AndroidImportance.HIGH, vibration: true, sound: 'default' },
  status: { id: 'status', importance: AndroidImportance.LOW, vibration: false },
};

// `defaults` stands in for the channel's sound and vibration before Android 8.
const ANDROID_OPTIONS: Record<Urgency, NotificationAndroid> = {
  alarm: {
    category: AndroidCategory.ALARM,
    // Android shows a heads-up notification instead when the phone is in use or the permission is
    // missing. lightUpScreen makes that visible on a locked phone.
    fullScreenAction: { id: 'default' },
    lightUpScreen: true,
    ongoing: true,
    autoCancel: false,
    visibility: AndroidVisibility.PUBLIC,
    defaults: [AndroidDefaults.VIBRATE],
  },
  warning: { visibility: AndroidVisibility.PUBLIC },
  status: { defaults: [AndroidDefaults.LIGHTS] },
};

const IOS_OPTIONS: Record<Urgency, NotificationIOS> = {
  alarm: {
    interruptionLevel: 'timeSensitive',
    // AlarmPlayer plays at media volume, which may be zero. This plays once at ringer volume, and
    // iOS vibrates only for a notification that has a sound.
    sound: ALARM_TONE_FILE_NAME,
    // The prompt itself is on screen in the foreground.
    foregroundPresentationOptions: { alert: false, banner: false, list: true, sound: false },
  },
  warning: { interruptionLevel: 'timeSensitive', sound: 'default' },
  status: { interruptionLevel: 'active' },
};

/** The library parses Android text as HTML, which would drop part of a name such as `Ana <3`. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

export function buildChannel({ urgency, channelName }: NotificationText): AndroidChannel {
  return { ...CHANNELS[urgency], name: channelName };
}

export function buildAndroidNotification(id: NotificationId, text: NotificationText): Notification {
  const body = escapeHtml(text.body);
  return {
    id,
    title: escapeHtml(text.title),
    body,
    android: {
      ...ANDROID_OPTIONS[text.urgency],
      channelId: CHANNELS[text.urgency].id,
      importance: CHANNELS[text.urgency].importance,
      smallIcon: NOTIFICATION_ICON_NAME,
      color: LIGHT_PALETTE.accentFill,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      actions: text.actions.map(action => ({
        title: escapeHtml(action.label),
        pressAction: { id: action.id, launchActivity: action.opensApp ? 'default' : undefined },
      })),
    },
  };
}

export function buildCategory(id: NotificationId, text: NotificationText): IOSNotificationCategory {
  return {
    id,
    // iOS hides previews on a locked phone by default, which would hide the question.
    hiddenPreviewsShowTitle: true,
    actions: text.actions.map(action => ({
      id: action.id,
      title: action.label,
      foreground: action.opensApp,
    })),
  };
}

export function buildIosNotification(id: NotificationId, text: NotificationText): Notification {
  const ios = { ...IOS_OPTIONS[text.urgency], categoryId: id };
  return { id, title: text.title, body: text.body, ios };
}
