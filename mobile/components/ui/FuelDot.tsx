import type { FuelType } from '@gadeuk/contracts/fuel';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

/** The colour of the fuel's nozzle, shown beside its name. */
export function FuelDot({ fuelType }: { fuelType: FuelType }): ReactNode {
  const { colors } = useTheme();
  return (
    <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: colors[fuelType] }} />
  );
}
