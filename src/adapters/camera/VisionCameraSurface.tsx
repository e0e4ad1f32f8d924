// CameraSurface on react-native-vision-camera. No location is passed to it, so files hold none.
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
  useVideoOutput,
  type CameraDevice,
} from 'react-native-vision-camera';
import type { CameraStatus, CameraSurfaceProps } from '../../ports/CameraSurface';
import { startVideoRecording, type VideoRecording } from './videoRecording';

type Facing = CameraSurfaceProps['facing'];

/** Returns undefined while the lookup is pending, and null when the phone has no such camera. */
function useDefaultDevice(facing: Facing): CameraDevice | null | undefined {
  const [devices, setDevices] = useState<Partial<Record<Facing, CameraDevice | null>>>({});
  useEffect(() => {
    const storeDevice = (device: CameraDevice | null = null) =>
      setDevices(previous => ({ [facing]: device, ...previous }));
    getDefaultCameraDevice(facing).then(storeDevice, () => storeDevice(null));
  }, [facing]);
  return devices[facing];
}

export function VisionCameraSurface({
  ref,
  mode,
  facing,
  isActive,
  onStatusChange,
}: CameraSurfaceProps) {
  const device = useDefaultDevice(facing);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const videoOutput = useVideoOutput({ enableAudio: true, fileType: 'mp4' });
  const recordingRef = useRef<VideoRecording>(null);
  const [sessionStatus, setSessionStatus] = useState<CameraStatus>('starting');
  const [appliedConfiguration, setAppliedConfiguration] = useState<string | null>(null);

  // A running session is reconfigured without a new onStarted event.
  const configuration = `${facing} ${mode}`;
  let status = sessionStatus;
  if (device === null) status = 'no_camera';
  else if (status === 'ready' && appliedConfiguration !== configuration) status = 'starting';

  useEffect(() => onStatusChange(status), [onStatusChange, status]);

  // Finishes the file when the camera is deactivated or unmounted.
  useEffect(() => {
    if (isActive) return () => recordingRef.current?.stop();
  }, [isActive]);

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        return (await photoOutput.capturePhotoToFile({ enableShutterSound: false }, {})).filePath;
      },
      recordVideo(filePath, maxDurationS) {
        recordingRef.current = startVideoRecording(videoOutput, filePath, maxDurationS);
        return recordingRef.current.completion;
      },
      stopRecording: () => recordingRef.current?.stop(),
    }),
    [photoOutput, videoOutput],
  );

  if (!device) return null;
  return (
    <Camera
      device={device}
      isActive={isActive}
      outputs={[mode === 'photo' ? photoOutput : videoOutput]}
      // Without this, iOS mutes the check-in's vibration during a session.
      allowHapticsAndSystemSoundsPlayback
      onConfigured={() => setAppliedConfiguration(configuration)}
      onStarted={() => setSessionStatus('ready')}
      onStopped={() => setSessionStatus(previous => (previous === 'ready' ? 'starting' : previous))}
      onError={() => setSessionStatus('failed')}
      style={StyleSheet.absoluteFill}
    />
  );
}
