// Runs the library's real JavaScript, including its payload validators, over a mock native module.
import type { NotificationText, Notifier } from '../ports/Notifier';

const EVENT_NAME = 'app.notifee.notification-event';
const ACTION_PRESS_EVENT = { type: 2, detail: { pressAction: { id: 'confirm_ok' } } };
const ALARM_TEXT: NotificationText = {
  title: 'Are you okay?',
  body: 'We’ll call Ana <3 & Leo',
  urgency: 'alarm',
  channelName: 'Check-ins',
  actions: [
    { id: 'confirm_ok', label: 'I’m okay', opensApp: false },
    { id: 'open_emergency_sheet', label: 'Call 112', opensApp: true },
  ],
};
const WARNING_TEXT: NotificationText = { ...ALARM_TEXT, urgency: 'warning', actions: [] };

function loadNotifier(platform: 'android' | 'ios') {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    Platform,
    TurboModuleRegistry,
  } = require('react-native');
  const createMockOperation = () => jest.fn().mockResolvedValue(undefined);
  const native = {
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: createMockOperation(),
    setNotificationCategories: createMockOperation(),
    displayNotification: createMockOperation(),
    createTriggerNotification: createMockOperation(),
    cancelNotification: createMockOperation(),
    cancelDisplayedNotification: createMockOperation(),
    cancelAllNotificationsWithIds: createMockOperation(),
  };
  const headlessTasks = new Map<string, () => (event: object) => Promise<void>>();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provider) => headlessTasks.set(name as string, provider as never));
  Platform.OS = platform;
  const notifier: Notifier = require('./notifier').createNotifier();
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(native);
  return {
    notifier,
    native,
    emitForegroundEvent: (event: object) => DeviceEventEmitter.emit(EVENT_NAME, event),
    emitBackgroundEvent: (event: object) => headlessTasks.get(EVENT_NAME)?.()(event),
  };
}

async function showNotification(platform: 'android' | 'ios', text: NotificationText) {
  const { notifier, native } = loadNotifier(platform);
  await notifier.show('check_in', text);
  return { native, notification: native.displayNotification.mock.lastCall[0] };
}

describe('on Android', () => {
  it('opens the app full screen for an alarm', async () => {
    const { notification } = await showNotification('android', ALARM_TEXT);
    expect(notification.android.fullScreenAction.launchActivity).toBe('default');
  });

  it('posts an alarm on a silent high-importance channel', async () => {
    const { native, notification } = await showNotification('android', ALARM_TEXT);
    const [channel] = native.createChannel.mock.lastCall;
    expect(channel).toMatchObject({ id: notification.android.channelId, importance: 4 });
    expect(channel.sound).toBeUndefined();
  });

  it('gives the warning channel the system sound', async () => {
    const { native } = await showNotification('android', WARNING_TEXT);
    expect(native.createChannel.mock.lastCall[0].sound).toBe('default');
  });

  it('posts a status on a low-importance channel', async () => {
    const { native } = await showNotification('android', { ...WARNING_TEXT, urgency: 'status' });
    expect(native.createChannel.mock.lastCall[0].importance).toBe(2);
  });

  it('launches the activity only for actions that open the app', async () => {
    const { notification } = await showNotification('android', ALARM_TEXT);
    expect(notification.android.actions).toMatchObject([
      {},
      { pressAction: { launchActivity: 'default' } },
    ]);
    expect(notification.android.actions[0].pressAction).toEqual({ id: 'confirm_ok' });
  });

  it('escapes text, which the library parses as HTML', async () => {
    const { notification } = await showNotification('android', ALARM_TEXT);
    expect(notification.body).toBe('We’ll call Ana &lt;3 &amp; Leo');
  });

  it('keeps a background event open until the listener settles', async () => {
    const { notifier, emitBackgroundEvent } = loadNotifier('android');
    const handledActionIds: string[] = [];
    notifier.subscribeToActions(async actionId => {
      await new Promise(resolve => setTimeout(resolve));
      handledActionIds.push(actionId);
    });
    await emitBackgroundEvent(ACTION_PRESS_EVENT);
    expect(handledActionIds).toEqual(['confirm_ok']);
  });
});

describe('on iOS', () => {
  it('makes an alarm time-sensitive, with the tone', async () => {
    const { notification } = await showNotification('ios', ALARM_TEXT);
    expect(notification.ios).toMatchObject({
      interruptionLevel: 'timeSensitive',
      sound: 'check_in_alarm.wav',
    });
  });

  it('leaves text unescaped', async () => {
    const { notification } = await showNotification('ios', ALARM_TEXT);
    expect(notification.body).toBe(ALARM_TEXT.body);
  });

  it('keeps the actions of a check-in when another notification is scheduled', async () => {
    const { notifier, native } = loadNotifier('ios');
    await notifier.show('check_in', ALARM_TEXT);
    await notifier.schedule('monitoring_stopped', WARNING_TEXT, 150_000);
    expect(native.setNotificationCategories.mock.lastCall[0][0]).toMatchObject({
      id: 'check_in',
      actions: [{ foreground: false }, { foreground: true }],
    });
  });
});

it('schedules a notification delayMs ahead', async () => {
  const { notifier, native } = loadNotifier('android');
  const startMs = Date.now();
  await notifier.schedule('monitoring_stopped', WARNING_TEXT, 150_000);
  const { timestamp } = native.createTriggerNotification.mock.lastCall[1];
  expect(timestamp).toBeGreaterThanOrEqual(startMs + 150_000);
  expect(timestamp).toBeLessThanOrEqual(Date.now() + 150_000);
});

it('removes a visible notification when its id is scheduled again', async () => {
  const { notifier, native } = loadNotifier('ios');
  await notifier.schedule('monitoring_stopped', WARNING_TEXT, 150_000);
  expect(native.cancelDisplayedNotification).toHaveBeenCalledWith('monitoring_stopped');
});

it('cancels after a show that was still in progress', async () => {
  const { notifier, native } = loadNotifier('ios');
  await Promise.all([notifier.show('check_in', ALARM_TEXT), notifier.cancel('check_in')]);
  expect(native.cancelNotification.mock.invocationCallOrder[0]).toBeGreaterThan(
    native.displayNotification.mock.invocationCallOrder[0],
  );
});

it('runs later operations after one has failed', async () => {
  const { notifier, native } = loadNotifier('ios');
  native.displayNotification.mockRejectedValueOnce(new Error('Permission denied'));
  const results = await Promise.allSettled([
    notifier.show('check_in', ALARM_TEXT),
    notifier.cancel('check_in'),
  ]);
  expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});

it('reports an action pressed in the foreground', () => {
  const { notifier, emitForegroundEvent } = loadNotifier('ios');
  const listener = jest.fn();
  notifier.subscribeToActions(listener);
  emitForegroundEvent(ACTION_PRESS_EVENT);
  expect(listener).toHaveBeenCalledWith('confirm_ok');
});

it('does not report a press on the notification itself as an action', () => {
  const { notifier, emitForegroundEvent } = loadNotifier('android');
  const listener = jest.fn();
  notifier.subscribeToActions(listener);
  emitForegroundEvent({ type: 1, detail: { pressAction: { id: 'default' } } });
  expect(listener).not.toHaveBeenCalled();
});
