// The shutter. While recording, its ring fills toward the time limit.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressRing } from '../../components/ProgressRing';
import { TouchTarget } from '../../components/TouchTarget';
import { useAppearance } from '../../context/AppearanceContext';
import type { MediaKind } from '../../domain/records';
import { MAX_VIDEO_DURATION_S, SECOND_MS } from '../../domain/thresholds';
import { useNowMs } from '../../hooks/useNowMs';
import { RADIUS } from '../../theme/metrics';

interface ShutterButtonProps {
  mode: MediaKind;
  recordingStartedAtMs: number | null;
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({
  mode,
  recordingStartedAtMs,
  isDisabled,
  onPress,
}: ShutterButtonProps) {
  const { t } = useTranslation();
  const { palette } = useAppearance();
  const nowMs = useNowMs();
  const isRecording = recordingStartedAtMs !== null;
  const progress = isRecording
    ? (nowMs - recordingStartedAtMs) / (MAX_VIDEO_DURATION_S * SECOND_MS)
    : 1;
  const videoLabel = t(isRecording ? 'camera.stopRecording' : 'camera.startRecording');

  return (
    <TouchTarget
      aria-label={mode === 'photo' ? t('camera.takePhoto') : videoLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <ProgressRing
        key={String(isRecording)}
        progress={Math.min(1, progress)}
        size={80}
        strokeWidth={5}
        color="text"
      >
        <View
          style={[
            isRecording ? styles.stopSquare : styles.disc,
            { backgroundColor: mode === 'photo' ? palette.text : palette.recording },
          ]}
        />
      </ProgressRing>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  disc: { width: 62, height: 62, borderRadius: RADIUS.pill },
  stopSquare: { width: 30, height: 30, borderRadius: 6 },
});
