// The map view, which fills its parent.
import type { GeoPoint } from '../domain/records';

export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapSurfaceProps {
  /** The walked or saved path: a solid line with a ring at its first point. */
  path: GeoPoint[];
  /** The route to repeat: a dotted line. */
  guide: GeoPoint[];
  position: GeoPoint | null;
  destination: GeoPoint | null;
  /** The points to keep in view. One point is shown at street level; none leaves the view as is. */
  focusPoints: GeoPoint[];
  /** The heights that controls cover. `focusPoints` and the attribution stay clear of them. */
  insets: MapInsets;
  colorScheme: 'light' | 'dark';
  /** When set, the destination pin can be dragged, or moved with a tap on the map. */
  onDestinationMove?: (point: GeoPoint) => void;
  onUserPan?: () => void;
  /** The map can now draw lines and pins. A first launch with no connection may never call it. */
  onReady?: () => void;
}
