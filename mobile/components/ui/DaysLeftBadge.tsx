import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

const MAX_BADGE_DAY_COUNT = 30;
const MAX_URGENT_DAY_COUNT = 7;

/** Renders nothing while a coupon's expiry is more than 30 days away. */
export function DaysLeftBadge({ dayCount }: { dayCount: number }): ReactNode {
  const { t } = useTranslation();
  if (dayCount > MAX_BADGE_DAY_COUNT) return null;
  return (
    <Badge
      tone={dayCount <= MAX_URGENT_DAY_COUNT ? 'danger' : 'tint'}
      label={
        dayCount === 0
          ? t('carWash.coupons.lastDay')
          : t('carWash.coupons.daysLeft', { count: dayCount })
      }
    />
  );
}
