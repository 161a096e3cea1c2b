import type { MapStyleElement } from 'react-native-maps';
import { MAP_COLORS, type MapColors } from './map-colors';
import type { ColorScheme } from './theme';

const HIDDEN = [{ visibility: 'off' }];

/** Few colours and no business labels, so that the price pins stand out. */
function buildMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.boundary }],
    },
    { featureType: 'administrative.land_parcel', stylers: HIDDEN },
    { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.street }] },
    {
      featureType: 'road.arterial',
      elementType: 'geometry',
      stylers: [{ color: colors.mainRoad }],
    },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: colors.highway }] },
    { featureType: 'transit.line', stylers: HIDDEN },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
    {
      featureType: 'water',
      elementType: 'labels.text.fill',
      stylers: [{ color: colors.waterLabel }],
    },
  ];
}

export const MAP_STYLES: Record<ColorScheme, MapStyleElement[]> = {
  light: buildMapStyle(MAP_COLORS.light),
  dark: buildMapStyle(MAP_COLORS.dark),
};
