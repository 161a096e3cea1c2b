import type { FuelType } from '@gadeuk/contracts/fuel';
import type { Station } from '@gadeuk/contracts/stations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CARD_CLASS_NAME } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TONES } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { usePriceAge } from '@/hooks/usePriceAge';
import { useTheme } from '@/hooks/useTheme';
import { formatDistance } from '@/utils/format';
import { RowBrandBadge } from './BrandBadge';
import { StationPrice } from './StationPrice';

export interface StationReason {
  icon: IconName;
  text: string;
  tone: 'tint' | 'success';
}

function ReasonStrip({ icon, text, tone }: StationReason): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      className="flex-row items-center gap-1.5 px-4 py-1.5"
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={14} color={foreground} />
      <Text size="caption" weight="semibold" color={foreground} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function Warning({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="mt-0.5 flex-row items-center gap-1">
      <Icon name={icon} size={13} color="danger" />
      <Text size="footnote" color="danger" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

interface StationCardProps {
  station: Station & { distanceMeters?: number };
  fuelType: FuelType;
  /** Why the station is shown, in a strip above it. */
  reason?: StationReason;
  onPress: () => void;
}

export function StationCard({ station, fuelType, reason, onPress }: StationCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { age, isStale } = usePriceAge(station.updatedAt);
  const details = [
    station.distanceMeters !== undefined && formatDistance(station.distanceMeters, language),
    station.isSelf && t('station.card.self'),
    station.hasCarWash && t('station.card.carWash'),
  ].filter(Boolean);

  return (
    <Touchable onPress={() => onPress()} className={CARD_CLASS_NAME}>
      {reason && <ReasonStrip {...reason} />}
      <View className="min-h-[76px] flex-row items-center gap-2.5 px-4 py-2.5">
        <RowBrandBadge brand={station.brand} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={3}>
            {station.name}
          </Text>
          <Text size="caption" color="textMuted">
            {details.join(' · ')}
          </Text>
          {isStale && <Warning icon="time-outline" text={t('station.card.stalePrice', { age })} />}
          {!station.acceptsOrders && (
            <Warning icon="remove-circle-outline" text={t('station.card.noOrders')} />
          )}
        </View>
        <StationPrice station={station} fuelType={fuelType} />
      </View>
    </Touchable>
  );
}
