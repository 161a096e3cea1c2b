export const createBenefitTables = `
create type discount_type as enum ('perLitre', 'percent', 'fixed');
create type point_entry_type as enum ('earned', 'redeemed', 'granted', 'restored', 'reversed');

create table coupons (
  id uuid primary key default gen_random_uuid(),
  -- Orders coupons that were granted at one instant.
  sequence_number bigint generated always as identity,
  user_id uuid not null references users,
  title text not null,
  type discount_type not null,
  value integer not null check (value > 0),
  min_spend integer not null default 0,
  valid_from date not null,
  valid_to date not null,
  -- The number of uses left; null is unlimited.
  remaining integer check (remaining >= 0),
  created_at timestamptz not null
);
create index on coupons (user_id, valid_to);
create index on coupons (valid_to, sequence_number);

create table point_balances (
  user_id uuid primary key references users,
  balance bigint not null check (balance >= 0)
);

create table point_entries (
  id bigint generated always as identity primary key,
  user_id uuid not null references users,
  type point_entry_type not null,
  amount integer not null,
  -- The station's name, the event's title or the operator's reason.
  description text not null,
  created_at timestamptz not null
);
create index on point_entries (user_id, id);

-- The recipients of a committed grant to an audience whose balances are not credited yet.
-- No foreign key, because its check would lock every recipient's row.
create table pending_point_credits (
  id bigint generated always as identity primary key,
  recipient_id uuid not null,
  amount integer not null check (amount > 0),
  description text not null,
  created_at timestamptz not null
);
`;
