// The map with a route on it. It keeps `focusPoints` in view until she pans.
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import type { GeoPoint } from '../../domain/records';
import type { MapSurfaceProps } from '../../ports/MapSurface';
import { RADIUS, SPACING } from '../../theme/metrics';
import { IconButton } from '../IconButton';
import { RouteSketch } from './RouteSketch';

const NO_POINTS: GeoPoint[] = [];

interface RouteMapProps extends Partial<
  Pick<MapSurfaceProps, 'path' | 'guide' | 'position' | 'destination' | 'onDestinationMove'>
> {
  focusPoints: GeoPoint[];
  /** A change of this value undoes her pan, so that the new `focusPoints` come into view. */
  focusKey?: object;
  /** The height of the controls over the top of the map. */
  topInset: number;
}

export function RouteMap({
  path = NO_POINTS,
  guide = NO_POINTS,
  position = null,
  destination = null,
  onDestinationMove,
  focusPoints,
  focusKey,
  topInset,
}: RouteMapProps) {
  const { t } = useTranslation();
  const { scheme } = useAppearance();
  const { MapSurface } = useServices().surfaces;
  const [isMapReady, setIsMapReady] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const [previousFocusKey, setPreviousFocusKey] = useState(focusKey);
  if (focusKey !== previousFocusKey) {
    setPreviousFocusKey(focusKey);
    setIsFollowing(true);
  }

  const insets = useMemo(() => ({ top: topInset, bottom: RADIUS.sheet }), [topInset]);
  const routeProps = {
    path,
    guide,
    position,
    destination,
    insets,
    onDestinationMove,
    colorScheme: scheme,
  };

  return (
    <>
      <View role="img" aria-label={t('map.label')} style={StyleSheet.absoluteFill}>
        {MapSurface && (
          <MapSurface
            {...routeProps}
            focusPoints={isFollowing ? focusPoints : NO_POINTS}
            onUserPan={() => setIsFollowing(false)}
            onReady={() => setIsMapReady(true)}
          />
        )}
        {!isMapReady && <RouteSketch {...routeProps} focusPoints={focusPoints} />}
      </View>
      {!isFollowing && (
        <View style={styles.recenter}>
          <IconButton
            icon={LocateFixedIcon}
            label={t('map.recenter')}
            variant="floating"
            onPress={() => setIsFollowing(true)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  recenter: { position: 'absolute', right: SPACING.gutter, bottom: RADIUS.sheet + SPACING.lg },
});
