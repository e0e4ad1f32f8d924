// VideoSurface on react-native-video.
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import Video, { ViewType, type VideoRef } from 'react-native-video';
import type { VideoSurfaceProps } from '../ports/VideoSurface';

export function VideoPlayerSurface({
  uri,
  isPaused,
  onProgress,
  onEnd,
  onError,
}: VideoSurfaceProps) {
  const playerRef = useRef<VideoRef>(null);

  function handleEnd() {
    onEnd();
    playerRef.current?.seek(0);
  }

  return (
    <Video
      ref={playerRef}
      source={{ uri }}
      paused={isPaused}
      resizeMode="contain"
      // A SurfaceView would ignore the clipping and transitions of the views around it.
      viewType={ViewType.TEXTURE}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onEnd={handleEnd}
      onError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}
