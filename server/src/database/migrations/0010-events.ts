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
`;
