import type { UnusedCoupon } from '@gadeuk/contracts/orders';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export function UnusedCoupons({ coupons }: { coupons: UnusedCoupon[] }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        hitSlop={13}
        className="flex-row items-center gap-1 self-start"
        onPress={() => setIsSheetOpen(true)}
      >
        <Text size="caption" color="textMuted" className="shrink">
          {t('order.discounts.unusedCoupons', { count: coupons.length })}
        </Text>
        <Icon name="chevron-forward" size={14} color="textMuted" />
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('order.discounts.unusedTitle')}
      >
        <Text color="textMuted">{t('order.discounts.unusedMessage')}</Text>
        <CardList>
          {coupons.map(({ couponId, title, reason, minSpend }) => (
            <ListRow
              key={couponId}
              icon="ticket-outline"
              title={title}
              subtitle={t(`order.discounts.unusedReasons.${reason}`, { minSpend })}
            />
          ))}
        </CardList>
      </Sheet>
    </>
  );
}
