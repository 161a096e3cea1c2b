export const createEventTables = `
create table events (
  id text primary key,
  title text not null,
  body text not null,
  image_url text not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  joinable boolean not null,
  reward jsonb
);

create table event_joins (
  event_id text not null references events,
  user_id uuid not null references users,
  joined_at timestamptz not null,
  primary key (event_id, user_id)
);
create index on event_joins (user_id);

-- Outlives the account, so that a new account with the same phone cannot collect the reward again.
create table event_reward_claims (
  event_id text not null references events,
  phone_hash text not null,
  primary key (event_id, phone_hash)
);
`;
