// BackgroundTask on react-native-background-actions: Android's location foreground service.
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import type { BackgroundTask, BackgroundTaskText } from '../ports/BackgroundTask';
import { LIGHT_PALETTE } from '../theme/palettes';
import { createOperationQueue } from './operationQueue';
import { NOTIFICATION_ICON_NAME } from './resourceNames';

const SERVICE_START_TIMEOUT_MS = 10_000;

/**
 * Resolves when the task runs, which proves that the service is in the foreground. The library's
 * own promise resolves earlier, also when Android refuses the service, and stopping the service
 * at that point crashes the process.
 */
function startService({ title, body }: BackgroundTaskText): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`Foreground service not started in ${SERVICE_START_TIMEOUT_MS} ms`)),
      SERVICE_START_TIMEOUT_MS,
    );
    function runTask(): Promise<void> {
      resolve();
      // JavaScript timers run in the background for as long as the task is pending.
      return new Promise(() => {});
    }
    BackgroundService.start(runTask, {
      taskName: 'walk',
      taskTitle: title,
      taskDesc: body,
      taskIcon: { name: NOTIFICATION_ICON_NAME, type: 'drawable' },
      color: LIGHT_PALETTE.accentFill,
      foregroundServiceType: ['location'],
    }).catch(reject);
  }).finally(() => clearTimeout(timer));
}

async function updateService({ title, body }: BackgroundTaskText): Promise<void> {
  if (!BackgroundService.isRunning()) return;
  await BackgroundService.updateNotification({ taskTitle: title, taskDesc: body });
}

async function ensureService(text: BackgroundTaskText): Promise<void> {
  // A second start would stop the service first, and Android may refuse to start it again.
  if (BackgroundService.isRunning()) return updateService(text);
  try {
    await startService(text);
  } catch (error) {
    await BackgroundService.stop();
    throw error;
  }
}

export function createBackgroundTask(): BackgroundTask {
  if (Platform.OS === 'ios') {
    const skipOperation = () => Promise.resolve();
    return { start: skipOperation, update: skipOperation, stop: skipOperation };
  }
  const enqueueOperation = createOperationQueue();
  return {
    start: text => enqueueOperation(() => ensureService(text)),
    update: text => enqueueOperation(() => updateService(text)),
    stop: () => enqueueOperation(() => BackgroundService.stop()),
  };
}
