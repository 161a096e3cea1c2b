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
create index on users (status, last_active_at);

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

-- A sign-in whose user is on the provider's page.
create table oauth_states (
  state_hash text primary key,
  provider provider not null,
  redirect_uri text not null,
  app_state text not null,
  code_challenge text not null,
  expires_at timestamptz not null
);

-- A sign-in that the provider confirmed and the app has not yet exchanged for a session.
create table sign_in_codes (
  code_hash text primary key,
  provider provider not null,
  provider_id text not null,
  code_challenge text not null,
  expires_at timestamptz not null
);

-- Every change of users.consents.
create table consent_records (
  id bigint generated always as identity primary key,
  user_id uuid not null references users,
  type text not null,
  is_granted boolean not null,
  version text not null,
  created_at timestamptz not null
);
create index on consent_records (user_id);

create table verification_codes (
  user_id uuid primary key references users,
  name text not null,
  phone text not null,
  code_hash text not null,
  failed_attempt_count integer not null,
  expires_at timestamptz not null
);

-- Counts messages for the send limits. Account deletion keeps the rows, so it resets no limit.
create table verification_sends (
  id bigint generated always as identity primary key,
  user_id uuid not null references users,
  phone_hash text not null,
  created_at timestamptz not null
);
create index on verification_sends (user_id);
create index on verification_sends (phone_hash);
`;
