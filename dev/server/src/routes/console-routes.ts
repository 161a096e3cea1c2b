import type { Database } from '@gadeuk/server/database/connection';
import type { Api } from '@gadeuk/server/http/api';
import type { DevDependencies } from '../dev-dependencies';
import { DEV_OPERATOR_KEY } from '../dev-operator-key';
import {
  TEST_CARD_NUMBERS,
  TEST_TOKENS,
  type TestToken,
} from '../fakes/fake-payment-gateway-cards';
import { YEOKSAM_STATION } from '../seed/featured-stations';
import { TEST_MEMBERSHIP_CARDS } from '../seed/membership-cards';

const TEST_TOKEN_DESCRIPTIONS: Record<TestToken, string> = {
  tok_approve: 'Approved',
  tok_insufficient_funds: 'Insufficient funds',
  tok_card_declined: 'Declined',
  tok_timeout: 'Timeout',
  tok_late_approval: 'Late approval',
  tok_capture_retry: 'Capture fails twice',
};

interface Reservation {
  id: string;
  stationId: string;
  reservationCode: string;
}

function findNewestReservation(database: Database, now: Date): Promise<Reservation | undefined> {
  return database
    .selectFrom('orders')
    .select(['id', 'stationId', 'reservationCode'])
    .where('status', '=', 'reserved')
    .where('expiresAt', '>', now)
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
}

async function findNewestVoucherCode(database: Database, now: Date): Promise<string | undefined> {
  const voucher = await database
    .selectFrom('washVouchers')
    .select('code')
    .where('usedAt', 'is', null)
    .where('validTo', '>=', now)
    .orderBy('issuedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return voucher?.code;
}

/** The newest card of the card holder who signed in last. */
async function findNewestCardBarcode(database: Database): Promise<string | undefined> {
  const card = await database
    .selectFrom('membershipCards')
    .innerJoin('sessions', 'sessions.userId', 'membershipCards.userId')
    .select('barcodeValue')
    .orderBy('sessions.createdAt', 'desc')
    .orderBy('linkedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return card?.barcodeValue;
}

export function registerConsoleRoutes(
  server: Api,
  { database, clock }: DevDependencies,
  previewUrl: string,
): void {
  server.get('/', (_request, reply) => reply.redirect('/dev'));

  server.get('/dev', (_request, reply) => reply.sendFile('console/index.html'));

  server.get('/dev/console-config', () => ({
    previewUrl,
    operatorKey: DEV_OPERATOR_KEY,
    defaultStationId: YEOKSAM_STATION.id,
    membershipCards: TEST_MEMBERSHIP_CARDS,
    paymentCards: TEST_TOKENS.map((token) => ({
      number: TEST_CARD_NUMBERS[token],
      description: TEST_TOKEN_DESCRIPTIONS[token],
    })),
  }));

  server.get('/dev/activity', async () => {
    const now = clock.getTime();
    return {
      now,
      reservation: await findNewestReservation(database, now),
      voucherCode: await findNewestVoucherCode(database, now),
      cardBarcode: await findNewestCardBarcode(database),
    };
  });
}
