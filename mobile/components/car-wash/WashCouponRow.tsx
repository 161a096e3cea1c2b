import type { WashCoupon } from '@gadeuk/contracts/car-wash';
import { countDaysBetween } from '@gadeuk/contracts/seoul-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardListItem } from '@/components/ui/Card';
import { DaysLeftBadge } from '@/components/ui/DaysLeftBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDate, formatMonthDay } from '@/utils/format';

interface WashCouponRowProps {
  coupon: WashCoupon;
  today: string;
  /** The first coupon is the one that the next voucher uses. */
  isFirst: boolean;
  isLast: boolean;
}

export function WashCouponRow({ coupon, today, isFirst, isLast }: WashCouponRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isThisYear = coupon.validTo.slice(0, 4) === today.slice(0, 4);
  const date = (isThisYear ? formatMonthDay : formatDate)(coupon.validTo, language);

  return (
    <CardListItem
      accessible
      role="listitem"
      isFirst={isFirst}
      isLast={isLast}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <View className="h-11 w-11 items-center justify-center rounded-field bg-tint">
        <Icon name="sparkles" />
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="semibold" className="shrink">
            {coupon.title}
          </Text>
          <DaysLeftBadge dayCount={countDaysBetween(today, coupon.validTo)} />
        </View>
        <Text size="caption" color="textMuted">
          {t(isFirst ? 'carWash.coupons.next' : 'carWash.coupons.until', { date })}
        </Text>
      </View>
    </CardListItem>
  );
}
