import type { FuelOrder } from '@gadeuk/contracts/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '@/components/ui/AmountRow';
import { Card } from '@/components/ui/Card';
import { getOrderLabel } from '@/utils/order-labels';

export function OrderDetailsCard({
  order,
  children,
}: {
  order: FuelOrder;
  /** Further rows. */
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-2">
      <AmountRow label={t('reservation.details.station')} value={order.station.name} />
      <AmountRow label={t('reservation.details.order')} value={getOrderLabel(order, t)} />
      {children}
    </Card>
  );
}
