export const createNotificationTables = `
create type notification_type as enum ('event', 'couponExpiry', 'dormancy');

create table notifications (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  user_id uuid not null references users,
  type notification_type not null,
  -- Identifies the subject, such as the event ID, so that a repeated job inserts nothing.
  deduplication_key text not null,
  params jsonb not null,
  created_at timestamptz not null,
  read_at timestamptz,
  unique (user_id, type, deduplication_key)
);
create index on notifications (user_id, sequence_number);

-- The progress of an event's notifications, which are inserted in batches in user ID order.
create table event_announcements (
  event_id text primary key,
  last_user_id uuid not null default '00000000-0000-0000-0000-000000000000',
  completed_at timestamptz
);
`;
