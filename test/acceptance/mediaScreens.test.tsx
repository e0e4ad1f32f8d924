import { screen } from '@testing-library/react-native';
import {
  changeSystemSettings,
  getButton,
  getHeading,
  launchApp,
  openWalk,
  pressButton,
  queryButton,
  runAndRender,
  selectOption,
  VideoSurface,
} from '../renderApp';

const PHOTO_CARD_NAME = /^Photo, /;

async function openCamera(configurePorts) {
  const phone = await launchApp({ configurePorts });
  await pressButton('Camera');
  return phone;
}

async function startRecording() {
  await selectOption('Video');
  await pressButton('Start recording');
}

async function openGalleryWithPhoto() {
  const phone = await openCamera();
  await pressButton('Take photo', 'Keep', 'Gallery');
  return phone;
}

describe('the camera', () => {
  it.each([
    ['starting', 'Starting the camera…'],
    ['no_camera', 'No camera found'],
    ['failed', "The camera didn't start"],
  ])('explains the status %s, with the shutter disabled', async (status, text) => {
    await openCamera(ports => (ports.camera.status = status));

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(getButton('Take photo')).toBeDisabled();
  });

  it('starts on "Try again" after a failure', async () => {
    const phone = await openCamera(ports => (ports.camera.status = 'failed'));
    phone.ports.camera.status = 'ready';

    await pressButton('Try again');

    expect(getButton('Take photo')).toBeEnabled();
  });

  it('asks for its permission when it opens', async () => {
    const phone = await openCamera(ports => (ports.permissionClient.statuses.camera = 'denied'));

    expect(phone.ports.permissionClient.requestedNames).toEqual(['camera']);
    expect(getButton('Take photo')).toBeEnabled();
  });

  it('leads to system settings when it is denied, and starts on her return', async () => {
    const phone = await openCamera(ports => (ports.permissionClient.statuses.camera = 'blocked'));
    const { statuses, openedPages } = phone.ports.permissionClient;
    expect(getHeading('Camera access is off')).toBeOnTheScreen();

    await pressButton('Open settings');
    await changeSystemSettings(phone, () => (statuses.camera = 'granted'));

    expect(openedPages).toEqual(['app']);
    expect(getButton('Take photo')).toBeEnabled();
  });

  it('needs the microphone for video only', async () => {
    await openCamera(ports => (ports.permissionClient.statuses.microphone = 'blocked'));

    await selectOption('Video');
    expect(getHeading('Microphone access is off')).toBeOnTheScreen();
    expect(getButton('Open settings')).toBeOnTheScreen();

    await selectOption('Photo');
    expect(getButton('Take photo')).toBeEnabled();
  });

  it.each([
    ['a failed capture', ports => (ports.camera.isCaptureFailing = true), /didn't capture/],
    ['a full disk', ports => (ports.fileStore.isDiskFull = true), /Your phone is full/],
  ])('reports %s', async (_, configurePorts, message) => {
    await openCamera(configurePorts);

    await pressButton('Take photo');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it("does not restart the walk's location watch for a photo", async () => {
    const phone = await openWalk();
    const { watchStartCount } = phone.ports.locationSource;

    await pressButton('Camera', 'Take photo', 'Keep', 'Close');

    expect(phone.ports.locationSource.watchStartCount).toBe(watchStartCount);
    expect(phone.ports.locationSource.watches.size).toBe(1);
  });
});

describe('a recording', () => {
  it('shows its time, and opens its preview at 60 s', async () => {
    const phone = await openCamera();
    await startRecording();

    await runAndRender(() => phone.wait(59));
    expect(screen.getByText('00:59 / 01:00')).toBeOnTheScreen();

    await runAndRender(() => phone.wait(1));
    expect(getHeading('Saved in your gallery')).toBeOnTheScreen();
  });

  it('is kept when she closes the camera', async () => {
    const phone = await openCamera();
    await startRecording();
    await runAndRender(() => phone.wait(5));

    await pressButton('Close');

    expect(getHeading('Saved in your gallery')).toBeOnTheScreen();
  });

  it('is in the gallery after a check-in interrupts it', async () => {
    const phone = await openWalk();
    await runAndRender(() => phone.standStill(100));
    await pressButton('Camera');
    await startRecording();

    await runAndRender(() => phone.standStill(20));
    await pressButton("I'm okay", 'Keep', 'Gallery');

    expect(getButton(/^Video · 00:20, /)).toBeOnTheScreen();
  });

  it('plays in its preview, until a check-in pauses it', async () => {
    const phone = await openWalk();
    await pressButton('Camera');
    await startRecording();

    await pressButton('Stop recording', 'Play');
    expect(VideoSurface.mock.lastCall[0].isPaused).toBe(false);

    await runAndRender(() => phone.standStill(120));
    expect(VideoSurface.mock.lastCall[0].isPaused).toBe(true);
  });
});

describe('the gallery', () => {
  it('leads to the camera when it is empty', async () => {
    await launchApp();
    await pressButton('Settings', 'Gallery');
    expect(getHeading('No photos or videos yet')).toBeOnTheScreen();

    await pressButton('Open the camera', 'Take photo', 'Keep', 'Gallery');

    expect(getButton(PHOTO_CARD_NAME)).toBeOnTheScreen();
  });

  it("shows a capture's time and position", async () => {
    const phone = await openCamera();
    await runAndRender(() => phone.standStill(1));

    await pressButton('Take photo', 'Keep', 'Gallery');

    expect(getButton(PHOTO_CARD_NAME)).toHaveTextContent(/Jan 2027\D+\d\d:\d\d40.41680, -3.70380$/);
  });

  it('says when a capture has no position', async () => {
    await openGalleryWithPhoto();

    expect(getButton(PHOTO_CARD_NAME)).toHaveTextContent(/No position/);
  });

  it('mounts a video player in the viewer, and none in the grid', async () => {
    await openCamera();
    await startRecording();
    await pressButton('Stop recording', 'Keep');
    VideoSurface.mockClear();

    await pressButton('Gallery');
    expect(VideoSurface).not.toHaveBeenCalled();

    await pressButton(/^Video/);
    expect(VideoSurface).toHaveBeenCalled();
  });

  it('marks a missing file, and does not share it', async () => {
    const phone = await openGalleryWithPhoto();
    phone.ports.fileStore.fileNames.clear();

    await pressButton('Back', 'Gallery', /^File missing, /, 'Share');

    expect(getHeading('File missing')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/can't be shared/);
  });

  it('opens a photo after the container path changes', async () => {
    const phone = await openGalleryWithPhoto();
    phone.ports.fileStore.containerPath = '/containers/second';

    await pressButton(PHOTO_CARD_NAME);

    expect(screen.getByRole('img', { name: 'Photo' }).props.source.uri).toContain('/second/');
  });

  it('deletes a capture only after a confirmation', async () => {
    const phone = await openGalleryWithPhoto();

    await pressButton(PHOTO_CARD_NAME, 'Delete', 'Cancel');
    expect(phone.ports.fileStore.fileNames.size).toBe(1);

    await pressButton('Delete', 'Delete');
    expect(phone.ports.fileStore.fileNames.size).toBe(0);
    expect(queryButton(PHOTO_CARD_NAME)).toBeNull();
  });
});
