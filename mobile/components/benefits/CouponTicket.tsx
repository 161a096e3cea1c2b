import type { Coupon } from '@gadeuk/contracts/benefits';
import { countDaysBetween } from '@gadeuk/contracts/seoul-time';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DashedDivider } from '@/components/ui/DashedDivider';
import { DaysLeftBadge } from '@/components/ui/DaysLeftBadge';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatWon } from '@/utils/format';

/** Half of a circle in the page's colour, over the ticket's border. */
function Notch({ side }: { side: 'left' | 'right' }): ReactNode {
  return (
    <View className={clsx('h-5 w-2.5 overflow-hidden', side === 'left' && 'items-end')}>
      <View className="h-5 w-5 rounded-full border border-border bg-background" />
    </View>
  );
}

export function CouponTicket({ coupon, today }: { coupon: Coupon; today: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, type, value, minSpend, validTo, remaining } = coupon;
  const conditions = [
    minSpend > 0 ? t('more.coupons.minSpend', { minSpend }) : t('more.coupons.noMinSpend'),
    remaining === null && t('more.coupons.unlimitedUses'),
    remaining !== null && remaining > 1 && t('more.coupons.remainingUses', { useCount: remaining }),
  ];

  return (
    <View accessible className="rounded-card border border-border bg-surface">
      <View className="flex-row items-center gap-3 px-4 pb-1 pt-4">
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <Text size="title" weight="bold">
              {type === 'percent' ? `${value}%` : formatWon(value, language)}
            </Text>
            <Text weight="semibold" color="textMuted">
              {t(`more.coupons.units.${type}`)}
            </Text>
          </View>
          <Text>{title}</Text>
          <Text size="caption" color="textMuted">
            {conditions.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <IconCircle name={type === 'perLitre' ? 'water' : 'pricetag'} tone="brand" diameter={48} />
      </View>
      <View className="-mx-px flex-row items-center gap-1.5">
        <Notch side="left" />
        <View className="flex-1">
          <DashedDivider />
        </View>
        <Notch side="right" />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 pb-3">
        <Text size="caption" color="textMuted">
          {t('more.coupons.validTo', { validTo })}
        </Text>
        <DaysLeftBadge dayCount={countDaysBetween(today, validTo)} />
      </View>
    </View>
  );
}
