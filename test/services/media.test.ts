import { MEDIA } from '../../src/storage/collections';
import { launchPhone, startWalk } from '../TestPhone';

async function capturePhoto({ services, ports }) {
  const { record } = await services.media.capturePhoto(ports.camera);
  return record;
}

const recordVideo = ({ services, ports }) => services.media.recordVideo(ports.camera);

describe('a photo', () => {
  it('is stored with its time and position before the capture resolves', async () => {
    const phone = await launchPhone();
    await phone.standStill(1);

    const record = await capturePhoto(phone);

    expect(phone.ports.keyValueStore.entries.has(MEDIA.getKey(record))).toBe(true);
    expect(record).toMatchObject({ takenAt: '2027-01-08T22:30:01.000Z', lat: 40.4168 });
    expect(await phone.services.media.hasFile(record)).toBe(true);
  });

  it('does not disturb the location watch', async () => {
    const phone = await startWalk();

    await capturePhoto(phone);

    const { watches, watchStartCount } = phone.ports.locationSource;
    expect([watches.size, watchStartCount]).toEqual([1, 1]);
  });

  it('opens from the new container after the path changes', async () => {
    const phone = await launchPhone();
    await capturePhoto(phone);
    phone.ports.fileStore.containerPath = '/containers/second';
    await phone.restart();

    const [record] = await phone.readStored(MEDIA);

    expect(phone.services.media.getItem(record).fileUri).toBe(
      `file:///containers/second/media/${record.fileName}`,
    );
  });

  it.each([
    ['capture_failed', ports => (ports.camera.isCaptureFailing = true)],
    ['disk_full', ports => (ports.fileStore.isDiskFull = true)],
  ])('reports %s and leaves no record', async (failure, configurePorts) => {
    const phone = await launchPhone({ configurePorts });

    expect(await phone.services.media.capturePhoto(phone.ports.camera)).toEqual({ failure });
    expect(await phone.readStored(MEDIA)).toEqual([]);
  });

  it('is in the gallery while its record cannot be written', async () => {
    const phone = await launchPhone();
    phone.ports.keyValueStore.failure = 'writes';
    const record = await capturePhoto(phone);

    await phone.services.media.list.reload();

    expect(phone.services.media.list.store.getState().items).toEqual([record]);
  });
});

describe('a recording', () => {
  it('stops by itself at 60 s', async () => {
    const phone = await launchPhone();

    void recordVideo(phone);
    await phone.wait(90);

    expect(await phone.readStored(MEDIA)).toMatchObject([{ kind: 'video', durationS: 60 }]);
  });

  it.each([
    ['a check-in', phone => phone.wait(1)],
    ['a call to the contact', ({ services }) => services.monitor.callContact()],
    ['leaving the app', ({ ports }) => ports.deviceStatus.setForeground(false)],
  ])('is stopped and kept by %s', async (_interruption, interrupt) => {
    const phone = await startWalk();
    await phone.wait(70);
    const result = recordVideo(phone);
    await phone.wait(19);

    await interrupt(phone);
    await phone.wait(0);

    expect(phone.ports.camera.isRecording).toBe(false);
    const { record } = await result;
    expect(await phone.readStored(MEDIA)).toEqual([record]);
    expect(await phone.services.media.hasFile(record)).toBe(true);
  });

  it('continues when she dismisses the notice of an earlier call', async () => {
    const phone = await launchPhone();
    phone.services.monitor.callContact();
    void recordVideo(phone);

    phone.services.calls.dismissLastIncident();

    expect(phone.ports.camera.isRecording).toBe(true);
  });

  it.each([
    ['it ends with an error', ports => (ports.camera.isCaptureFailing = true)],
    ['its file cannot be checked', ports => (ports.fileStore.hasContent = () => Promise.reject())],
  ])('is kept when %s', async (_condition, configurePorts) => {
    const phone = await launchPhone({ configurePorts });

    void recordVideo(phone);
    await phone.wait(60);

    expect(await phone.readStored(MEDIA)).toHaveLength(1);
    expect(phone.ports.fileStore.fileNames.size).toBe(1);
  });

  it('is in the gallery after the process is killed', async () => {
    const phone = await launchPhone();
    void recordVideo(phone);
    await phone.wait(10);

    await phone.restart();

    expect(await phone.readStored(MEDIA)).toMatchObject([{ kind: 'video', durationS: null }]);
  });

  it('starts once on a double tap', async () => {
    const phone = await launchPhone();

    void recordVideo(phone);
    void recordVideo(phone);
    await phone.wait(60);

    expect(await phone.readStored(MEDIA)).toHaveLength(1);
  });

  it('reports a full disk and leaves no record', async () => {
    const phone = await launchPhone({
      configurePorts: ports => (ports.fileStore.isDiskFull = true),
    });

    const result = recordVideo(phone);
    await phone.wait(60);

    expect(await result).toEqual({ failure: 'disk_full' });
    expect(await phone.readStored(MEDIA)).toEqual([]);
  });
});

describe('sharing', () => {
  it('passes a cache copy with its MIME type', async () => {
    const phone = await launchPhone();
    const record = await capturePhoto(phone);

    expect(await phone.services.media.shareItem(record)).toBe('closed');
    expect(phone.ports.sharedFiles).toEqual([
      { fileUri: `file:///containers/first/cache/${record.fileName}`, mimeType: 'image/jpeg' },
    ]);
  });

  it('leaves no copy after the next launch', async () => {
    const phone = await launchPhone();
    await phone.services.media.shareItem(await capturePhoto(phone));

    await phone.restart();

    expect(phone.ports.fileStore.shareCopyNames.size).toBe(0);
  });

  it.each([
    ['file_missing', ports => ports.fileStore.fileNames.clear()],
    ['disk_full', ports => (ports.fileStore.isDiskFull = true)],
    ['share_failed', ports => (ports.shareSheet.shareFile = () => Promise.reject())],
  ])('reports %s', async (expectedResult, changePhone) => {
    const phone = await launchPhone();
    const record = await capturePhoto(phone);

    changePhone(phone.ports);

    expect(await phone.services.media.shareItem(record)).toBe(expectedResult);
  });
});

describe('deleting a capture', () => {
  it('removes its record, its file and its shared copy', async () => {
    const phone = await launchPhone();
    const record = await capturePhoto(phone);
    await phone.services.media.shareItem(record);

    await phone.services.media.deleteItem(record);

    const { fileNames, shareCopyNames } = phone.ports.fileStore;
    expect([await phone.readStored(MEDIA), fileNames.size, shareCopyNames.size]).toEqual([
      [],
      0,
      0,
    ]);
  });

  it('keeps the record when the file cannot be deleted', async () => {
    const phone = await launchPhone();
    const record = await capturePhoto(phone);
    phone.ports.fileStore.deleteFile = () => Promise.reject(new Error('Set to fail.'));

    await expect(phone.services.media.deleteItem(record)).rejects.toThrow();

    expect(await phone.readStored(MEDIA)).toEqual([record]);
  });
});
