export const createAccountTables = `
create type provider as enum ('kakao', 'naver', 'payco', 'facebook');
create type member_level as enum ('basic', 'full');
create type user_status as enum ('active', 'dormant', 'deleted');
create type fuel_type as enum ('gasoline', 'premium', 'diesel', 'lpg');
create type widget_content as enum ('code', 'benefits', 'nearest');

create table users (
  id uuid primary key default gen_random_uuid(),
  provider provider not null,
  provider_id text,
  member_level member_level not null default 'basic',
  name text,
  phone text unique,
  consents jsonb not null
    default '{"terms":false,"privacy":false,"isAge14OrOver":false,"location":false,"marketing":false}',
  status user_status not null default 'active',
  created_at timestamptz not null,
  last_active_at timestamptz not null,
  unique (provider, provider_id),
  check ((status = 'deleted') = (provider_id is null))
);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users,
  created_at timestamptz not null,
  last_active_at timestamptz not null
);
create index on sessions (user_id);

create table user_settings (
  user_id uuid primary key references users,
  widget_content widget_content not null default 'code',
  notifications boolean not null default true,
  default_fuel_type fuel_type,
  redeems_points boolean
);
`;
