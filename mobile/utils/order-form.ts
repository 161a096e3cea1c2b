import { type FuelType, litresSchema } from '@gadeuk/contracts/fuel';
import {
  type FuelOrder,
  MAX_ORDER_AMOUNT,
  type QuoteRequest,
  requestedAmountSchema,
} from '@gadeuk/contracts/orders';
import type { Settings } from '@gadeuk/contracts/settings';

export const AMOUNT_MODES = ['won', 'litres', 'fullTank'] as const;
type AmountMode = (typeof AMOUNT_MODES)[number];
export type AmountUnit = Exclude<AmountMode, 'fullTank'>;

/** A `pointLimit` that no order can exceed. */
export const ALL_POINTS = MAX_ORDER_AMOUNT;

export interface OrderForm {
  stationId?: string;
  fuelType?: FuelType;
  amountMode: AmountMode;
  /** As typed, without grouping. Each unit keeps its text while another is selected. */
  amountTexts: Record<AmountUnit, string>;
  /** Overrides `settings.redeemsPoints` for this order. */
  pointLimit?: number;
  /** Overrides the default payment method for this order. */
  paymentMethodId?: string;
}

export const EMPTY_ORDER_FORM: OrderForm = {
  amountMode: 'won',
  amountTexts: { won: '50000', litres: '30' },
};

/** The form that orders the same fuel and amount at the same station. */
export function buildRepeatForm(order: FuelOrder): OrderForm {
  const form = { ...EMPTY_ORDER_FORM, stationId: order.stationId, fuelType: order.fuelType };
  if (order.fullTank) return { ...form, amountMode: 'fullTank' };
  const amountMode = order.requestedLitres === null ? 'won' : 'litres';
  const amountText = String(order.requestedLitres ?? order.requestedAmount);
  return { ...form, amountMode, amountTexts: { ...form.amountTexts, [amountMode]: amountText } };
}

type OrderAmount = Pick<QuoteRequest, 'requestedAmount' | 'requestedLitres' | 'fullTank'>;

/** Returns `undefined` for an invalid amount. The server checks what an order by litres costs. */
export function parseOrderAmount({ amountMode, amountTexts }: OrderForm): OrderAmount | undefined {
  if (amountMode === 'fullTank') return { fullTank: true };
  const amount = Number(amountTexts[amountMode]);
  if (amountMode === 'won') {
    return requestedAmountSchema.safeParse(amount).success
      ? { requestedAmount: amount }
      : undefined;
  }
  return amount > 0 && litresSchema.safeParse(amount).success
    ? { requestedLitres: amount }
    : undefined;
}

/** Returns `undefined` while the form is incomplete or invalid. */
export function buildQuoteRequest(form: OrderForm): QuoteRequest | undefined {
  const { stationId, fuelType } = form;
  const amount = parseOrderAmount(form);
  return stationId && fuelType && amount ? { stationId, fuelType, ...amount } : undefined;
}

export function getRedeemedPoints({ discountLines }: Pick<FuelOrder, 'discountLines'>): number {
  return discountLines.find((line) => line.source === 'points')?.amount ?? 0;
}

/** No points are redeemed until the user has answered the question. */
export function getPointLimit(form: OrderForm, settings: Settings | undefined): number {
  return form.pointLimit ?? (settings?.redeemsPoints ? ALL_POINTS : 0);
}
