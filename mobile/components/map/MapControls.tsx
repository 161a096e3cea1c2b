import type { FuelType } from '@gadeuk/contracts/fuel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { LocationPrompt } from '@/components/location/LocationPrompt';
import { Button } from '@/components/ui/Button';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { Entrance } from '@/components/ui/Entrance';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { MapSearch } from '@/hooks/useMapSearch';
import { useTheme } from '@/hooks/useTheme';
import { useUserLocation } from '@/hooks/useUserLocation';
import { locationApi } from '@/store/endpoints/location';
import type { MapCamera } from '@/utils/map-geometry';
import { hasLeftSearchArea } from '@/utils/search-area';
import { Elevated, MapOverlay } from './MapOverlay';
import { NearestResult } from './NearestResult';

function MyLocationButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { permission, isLocating } = useUserLocation();
  const refreshPosition = locationApi.usePrefetch('getCurrentPosition', { force: true });

  // LocationPrompt is on screen instead.
  if (permission !== 'granted') return null;
  return (
    <Elevated className="rounded-full">
      <Touchable
        aria-label={t('map.myLocation')}
        onPress={() => {
          refreshPosition();
          onPress();
        }}
        className="h-11 w-11 items-center justify-center rounded-full border border-border bg-surface"
      >
        {isLocating ? <ActivityIndicator color={colors.text} /> : <Icon name="locate" />}
      </Touchable>
    </Elevated>
  );
}

interface MapControlsProps {
  search: MapSearch;
  camera: MapCamera;
  fuelType: FuelType;
  stationCount: number | undefined;
  onShowList(): void;
  onOpenFilters(): void;
}

export function MapControls({
  search,
  camera,
  fuelType,
  stationCount,
  onShowList,
  onOpenFilters,
}: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  return (
    <MapOverlay className="flex-1 gap-2.5 px-5" style={{ paddingBottom: bottomInset + 12 }}>
      <ConnectionBanner />
      <LocationPrompt />
      <MapOverlay className="flex-1 items-center">
        {search.isCameraMoved && hasLeftSearchArea(camera, search.area) && (
          <Entrance>
            <Elevated className="rounded-full">
              <Button
                size="small"
                icon="refresh"
                label={t('map.searchThisArea')}
                onPress={() => search.searchAtCamera(camera)}
              />
            </Elevated>
          </Entrance>
        )}
      </MapOverlay>
      <MapOverlay className="flex-row items-end justify-between">
        <Elevated className="rounded-full">
          <Button
            size="small"
            variant="secondary"
            icon="list"
            label={stationCount ? t('map.showListWithCount', { stationCount }) : t('map.showList')}
            onPress={onShowList}
          />
        </Elevated>
        <MyLocationButton onPress={search.followLocation} />
      </MapOverlay>
      <Elevated className="rounded-card">
        <NearestResult search={search} fuelType={fuelType} onOpenFilters={onOpenFilters} />
      </Elevated>
    </MapOverlay>
  );
}
