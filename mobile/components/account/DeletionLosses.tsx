import type { Benefits } from '@gadeuk/contracts/benefits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { CardList } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useCachedQuery } from '@/hooks/useCachedQuery';

interface LossRowProps {
  icon: IconName;
  name: 'points' | 'coupons' | 'washCoupons' | 'washVouchers' | 'cards' | 'paymentMethods';
  quantity: number;
  subtitle?: string;
}

function LossRow({ icon, name, quantity, subtitle }: LossRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={icon}
      title={t(`auth.deletion.losses.${name}.title`)}
      subtitle={subtitle}
      trailing={
        <Text weight="bold">{t(`auth.deletion.losses.${name}.quantity`, { quantity })}</Text>
      }
    />
  );
}

/** Lists what a deletion removes. A row whose `quantity` is 0 is omitted. */
export function DeletionLosses({ benefits }: { benefits: Benefits }): ReactNode {
  const { t } = useTranslation();
  const { data: cards = [] } = useCachedQuery('cards');
  const { data: paymentMethods = [] } = useCachedQuery('paymentMethods');
  const { data: washVouchers = [] } = useCachedQuery('washVouchers');
  const activeOrder = useCachedQuery('orderSummary').data?.activeOrder;

  const losses: LossRowProps[] = [
    {
      name: 'cards',
      icon: 'barcode-outline',
      quantity: cards.length,
      subtitle: t('auth.deletion.cardBenefit', { amount: benefits.remainingCardBenefit }),
    },
    { name: 'points', icon: 'sparkles-outline', quantity: benefits.pointBalance },
    { name: 'coupons', icon: 'ticket-outline', quantity: benefits.coupons.length },
    { name: 'washCoupons', icon: 'car-sport-outline', quantity: benefits.washCouponCount },
    {
      name: 'washVouchers',
      icon: 'water-outline',
      quantity: washVouchers.filter(({ status }) => status === 'issued').length,
    },
    { name: 'paymentMethods', icon: 'card-outline', quantity: paymentMethods.length },
  ];

  return (
    <>
      {activeOrder?.status === 'reserved' && (
        <Banner
          tone="tint"
          icon="time-outline"
          title={t('auth.deletion.reservationTitle')}
          message={t('auth.deletion.reservationMessage', { amount: activeOrder.requestedAmount })}
        />
      )}
      <CardList>
        {losses
          .filter(({ quantity }) => quantity > 0)
          .map((loss) => (
            <LossRow key={loss.name} {...loss} />
          ))}
        <ListRow icon="receipt-outline" title={t('auth.deletion.history')} />
      </CardList>
    </>
  );
}
