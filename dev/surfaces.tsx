// Stand-ins for the map, the camera and the video player.
import { useEffect } from 'react';
import { Image, StyleSheet } from 'react-native';
import { G } from 'react-native-svg';
import { RouteSketch } from '../src/components/map/RouteSketch';
import { StreetPattern } from '../src/components/map/StreetPattern';
import { toScreenPoint, type Viewport } from '../src/helpers/viewport';
import type { Surfaces } from '../src/ports';
import type { MapSurfaceProps } from '../src/ports/MapSurface';
import type { VideoSurfaceProps } from '../src/ports/VideoSurface';
import { ORIGIN } from '../test/builders';
import type { FakeCamera } from '../test/fakes/FakeCamera';
import { createFakeCameraSurface } from '../test/fakes/createFakeCameraSurface';
import { SAMPLE_PHOTO_URI } from './sampleData';

const PLAYBACK_DURATION_MS = 3000;

function renderStreets(viewport: Viewport) {
  const { x, y } = toScreenPoint(viewport, ORIGIN);
  return (
    <G transform={`translate(${x} ${y}) scale(${viewport.scale})`}>
      <StreetPattern />
    </G>
  );
}

function StandInMap({ onReady, ...mapProps }: MapSurfaceProps) {
  useEffect(() => onReady?.(), [onReady]);
  return <RouteSketch {...mapProps} renderBackground={renderStreets} />;
}

function SamplePicture() {
  return <Image source={{ uri: SAMPLE_PHOTO_URI }} style={StyleSheet.absoluteFill} />;
}

function StandInVideo({ isPaused, onEnd }: VideoSurfaceProps) {
  useEffect(() => {
    if (isPaused) return;
    const timer = setTimeout(onEnd, PLAYBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isPaused, onEnd]);
  return <SamplePicture />;
}

export function createStandInSurfaces(camera: FakeCamera): Surfaces {
  return {
    MapSurface: StandInMap,
    CameraSurface: createFakeCameraSurface(camera, <SamplePicture />),
    VideoSurface: StandInVideo,
  };
}
