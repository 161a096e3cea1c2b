// The screen and the shared text are built from the same rows, so they cannot disagree.
import { type DiscountLine, type FuelOrder, splitVat } from '@gadeuk/contracts/orders';
import type { TFunction } from 'i18next';
import type { Language } from '@/translation/languages';
import { formatDate, formatLitres, formatTime, formatWon } from './format';
import { getDiscountLineLabel, getOrderAmountLabel } from './order-labels';
import { getOrderOutcome, getOrderTime } from './order-outcome';
import { formatPaymentMethod } from './payment-methods';
import { buildPaymentTimeline } from './payment-timeline';

interface ReceiptRow {
  label: string;
  note?: string;
  value: string;
}

export interface ReceiptRows {
  time: string;
  fuel: ReceiptRow;
  discountLines: DiscountLine[];
  shortfall?: ReceiptRow;
  /** Only a completed order has one. */
  total?: ReceiptRow;
  details: ReceiptRow[];
}

function buildFuelRow(order: FuelOrder, t: TFunction, language: Language): ReceiptRow {
  const { fuelType, litres, unitPrice, grossAmount } = order;
  const label = t(`common.fuelTypes.${fuelType}`);
  if (litres === null || unitPrice === null || grossAmount === null) {
    return { label, note: t('receipt.ordered'), value: getOrderAmountLabel(order, t) };
  }
  return {
    label,
    note: `${formatLitres(litres, 3, language)} × ${formatWon(unitPrice, language)}`,
    value: formatWon(grossAmount, language),
  };
}

function buildTotalRow(
  { charged, paymentStatus }: FuelOrder,
  t: TFunction,
  language: Language,
): ReceiptRow | undefined {
  if (charged === null) return undefined;
  const { vatAmount } = splitVat(charged);
  return {
    label: t(paymentStatus === 'captured' ? 'receipt.charged' : 'receipt.total'),
    note: vatAmount > 0 ? t('receipt.includedVat', { amount: vatAmount }) : undefined,
    value: formatWon(charged, language),
  };
}

function buildDetailRows(
  { orderNumber, approvalNumber, charged, station }: FuelOrder,
  t: TFunction,
  language: Language,
): ReceiptRow[] {
  const vatSplit = charged ? splitVat(charged) : null;
  const entries = [
    ['orderNumber', orderNumber],
    ['approvalNumber', approvalNumber],
    ['supplyAmount', vatSplit && formatWon(vatSplit.supplyAmount, language)],
    ['vatAmount', vatSplit && formatWon(vatSplit.vatAmount, language)],
    ['seller', station.name],
    ['businessNumber', station.businessNumber],
    ['address', station.address],
  ] as const;
  return entries.flatMap(([name, value]) =>
    value === null ? [] : [{ label: t(`receipt.details.${name}`), value }],
  );
}

export function buildReceiptRows(order: FuelOrder, t: TFunction, language: Language): ReceiptRows {
  const time = getOrderTime(order);
  return {
    time: `${formatDate(time, language)} ${formatTime(time)}`,
    fuel: buildFuelRow(order, t, language),
    // Until completion the lines are only a quote.
    discountLines: order.status === 'completed' ? order.discountLines : [],
    shortfall: order.shortfallAmount
      ? { label: t('receipt.shortfall'), value: formatWon(-order.shortfallAmount, language) }
      : undefined,
    total: buildTotalRow(order, t, language),
    details: buildDetailRows(order, t, language),
  };
}

function formatRow({ label, note, value }: ReceiptRow): string {
  return note === undefined ? `${label}: ${value}` : `${label} (${note}): ${value}`;
}

/** The receipt as plain text, for a message or an email. */
export function formatReceiptText(order: FuelOrder, t: TFunction, language: Language): string {
  const { time, fuel, discountLines, shortfall, total, details } = buildReceiptRows(
    order,
    t,
    language,
  );
  const outcome = getOrderOutcome(order);
  const titleSuffix = outcome === 'completed' ? '' : ` (${t(`receipt.outcomes.${outcome}.label`)})`;
  const discountRows = discountLines.map((line) => ({
    label: getDiscountLineLabel(line, t),
    value: formatWon(-line.amount, language),
  }));
  const paymentRows = buildPaymentTimeline(order).map(({ type, amount }) => ({
    label: t(`receipt.steps.${type}`),
    value: formatWon(amount, language),
  }));
  const paragraphs = [
    [t('receipt.shareTitle') + titleSuffix, order.station.name, time],
    [fuel, ...discountRows, shortfall, total].filter((row) => row !== undefined).map(formatRow),
    [formatPaymentMethod(order.paymentMethod), ...paymentRows.map(formatRow)],
    details.map(formatRow),
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
