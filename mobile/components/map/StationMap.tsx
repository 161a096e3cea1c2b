import type { Coordinates } from '@gadeuk/contracts/coordinates';
import type { FuelType } from '@gadeuk/contracts/fuel';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/useLanguage';
import { useMapLayout } from '@/hooks/useMapLayout';
import type { MapSearch } from '@/hooks/useMapSearch';
import { useServerTime } from '@/hooks/useServerTime';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { MapSurfaceHandle } from '@/services/map';
import type { MapCamera } from '@/utils/map-geometry';
import { buildMapPins } from '@/utils/map-pins';
import { buildClusterMarker, buildPlaceMarker, buildStationMarker } from './markers';

interface StationMapProps {
  search: MapSearch;
  fuelType: FuelType;
  camera: MapCamera;
  userPosition?: Coordinates;
  onCameraIdle(camera: MapCamera): void;
  onTilesLoaded(): void;
}

export function StationMap({
  search,
  fuelType,
  camera,
  ...surfaceProps
}: StationMapProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colorScheme } = useTheme();
  const { Surface } = useServices().map;
  const { padding, size } = useMapLayout();
  const nowMs = useServerTime().getTime();
  const surfaceRef = useRef<MapSurfaceHandle>(null);
  const [initialCamera] = useState(camera);
  const [isReady, setIsReady] = useState(false);
  const { area, targetCamera } = search;
  const stations = search.stationsQuery.data;

  useEffect(() => {
    if (isReady && targetCamera) surfaceRef.current?.moveCamera(targetCamera);
  }, [isReady, targetCamera]);

  const pins = useMemo(
    () => buildMapPins({ stations: stations ?? [], fuelType, camera, size, now: new Date(nowMs) }),
    [stations, fuelType, camera, size, nowMs],
  );
  const markers = pins.map((pin) =>
    pin.type === 'station'
      ? buildStationMarker(pin, fuelType, t)
      : buildClusterMarker(pin, search.moveCamera, t),
  );
  if (area.placeName) markers.push(buildPlaceMarker(area, area.placeName));

  return (
    <Surface
      ref={surfaceRef}
      initialCamera={initialCamera}
      padding={padding}
      markers={markers.map((marker) => ({
        ...marker,
        key: `${marker.key}/${colorScheme}/${language}`,
      }))}
      onReady={() => setIsReady(true)}
      onGestureStart={search.releaseCamera}
      {...surfaceProps}
    />
  );
}
