import { calculateDistanceMeters } from '@gadeuk/contracts/coordinates';
import type { Station } from '@gadeuk/contracts/stations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { useUserLocation } from '@/hooks/useUserLocation';
import { formatDistance } from '@/utils/format';
import { BrandBadge } from './BrandBadge';

function ServiceTag({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5 rounded-full border border-border bg-surface px-3 py-2">
      <Icon name={icon} size={16} />
      <Text size="caption" weight="semibold">
        {label}
      </Text>
    </View>
  );
}

/** The station's name, distance, address and services. */
export function StationHeading({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { coordinates, areaName } = useUserLocation();
  const distance = calculateDistanceMeters(coordinates, station);
  const distanceText =
    areaName === undefined
      ? formatDistance(distance, language)
      : t('station.distanceFromArea', { distance, areaName });
  // After a search for this station, the fallback area is the station itself.
  const subtitle =
    areaName === station.name ? station.address : `${distanceText} · ${station.address}`;

  return (
    <>
      <View className="flex-row items-center gap-3">
        <BrandBadge brand={station.brand} size={56} />
        <View className="flex-1">
          <Text role="heading" size="title" weight="bold">
            {station.name}
          </Text>
          <Text selectable size="caption" color="textMuted">
            {subtitle}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <ServiceTag
          icon={station.isSelf ? 'person-outline' : 'people-outline'}
          label={t(station.isSelf ? 'station.services.self' : 'station.services.attended')}
        />
        {station.hasCarWash && (
          <ServiceTag icon="sparkles-outline" label={t('station.services.carWash')} />
        )}
      </View>
    </>
  );
}
