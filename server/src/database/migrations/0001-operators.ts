export const createOperatorTables = `
create table operator_keys (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  key_hash text not null unique,
  created_at timestamptz not null,
  revoked_at timestamptz
);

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
