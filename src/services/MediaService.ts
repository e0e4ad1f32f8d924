// Captures, shares and deletes photos and videos. A capture is in the gallery before it is shown.
import uuid from 'react-native-uuid';
import { createStore } from 'zustand/vanilla';
import type { MediaItem, MediaKind, MediaRecord } from '../domain/records';
import { MAX_VIDEO_DURATION_S, MIN_FREE_SPACE_BYTES, SECOND_MS } from '../domain/thresholds';
import { toIsoTime } from '../helpers/isoTime';
import { runBestEffort } from '../helpers/runBestEffort';
import type { Ports } from '../ports';
import type { CameraHandle } from '../ports/CameraSurface';
import { MEDIA } from '../storage/collections';
import type { RecordStore } from '../storage/RecordStore';
import type { CallService } from './CallService';
import type { LocationService } from './LocationService';
import { PagedList } from './PagedList';
import type { WalkStore } from './walkStore';

const FILE_FORMATS = {
  photo: { extension: 'jpg', mimeType: 'image/jpeg' },
  video: { extension: 'mp4', mimeType: 'video/mp4' },
};

export type CaptureFailure = 'disk_full' | 'capture_failed';
export type CaptureResult = { record: MediaRecord } | { failure: CaptureFailure };
export type ShareResult = 'closed' | 'file_missing' | 'disk_full' | 'share_failed';

export class MediaService {
  readonly store = createStore<{ recordingStartedAtMs: number | null }>(() => ({
    recordingStartedAtMs: null,
  }));
  readonly list: PagedList<MediaRecord>;
  private recordingCamera: CameraHandle | null = null;
  private recordingResult: Promise<CaptureResult> | null = null;

  constructor(
    private readonly ports: Ports,
    private readonly records: RecordStore,
    private readonly location: LocationService,
    calls: CallService,
    walkStore: WalkStore,
  ) {
    this.list = new PagedList(records, MEDIA);
    // A recording is stopped, and so kept, when something else takes the screen or the microphone.
    calls.store.subscribe(({ lastIncident }) => {
      if (lastIncident) this.stopRecording();
    });
    walkStore.subscribe(({ walk }) => {
      if (walk?.countdown) this.stopRecording();
    });
    ports.deviceStatus.subscribeToForeground(isInForeground => {
      if (!isInForeground) this.stopRecording();
    });
  }

  getItem(record: MediaRecord): MediaItem {
    return { ...record, fileUri: this.ports.fileStore.getUri(record.fileName) };
  }

  async hasFile({ fileName }: MediaRecord): Promise<boolean> {
    return this.ports.fileStore.hasContent(fileName).catch(() => false);
  }

  async capturePhoto(camera: CameraHandle): Promise<CaptureResult> {
    const record = this.createRecord('photo');
    try {
      await this.ports.fileStore.importFile(await camera.capturePhoto(), record.fileName);
    } catch {
      return { failure: (await this.isDiskFull()) ? 'disk_full' : 'capture_failed' };
    }
    await this.records.writeInBackground({ [MEDIA.getKey(record)]: record });
    return { record };
  }

  /** Resolves when the recording ends. A call during a recording gets that recording's result. */
  recordVideo(camera: CameraHandle): Promise<CaptureResult> {
    if (!this.recordingCamera || !this.recordingResult) {
      this.recordingResult = this.captureVideo(camera);
    }
    return this.recordingResult;
  }

  stopRecording(): void {
    runBestEffort(() => this.recordingCamera?.stopRecording());
  }

  async shareItem(record: MediaRecord): Promise<ShareResult> {
    const { fileStore, shareSheet } = this.ports;
    if (!(await this.hasFile(record))) return 'file_missing';
    try {
      const copyUri = await fileStore.createShareCopy(record.fileName);
      await shareSheet.shareFile(copyUri, FILE_FORMATS[record.kind].mimeType);
      return 'closed';
    } catch {
      return (await this.isDiskFull()) ? 'disk_full' : 'share_failed';
    }
  }

  /** Deletes the file first: a failure then leaves a record to retry from, never a hidden file. */
  async deleteItem(record: MediaRecord): Promise<void> {
    await this.ports.fileStore.deleteFile(record.fileName);
    await this.records.write({ [MEDIA.getKey(record)]: null });
    this.list.removeItem(record);
  }

  /** Keeps whatever the recording wrote, also after an error. */
  private async captureVideo(camera: CameraHandle): Promise<CaptureResult> {
    const { fileStore } = this.ports;
    const pendingRecord = this.createRecord('video');
    const key = MEDIA.getKey(pendingRecord);
    // Stored first, so that the file stays listed and deletable if the process is killed.
    void this.records.writeInBackground({ [key]: pendingRecord });

    const durationS = await this.runRecording(camera, pendingRecord.fileName);
    // A file that cannot be checked is kept, since it may be evidence.
    if (!(await fileStore.hasContent(pendingRecord.fileName).catch(() => true))) {
      void this.records.writeInBackground({ [key]: null });
      runBestEffort(() => fileStore.deleteFile(pendingRecord.fileName));
      return { failure: (await this.isDiskFull()) ? 'disk_full' : 'capture_failed' };
    }
    const record = { ...pendingRecord, durationS };
    await this.records.writeInBackground({ [key]: record });
    return { record };
  }

  /** Returns the recording's duration in seconds. */
  private async runRecording(camera: CameraHandle, fileName: string): Promise<number> {
    const { clock, fileStore } = this.ports;
    const startedAtMs = clock.getMonotonicTimeMs();
    this.recordingCamera = camera;
    this.store.setState({ recordingStartedAtMs: startedAtMs });
    try {
      await camera.recordVideo(fileStore.getPath(fileName), MAX_VIDEO_DURATION_S);
    } catch {
      // An interrupted recording rejects, and may still be playable: the caller checks the file.
    }
    this.recordingCamera = null;
    this.store.setState({ recordingStartedAtMs: null });

    const elapsedS = Math.round((clock.getMonotonicTimeMs() - startedAtMs) / SECOND_MS);
    return Math.min(MAX_VIDEO_DURATION_S, elapsedS);
  }

  private createRecord(kind: MediaKind): MediaRecord {
    const id = uuid.v4();
    return {
      id,
      kind,
      fileName: `${id}.${FILE_FORMATS[kind].extension}`,
      durationS: null,
      takenAt: toIsoTime(this.ports.clock.getWallTimeMs()),
      ...this.location.getRecordCoordinates(),
    };
  }

  private async isDiskFull(): Promise<boolean> {
    const freeBytes = await this.ports.fileStore.getFreeSpaceBytes().catch(() => Infinity);
    return freeBytes < MIN_FREE_SPACE_BYTES;
  }
}
