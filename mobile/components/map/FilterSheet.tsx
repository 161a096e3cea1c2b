import { FUEL_TYPES } from '@gadeuk/contracts/fuel';
import { type Brand, BRANDS } from '@gadeuk/contracts/stations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FuelDot } from '@/components/ui/FuelDot';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { StationFilters } from '@/utils/search-area';

function ChipGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="mb-1 gap-2">
      <Text role="heading" size="caption" weight="semibold" color="textMuted">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">{children}</View>
    </View>
  );
}

interface FilterSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  filters: StationFilters;
  onChange(update: Partial<StationFilters>): void;
  onReset(): void;
}

/** Each change applies at once, so dismissing the sheet loses nothing. */
export function FilterSheet({
  isOpen,
  onClose,
  filters,
  onChange,
  onReset,
}: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const { brands } = filters;

  function toggleBrand(brand: Brand): void {
    const otherBrands = brands.filter((other) => other !== brand);
    onChange({ brands: brands.includes(brand) ? otherBrands : [...brands, brand] });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('map.filters.title')}>
      <ChipGroup title={t('map.filters.fuel')}>
        {FUEL_TYPES.map((fuelType) => (
          <Chip
            key={fuelType}
            isStretched
            label={t(`common.fuelTypes.${fuelType}`)}
            leading={<FuelDot fuelType={fuelType} />}
            isSelected={fuelType === filters.fuelType}
            onPress={() => onChange({ fuelType })}
            className="basis-2/5"
          />
        ))}
      </ChipGroup>
      <ChipGroup title={t('map.filters.services')}>
        <Chip
          role="checkbox"
          label={t('station.services.self')}
          isSelected={filters.isSelf}
          onPress={() => onChange({ isSelf: !filters.isSelf })}
        />
        <Chip
          role="checkbox"
          label={t('station.services.carWash')}
          isSelected={filters.hasCarWash}
          onPress={() => onChange({ hasCarWash: !filters.hasCarWash })}
        />
      </ChipGroup>
      <ChipGroup title={t('map.filters.brands')}>
        <Chip
          role="checkbox"
          label={t('map.filters.allBrands')}
          isSelected={brands.length === 0}
          onPress={() => onChange({ brands: [] })}
        />
        {BRANDS.map((brand) => (
          <Chip
            key={brand}
            role="checkbox"
            label={t(`common.brands.${brand}`)}
            isSelected={brands.includes(brand)}
            onPress={() => toggleBrand(brand)}
          />
        ))}
      </ChipGroup>
      <View className="flex-row gap-2.5">
        <Button
          variant="secondary"
          label={t('map.filters.reset')}
          onPress={onReset}
          className="min-w-24"
        />
        <Button label={t('map.filters.apply')} onPress={onClose} className="flex-1" />
      </View>
    </Sheet>
  );
}
