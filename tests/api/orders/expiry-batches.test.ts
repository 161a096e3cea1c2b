import { expireOrdersJob } from '@gadeuk/server/modules/orders/end-reservation';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createUserAndStation } from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

/** Each order has its own user, because a user can have only one reserved order. */
async function insertOrdersThatExpireNow(orderCount: number) {
  const { paymentMethod, station } = await createUserAndStation(server);
  const now = server.clock.getTime();
  await sql`
    with new_users as (
      insert into users (provider, provider_id, created_at, last_active_at)
      select 'kakao', 100000 + number, ${now}, ${now}
      from generate_series(1, ${orderCount}) as number
      returning id, provider_id
    ), new_payments as (
      insert into payments (user_id, payment_method_id, status, authorized_amount, created_at)
      select id, ${paymentMethod.id}, 'authorized', 50000, ${now} from new_users
      returning id, user_id
    )
    insert into orders (
      user_id, station_id, payment_id, status, fuel_type, requested_amount, reservation_code,
      quoted_unit_price, member_discount_per_litre, discount_lines, estimated_charge,
      created_at, expires_at)
    select user_id, ${station.id}, new_payments.id, 'reserved', 'gasoline', 50000, provider_id,
      1650, 0, '[]', 50000, ${now}, ${now}
    from new_payments join new_users on new_users.id = user_id`.execute(server.database);
}

it('requests the void of more expired orders than one batch of 500 in one run', async () => {
  await insertOrdersThatExpireNow(501);

  await expireOrdersJob.run(server);

  const { rows } = await sql`select status, count(*) from payments group by status`.execute(
    server.database,
  );
  expect(rows).toEqual([{ status: 'voidPending', count: 501 }]);
});
