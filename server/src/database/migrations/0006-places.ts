export const createPlaceTables = `
create table imported_places (
  name text not null,
  region text not null,
  lat double precision not null,
  lng double precision not null,
  primary key (name, region)
);

create trigger replace_revision before insert or update or delete on imported_places
  for each statement execute function replace_catalog_revision('places');
`;
