// A small drawing of a saved route's shape.
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useAppearance } from '../../context/AppearanceContext';
import type { GeoPoint } from '../../domain/records';
import { fitViewport, toScreenPoint } from '../../helpers/viewport';
import { RADIUS } from '../../theme/metrics';
import { RouteShapes } from './RouteShapes';

const SIZE = 76;
const DRAWING_RECT = { x: 14, y: 14, width: 48, height: 48 };

interface RouteThumbnailProps {
  points: GeoPoint[];
}

export function RouteThumbnail({ points }: RouteThumbnailProps) {
  const { palette } = useAppearance();
  const viewport = fitViewport(points, DRAWING_RECT, 1);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: palette.accentTint }]}>
      <Svg width={SIZE} height={SIZE}>
        {viewport && (
          <RouteShapes
            path={points.map(point => toScreenPoint(viewport, point))}
            strokeWidth={3.5}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.field },
});
