import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, getDefaultCameraDevice } from 'react-native-vision-camera';
import type { CameraHandle, CameraSurfaceProps } from '../../ports/CameraSurface';
import { createLazySurface } from '../createLazySurface';
import { VisionCameraSurface } from './VisionCameraSurface';

const mockRecorder = { isRecording: true, startRecording: jest.fn(), stopRecording: jest.fn() };

jest.mock('react-native-vision-camera', () => {
  const photoOutput = { capturePhotoToFile: async () => ({ filePath: '/tmp/photo.jpg' }) };
  const videoOutput = { createRecorder: async () => mockRecorder };
  return {
    Camera: jest.fn(() => null),
    getDefaultCameraDevice: jest.fn(async (facing: string) => ({ id: facing })),
    usePhotoOutput: () => photoOutput,
    useVideoOutput: () => videoOutput,
  };
});

const LazyCameraSurface = createLazySurface(async () => VisionCameraSurface);
const getCameraProps = () => (Camera as unknown as jest.Mock).mock.lastCall[0];
const flushPromises = () => act(async () => {});

async function renderCamera() {
  const ref = createRef<CameraHandle>();
  const onStatusChange = jest.fn();
  const props: CameraSurfaceProps = {
    ref,
    mode: 'video',
    facing: 'back',
    isActive: true,
    onStatusChange,
  };
  const view = render(<LazyCameraSurface {...props} />);
  await flushPromises();
  return {
    handle: ref.current as CameraHandle,
    getStatus: () => onStatusChange.mock.lastCall[0],
    unmount: view.unmount,
    updateProps: (changes: Partial<CameraSurfaceProps>) =>
      view.rerender(<LazyCameraSurface {...props} {...changes} />),
  };
}

async function renderReadyCamera() {
  const camera = await renderCamera();
  act(() => getCameraProps().onConfigured());
  act(() => getCameraProps().onStarted());
  return camera;
}

async function startRecording() {
  const camera = await renderReadyCamera();
  const completion = camera.handle.recordVideo('/media/a.mp4', 60);
  await flushPromises();
  const [onFinished, onError] = mockRecorder.startRecording.mock.lastCall;
  return { ...camera, completion, onFinished, onError };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockRecorder.isRecording = true;
});

it('is starting until the session runs', async () => {
  expect((await renderCamera()).getStatus()).toBe('starting');
});

it('is ready once the session runs', async () => {
  expect((await renderReadyCamera()).getStatus()).toBe('ready');
});

it('is not ready after a mode change until the session is reconfigured', async () => {
  const { getStatus, updateProps } = await renderReadyCamera();
  updateProps({ mode: 'photo' });
  expect(getStatus()).toBe('starting');

  act(() => getCameraProps().onConfigured());
  expect(getStatus()).toBe('ready');
});

it('reports a phone without the camera', async () => {
  jest.mocked(getDefaultCameraDevice).mockResolvedValueOnce(undefined);
  expect((await renderCamera()).getStatus()).toBe('no_camera');
});

it('stays failed when the session stops after an error', async () => {
  const { getStatus } = await renderReadyCamera();
  act(() => getCameraProps().onError(new Error('Camera in use')));
  act(() => getCameraProps().onStopped());
  expect(getStatus()).toBe('failed');
});

it('resolves a photo with its path', async () => {
  const { handle } = await renderReadyCamera();
  expect(await handle.capturePhoto()).toBe('/tmp/photo.jpg');
});

it('resolves a recording when the recorder finishes', async () => {
  const { completion, onFinished } = await startRecording();
  onFinished('/media/a.mp4', 'max-duration-reached');
  await expect(completion).resolves.toBeUndefined();
});

it('rejects a recording when the recorder fails', async () => {
  const { completion, onError } = await startRecording();
  onError(new Error('Disk full'));
  await expect(completion).rejects.toThrow('Disk full');
});

it('honours a stop that arrives while the recorder is starting', async () => {
  const { handle } = await renderReadyCamera();
  handle.recordVideo('/media/a.mp4', 60);
  handle.stopRecording();
  await flushPromises();
  expect(mockRecorder.stopRecording).toHaveBeenCalledTimes(1);
});

it('does not stop a recorder that has already ended', async () => {
  const { handle } = await startRecording();
  mockRecorder.isRecording = false;
  handle.stopRecording();
  await flushPromises();
  expect(mockRecorder.stopRecording).not.toHaveBeenCalled();
});

it('stops the recording when deactivated', async () => {
  (await startRecording()).updateProps({ isActive: false });
  await flushPromises();
  expect(mockRecorder.stopRecording).toHaveBeenCalledTimes(1);
});

it('stops the recording when unmounted', async () => {
  (await startRecording()).unmount();
  await flushPromises();
  expect(mockRecorder.stopRecording).toHaveBeenCalledTimes(1);
});
