import type { FuelType } from '@gadeuk/contracts/fuel';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StationCard } from '@/components/station/StationCard';
import { Button } from '@/components/ui/Button';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Note } from '@/components/ui/Note';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenScrollView } from '@/components/ui/Screen';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useCandidateStations } from '@/hooks/useCandidateStations';
import { useUserLocation } from '@/hooks/useUserLocation';
import { cartChanged } from '@/store/cart';
import { useAppDispatch } from '@/store/hooks';
import { isStationAmbiguous, type StationContext } from '@/utils/order-station';

const MAX_STATION_COUNT = 5;

interface StationPickerProps {
  fuelType: FuelType | undefined;
  onSelect?: () => void;
}

function StationOptions({
  context,
  fuelType = 'gasoline',
  onSelect,
}: StationPickerProps & { context: StationContext }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { areaName } = useUserLocation();
  const mapAction = { label: t('order.station.openMap'), onPress: () => router.dismissTo('/map') };

  function selectStation(stationId: string): void {
    dispatch(cartChanged({ stationId }));
    onSelect?.();
  }

  if (context.stations.length === 0) {
    return (
      <EmptyState
        icon="location-outline"
        title={t('order.station.emptyTitle')}
        message={t('order.station.emptyMessage')}
        action={mapAction}
      />
    );
  }
  return (
    <>
      <Text role="heading" size="title" weight="bold">
        {t(
          isStationAmbiguous(context)
            ? 'order.station.ambiguousTitle'
            : 'order.station.pickerTitle',
        )}
      </Text>
      <Text color="textMuted" className="-mt-2">
        {t('order.station.pickerMessage')}
      </Text>
      {context.stations.slice(0, MAX_STATION_COUNT).map((station) => (
        <StationCard
          key={station.id}
          station={station}
          fuelType={fuelType}
          onPress={() => selectStation(station.id)}
        />
      ))}
      {areaName !== undefined && (
        <Note icon="location-outline" text={t('map.distancesFrom', { areaName })} />
      )}
      <Button variant="secondary" icon="map-outline" {...mapAction} />
    </>
  );
}

function StationPicker(props: StationPickerProps): ReactNode {
  const query = useCandidateStations(props.fuelType);
  return (
    <QueryContent query={query} skeleton={<ListSkeleton rowCount={MAX_STATION_COUNT} />}>
      {(context) => <StationOptions {...props} context={context} />}
    </QueryContent>
  );
}

/** Fuel Order's content until it has a station. */
export function StationChoice({ fuelType }: { fuelType: FuelType | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <ConnectionBanner offlineMessage={t('order.offlineMessage')} />
      <StationPicker fuelType={fuelType} />
    </ScreenScrollView>
  );
}

export function StationPickerSheet({
  isOpen,
  onClose,
  fuelType,
}: Pick<SheetProps, 'isOpen' | 'onClose'> & { fuelType: FuelType | undefined }): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <StationPicker fuelType={fuelType} onSelect={onClose} />
    </Sheet>
  );
}
