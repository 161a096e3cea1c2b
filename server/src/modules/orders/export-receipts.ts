import { type OrderExportQuery, splitVat, sumDiscountLines } from '@gadeuk/contracts/orders';
import { getSeoulDate, getSeoulTimeOfDay } from '@gadeuk/contracts/seoul-time';
import type { Dependencies } from '../../dependencies';
import { type CsvRow, formatCsv } from '../../utils/csv';
import { type OrderDetailRow, selectOrderDetails } from './order-rows';
import { getStartOfSeoulMonth, shiftMonth } from './seoul-months';
import { serializeOrder } from './serialize-order';

const COLUMN_TITLES = [
  { ko: '주유일', en: 'Date' },
  { ko: '시각', en: 'Time' },
  { ko: '주문번호', en: 'Order number' },
  { ko: '주유소', en: 'Station' },
  { ko: '사업자등록번호', en: 'Business number' },
  { ko: '주소', en: 'Address' },
  { ko: '유종', en: 'Fuel' },
  { ko: '주유량(L)', en: 'Litres' },
  { ko: '단가(원/L)', en: 'Unit price (won/L)' },
  { ko: '주유금액', en: 'Fuel amount' },
  { ko: '할인·포인트', en: 'Discounts and points' },
  { ko: '결제금액', en: 'Charged' },
  { ko: '공급가액', en: 'Supply value' },
  { ko: '부가세', en: 'VAT' },
  { ko: '결제수단', en: 'Payment method' },
  { ko: '승인번호', en: 'Approval number' },
];

const FUEL_NAMES = {
  gasoline: { ko: '휘발유', en: 'Gasoline' },
  premium: { ko: '고급휘발유', en: 'Premium' },
  diesel: { ko: '경유', en: 'Diesel' },
  lpg: { ko: 'LPG', en: 'LPG' },
};

function buildReceiptRow(row: OrderDetailRow, language: OrderExportQuery['language']): CsvRow {
  const order = serializeOrder(row);
  const { supplyAmount, vatAmount } = splitVat(order.charged!);
  return [
    getSeoulDate(row.endedAt!),
    getSeoulTimeOfDay(row.endedAt!),
    order.orderNumber,
    order.station.name,
    order.station.businessNumber,
    order.station.address,
    FUEL_NAMES[order.fuelType][language],
    order.litres,
    order.unitPrice,
    order.grossAmount,
    sumDiscountLines(order.discountLines),
    order.charged,
    supplyAmount,
    vatAmount,
    `${order.paymentMethod.label} ${order.paymentMethod.last4}`,
    order.approvalNumber,
  ];
}

/** An order that was refunded or written off is no expense, so it is left out. */
export async function exportReceipts(
  { database, clock }: Dependencies,
  userId: string,
  { month, language }: OrderExportQuery,
): Promise<string> {
  const rows = await selectOrderDetails(database, clock.getTime())
    .where('orders.userId', '=', userId)
    .where('orders.status', '=', 'completed')
    .where('refundedAt', 'is', null)
    .where('payments.status', '!=', 'writtenOff')
    .where('endedAt', '>=', getStartOfSeoulMonth(month))
    .where('endedAt', '<', getStartOfSeoulMonth(shiftMonth(month, 1)))
    .orderBy('endedAt')
    .orderBy('orders.sequenceNumber')
    .execute();
  return formatCsv([
    COLUMN_TITLES.map((title) => title[language]),
    ...rows.map((row) => buildReceiptRow(row, language)),
  ]);
}
