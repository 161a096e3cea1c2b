import type { GrantAudience, GrantResult, GrantTarget } from '@gadeuk/contracts/grants';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { runIdempotentTransaction } from '../../http/idempotency';
import { countRecipients } from '../accounts/grant-recipients';
import { lockUser } from '../accounts/users';

type GrantRequest<Terms> = FastifyRequest & {
  body: Terms & GrantTarget;
  query: { dryRun: boolean };
};

interface GrantOperations<Terms, Resource> {
  grantToUser(transaction: Transaction, userId: string, terms: Terms, now: Date): Promise<Resource>;
  /** Returns the number of recipients. */
  grantToAudience(
    transaction: Transaction,
    audience: GrantAudience,
    terms: Terms,
    now: Date,
  ): Promise<number>;
}

/** Grants to the request's `userId` or `audience` in one transaction, once per `Idempotency-Key`. */
export function runGrant<Terms, Resource>(
  dependencies: Dependencies,
  request: GrantRequest<NoInfer<Terms>>,
  { grantToUser, grantToAudience }: GrantOperations<Terms, Resource>,
): Promise<GrantResult | (GrantResult & Resource)> {
  const { body, query } = request;
  const { userId, audience } = body;
  const dryRun = query.dryRun || body.dryRun === true;
  const now = dependencies.clock.getTime();

  async function executeGrant(transaction: Transaction): Promise<GrantResult> {
    if (!audience) {
      // The schema requires userId when audience is absent.
      const user = await lockUser(transaction, userId!);
      return { ...(await grantToUser(transaction, user.id, body, now)), recipientCount: 1, dryRun };
    }
    // The duration grows with the audience, so the server's statement timeout does not fit.
    await sql`set local statement_timeout = 0`.execute(transaction);
    const recipientCount = dryRun
      ? await countRecipients(transaction, audience)
      : await grantToAudience(transaction, audience, body, now);
    return { recipientCount, dryRun };
  }

  return runIdempotentTransaction(dependencies, request, executeGrant, { dryRun });
}
