import type { Benefits } from '@gadeuk/contracts/benefits';
import type { MembershipCard } from '@gadeuk/contracts/cards';
import type { FuelOrder, OrderSummary } from '@gadeuk/contracts/orders';
import { getSeoulDate } from '@gadeuk/contracts/seoul-time';
import type { TFunction } from 'i18next';
import type { OfflineCache } from '@/store/offline-cache-schema';
import { groupDigits } from '@/utils/format';
import { getOrderAmountLabel } from '@/utils/order-labels';
import { getPreferredFuelType } from '@/utils/preferred-fuel-type';
import { getPayablePrice } from '@/utils/station-prices';

type CacheName = 'settings' | 'orderSummary' | 'benefits' | 'cards' | 'nearestStation';

export interface WidgetSource extends Pick<OfflineCache, CacheName> {
  isSignedIn: boolean;
  nearestStationReceivedAt?: string;
}

/** What the widget says, from top to bottom. */
export interface WidgetContent {
  tone: 'brand' | 'surface' | 'inverse';
  /** The route that a tap opens. */
  path: string;
  title?: string;
  badge?: string;
  label?: string;
  headline: string;
  headlineStyle: 'code' | 'figure' | 'sentence';
  /** From 0 to 1. */
  progress?: number;
  caption?: string;
  action?: string;
}

function buildMessageContent(name: 'signedOut' | 'noData', t: TFunction): WidgetContent {
  return {
    tone: 'inverse',
    path: '/',
    title: t('common.appName'),
    label: t(`widget.${name}.label`),
    headline: t(`widget.${name}.headline`),
    headlineStyle: 'sentence',
    action: t(`widget.${name}.action`),
  };
}

function buildNoReservationContent(lastOrder: FuelOrder | null, t: TFunction): WidgetContent {
  return {
    tone: 'inverse',
    path: '/order',
    title: t('widget.noReservation.title'),
    label: t(lastOrder ? 'widget.noReservation.lastOrderLabel' : 'widget.noReservation.firstLabel'),
    headline: lastOrder
      ? `${lastOrder.station.name} · ${getOrderAmountLabel(lastOrder, t)}`
      : t('widget.noReservation.firstHeadline'),
    headlineStyle: 'sentence',
    action: t('widget.noReservation.action'),
  };
}

function buildCodeContent(summary: OrderSummary, time: Date, t: TFunction): WidgetContent {
  const order = summary.activeOrder;
  const isExpired = order?.status === 'reserved' && time >= new Date(order.expiresAt);
  if (!order?.reservationCode || isExpired)
    return buildNoReservationContent(summary.lastCompletedOrder, t);

  const orderContent = {
    tone: 'brand',
    path: `/reservation/${order.id}`,
    title: order.station.name,
    caption: `${t(`common.fuelTypes.${order.fuelType}`)} · ${getOrderAmountLabel(order, t)}`,
  } as const;
  if (order.status === 'fueling') {
    return {
      ...orderContent,
      badge: order.pumpId ? t('widget.fueling.pump', { pumpId: order.pumpId }) : undefined,
      headline: t('widget.fueling.headline'),
      headlineStyle: 'figure',
    };
  }
  return {
    ...orderContent,
    badge: t('widget.code.until', { expiresAt: order.expiresAt }),
    headline: groupDigits(order.reservationCode, 3),
    headlineStyle: 'code',
  };
}

function sumValidCardBenefit(cards: MembershipCard[], time: Date): number {
  return cards
    .filter(({ expiry, remainingBenefit }) => remainingBenefit > 0 && expiry >= getSeoulDate(time))
    .reduce((total, card) => total + card.totalBenefit, 0);
}

function buildBenefitsContent(
  { remainingCardBenefit, coupons, pointBalance }: Benefits,
  totalCardBenefit: number,
  t: TFunction,
): WidgetContent {
  const couponText = t('widget.benefits.coupons', { count: coupons.length });
  const pointText = t('widget.benefits.points', { pointBalance });
  if (remainingCardBenefit === 0) {
    return {
      tone: 'surface',
      path: '/points',
      label: t('widget.benefits.pointsLabel'),
      headline: pointText,
      headlineStyle: 'figure',
      caption: couponText,
    };
  }
  return {
    tone: 'surface',
    path: '/membership',
    label: t('widget.benefits.cardLabel'),
    headline: t('widget.won', { amount: remainingCardBenefit }),
    headlineStyle: 'figure',
    progress:
      totalCardBenefit > 0 ? Math.min(1, remainingCardBenefit / totalCardBenefit) : undefined,
    caption: `${couponText} · ${pointText}`,
  };
}

function buildNearestContent(source: WidgetSource, t: TFunction): WidgetContent | undefined {
  const { nearestStation: station, nearestStationReceivedAt: receivedAt } = source;
  const fuelType = getPreferredFuelType(source.settings, source.orderSummary);
  const price = station && getPayablePrice(station, fuelType);
  if (!price || !receivedAt) return undefined;
  return {
    tone: 'surface',
    path: `/station/${encodeURIComponent(station.id)}`,
    title: station.name,
    badge: t(`common.fuelTypes.${fuelType}`),
    label: t('widget.nearest.label', { meters: station.distanceMeters }),
    headline: t('widget.won', { amount: price }),
    headlineStyle: 'figure',
    caption: t('widget.nearest.asOf', { receivedAt }),
  };
}

function buildSelectedContent(
  source: WidgetSource,
  time: Date,
  t: TFunction,
): WidgetContent | undefined {
  const { settings, orderSummary, benefits, cards = [] } = source;
  switch (settings?.widgetContent) {
    case 'code':
      return orderSummary && buildCodeContent(orderSummary, time, t);
    case 'benefits':
      return benefits && buildBenefitsContent(benefits, sumValidCardBenefit(cards, time), t);
    case 'nearest':
      return buildNearestContent(source, t);
  }
}

/** What both platforms' widgets and the preview show at `time`, by the server's clock. */
export function buildWidgetContent(source: WidgetSource, time: Date, t: TFunction): WidgetContent {
  if (!source.isSignedIn) return buildMessageContent('signedOut', t);
  return buildSelectedContent(source, time, t) ?? buildMessageContent('noData', t);
}
