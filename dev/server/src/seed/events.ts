import type { EventReward } from '@gadeuk/contracts/events';
import { sql } from 'kysely';
import { getRelativeDate, getRelativeTime, type SeedContext } from './seed-context';
import { getEndOfSeoulDate } from '@gadeuk/contracts/seoul-time';

const ARTWORK_PATH = '/dev/assets/events/';

interface SeedEvent {
  id: string;
  title: string;
  body: string;
  startAt: Date;
  endAt: Date;
  reward: EventReward;
}

export function buildEvents(context: SeedContext): SeedEvent[] {
  const buildPeriod = (
    startDayOffset: number,
    endDayOffset: number,
  ): Pick<SeedEvent, 'startAt' | 'endAt'> => ({
    startAt: getRelativeTime(context, startDayOffset),
    endAt: getEndOfSeoulDate(getRelativeDate(context, endDayOffset)),
  });

  return [
    {
      id: 'fill-up-week',
      title: '가득 채움 주간',
      body: '기름값 걱정, 이번에는 가득이 덜어 드릴게요.\n\n참여하면 리터당 100원 할인 쿠폰을 바로 드려요. 3만 원 이상 주유할 때 자동으로 적용되고, 멤버십 할인과 함께 받을 수 있어요.\n\n정회원이라면 누구나 한 번 참여할 수 있어요.',
      ...buildPeriod(-1, 9),
      reward: {
        type: 'coupon',
        coupon: {
          title: '가득 채움 쿠폰',
          type: 'perLitre',
          value: 100,
          minSpend: 30_000,
          validFrom: getRelativeDate(context, -1),
          validTo: getRelativeDate(context, 30),
          remaining: 1,
        },
      },
    },
    {
      id: 'free-wash',
      title: '반짝반짝 세차 데이',
      body: '주유하러 온 김에 세차까지 하고 가세요.\n\n참여하면 프리미엄 세차 쿠폰 1장을 드려요. 세차 탭에서 세차권을 발급한 뒤, 세차장이 있는 주유소에서 바코드를 보여 주세요.\n\n정회원이라면 누구나 한 번 참여할 수 있어요.',
      ...buildPeriod(-5, 16),
      reward: {
        type: 'washCoupon',
        coupon: { title: '프리미엄 세차', validTo: getRelativeDate(context, 45) },
      },
    },
    {
      id: 'bonus-points',
      title: '정회원 감사 포인트',
      body: '가득과 함께 달려 주셔서 고마워요.\n\n참여하면 2,000P를 바로 적립해 드려요. 포인트는 다음 주유부터 1포인트에 1원으로 쓸 수 있어요.\n\n정회원이라면 누구나 한 번 참여할 수 있어요.',
      ...buildPeriod(-12, 23),
      reward: { type: 'points', amount: 2_000 },
    },
    {
      id: 'road-trip',
      title: '주말 드라이브 응원',
      body: '떠나기 좋은 주말, 출발 전에 가득 채우세요.\n\n참여한 정회원 모두에게 1,000P를 드려요.',
      ...buildPeriod(-40, -20),
      reward: { type: 'points', amount: 1_000 },
    },
  ];
}

export async function insertEvents(context: SeedContext): Promise<void> {
  const { transaction, config } = context;
  const events = buildEvents(context);
  await transaction
    .insertInto('events')
    .values(
      events.map((event) => ({
        ...event,
        joinable: true,
        imageUrl: `${config.publicUrl}${ARTWORK_PATH}${event.id}.svg`,
      })),
    )
    .execute();
  // The events started in the past, so the announcement job must not notify new accounts of them.
  await transaction
    .insertInto('eventAnnouncements')
    .values(events.map(({ id, startAt }) => ({ eventId: id, completedAt: startAt })))
    .execute();
}

/** `publicUrl` changes with HOST and PORT, and `imageUrl` is absolute. */
export async function updateArtworkUrls({ transaction, config }: SeedContext): Promise<void> {
  await transaction
    .updateTable('events')
    .set({ imageUrl: sql`regexp_replace(image_url, '^http://[^/]+', ${config.publicUrl})` })
    .where('imageUrl', 'like', `%${ARTWORK_PATH}%`)
    .execute();
}
