import { getDeletionTime } from '@gadeuk/contracts/dormancy';
import { getSeoulDate } from '@gadeuk/contracts/seoul-time';
import type { Dependencies } from '../../dependencies';
import type { QueuedJob } from '../../jobs/queue';

/** It has no phone number, so that account deletion leaves none in the queue. */
interface DormancySmsPayload {
  userId: string;
}

async function sendDormancySms(
  { database, smsGateway }: Dependencies,
  { userId }: DormancySmsPayload,
): Promise<void> {
  const user = await database
    .selectFrom('users')
    .select(['phone', 'lastActiveAt'])
    .where('id', '=', userId)
    .where('status', '=', 'dormant')
    .executeTakeFirst();
  if (!user?.phone) return;

  const deletionDate = getSeoulDate(getDeletionTime(user.lastActiveAt));
  await smsGateway.sendMessage({
    phone: user.phone,
    text: `[가득] 1년간 이용이 없어 휴면 계정이 됐어요. ${deletionDate} 전에 로그인하지 않으면 계정이 삭제돼요.`,
  });
}

export const sendDormancySmsJob: QueuedJob<DormancySmsPayload> = {
  name: 'sendDormancySms',
  run: sendDormancySms,
};
