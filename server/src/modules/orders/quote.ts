import { convertToLitres, convertToMillilitres } from '@gadeuk/contracts/fuel';
import {
  FULL_TANK_AMOUNT,
  MAX_ORDER_AMOUNT,
  MIN_ORDER_AMOUNT,
  ORDER_AMOUNT_STEP,
  type OrderRequest,
  type Quote,
  type QuoteRequest,
} from '@gadeuk/contracts/orders';
import type { StationSummary } from '@gadeuk/contracts/stations';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError, createValidationError, ProblemError } from '../../http/problem-error';
import { getUser, type UserRow } from '../accounts/users';
import { getAvailableDiscounts } from '../benefits/available-discounts';
import { calculateOrderPrice } from '../pricing/calculate-order-price';
import { acceptsOrdersExpression } from '../stations/accepts-orders';
import { stationSummaryExpression } from './order-rows';

/** The part of a quote that does not depend on the user's cards, coupons and points. */
export interface OrderTerms {
  userId: string;
  station: StationSummary;
  unitPrice: number;
  memberDiscountPerLitre: number;
  requestedAmount: number;
  requestedMillilitres?: number;
  pointsToRedeem: number;
}

function calculateAmountForVolume(volumeMillilitres: number, unitPrice: number): number {
  const stepCount = Math.ceil((volumeMillilitres * unitPrice) / (1000 * ORDER_AMOUNT_STEP));
  const amount = stepCount * ORDER_AMOUNT_STEP;
  if (amount < MIN_ORDER_AMOUNT || amount > MAX_ORDER_AMOUNT) {
    throw createValidationError(
      'requestedLitres',
      `must cost ${MIN_ORDER_AMOUNT} to ${MAX_ORDER_AMOUNT} won, costs ${amount}`,
    );
  }
  return amount;
}

export async function getOrderTerms(
  database: Database,
  user: UserRow,
  { stationId, fuelType, requestedAmount, requestedLitres, pointsToRedeem = 0 }: QuoteRequest,
): Promise<OrderTerms> {
  const { station, prices, memberDiscountPerLitre, acceptsOrders } = await database
    .selectFrom('stations')
    .select([
      stationSummaryExpression.as('station'),
      acceptsOrdersExpression.as('acceptsOrders'),
      'prices',
      'memberDiscountPerLitre',
    ])
    .where('id', '=', stationId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Station', stationId));
  if (!acceptsOrders) {
    throw new ProblemError('station_unavailable', `Station ${stationId} does not accept orders`);
  }
  const unitPrice = prices[fuelType];
  if (!unitPrice) {
    throw new ProblemError(
      'fuel_type_unavailable',
      `Station ${stationId} has no ${fuelType} price`,
    );
  }

  const terms = {
    userId: user.id,
    station,
    unitPrice,
    memberDiscountPerLitre: user.memberLevel === 'full' ? memberDiscountPerLitre : 0,
    pointsToRedeem,
  };
  if (requestedLitres === undefined) {
    return { ...terms, requestedAmount: requestedAmount ?? FULL_TANK_AMOUNT };
  }
  const requestedMillilitres = convertToMillilitres(requestedLitres);
  return {
    ...terms,
    requestedMillilitres,
    requestedAmount: calculateAmountForVolume(requestedMillilitres, unitPrice),
  };
}

/** Prices `terms` with the discounts that are available at `now`. */
export async function calculateQuote(
  database: Database,
  terms: OrderTerms,
  now: Date,
): Promise<Quote> {
  const { userId, requestedAmount, unitPrice, pointsToRedeem, memberDiscountPerLitre } = terms;
  const { cards, coupons, pointBalance } = await getAvailableDiscounts(database, { userId, now });
  const price = calculateOrderPrice({
    cards,
    coupons,
    pointBalance,
    requestedAmount,
    volumeMillilitres: terms.requestedMillilitres,
    isCompletion: false,
    unitPrice,
    pointsToRedeem,
    memberDiscountPerLitre,
  });
  return {
    requestedAmount,
    unitPrice,
    estimatedLitres: convertToLitres(price.volumeMillilitres),
    grossAmount: price.grossAmount,
    discountLines: price.discountLines,
    estimatedCharge: price.charged,
    pointBalance,
    maxApplicablePoints: price.maxApplicablePoints,
    unusedCoupons: price.unusedCoupons,
  };
}

/** The reason, if any, why `quote` does not give the user what `request` asks for. */
export function findQuoteProblem(
  { pointBalance, unitPrice, estimatedCharge }: Quote,
  { pointsToRedeem = 0, expectedUnitPrice = Infinity, expectedCharge = Infinity }: OrderRequest,
): ProblemError | undefined {
  if (pointsToRedeem > pointBalance) {
    const detail = `pointsToRedeem must be at most ${pointBalance}, received ${pointsToRedeem}`;
    return new ProblemError('insufficient_points', detail);
  }
  if (unitPrice > expectedUnitPrice || estimatedCharge > expectedCharge) {
    const detail = `unitPrice is now ${unitPrice} and estimatedCharge is now ${estimatedCharge}`;
    return new ProblemError('quote_changed', detail);
  }
  return undefined;
}

export async function quoteOrder(
  { database, clock }: Dependencies,
  userId: string,
  request: QuoteRequest,
): Promise<Quote> {
  const terms = await getOrderTerms(database, await getUser(database, userId), request);
  const quote = await calculateQuote(database, terms, clock.getTime());
  const problem = findQuoteProblem(quote, request);
  if (problem) throw problem;
  return quote;
}
