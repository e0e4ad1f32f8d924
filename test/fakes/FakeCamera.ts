// A camera that writes its recordings to a FakeFileStore.
import type { CameraHandle, CameraStatus } from '../../src/ports/CameraSurface';
import type { Clock } from '../../src/ports/Clock';
import type { FakeFileStore } from './FakeFileStore';

export class FakeCamera implements CameraHandle {
  /** The status that a mounted surface reports. */
  status: CameraStatus = 'ready';
  /** A failing recording rejects when it ends, after it has written its file. */
  isCaptureFailing = false;
  private endRecording: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly fileStore: FakeFileStore,
  ) {}

  get isRecording(): boolean {
    return this.endRecording !== null;
  }

  async capturePhoto(): Promise<string> {
    if (this.isCaptureFailing) throw new Error('The camera is set to fail.');
    return '/tmp/capture.jpg';
  }

  async recordVideo(filePath: string, maxDurationS: number): Promise<void> {
    this.fileStore.writeFile(filePath);
    const cancelLimit = this.clock.scheduleTimeout(() => this.stopRecording(), maxDurationS * 1000);
    await new Promise<void>(resolve => (this.endRecording = resolve));
    cancelLimit();
    if (this.isCaptureFailing) throw new Error('The camera is set to fail.');
  }

  stopRecording(): void {
    this.endRecording?.();
    this.endRecording = null;
  }
}
