export const createPaymentTables = `
create type payment_method_kind as enum ('card', 'wallet');
create type payment_status as enum (
  'pending', 'declined', 'authorized', 'capturePending', 'captureFailed', 'voidPending',
  'captured', 'voided', 'refunded', 'writtenOff'
);

create table payment_methods (
  id uuid primary key default gen_random_uuid(),
  -- Orders methods that were added at one instant.
  sequence_number bigint generated always as identity,
  user_id uuid not null references users,
  kind payment_method_kind not null,
  label text not null,
  last4 text not null,
  token text,
  is_default boolean not null,
  created_at timestamptz not null,
  -- A removed method keeps its row, without the token, because receipts name it.
  removed_at timestamptz
);
create index on payment_methods (user_id);
create index on payment_methods (last4);
create unique index one_default_payment_method on payment_methods (user_id) where is_default;

create table payments (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  payment_method_id uuid not null references payment_methods,
  status payment_status not null,
  authorized_amount integer not null check (authorized_amount > 0),
  captured_amount integer check (captured_amount between 0 and authorized_amount),
  approval_number text,
  idempotency_key text,
  request_hash text,
  failure_reason text,
  -- The gateway's text for the user about a declined authorization.
  failure_message text,
  operator_note text,
  created_at timestamptz not null,
  -- When the capture, void or refund that the gateway has yet to confirm was enqueued.
  enqueued_at timestamptz,
  settled_at timestamptz
);
create index on payments (user_id, created_at);
create index on payments (created_at, id);
create unique index on payments (user_id, idempotency_key) where idempotency_key is not null;
create index blocking_payments on payments (user_id) where status in ('pending', 'captureFailed');
create index enqueued_payments on payments (enqueued_at) where enqueued_at is not null;
`;
