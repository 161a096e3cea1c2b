import { FUEL_TYPES, type FuelPrices, type FuelType } from '@gadeuk/contracts/fuel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { FuelDot } from '@/components/ui/FuelDot';
import { cartChanged } from '@/store/cart';
import { useAppDispatch } from '@/store/hooks';

interface FuelTypeChipsProps {
  /** Every fuel type is offered while the prices are unknown. */
  prices: FuelPrices | undefined;
  selectedFuelType: FuelType | undefined;
}

export function FuelTypeChips({ prices, selectedFuelType }: FuelTypeChipsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View role="radiogroup" aria-label={t('order.fuelType')} className="flex-row flex-wrap gap-1.5">
      {FUEL_TYPES.filter((fuelType) => !prices || prices[fuelType]).map((fuelType) => (
        <Chip
          key={fuelType}
          isStretched
          label={t(`common.fuelTypes.${fuelType}`)}
          leading={<FuelDot fuelType={fuelType} />}
          isSelected={fuelType === selectedFuelType}
          onPress={() => dispatch(cartChanged({ fuelType }))}
        />
      ))}
    </View>
  );
}
