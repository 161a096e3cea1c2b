export const createNotificationTables = `
create type notification_type as enum ('event', 'couponExpiry', 'dormancy');

create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  type notification_type not null,
  -- Identifies the subject, such as the event ID, so that a repeated job inserts nothing.
  deduplication_key text not null,
  params jsonb not null,
  created_at timestamptz not null,
  read_at timestamptz,
  unique (user_id, type, deduplication_key)
);
`;
