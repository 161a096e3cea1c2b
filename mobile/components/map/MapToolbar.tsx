import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER } from '@/constants/theme';
import type { StationFilters } from '@/utils/search-area';
import { Elevated, MapOverlay } from './MapOverlay';

interface FilterChipsProps {
  filters: StationFilters;
  onChangeFilters(update: Partial<StationFilters>): void;
  onOpenFilters(): void;
}

function FilterChips({ filters, onChangeFilters, onOpenFilters }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: 6, paddingHorizontal: GUTTER, paddingVertical: 8 }}
    >
      <Chip
        role="button"
        isSelected
        label={t('map.filters.fuelChip', { fuel: t(`common.fuelTypes.${filters.fuelType}`) })}
        trailing={<Icon name="chevron-down" size={14} color="onSelected" />}
        onPress={onOpenFilters}
      />
      {filters.brands.length > 0 && (
        <Chip
          role="button"
          isSelected
          label={t('map.filters.brandChip', { brandCount: filters.brands.length })}
          onPress={onOpenFilters}
        />
      )}
      <Chip
        role="checkbox"
        isSelected={filters.isSelf}
        label={t('station.card.self')}
        onPress={() => onChangeFilters({ isSelf: !filters.isSelf })}
      />
      <Chip
        role="checkbox"
        isSelected={filters.hasCarWash}
        label={t('station.card.carWash')}
        onPress={() => onChangeFilters({ hasCarWash: !filters.hasCarWash })}
      />
    </ScrollView>
  );
}

interface MapToolbarProps extends FilterChipsProps {
  placeName?: string;
  onOpenSearch(): void;
}

export function MapToolbar({ placeName, onOpenSearch, ...chipsProps }: MapToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <MapOverlay style={{ paddingTop: top + 8 }}>
      <Elevated className="mx-5 flex-row items-center rounded-full border border-border bg-surface pr-1.5">
        <Touchable
          aria-label={t('map.search.placeholder')}
          onPress={() => onOpenSearch()}
          className="min-h-[50px] flex-1 flex-row items-center gap-2.5 pl-4"
        >
          <Icon name="search" size={20} />
          <Text
            weight={placeName ? 'semibold' : 'regular'}
            color={placeName ? 'text' : 'textMuted'}
            numberOfLines={1}
            className="flex-1"
          >
            {placeName ?? t('map.search.placeholder')}
          </Text>
        </Touchable>
        <IconButton
          icon="options-outline"
          label={t('map.filters.title')}
          onPress={() => chipsProps.onOpenFilters()}
        />
      </Elevated>
      <FilterChips {...chipsProps} />
    </MapOverlay>
  );
}
