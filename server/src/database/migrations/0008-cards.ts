export const createCardTables = `
create type card_origin as enum ('purchased', 'registered');

create table card_products (
  id text primary key,
  tier text not null,
  price integer not null,
  discount_per_litre integer not null,
  total_benefit integer not null,
  validity_months integer not null,
  wash_coupon_count integer not null default 0
);

create table membership_cards (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references users,
  product_id text not null references card_products,
  number text not null unique,
  barcode_value text not null unique,
  tier text not null,
  expiry date not null,
  discount_per_litre integer not null,
  total_benefit integer not null,
  used_benefit integer not null default 0 check (used_benefit between 0 and total_benefit),
  origin card_origin not null,
  created_at timestamptz not null,
  linked_at timestamptz,
  -- The wash coupons that the first link grants; 0 afterwards.
  pending_wash_coupon_count integer not null default 0,
  -- A card from the operator has a PIN, and a purchased card has a purchase token.
  pin_hash text,
  purchase_token_hash text unique
);
create index on membership_cards (user_id);

create table card_registration_failures (
  -- Null once the account is deleted: the failure still counts against the card number.
  user_id uuid references users,
  -- Hashed, because a user may type a payment card's number by mistake.
  number_hash text not null,
  failed_at timestamptz not null
);
create index on card_registration_failures (user_id);
create index on card_registration_failures (number_hash);
`;
