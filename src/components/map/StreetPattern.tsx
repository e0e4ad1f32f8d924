// A drawn grid of streets and parks around the SVG origin. It shows no real place.
import { G, Path, Rect } from 'react-native-svg';
import { useAppearance } from '../../context/AppearanceContext';
import type { PlanarPoint } from '../../domain/geometry';

const BLOCK_SIZE = 64;
const ROTATION_DEGREES = -14;
const BLOCK_RADIUS = 40;
const EXTENT = BLOCK_RADIUS * BLOCK_SIZE;

/** Column, row, width and height, in blocks. */
const PARKS = [
  [-3, -2, 2, 1],
  [1, 1, 2, 2],
  [3, -6, 2, 2],
  [-5, -9, 3, 2],
] as const;

/** Returns where the streets of `column` and `row` cross. Rows count downward. */
export function getStreetCorner(column: number, row: number): PlanarPoint {
  const angle = (ROTATION_DEGREES * Math.PI) / 180;
  return {
    x: BLOCK_SIZE * (column * Math.cos(angle) - row * Math.sin(angle)),
    y: BLOCK_SIZE * (column * Math.sin(angle) + row * Math.cos(angle)),
  };
}

function createGridPath(blockInterval: number): string {
  const lineCount = (2 * BLOCK_RADIUS) / blockInterval + 1;
  return Array.from({ length: lineCount }, (_, index) => {
    const offset = index * blockInterval * BLOCK_SIZE - EXTENT;
    return `M${offset} ${-EXTENT}V${EXTENT}M${-EXTENT} ${offset}H${EXTENT}`;
  }).join('');
}

export function StreetPattern() {
  const { palette } = useAppearance();
  return (
    <G transform={`rotate(${ROTATION_DEGREES})`}>
      <Path d={createGridPath(1)} stroke={palette.mapRoad} strokeWidth={6} />
      <Path d={createGridPath(5)} stroke={palette.mapRoad} strokeWidth={12} />
      {PARKS.map(([column, row, width, height]) => (
        <Rect
          key={`${column},${row}`}
          x={column * BLOCK_SIZE + 6}
          y={row * BLOCK_SIZE + 6}
          width={width * BLOCK_SIZE - 12}
          height={height * BLOCK_SIZE - 12}
          rx={6}
          fill={palette.mapPark}
        />
      ))}
    </G>
  );
}
