// Runs the library's real JavaScript over a mock native module.
import type { BackgroundTask } from '../ports/BackgroundTask';

const TEXT = { title: 'Walk in progress', body: 'Check-ins are on' };

function loadBackgroundTask(platform: 'android' | 'ios' = 'android') {
  jest.resetModules();
  const { AppRegistry, NativeModules, Platform } = require('react-native');
  const native = {
    start: jest.fn(),
    stop: jest.fn(),
    updateNotification: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  NativeModules.RNBackgroundActions = native;
  Platform.OS = platform;
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const backgroundTask: BackgroundTask = require('./backgroundTask').createBackgroundTask();

  /** Starts the headless task, as Android does once the service is in the foreground. */
  async function runHeadlessTask() {
    await jest.advanceTimersByTimeAsync(0);
    const getTask = registerTask.mock.lastCall?.[1] as () => () => Promise<void>;
    const onTaskEnd = jest.fn();
    getTask()().then(onTaskEnd);
    await jest.advanceTimersByTimeAsync(0);
    return onTaskEnd;
  }
  return { backgroundTask, native, runHeadlessTask };
}

beforeEach(() => jest.useFakeTimers());

it('starts a foreground service of the location type', async () => {
  const { backgroundTask, native, runHeadlessTask } = loadBackgroundTask();
  await Promise.all([backgroundTask.start(TEXT), runHeadlessTask()]);
  expect(native.start.mock.lastCall[0].foregroundServiceType).toEqual(['location']);
});

it('keeps the headless task pending until stop', async () => {
  const { backgroundTask, runHeadlessTask } = loadBackgroundTask();
  const [, onTaskEnd] = await Promise.all([backgroundTask.start(TEXT), runHeadlessTask()]);
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(onTaskEnd).not.toHaveBeenCalled();

  await backgroundTask.stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(onTaskEnd).toHaveBeenCalled();
});

it('defers a stop until the service is in the foreground', async () => {
  const { backgroundTask, native, runHeadlessTask } = loadBackgroundTask();
  backgroundTask.start(TEXT);
  backgroundTask.stop();
  await jest.advanceTimersByTimeAsync(1000);
  expect(native.stop).not.toHaveBeenCalled();

  await runHeadlessTask();
  expect(native.stop).toHaveBeenCalledTimes(1);
});

it('rejects when Android never runs the service', async () => {
  const { backgroundTask } = loadBackgroundTask();
  await Promise.all([
    expect(backgroundTask.start(TEXT)).rejects.toThrow('not started'),
    jest.advanceTimersByTimeAsync(10_000),
  ]);
});

it('can start after a start that timed out', async () => {
  const { backgroundTask, native, runHeadlessTask } = loadBackgroundTask();
  await Promise.allSettled([backgroundTask.start(TEXT), jest.advanceTimersByTimeAsync(10_000)]);
  await Promise.all([backgroundTask.start(TEXT), runHeadlessTask()]);
  expect(native.start).toHaveBeenCalledTimes(2);
});

it('updates a running service instead of restarting it', async () => {
  const { backgroundTask, native, runHeadlessTask } = loadBackgroundTask();
  await Promise.all([backgroundTask.start(TEXT), runHeadlessTask()]);
  await backgroundTask.start({ ...TEXT, body: 'Paused' });
  expect(native.start).toHaveBeenCalledTimes(1);
  expect(native.updateNotification.mock.lastCall[0].taskDesc).toBe('Paused');
});

it('ignores an update when no service is running', async () => {
  const { backgroundTask, native } = loadBackgroundTask();
  await backgroundTask.update(TEXT);
  expect(native.updateNotification).not.toHaveBeenCalled();
});

it('starts nothing on iOS', async () => {
  const { backgroundTask, native } = loadBackgroundTask('ios');
  await backgroundTask.start(TEXT);
  expect(native.start).not.toHaveBeenCalled();
});
