// MapSurface on react-native-maps with the Google provider. Mount it only with a Maps key.
import { Fragment, useEffect, useMemo, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { GeoPoint } from '../../domain/records';
import type { MapSurfaceProps } from '../../ports/MapSurface';
import { PALETTES } from '../../theme/palettes';
import { getFramingCamera } from './mapCamera';
import { buildMapStyle } from './mapStyle';
import { DestinationPin, PositionDot, StartRing } from './mapSymbols';

const SPAIN_CAMERA = { center: { latitude: 40.2, longitude: -3.7 }, zoom: 5, heading: 0, pitch: 0 };
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const CAMERA_ANIMATION_MS = 400;
// Android measures the pattern in pixels, and iOS in metres.
const GUIDE_PATTERN = Platform.OS === 'android' ? [1, 6 * PixelRatio.get()] : [4, 6];

function toCoordinate({ lat, lng }: GeoPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

export function GoogleMapSurface({
  path,
  guide,
  position,
  destination,
  focusPoints,
  insets,
  colorScheme,
  onDestinationMove,
  onUserPan,
  onReady,
}: MapSurfaceProps) {
  const mapRef = useRef<MapView>(null);
  const hasFramedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const isMotionReduced = useReducedMotion();
  const palette = PALETTES[colorScheme];
  const mapStyle = useMemo(() => buildMapStyle(palette), [palette]);
  const pathCoordinates = useMemo(() => path.map(toCoordinate), [path]);
  const guideCoordinates = useMemo(() => guide.map(toCoordinate), [guide]);

  const uncoveredHeight = size.height - insets.top - insets.bottom;
  const { lat, lng, zoom } = getFramingCamera(focusPoints, size.width, uncoveredHeight) ?? {};

  useEffect(() => {
    if (!isReady || lat === undefined || lng === undefined) return;
    const camera = { center: toCoordinate({ lat, lng }), zoom };
    if (hasFramedRef.current && !isMotionReduced) {
      mapRef.current?.animateCamera(camera, { duration: CAMERA_ANIMATION_MS });
    } else {
      mapRef.current?.setCamera(camera);
    }
    hasFramedRef.current = true;
  }, [isReady, isMotionReduced, lat, lng, zoom, insets.top, insets.bottom]);

  function handleMapReady() {
    setIsReady(true);
    onReady?.();
  }

  function handleDestinationMove({ latitude, longitude }: LatLng) {
    onDestinationMove?.({ lat: latitude, lng: longitude });
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={event => setSize(event.nativeEvent.layout)}>
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        initialCamera={SPAIN_CAMERA}
        customMapStyle={mapStyle}
        mapPadding={{ top: insets.top, bottom: insets.bottom, left: 0, right: 0 }}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsIndoors={false}
        onMapReady={handleMapReady}
        onRegionChangeStart={(_region, { isGesture }) => {
          if (isGesture) onUserPan?.();
        }}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press') handleDestinationMove(nativeEvent.coordinate);
        }}
        style={StyleSheet.absoluteFill}
      >
        {/* Android draws a marker into a bitmap, which only a remount redraws in new colours. */}
        <Fragment key={colorScheme}>
          {guideCoordinates.length > 1 && (
            <Polyline
              coordinates={guideCoordinates}
              strokeColor={palette.textSecondary}
              strokeWidth={4}
              lineCap="round"
              lineDashPattern={GUIDE_PATTERN}
              zIndex={1}
            />
          )}
          {pathCoordinates.length > 1 && (
            <Polyline
              coordinates={pathCoordinates}
              strokeColor={palette.accentText}
              strokeWidth={5}
              lineCap="round"
              lineJoin="round"
              zIndex={2}
            />
          )}
          {pathCoordinates[0] && (
            <Marker coordinate={pathCoordinates[0]} anchor={CENTER_ANCHOR} zIndex={3}>
              <StartRing palette={palette} />
            </Marker>
          )}
          {position && (
            <Marker coordinate={toCoordinate(position)} anchor={CENTER_ANCHOR} zIndex={4}>
              <PositionDot palette={palette} />
            </Marker>
          )}
          {destination && (
            <Marker
              coordinate={toCoordinate(destination)}
              draggable={onDestinationMove !== undefined}
              onDragEnd={event => handleDestinationMove(event.nativeEvent.coordinate)}
              zIndex={5}
            >
              <DestinationPin palette={palette} />
            </Marker>
          )}
        </Fragment>
      </MapView>
    </View>
  );
}
