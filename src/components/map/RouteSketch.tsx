// Draws the route with no map behind it, for when the map has no key or is not ready.
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';
import { useAppearance } from '../../context/AppearanceContext';
import { fitViewport, fromScreenPoint, toScreenPoint, type Viewport } from '../../helpers/viewport';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { MapSurfaceProps } from '../../ports/MapSurface';
import { AppIcon } from '../AppIcon';
import { RouteShapes } from './RouteShapes';

/** Leaves room for the pin above the topmost point. */
const MAX_MARGIN = 40;
const STREET_LEVEL_SCALE = 1;

interface RouteSketchProps extends MapSurfaceProps {
  renderBackground?: (viewport: Viewport) => ReactNode;
}

export function RouteSketch({
  path,
  guide,
  position,
  destination,
  focusPoints,
  insets,
  onDestinationMove,
  renderBackground,
}: RouteSketchProps) {
  const { palette } = useAppearance();
  const { width, height, handleLayout } = useLayoutSize();
  const visibleHeight = Math.max(MAX_MARGIN, height - insets.top - insets.bottom);
  const margin = Math.min(MAX_MARGIN, visibleHeight / 5);
  const rect = {
    x: MAX_MARGIN,
    y: height - insets.bottom - visibleHeight + margin,
    width: width - 2 * MAX_MARGIN,
    height: visibleHeight - 2 * margin,
  };
  const viewport = fitViewport(focusPoints, rect, STREET_LEVEL_SCALE);

  function handleTouch({ nativeEvent }: GestureResponderEvent) {
    if (!viewport) return;
    onDestinationMove?.(
      fromScreenPoint(viewport, { x: nativeEvent.locationX, y: nativeEvent.locationY }),
    );
  }

  return (
    <View
      testID="route-sketch"
      onLayout={handleLayout}
      onStartShouldSetResponder={() => onDestinationMove !== undefined}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      style={[StyleSheet.absoluteFill, styles.sketch, { backgroundColor: palette.mapLand }]}
    >
      {!viewport && visibleHeight > MAX_MARGIN && (
        <View style={{ marginTop: insets.top, marginBottom: insets.bottom }}>
          <AppIcon icon={MapIcon} color="inputBorder" size={32} />
        </View>
      )}
      {viewport && (
        <Svg width={width} height={height}>
          {renderBackground?.(viewport)}
          <RouteShapes
            path={path.map(point => toScreenPoint(viewport, point))}
            guide={guide.map(point => toScreenPoint(viewport, point))}
            position={position && toScreenPoint(viewport, position)}
            destination={destination && toScreenPoint(viewport, destination)}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sketch: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-only' },
});
