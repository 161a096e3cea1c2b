export const createOrderTables = `
create type order_status as enum ('reserved', 'fueling', 'completed', 'cancelled', 'expired');

create table orders (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity unique,
  user_id uuid not null references users,
  station_id text not null references stations,
  payment_id uuid not null unique references payments,
  status order_status not null,
  fuel_type fuel_type not null,
  requested_amount integer not null,
  requested_millilitres integer,
  full_tank boolean not null default false,
  reservation_code text not null,
  quoted_unit_price integer not null,
  -- The station's rate at created_at; 0 for a basic member.
  member_discount_per_litre integer not null,
  discount_lines jsonb not null,
  estimated_charge integer not null,
  pump_id text,
  volume_millilitres integer,
  unit_price integer,
  gross_amount integer,
  charged integer check (charged between 0 and requested_amount),
  shortfall_amount integer,
  points_earned integer,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  fueling_started_at timestamptz,
  ended_at timestamptz,
  refunded_at timestamptz
);
create index on orders (user_id, sequence_number);
create index on orders (ended_at);
create index completed_orders_by_user on orders (user_id, ended_at) where status = 'completed';

-- Statistics from a quiet hour make each index of active orders look empty, and the planner would
-- then scan any of them in full. "is not null" offers each only to queries on its own column.
create index active_orders_by_user on orders (user_id)
  where status in ('reserved', 'fueling') and user_id is not null;
create unique index one_reserved_order_per_user on orders (user_id)
  where status = 'reserved' and user_id is not null;
create unique index unique_active_code on orders (station_id, reservation_code)
  where status in ('reserved', 'fueling') and reservation_code is not null;
create index reserved_orders_by_expiry on orders (expires_at)
  where status = 'reserved' and expires_at is not null;
create index fueling_orders on orders (fueling_started_at)
  where status = 'fueling' and fueling_started_at is not null;

create index orders_with_shortfall on orders (ended_at) where shortfall_amount > 0;
create index orders_with_price_deviation on orders (ended_at)
  where abs(unit_price - quoted_unit_price) * 10 > quoted_unit_price;

create table pos_lookup_misses (
  station_id text not null references stations,
  -- Empty for a lookup without a pump ID.
  pump_id text not null,
  created_at timestamptz not null
);
create index on pos_lookup_misses (station_id, created_at);
`;
