export const createOperatorTables = `
create table operator_keys (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  key_hash text not null unique,
  created_at timestamptz not null,
  revoked_at timestamptz
);

create table audit_entries (
  id bigint primary key generated always as identity,
  operator_key_id uuid references operator_keys,
  action text not null,
  parameters json not null,
  status_code integer,
  result json not null default '{}',
  created_at timestamptz not null
);
create index on audit_entries (operator_key_id, id);
create index on audit_entries (created_at);

create table idempotency_keys (
  caller_id text not null,
  route text not null,
  key text not null,
  request_hash text not null,
  response_body json,
  created_at timestamptz not null,
  primary key (caller_id, route, key)
);
create index on idempotency_keys (created_at);
`;
