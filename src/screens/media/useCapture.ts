// Takes a photo, or starts and stops a recording, with the mounted camera.
import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import type { MediaKind, MediaRecord } from '../../domain/records';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { CameraHandle } from '../../ports/CameraSurface';
import type { CaptureFailure } from '../../services/MediaService';

export function useCapture(mode: MediaKind, onCapture: (record: MediaRecord) => void) {
  const { media } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const recordingStartedAtMs = useStore(media.store, state => state.recordingStartedAtMs);
  const [failure, setFailure] = useState<CaptureFailure | null>(null);
  const { runAction, isRunning } = useAsyncAction();

  // Leaving would unmount the camera before the file is complete, so it ends the recording instead.
  usePreventRemove(recordingStartedAtMs !== null, () => media.stopRecording());

  function handleShutterPress() {
    const camera = cameraRef.current;
    if (recordingStartedAtMs !== null) return media.stopRecording();
    if (!camera) return;
    void runAction(async () => {
      setFailure(null);
      const result = await (mode === 'photo'
        ? media.capturePhoto(camera)
        : media.recordVideo(camera));
      if ('record' in result) onCapture(result.record);
      else setFailure(result.failure);
    });
  }

  return { cameraRef, recordingStartedAtMs, isCapturing: isRunning, failure, handleShutterPress };
}
