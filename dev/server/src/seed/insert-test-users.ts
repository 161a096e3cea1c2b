import { type Provider, PROVIDERS } from '@gadeuk/contracts/accounts';
import { insertRegularUserHistory } from './insert-regular-user-history';
import type { SeedContext } from './seed-context';
import { insertCoupon, insertPaymentCard, insertUser } from './user-rows';

const DEFAULT_CARD = { label: '신한카드', last4: '4821', isDefault: true };
const SECOND_CARD = { label: '현대카드', last4: '1177', isDefault: false };

/** A phone number belongs to one account, so each provider's copy of a login has its own. */
function buildPhone(provider: Provider, loginNumber: number): string {
  return `0107000${loginNumber}00${PROVIDERS.indexOf(provider)}`;
}

async function insertRegularUser(context: SeedContext, provider: Provider): Promise<void> {
  const userId = await insertUser(context, {
    provider,
    providerId: 'regular',
    identity: { name: '김서준', phone: buildPhone(provider, 1) },
    settings: { defaultFuelType: 'gasoline', redeemsPoints: true },
  });
  const paymentMethodId = await insertPaymentCard(context, userId, DEFAULT_CARD);
  await insertPaymentCard(context, userId, SECOND_CARD);
  await insertRegularUserHistory(context, { userId, paymentMethodId }, provider);
}

async function insertFullMember(context: SeedContext, provider: Provider): Promise<void> {
  const identity = { name: '이하윤', phone: buildPhone(provider, 2) };
  const userId = await insertUser(context, { provider, providerId: 'full', identity });
  await insertPaymentCard(context, userId, DEFAULT_CARD);
  await insertCoupon(context, userId, {
    title: '정회원 환영 쿠폰',
    type: 'perLitre',
    value: 100,
    startDayOffset: -1,
    endDayOffset: 90,
  });
}

async function insertDeclinedUser(context: SeedContext, provider: Provider): Promise<void> {
  const identity = { name: '박도현', phone: buildPhone(provider, 3) };
  const userId = await insertUser(context, { provider, providerId: 'declined', identity });
  await insertPaymentCard(context, userId, { ...DEFAULT_CARD, token: 'tok_insufficient_funds' });
  await insertPaymentCard(context, userId, SECOND_CARD);
}

/** An account belongs to one provider, so each login is inserted once for each provider. */
export async function insertTestUsers(context: SeedContext): Promise<void> {
  for (const provider of PROVIDERS) {
    await insertRegularUser(context, provider);
    await insertUser(context, { provider, providerId: 'basic' });
    await insertFullMember(context, provider);
    await insertDeclinedUser(context, provider);
  }
}
