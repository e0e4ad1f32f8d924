// Renders the real App on a TestPhone, and drives it by role and visible text.
// Importing it installs Jest's fake timers, and fails any test that writes to the console.
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Dimensions } from 'react-native';
import App from '../App';
import type { MapSurfaceProps } from '../src/ports/MapSurface';
import type { VideoSurfaceProps } from '../src/ports/VideoSurface';
import { flushMicrotasks } from './fakes/FakeClock';
import { createFakeCameraSurface } from './fakes/createFakeCameraSurface';
import { launchPhone, type TestPhone, type TestPhoneOptions } from './TestPhone';

/** Long enough for a transition and the tap guard to end. It passes on Jest's timers only. */
const TRANSITION_DURATION_MS = 500;
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const CONSOLE_METHODS = ['log', 'info', 'warn', 'error'] as const;
/** The test renderer has no native view handles, which the bottom sheet's scroll view looks up. */
const IGNORED_WARNING = "Couldn't find the scrollable node handle id!";

export const MapSurface = jest.fn(function FakeMapSurface({ onReady }: MapSurfaceProps) {
  useEffect(() => onReady?.(), [onReady]);
  return null;
});

export const VideoSurface = jest.fn<null, [VideoSurfaceProps]>(() => null);

const consoleOutput: unknown[][] = [];

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['performance', 'hrtime'] });
  jest.clearAllMocks();
  Dimensions.set({ window: PHONE_WINDOW });
  for (const method of CONSOLE_METHODS) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      if (values[0] !== IGNORED_WARNING) consoleOutput.push(values);
    });
  }
});

afterEach(() => expect(consoleOutput.splice(0)).toEqual([]));

/** Launches a phone that has a map, a camera and a video player, and renders nothing yet. */
export function launchPhoneWithSurfaces(options: TestPhoneOptions = {}): Promise<TestPhone> {
  return launchPhone({
    ...options,
    configurePorts(ports) {
      const CameraSurface = createFakeCameraSurface(ports.camera);
      ports.surfaces = { MapSurface, CameraSurface, VideoSurface };
      options.configurePorts?.(ports);
    },
  });
}

export async function renderApp(phone: TestPhone): Promise<TestPhone> {
  render(<App services={phone.services} />);
  await finishTransitions();
  return phone;
}

/** Opens Home on a phone that has finished onboarding and has TEST_CONTACT, by default. */
export async function launchApp(options?: TestPhoneOptions): Promise<TestPhone> {
  return renderApp(await launchPhoneWithSurfaces(options));
}

/** Starts a free walk from Home, at monotonic time 0. */
export async function openWalk(options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = await launchApp(options);
  await pressButton('Start');
  return phone;
}

/** Starts a free walk and stands still until the prompt opens, at 120 s. */
export async function openPrompt(options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = await openWalk(options);
  await runAndRender(() => phone.standStill(120));
  return phone;
}

/** Walks `distanceM` east in free mode, and presses Finish. */
export async function openSummary(distanceM = 300, options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = await openWalk(options);
  await runAndRender(() => phone.walkTo(distanceM));
  await pressButton('Finish');
  return phone;
}

/** Kills the process with its React tree, and opens the app `downtimeS` later. */
export async function restartApp(phone: TestPhone, downtimeS = 0): Promise<void> {
  screen.unmount();
  await phone.restart(downtimeS);
  await renderApp(phone);
}

/** Runs `operation` on the phone, renders its result, and lets any transition end. */
export async function runAndRender(operation: () => unknown): Promise<void> {
  await act(async () => {
    await operation();
    await flushMicrotasks();
  });
  await finishTransitions();
}

/** Applies `change` while the app is in the background, as system settings do. */
export async function changeSystemSettings(phone: TestPhone, change: () => void): Promise<void> {
  await runAndRender(() => phone.ports.deviceStatus.setForeground(false));
  change();
  await runAndRender(() => phone.ports.deviceStatus.setForeground(true));
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: string | RegExp) {
  return screen.getByRole('heading', { name });
}

export function queryHeading(name: string | RegExp) {
  return screen.queryByRole('heading', { name });
}

/** Returns the props of the map's latest render. */
export function getMapProps(): MapSurfaceProps {
  const props = MapSurface.mock.lastCall?.[0];
  if (!props) throw new Error('getMapProps requires a rendered MapSurface.');
  return props;
}

/** Presses each of the buttons `names` in turn, and lets its transition end. */
export async function pressButton(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await pressWithoutDelay(name);
    await finishTransitions();
  }
}

/** Presses the button `name` and lets no time pass, as one half of a double tap. */
export async function pressWithoutDelay(name: string | RegExp): Promise<void> {
  fireEvent.press(getButton(name));
  await act(flushMicrotasks);
}

/** Touches the 112 sheet's button for `durationMs`, on Jest's timers and the phone's clock. */
export async function holdCallButton(phone: TestPhone, durationMs = 1500): Promise<void> {
  const advanceTimers = (elapsedMs: number) =>
    act(async () => {
      await phone.wait(elapsedMs / 1000);
      jest.advanceTimersByTime(elapsedMs);
    });
  await userEvent.setup({ advanceTimers }).longPress(getButton('Hold to call'), {
    duration: durationMs,
  });
  await finishTransitions();
}

export function pressHardwareBack(phone: TestPhone): Promise<void> {
  return runAndRender(() => phone.ports.hardwareBack.press());
}

export async function selectOption(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await finishTransitions();
}

export function enterText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function finishTransitions(): Promise<void> {
  await act(flushMicrotasks);
  await act(async () => {
    jest.advanceTimersByTime(TRANSITION_DURATION_MS);
    await flushMicrotasks();
  });
  expect(listTextOutsideText()).toEqual([]);
}

/** Returns the strings that are direct children of a View, which only a phone reports as errors. */
function listTextOutsideText(): unknown[] {
  return screen.UNSAFE_root.findAll(({ type }) => type === ('View' as string))
    .flatMap(({ children }) => children)
    .filter(child => typeof child === 'string');
}
