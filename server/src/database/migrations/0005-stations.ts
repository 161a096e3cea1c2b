export const createStationTables = `
create type brand as enum ('sk', 'gs', 'hyundai', 'soil', 'nh', 'altteul', 'e1', 'skgas', 'other');

create table stations (
  id text primary key,
  -- The station's ID in imported files.
  external_id text unique,
  name text not null,
  brand brand not null,
  lat double precision not null,
  lng double precision not null,
  address text not null,
  is_self boolean not null default false,
  has_car_wash boolean not null default false,
  prices jsonb not null default '{}',
  member_discount_per_litre integer not null default 0 check (member_discount_per_litre >= 0),
  business_number text,
  is_suspended boolean not null default false,
  -- When the prices were last published.
  updated_at timestamptz not null,
  -- Increases in commit order, because writers hold the lock on the 'stations' revision.
  change_number bigserial
);
create index on stations (change_number);

create function replace_station_change_number() returns trigger language plpgsql as $$
begin
  new.change_number = nextval('stations_change_number_seq');
  return new;
end $$;

create trigger replace_change_number before update on stations
  for each row execute function replace_station_change_number();

-- One row for each date on which a price changed. 0 means that the fuel is no longer sold.
create table station_price_changes (
  station_id text not null references stations,
  fuel_type fuel_type not null,
  date date not null,
  price integer not null,
  primary key (station_id, fuel_type, date)
);

create table pos_keys (
  id uuid primary key default gen_random_uuid(),
  station_id text not null references stations,
  key_hash text not null unique,
  created_at timestamptz not null,
  revoked_at timestamptz
);
create index on pos_keys (station_id);

-- Each replica keeps in-memory search indexes, and rebuilds them when this value differs.
create table catalog_revisions (
  name text primary key,
  revision uuid not null
);
insert into catalog_revisions values ('stations', gen_random_uuid());

create function replace_catalog_revision() returns trigger language plpgsql as $$
begin
  insert into catalog_revisions values (tg_argv[0], gen_random_uuid())
  on conflict (name) do update set revision = excluded.revision;
  return null;
end $$;

-- BEFORE, so that every writer locks the revision row first and writers cannot deadlock.
create trigger replace_revision before insert or update or delete on stations
  for each statement execute function replace_catalog_revision('stations');
create trigger replace_revision before insert or update or delete on pos_keys
  for each statement execute function replace_catalog_revision('stations');

-- change_number cannot show a deletion. Triggers fire in name order, so this one runs second.
create trigger replace_revision_of_reloads before delete on stations
  for each statement execute function replace_catalog_revision('station-reloads');

-- A POS key decides whether its station accepts orders, so its change is a change of the station.
create function renumber_stations_of_keys() returns trigger language plpgsql as $$
begin
  update stations set change_number = default
  where id = any(array(select station_id from changed_keys));
  return null;
end $$;

create trigger renumber_stations_on_insert after insert on pos_keys
  referencing new table as changed_keys
  for each statement execute function renumber_stations_of_keys();
create trigger renumber_stations_on_update after update on pos_keys
  referencing new table as changed_keys
  for each statement execute function renumber_stations_of_keys();
create trigger renumber_stations_on_delete after delete on pos_keys
  referencing old table as changed_keys
  for each statement execute function renumber_stations_of_keys();
`;
