import type { Coordinates } from '@gadeuk/contracts/coordinates';
import type { FuelType } from '@gadeuk/contracts/fuel';
import type { TFunction } from 'i18next';
import type { MapMarker } from '@/services/map';
import { formatNumber } from '@/utils/format';
import type { MapCamera } from '@/utils/map-geometry';
import type { ClusterPin, StationPin } from '@/utils/map-pins';
import { openStationDetail } from '@/utils/navigation';
import { CountPin, PlacePin, PricePin } from './MapPins';

const Z_INDEXES = { muted: 1, cluster: 2, regular: 3, place: 4, nearest: 5, lowest: 6 };

export function buildStationMarker(
  { lat, lng, station, price, variant }: StationPin,
  fuelType: FuelType,
  t: TFunction,
): MapMarker {
  const isLowest = variant === 'lowest';
  const label = isLowest ? t('map.pins.lowest', { price }) : formatNumber(price);
  const accessibilityKey = isLowest ? 'map.pins.lowestLabel' : 'map.pins.stationLabel';
  return {
    key: `station/${station.id}/${price}/${variant}`,
    lat,
    lng,
    content: <PricePin label={label} variant={variant} />,
    anchor: 'bottom',
    zIndex: Z_INDEXES[variant],
    accessibilityLabel: t(accessibilityKey, { name: station.name, price }),
    onPress: () => openStationDetail(station, fuelType),
  };
}

export function buildClusterMarker(
  { lat, lng, stationCount, expansionCamera }: ClusterPin,
  moveCamera: (camera: MapCamera) => void,
  t: TFunction,
): MapMarker {
  return {
    key: `cluster/${lat}/${lng}/${stationCount}`,
    lat,
    lng,
    content: <CountPin stationCount={stationCount} />,
    anchor: 'center',
    zIndex: Z_INDEXES.cluster,
    accessibilityLabel: t('map.pins.clusterLabel', { stationCount }),
    onPress: () => moveCamera(expansionCamera),
  };
}

export function buildPlaceMarker({ lat, lng }: Coordinates, name: string): MapMarker {
  return {
    key: 'place',
    lat,
    lng,
    content: <PlacePin />,
    anchor: 'bottom',
    zIndex: Z_INDEXES.place,
    accessibilityLabel: name,
  };
}
