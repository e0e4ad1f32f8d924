// The muted Google Maps style. Street names and transit stations stay, for orientation.
import type { MapStyleElement } from 'react-native-maps';
import type { Palette } from '../../theme/palettes';

export function buildMapStyle(palette: Palette): MapStyleElement[] {
  const hidden = [{ visibility: 'off' }];
  return [
    { elementType: 'geometry', stylers: [{ color: palette.mapLand }] },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.mapLand }] },
    { featureType: 'poi', elementType: 'labels', stylers: hidden },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: palette.mapPark }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.mapRoad }] },
    { featureType: 'road', elementType: 'labels.icon', stylers: hidden },
    { featureType: 'transit', elementType: 'labels.icon', stylers: [{ saturation: -100 }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.mapWater }] },
  ];
}
