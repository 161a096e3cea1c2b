export const createPlaceTables = `
create type place_kind as enum
  ('town', 'neighborhood', 'road', 'railStation', 'airport', 'landmark');

create table imported_places (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  -- Empty when the file names no region.
  region text not null,
  kind place_kind not null default 'landmark',
  lat double precision not null,
  lng double precision not null,
  aliases text[] not null default '{}'
);
create index on imported_places (name);

create trigger replace_revision before insert or update or delete on imported_places
  for each statement execute function replace_catalog_revision('places');

-- A price import writes every column of a station, so these triggers compare the values.
create function replace_places_revision() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    perform from new_rows limit 1;
  else
    perform from (
      select id, name, address, lat, lng from new_rows
      except select id, name, address, lat, lng from old_rows
    ) as changed_rows limit 1;
  end if;
  if found then
    insert into catalog_revisions values ('places', gen_random_uuid())
    on conflict (name) do update set revision = excluded.revision;
  end if;
  return null;
end $$;

create trigger replace_places_revision_on_insert after insert on stations
  referencing new table as new_rows
  for each statement execute function replace_places_revision();
create trigger replace_places_revision_on_update after update on stations
  referencing old table as old_rows new table as new_rows
  for each statement execute function replace_places_revision();
create trigger replace_places_revision_on_delete after delete on stations
  for each statement execute function replace_catalog_revision('places');
`;
