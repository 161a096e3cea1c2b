import { convertToLitres } from '@gadeuk/contracts/fuel';
import { type FuelOrder, isActiveOrderStatus } from '@gadeuk/contracts/orders';
import type { PosReceipt, PumpPreset } from '@gadeuk/contracts/pos';
import { getSeoulDate } from '@gadeuk/contracts/seoul-time';
import type { OrderDetailRow, OrderRow } from './order-rows';

/** `YYMMDD-` and the sequence number, such as `270108-0042`. */
export function formatOrderNumber({ createdAt, sequenceNumber }: OrderRow): string {
  const date = getSeoulDate(createdAt).slice(2).replaceAll('-', '');
  return `${date}-${String(sequenceNumber).padStart(4, '0')}`;
}

function serializeLitres(volumeMillilitres: number | null): number | null {
  return volumeMillilitres === null ? null : convertToLitres(volumeMillilitres);
}

export function serializePumpPreset(row: OrderRow): PumpPreset {
  return {
    orderId: row.id,
    status: row.status,
    fuelType: row.fuelType,
    requestedAmount: row.requestedAmount,
    requestedLitres: serializeLitres(row.requestedMillilitres),
    fullTank: row.fullTank,
    pumpId: row.pumpId,
  };
}

export function serializePosReceipt(row: OrderRow): PosReceipt {
  return {
    orderNumber: formatOrderNumber(row),
    litres: serializeLitres(row.volumeMillilitres),
    unitPrice: row.unitPrice,
    grossAmount: row.grossAmount,
    discountLines: row.discountLines,
    charged: row.charged,
    shortfallAmount: row.shortfallAmount,
    pointsEarned: row.pointsEarned,
    endedAt: row.endedAt?.toISOString() ?? null,
    ...serializePumpPreset(row),
  };
}

/** One literal, because V8 is slow to extend a spread object and every poll calls this. */
export function serializeOrder(row: OrderDetailRow): FuelOrder {
  const status = row.currentStatus;
  const expiresAt = row.expiresAt.toISOString();
  return {
    id: row.id,
    orderNumber: formatOrderNumber(row),
    userId: row.userId,
    stationId: row.stationId,
    station: row.station,
    fuelType: row.fuelType,
    requestedAmount: row.requestedAmount,
    requestedLitres: serializeLitres(row.requestedMillilitres),
    fullTank: row.fullTank,
    status,
    pumpId: row.pumpId,
    reservationCode: isActiveOrderStatus(status) ? row.reservationCode : null,
    discountLines: row.discountLines,
    estimatedCharge: row.estimatedCharge,
    litres: serializeLitres(row.volumeMillilitres),
    unitPrice: row.unitPrice,
    grossAmount: row.grossAmount,
    charged: row.charged,
    shortfallAmount: row.shortfallAmount,
    pointsEarned: row.pointsEarned,
    paymentMethodId: row.paymentMethodId,
    paymentMethod: row.paymentMethod,
    paymentStatus: row.paymentStatus,
    approvalNumber: row.approvalNumber,
    createdAt: row.createdAt.toISOString(),
    expiresAt,
    endedAt: status === 'expired' ? expiresAt : (row.endedAt?.toISOString() ?? null),
    settledAt: row.settledAt?.toISOString() ?? null,
    refundedAt: row.refundedAt?.toISOString() ?? null,
  };
}
