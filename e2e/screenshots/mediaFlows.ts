// The camera and the gallery.
import type { Flow } from './flows';

export const MEDIA_FLOWS: Flow[] = [
  {
    name: 'camera',
    async run(app, capture) {
      const { t } = app;
      await app.loadSampleData();
      await app.press(t('camera.title'));
      await capture('1-photo');
      await app.press(t('camera.takePhoto'));
      await capture('2-photo-preview');
      await app.press(t('camera.keep'));
      await app.choose(t('camera.video'));
      await app.press(t('camera.startRecording'));
      await app.advanceSeconds(18);
      await capture('3-recording');
      await app.press(t('camera.stopRecording'));
      await capture('4-video-preview');
      await app.press(t('camera.keep'));
      await app.run(({ ports }) => void (ports.fileStore.isDiskFull = true));
      await app.choose(t('camera.photo'));
      await app.press(t('camera.takePhoto'));
      await capture('5-disk-full');
      await app.run(({ ports }) => void (ports.camera.status = 'starting'));
      await app.press(t('common.close'), t('camera.title'));
      await capture('6-starting');
      await app.run(({ ports }) => void (ports.camera.status = 'no_camera'));
      await app.press(t('camera.flip'));
      await capture('7-no-camera');
      await app.run(({ ports }) => void (ports.camera.status = 'failed'));
      await app.press(t('camera.flip'));
      await capture('8-failed');
      await app.run(({ ports, services }) => {
        ports.permissionClient.statuses.microphone = 'blocked';
        return services.phoneSetup.refresh();
      });
      await app.choose(t('camera.video'));
      await capture('9-microphone-denied');
      await app.run(({ ports, services }) => {
        ports.permissionClient.statuses.camera = 'blocked';
        return services.phoneSetup.refresh();
      });
      await capture('10-camera-denied');
    },
  },
  {
    name: 'gallery',
    async run(app, capture) {
      const { t } = app;
      await app.loadSampleData();
      await app.run(({ ports }) => ports.fileStore.deleteFile('c.jpg'));
      await app.press(t('camera.title'), t('media.title'));
      await capture('1-grid');
      await app.press(t('camera.photo'));
      await capture('2-viewer');
      await app.press(t('common.delete'));
      await capture('3-delete');
      await app.press(t('common.cancel'), t('common.back'), t('media.missingTitle'));
      await capture('4-missing');
    },
  },
];
