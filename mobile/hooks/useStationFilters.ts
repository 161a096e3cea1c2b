import { useState } from 'react';
import type { StationFilters } from '@/utils/search-area';
import { usePreferredFuelType } from './usePreferredFuelType';

interface StationFiltersState {
  filters: StationFilters;
  updateFilters(update: Partial<StationFilters>): void;
  resetFilters(): void;
}

export function useStationFilters(): StationFiltersState {
  const fuelType = usePreferredFuelType();
  const [overrides, setOverrides] = useState<Partial<StationFilters>>({});
  return {
    filters: { fuelType, brands: [], isSelf: false, hasCarWash: false, ...overrides },
    updateFilters: (update) => setOverrides({ ...overrides, ...update }),
    resetFilters: () => setOverrides({}),
  };
}
