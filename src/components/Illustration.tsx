// A picture for onboarding and empty states: an icon that floats over a drawn street plan.
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useAppearance } from '../context/AppearanceContext';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { RouteShapes } from './map/RouteShapes';
import { getStreetCorner, StreetPattern } from './map/StreetPattern';

const VIEW_BOX = { x: -170, y: -110, width: 340, height: 220 };

const ROUTE = [
  getStreetCorner(-2, 1),
  getStreetCorner(-1, 1),
  getStreetCorner(-1, 0),
  getStreetCorner(0, 0),
  getStreetCorner(1, 0),
  getStreetCorner(2, 0),
];
const WALKED_POINT_COUNT = 4;

interface IllustrationProps {
  /** Takes the position dot's place on the route. */
  icon?: LucideIcon;
  /** A line of the app's own text, floating under the icon. */
  caption?: string;
  /** `fill` covers the parent, `wide` takes the free height, and `small` is a fixed card. */
  size?: 'fill' | 'wide' | 'small';
}

export function Illustration({ icon, caption, size = 'small' }: IllustrationProps) {
  const { palette, floatingShadow } = useAppearance();
  return (
    <View aria-hidden style={[styles.frame, styles[size], { backgroundColor: palette.mapLand }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={Object.values(VIEW_BOX).join(' ')}
        style={StyleSheet.absoluteFill}
      >
        <StreetPattern />
        <RouteShapes
          path={ROUTE.slice(0, WALKED_POINT_COUNT)}
          guide={ROUTE.slice(WALKED_POINT_COUNT - 1)}
          position={icon ? null : getStreetCorner(0, 0)}
          destination={getStreetCorner(2, 0)}
        />
      </Svg>
      {icon && (
        <View
          style={[
            styles.badge,
            floatingShadow,
            { backgroundColor: palette.accentFill, borderColor: palette.textOnFill },
          ]}
        >
          <AppIcon icon={icon} color="textOnFill" size={28} />
        </View>
      )}
      {caption && (
        <View style={[styles.caption, floatingShadow, { backgroundColor: palette.card }]}>
          <AppText variant="rowTitle" isCentered>
            {caption}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  fill: { flex: 1 },
  wide: { flexGrow: 1, minHeight: 120, borderRadius: RADIUS.sheet },
  caption: {
    position: 'absolute',
    top: '50%',
    marginTop: 44,
    maxWidth: '90%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  small: { width: 250, height: 162, borderRadius: RADIUS.sheet },
  badge: { padding: 14, borderWidth: 3, borderRadius: RADIUS.pill },
});
