// The pictures of the map's three markers.
import Svg, { Circle, Path } from 'react-native-svg';
import type { Palette } from '../../theme/palettes';

interface SymbolProps {
  palette: Palette;
}

export function StartRing({ palette }: SymbolProps) {
  return (
    <Svg width={18} height={18}>
      <Circle cx={9} cy={9} r={6} fill={palette.card} stroke={palette.accentText} strokeWidth={4} />
    </Svg>
  );
}

export function PositionDot({ palette }: SymbolProps) {
  return (
    <Svg width={48} height={48}>
      <Circle cx={24} cy={24} r={24} fill={palette.accentFill} fillOpacity={0.2} />
      <Circle cx={24} cy={24} r={11} fill={palette.textOnFill} />
      <Circle cx={24} cy={24} r={8} fill={palette.accentFill} />
    </Svg>
  );
}

/** The tip is at the bottom centre. The box is larger than the pin, as a target for dragging. */
export function DestinationPin({ palette }: SymbolProps) {
  return (
    <Svg width={48} height={48}>
      <Path d="M24 48C17 39 10 31 10 23a14 14 0 0 1 28 0c0 8-7 16-14 25Z" fill={palette.text} />
      <Circle cx={24} cy={23} r={5} fill={palette.background} />
    </Svg>
  );
}
