import { CONSENT_VERSIONS, type Provider } from '@gadeuk/contracts/accounts';
import type { Coupon } from '@gadeuk/contracts/benefits';
import type { SettingsUpdate } from '@gadeuk/contracts/settings';
import { getRelativeDate, getRelativeTime, type SeedContext } from './seed-context';

export const SIGN_UP_DAY_OFFSET = -182;
const CONSENTS = {
  terms: true,
  privacy: true,
  isAge14OrOver: true,
  location: true,
  marketing: true,
};

interface UserOptions {
  provider: Provider;
  providerId: string;
  /** A verified identity makes the user a full member. */
  identity?: { name: string; phone: string };
  settings?: SettingsUpdate;
}

/** Returns the user's ID. */
export async function insertUser(
  context: SeedContext,
  { provider, providerId, identity, settings }: UserOptions,
): Promise<string> {
  const { transaction, now } = context;
  const createdAt = getRelativeTime(context, SIGN_UP_DAY_OFFSET);
  const { id: userId } = await transaction
    .insertInto('users')
    .values({
      provider,
      providerId,
      ...identity,
      memberLevel: identity ? 'full' : 'basic',
      consents: CONSENTS,
      createdAt,
      lastActiveAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const consentRecords = Object.entries(CONSENT_VERSIONS).map(([type, version]) => ({
    userId,
    type,
    version,
    isGranted: true,
    createdAt,
  }));
  await transaction.insertInto('consentRecords').values(consentRecords).execute();
  await transaction
    .insertInto('userSettings')
    .values({ userId, ...settings })
    .execute();
  return userId;
}

/** Returns the payment method's ID. */
export async function insertPaymentCard(
  context: SeedContext,
  userId: string,
  card: { label: string; last4: string; isDefault: boolean; token?: string },
): Promise<string> {
  const createdAt = getRelativeTime(context, SIGN_UP_DAY_OFFSET);
  const { id } = await context.transaction
    .insertInto('paymentMethods')
    .values({ userId, kind: 'card', token: 'tok_approve', createdAt, ...card })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

interface CouponOptions extends Pick<Coupon, 'title' | 'type' | 'value'> {
  minSpend?: number;
  startDayOffset: number;
  endDayOffset: number;
}

/** Returns the coupon's ID. */
export async function insertCoupon(
  context: SeedContext,
  userId: string,
  { startDayOffset, endDayOffset, ...terms }: CouponOptions,
): Promise<string> {
  const { id } = await context.transaction
    .insertInto('coupons')
    .values({
      ...terms,
      userId,
      validFrom: getRelativeDate(context, startDayOffset),
      validTo: getRelativeDate(context, endDayOffset),
      remaining: 1,
      createdAt: getRelativeTime(context, startDayOffset),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
