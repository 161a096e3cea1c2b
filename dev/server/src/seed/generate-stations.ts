import { calculateDistanceMeters, type Coordinates } from '@gadeuk/contracts/coordinates';
import type { FuelPrices } from '@gadeuk/contracts/fuel';
import type { Brand } from '@gadeuk/contracts/stations';
import { type Circle, generatePositionNear, MIN_STATION_SPACING_METERS } from './circle';
import { FEATURED_STATIONS, PREVIEW_LOCATION } from './featured-stations';
import { GANGNAM_AREAS, type Locality } from './gangnam-areas';
import type { PriceChange, SeedStation } from './seed-station';
import { SeededRandom } from './seeded-random';
import positionsByRegion from './station-positions.generated.json' with { type: 'json' };

const RANDOM_SEED = 20_270_108;
/** Keeps `yeoksam-self` the nearest station. */
const MIN_PREVIEW_DISTANCE_METERS = 600;
const MAX_POSITION_ATTEMPT_COUNT = 1_000;
const PRICE_HISTORY_DAY_COUNT = 31;

/** A repeated brand is more frequent. */
const FUEL_BRANDS: Brand[] = [
  'sk',
  'sk',
  'sk',
  'gs',
  'gs',
  'hyundai',
  'hyundai',
  'soil',
  'soil',
  'nh',
  'altteul',
  'other',
];
const LPG_BRANDS: Brand[] = ['e1', 'skgas'];
const COMPANY_NAMES: Partial<Record<Brand, string>> = {
  sk: 'SK에너지',
  gs: '지에스칼텍스',
  hyundai: 'HD현대오일뱅크',
};
const NAME_WORDS =
  '제일 중앙 행복 한빛 대성 하나 으뜸 새한 푸른 삼거리 공원 드림 명품 우리 태양 동산 희망 타운 평화 누리 금강 청솔 은하 한마음 스마일 샛별 가온'.split(
    ' ',
  );

const COMMON_ROADS = [
  '중앙로',
  '번영로',
  '문화로',
  '충효로',
  '산업로',
  '희망로',
  '공원로',
  '대학로',
];

function generatePosition(
  random: SeededRandom,
  area: Locality & Circle,
  stations: Coordinates[],
): Coordinates {
  for (let attemptIndex = 0; attemptIndex < MAX_POSITION_ATTEMPT_COUNT; attemptIndex += 1) {
    const position = generatePositionNear(random, area);
    const isWithin = (meters: number, other: Coordinates): boolean =>
      calculateDistanceMeters(position, other) < meters;
    if (
      isWithin(area.radiusMeters, area) &&
      !isWithin(MIN_PREVIEW_DISTANCE_METERS, PREVIEW_LOCATION) &&
      !stations.some((station) => isWithin(MIN_STATION_SPACING_METERS, station))
    ) {
      return position;
    }
  }
  throw new Error(`stationCount ${area.stationCount} exceeds the capacity of area ${area.name}`);
}

function generateFuelPrices(random: SeededRandom, region: string): FuelPrices {
  const gasoline = (region.startsWith('서울') ? 1_660 : 1_590) + random.generateInteger(0, 120);
  return {
    gasoline,
    ...(random.generateBoolean(0.35) && { premium: gasoline + random.generateInteger(230, 310) }),
    diesel: gasoline - random.generateInteger(90, 130),
  };
}

function generatePriceChanges(random: SeededRandom): PriceChange[] {
  const priceChanges: PriceChange[] = [];
  let daysAgo = random.generateInteger(1, 6);
  let priceOffset = 0;
  while (daysAgo < PRICE_HISTORY_DAY_COUNT) {
    priceChanges.unshift({ daysAgo, priceOffset });
    daysAgo += random.generateInteger(5, 11);
    priceOffset += random.pickItem([-12, -5, 6, 10, 15, 20]);
  }
  return [{ daysAgo: PRICE_HISTORY_DAY_COUNT, priceOffset }, ...priceChanges];
}

function generateBusinessNumber(random: SeededRandom): string {
  return [
    random.generateInteger(101, 699),
    random.generateInteger(10, 87),
    random.generateInteger(10_000, 99_999),
  ].join('-');
}

function generateStation(
  random: SeededRandom,
  locality: Locality,
  stationIndex: number,
  getPosition: () => Coordinates,
): SeedStation {
  const isLpgOnly = random.generateBoolean(0.08);
  const isSelf = !isLpgOnly && random.generateBoolean(0.6);
  const hasPosKey = random.generateBoolean(0.93);
  const brand = random.pickItem(isLpgOnly ? LPG_BRANDS : FUEL_BRANDS);
  const companyName = COMPANY_NAMES[brand];
  const namePrefix = companyName && random.generateBoolean(0.1) ? `${companyName}㈜직영 ` : '';
  const nameWord = NAME_WORDS[stationIndex % NAME_WORDS.length];
  const nameSuffix = isLpgOnly ? 'LPG충전소' : `${isSelf ? '셀프' : ''}주유소`;

  return {
    id: `station-${String(stationIndex).padStart(4, '0')}`,
    name: `${namePrefix}${locality.name}${nameWord}${nameSuffix}`,
    brand,
    ...getPosition(),
    address: `${locality.region} ${random.pickItem(locality.roads)} ${random.generateInteger(10, 599)}`,
    businessNumber: generateBusinessNumber(random),
    isSelf,
    hasCarWash: random.generateBoolean(0.5),
    hasPosKey,
    prices: isLpgOnly
      ? { lpg: random.generateInteger(990, 1_120) }
      : generateFuelPrices(random, locality.region),
    priceChanges: generatePriceChanges(random),
    priceAgeMinutes: random.generateInteger(5, 600),
    memberDiscountPerLitre: hasPosKey ? random.pickItem([0, 10, 20, 20, 30, 40]) : 0,
  };
}

/** `해운대` for `부산 해운대구`. A one-syllable district, as in `서울 중구`, takes its city's name. */
function getShortRegionName(region: string): string {
  const names = region
    .replace('전남광주', '광주')
    .split(' ')
    .map((name) => name.replace(/(?<=..)[시군구]$/, ''));
  return names.findLast((name) => !/^[중동서남북]구$/.test(name))!;
}

/** The same fictional stations at every call. */
export function generateStations(): SeedStation[] {
  const random = new SeededRandom(RANDOM_SEED);
  const stations = [...FEATURED_STATIONS];
  for (const area of GANGNAM_AREAS) {
    const getPosition = (): Coordinates => generatePosition(random, area, stations);
    for (let index = 0; index < area.stationCount; index += 1) {
      stations.push(generateStation(random, area, stations.length, getPosition));
    }
  }
  // Written by `npm run generate:station-positions`.
  for (const [region, positions] of Object.entries(positionsByRegion)) {
    const locality = { region, name: getShortRegionName(region), roads: COMMON_ROADS };
    for (const position of positions) {
      stations.push(generateStation(random, locality, stations.length, () => position));
    }
  }
  return stations;
}
