// The SVG shapes of a route, in screen coordinates: path, guide, position and destination pin.
import { Circle, G, Path, Polyline } from 'react-native-svg';
import { useAppearance } from '../../context/AppearanceContext';
import type { PlanarPoint } from '../../domain/geometry';

/** A pin whose tip is at the origin. */
const PIN_PATH = 'M0 0C-5 -8 -13 -15 -13 -24A13 13 0 0 1 13 -24C13 -15 5 -8 0 0Z';

interface RouteShapesProps {
  path: PlanarPoint[];
  guide?: PlanarPoint[];
  position?: PlanarPoint | null;
  destination?: PlanarPoint | null;
  strokeWidth?: number;
}

function formatPoints(points: PlanarPoint[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

export function RouteShapes({
  path,
  guide = [],
  position,
  destination,
  strokeWidth = 5,
}: RouteShapesProps) {
  const { palette } = useAppearance();
  const [start] = path;
  const lineProps = {
    fill: 'none',
    strokeWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <>
      {guide.length > 1 && (
        <Polyline
          testID="guide-line"
          points={formatPoints(guide)}
          stroke={palette.textSecondary}
          strokeDasharray={[0.1, 2 * strokeWidth]}
          {...lineProps}
        />
      )}
      {path.length > 1 && (
        <Polyline
          testID="path-line"
          points={formatPoints(path)}
          stroke={palette.accentText}
          {...lineProps}
        />
      )}
      {start && (
        <Circle
          cx={start.x}
          cy={start.y}
          r={strokeWidth * 1.3}
          fill={palette.card}
          stroke={palette.accentText}
          strokeWidth={strokeWidth * 0.75}
        />
      )}
      {destination && (
        <G testID="destination-pin" transform={`translate(${destination.x} ${destination.y})`}>
          <Path d={PIN_PATH} fill={palette.text} />
          <Circle cy={-24} r={5} fill={palette.mapLand} />
        </G>
      )}
      {position && (
        <G transform={`translate(${position.x} ${position.y})`}>
          <Circle r={24} fill={palette.accentFill} opacity={0.2} />
          <Circle r={9} fill={palette.accentFill} stroke={palette.textOnFill} strokeWidth={3} />
        </G>
      )}
    </>
  );
}
