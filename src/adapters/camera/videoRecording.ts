// One video recording, from the creation of its recorder to the finished file.
import type { CameraVideoOutput } from 'react-native-vision-camera';

export interface VideoRecording {
  /** Settles when the recorder has closed the file. */
  completion: Promise<void>;
  /** Also takes effect when the recorder is still starting. */
  stop(): void;
}

export function startVideoRecording(
  videoOutput: Pick<CameraVideoOutput, 'createRecorder'>,
  filePath: string,
  maxDurationS: number,
): VideoRecording {
  let requestStop = () => {};
  const stopRequest = new Promise<void>(resolve => {
    requestStop = resolve;
  });

  const completion = new Promise<void>((resolve, reject) => {
    async function runRecorder(): Promise<void> {
      const recorder = await videoOutput.createRecorder({ filePath, maxDuration: maxDurationS });
      await recorder.startRecording(() => resolve(), reject);
      await stopRequest;
      // The recorder may have reached maxDurationS and be closing the file.
      if (recorder.isRecording) await recorder.stopRecording();
    }
    runRecorder().catch(reject);
  });

  return { completion, stop: requestStop };
}
