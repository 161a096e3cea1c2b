import { FUEL_TYPES, type FuelType } from '@gadeuk/contracts/fuel';
import type { Station } from '@gadeuk/contracts/stations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '@/components/ui/Card';
import { FuelDot } from '@/components/ui/FuelDot';
import { Text, type TextProps } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { usePriceAge } from '@/hooks/usePriceAge';
import { formatWon } from '@/utils/format';
import { hasDiscountedPrice } from '@/utils/station-prices';

const ROW_CLASS_NAME = 'flex-row items-center gap-2 px-4';
const EFFECTIVE_COLUMN_CLASS_NAME = 'min-w-[76px] text-right';

/** Three columns fit 320 pt up to this font scale. */
function Cell(props: TextProps): ReactNode {
  return <Text maxFontSizeMultiplier={1.25} {...props} />;
}

function PriceRow({ station, fuelType }: { station: Station; fuelType: FuelType }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const fuel = t(`common.fuelTypes.${fuelType}`);
  const pumpPrice = station.prices[fuelType];
  const effectivePrice = hasDiscountedPrice(station)
    ? station.effectivePrices[fuelType]
    : undefined;

  if (!pumpPrice) {
    return (
      <View
        accessible
        aria-label={`${fuel}, ${t('station.prices.notSold')}`}
        className={`${ROW_CLASS_NAME} min-h-11`}
      >
        <View className="h-2.5 w-2.5 rounded-full bg-border" />
        <Cell color="textMuted" className="flex-1">
          {fuel}
        </Cell>
        <Cell color="textMuted">{t('station.prices.notSold')}</Cell>
      </View>
    );
  }
  const label =
    effectivePrice === undefined
      ? t('station.prices.pumpLabel', { fuel, pumpPrice })
      : t('station.prices.effectiveLabel', { fuel, pumpPrice, effectivePrice });
  return (
    <View accessible aria-label={label} className={`${ROW_CLASS_NAME} min-h-[52px]`}>
      <FuelDot fuelType={fuelType} />
      <Cell weight="semibold" className="flex-1">
        {fuel}
      </Cell>
      {effectivePrice !== undefined && (
        <Cell color="textMuted">{formatWon(pumpPrice, language)}</Cell>
      )}
      <Cell size="heading" weight="bold" className={EFFECTIVE_COLUMN_CLASS_NAME}>
        {formatWon(effectivePrice ?? pumpPrice, language)}
      </Cell>
    </View>
  );
}

export function PriceTable({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const { age, isStale } = usePriceAge(station.updatedAt);
  return (
    <CardList>
      <View className={`${ROW_CLASS_NAME} py-2.5`}>
        <Cell size="caption" color={isStale ? 'danger' : 'textMuted'} className="flex-1">
          {t('station.prices.caption', { age })}
        </Cell>
        <Cell aria-hidden size="caption" color="textMuted">
          {t('station.prices.pump')}
        </Cell>
        {hasDiscountedPrice(station) && (
          <Cell
            aria-hidden
            size="caption"
            color="textMuted"
            className={EFFECTIVE_COLUMN_CLASS_NAME}
          >
            {t('station.prices.yours')}
          </Cell>
        )}
      </View>
      {FUEL_TYPES.map((fuelType) => (
        <PriceRow key={fuelType} station={station} fuelType={fuelType} />
      ))}
    </CardList>
  );
}
