// The length of the running recording, against its limit.
import VideoIcon from 'lucide-react-native/icons/video';
import { StyleSheet, View } from 'react-native';
import { StatusChip } from '../../components/StatusChip';
import { MAX_VIDEO_DURATION_S, SECOND_MS } from '../../domain/thresholds';
import { formatElapsedTime } from '../../helpers/format';
import { useNowMs } from '../../hooks/useNowMs';
import { useWindowTraits } from '../../hooks/useWindowTraits';

interface RecordingTimerProps {
  startedAtMs: number;
}

export function RecordingTimer({ startedAtMs }: RecordingTimerProps) {
  const { hasLargeText } = useWindowTraits();
  const elapsedTime = formatElapsedTime(useNowMs() - startedAtMs);
  const timeLimit = formatElapsedTime(MAX_VIDEO_DURATION_S * SECOND_MS);
  return (
    <View role="timer" style={styles.timer}>
      <StatusChip
        icon={VideoIcon}
        tone="danger"
        label={hasLargeText ? elapsedTime : `${elapsedTime} / ${timeLimit}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { alignItems: 'center' },
});
