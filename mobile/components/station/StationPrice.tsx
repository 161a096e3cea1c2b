import type { FuelType } from '@gadeuk/contracts/fuel';
import type { Station } from '@gadeuk/contracts/stations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatWon } from '@/utils/format';
import { getPayablePrice } from '@/utils/station-prices';

/** Leaves room for the station's name at the largest text sizes. */
const MAX_FONT_SCALE = 1.3;

function PriceCaption({ text }: { text: string }): ReactNode {
  return (
    <Text size="footnote" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {text}
    </Text>
  );
}

/** The price column of a `StationCard`. */
export function StationPrice({
  station,
  fuelType,
}: {
  station: Station;
  fuelType: FuelType;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const price = getPayablePrice(station, fuelType);
  const pumpPrice = station.prices[fuelType];

  if (price === undefined) {
    return (
      <View className="items-end">
        <PriceCaption text={t(`common.fuelTypes.${fuelType}`)} />
        <PriceCaption text={t('station.prices.notSold')} />
      </View>
    );
  }
  const isDiscounted = price !== pumpPrice;
  return (
    <View className="items-end">
      <PriceCaption text={t(isDiscounted ? 'station.prices.yours' : 'station.card.pumpPrice')} />
      <Text size="heading" weight="bold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatWon(price, language)}
      </Text>
      {isDiscounted && <PriceCaption text={t('station.card.pumpAmount', { price: pumpPrice })} />}
    </View>
  );
}
