import type { StationSummary } from '@gadeuk/contracts/stations';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDistance } from '@/utils/format';
import { RowBrandBadge } from './BrandBadge';

export function StationSummaryRow({
  station,
  trailing,
}: {
  station: StationSummary & { distanceMeters?: number };
  trailing: ReactNode;
}): ReactNode {
  const language = useLanguage();
  const { brand, name, address, distanceMeters } = station;
  return (
    <View className="flex-row items-center gap-3">
      <RowBrandBadge brand={brand} />
      <View accessible className="flex-1">
        <Text weight="semibold">{name}</Text>
        <Text size="caption" color="textMuted" numberOfLines={1}>
          {distanceMeters !== undefined && `${formatDistance(distanceMeters, language)} · `}
          {address}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
