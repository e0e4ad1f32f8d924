// Plays a video, with one button and its time. A check-in or the 112 sheet pauses it.
import PauseIcon from 'lucide-react-native/icons/pause';
import PlayIcon from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { SECOND_MS } from '../../domain/thresholds';
import { formatElapsedTime } from '../../helpers/format';
import { useIsCovered } from '../../hooks/useOverlay';
import { RADIUS, SPACING } from '../../theme/metrics';

interface VideoPlayerProps {
  uri: string;
  durationS: number | null;
  onError: () => void;
}

export function VideoPlayer({ uri, durationS, onError }: VideoPlayerProps) {
  const { t } = useTranslation();
  const { palette } = useAppearance();
  const { VideoSurface } = useServices().surfaces;
  const isCovered = useIsCovered();
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionS, setPositionS] = useState(0);

  function handleEnd() {
    setIsPlaying(false);
    setPositionS(0);
  }

  const times = [positionS, durationS].flatMap(seconds =>
    seconds === null ? [] : formatElapsedTime(seconds * SECOND_MS),
  );
  return (
    <>
      <VideoSurface
        uri={uri}
        isPaused={!isPlaying || isCovered}
        onProgress={setPositionS}
        onEnd={handleEnd}
        onError={onError}
      />
      <View style={[styles.controls, { backgroundColor: palette.card }]}>
        <IconButton
          icon={isPlaying ? PauseIcon : PlayIcon}
          label={t(isPlaying ? 'media.pause' : 'media.play')}
          variant="tinted"
          onPress={() => setIsPlaying(!isPlaying)}
        />
        <AppText variant="label">{times.join(' / ')}</AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    bottom: SPACING.lg,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xs,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
});
