export const createCarWashTables = `
create table wash_coupons (
  id uuid primary key default gen_random_uuid(),
  -- Orders coupons that were granted at one instant.
  sequence_number bigint generated always as identity,
  user_id uuid not null references users,
  title text not null,
  valid_to date not null,
  created_at timestamptz not null
);
create index on wash_coupons (user_id);
create index on wash_coupons (valid_to, sequence_number);

create table wash_vouchers (
  id uuid primary key default gen_random_uuid(),
  coupon_id uuid not null references wash_coupons on delete cascade,
  code text not null unique,
  issued_at timestamptz not null,
  valid_to timestamptz not null,
  used_at timestamptz,
  station_id text references stations
);
create index on wash_vouchers (coupon_id);
create unique index one_redemption_per_coupon on wash_vouchers (coupon_id)
  where used_at is not null;
`;
