import type { Dependencies } from '@gadeuk/server/dependencies';
import { hashToken } from '@gadeuk/server/utils/secrets';

export const DEV_OPERATOR_KEY = 'dev-operator-key';

export async function insertDevOperatorKey({ database, clock }: Dependencies): Promise<void> {
  await database
    .insertInto('operatorKeys')
    .values({ name: 'dev', keyHash: hashToken(DEV_OPERATOR_KEY), createdAt: clock.getTime() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
