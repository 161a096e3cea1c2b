import { isPriceStale } from '@gadeuk/contracts/stations';
import { useTranslation } from 'react-i18next';
import { calculatePriceAge } from '@/utils/station-prices';
import { useServerTime } from './useServerTime';

/** `age` is text such as "12 min ago". */
export function usePriceAge(updatedAt: string): { age: string; isStale: boolean } {
  const { t } = useTranslation();
  const now = useServerTime();
  const { unit, count } = calculatePriceAge(updatedAt, now);
  return { age: t(`station.age.${unit}`, { count }), isStale: isPriceStale(updatedAt, now) };
}
