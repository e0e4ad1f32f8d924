// The camera preview, which fills its parent, and its capture operations.
import type { Ref } from 'react';
import type { MediaKind } from '../domain/records';

export interface CameraHandle {
  /** Resolves with the path of a temporary JPEG that has no position in its metadata. */
  capturePhoto(): Promise<string>;
  /**
   * Records an MP4 to `filePath`, and resolves when it ends through `stopRecording`,
   * `maxDurationS` or an interruption. After a rejection the file may still be playable.
   */
  recordVideo(filePath: string, maxDurationS: number): Promise<void>;
  /** Does nothing when no recording is running. */
  stopRecording(): void;
}

export type CameraStatus = 'starting' | 'ready' | 'no_camera' | 'failed';

/** Mounted only with the camera permission, and in video mode with the microphone permission. */
export interface CameraSurfaceProps {
  ref: Ref<CameraHandle>;
  mode: MediaKind;
  facing: 'back' | 'front';
  isActive: boolean;
  onStatusChange: (status: CameraStatus) => void;
}
