// Draws the route with no map behind it, for when the map has no key or is not ready.
import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';
import { useAppearance } from '../../context/AppearanceContext';
import { fitViewport, fromScreenPoint, toScreenPoint, type Viewport } from '../../helpers/viewport';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { MapSurfaceProps } from '../../ports/MapSurface';
import { RouteShapes } from './RouteShapes';

/** Leaves room for the pin above the topmost point. */
const MARGIN = 40;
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
  const rect = {
    x: MARGIN,
    y: insets.top + MARGIN,
    width: width - 2 * MARGIN,
    height: Math.max(MARGIN, height - insets.top - insets.bottom - 2 * MARGIN),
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
  sketch: { pointerEvents: 'box-only' },
});
