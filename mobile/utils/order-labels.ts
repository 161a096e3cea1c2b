import type { DiscountLine, FuelOrder } from '@gadeuk/contracts/orders';
import type { TFunction } from 'i18next';

export function getDiscountLineLabel({ source, title }: DiscountLine, t: TFunction): string {
  return source === 'coupon' ? title : t(`order.lines.${source}`, { title });
}

/** `₩50,000`, `30 L` or `Full tank`. */
export function getOrderAmountLabel(order: FuelOrder, t: TFunction): string {
  if (order.fullTank) return t('order.fullTank');
  if (order.requestedLitres !== null) return t('order.litres', { litres: order.requestedLitres });
  return t('order.won', { amount: order.requestedAmount });
}

/** `Gasoline ₩50,000` */
export function getOrderLabel(order: FuelOrder, t: TFunction): string {
  return `${t(`common.fuelTypes.${order.fuelType}`)} ${getOrderAmountLabel(order, t)}`;
}

export function getFuelingTitle({ pumpId }: FuelOrder, t: TFunction): string {
  return pumpId ? t('reservation.fueling.titleAtPump', { pumpId }) : t('reservation.fueling.title');
}
