import type { FuelOrder } from '@gadeuk/contracts/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Entrance } from '@/components/ui/Entrance';
import { FuelDot } from '@/components/ui/FuelDot';
import { Text } from '@/components/ui/Text';
import { useRaisedBrightness } from '@/hooks/useRaisedBrightness';
import { useTheme } from '@/hooks/useTheme';
import { getOrderAmountLabel } from '@/utils/order-labels';
import { CountdownBar } from './Countdown';
import { ReservationCode } from './ReservationCode';

export function ReservationCodeCard({
  order,
  code,
}: {
  order: FuelOrder;
  code: string;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { station, fuelType, expiresAt } = order;
  useRaisedBrightness(true);

  return (
    <View className="items-center rounded-panel bg-inverse px-5 pb-4 pt-6">
      <Text color="onInverseMuted" className="text-center">
        {t(`reservation.prompts.${station.isSelf ? 'self' : 'attended'}`)}
      </Text>
      <Entrance>
        <ReservationCode code={code} color="brand" reservedWidth={40} />
      </Entrance>
      <View accessible className="mb-5 flex-row flex-wrap items-center justify-center gap-2.5">
        <View
          className="flex-row items-center gap-2 rounded-full border-2 px-3 py-0.5"
          style={{ borderColor: colors[fuelType] }}
        >
          <FuelDot fuelType={fuelType} />
          <Text size="label" weight="bold" color="onInverse">
            {t(`common.fuelTypes.${fuelType}`)}
          </Text>
        </View>
        <Text size="heading" weight="bold" color="onInverse">
          {getOrderAmountLabel(order, t)}
        </Text>
      </View>
      <CountdownBar
        expiresAt={expiresAt}
        trailing={
          <Text size="caption" color="onInverseMuted">
            {t('reservation.validUntil', { expiresAt })}
          </Text>
        }
      />
    </View>
  );
}
