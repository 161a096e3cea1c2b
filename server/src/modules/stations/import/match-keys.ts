const PROVINCE_PATTERN =
  /^(전남광주|서울|부산|대구|인천|광주|대전|울산|세종|경기|강원|제주|(?:충청?|전라?|경상?)[남북])(?:(?:통합특별|특별자치|특별|광역)?[시도])? ?/;
/** `구?군` keeps 양구군 whole. */
const DISTRICT_PATTERN = /^[가-힣]{1,4}?(?:시|구?군|구)/;
/** Other 시군구 names are unique in Korea, so their key omits the 시도. */
const SHARED_DISTRICT_NAMES = new Set(['중구', '동구', '서구', '남구', '북구', '강서구', '고성군']);
/** A 시군구 that was renamed, split or merged in 2026 shares one key with its predecessor. */
const DISTRICT_ALIASES = new Map([
  ['검단구', '인천서구'],
  ['서해구', '인천서구'],
  ['영종구', '인천중구'],
  ['제물포구', '인천중구'],
  ['인천동구', '인천중구'],
]);
const PROVINCE_ALIASES = new Map([
  ['전남광주', '광주'],
  ['경상남', '경남'],
]);
/** A space inside a road name, as in `축항대로 212번길`. */
const ROAD_NAME_SPACE_PATTERN = /(?<=[로길]) (?=\d+ ?[가-힣]{0,2}길)|(?<=\d) (?=번?길)/g;
/** Road and building number. The numbers in `을지로3가` and `언주로30길` belong to the name. */
const ROAD_ADDRESS_PATTERN =
  /(?:^| )(\S+(?:로|길|거리)) ?(?:지하 ?)?(\d+(?:-\d+)?)(?![\d가]|[가-힣]{0,2}길)/;
/** A 구, 읍 or 면 with no space before the road name, as in `지도읍봉리길`. */
const ATTACHED_AREA_PATTERN = /^(?:[가-힣]{2,4}?[구읍면])+(?=[가-힣]{2}.)/;

/** Splits `address` after its 시군구. */
function splitAddress(address: string): { districtKey: string; remainder: string } {
  const [provinceText = '', province = ''] = PROVINCE_PATTERN.exec(address) ?? [];
  const localAddress = address.slice(provinceText.length);
  // 세종 has no 시군구.
  const district = province === '세종' ? '' : (DISTRICT_PATTERN.exec(localAddress)?.[0] ?? '');
  const needsProvince = district === '' || SHARED_DISTRICT_NAMES.has(district);
  const districtName = needsProvince
    ? (PROVINCE_ALIASES.get(province) ?? province) + district
    : district;
  return {
    districtKey: DISTRICT_ALIASES.get(districtName) ?? districtName,
    remainder: localAddress.slice(district.length),
  };
}

/** 시군구 + road + building number. An address without a road keeps all of its text. */
export function buildAddressKey(address: string): string {
  const { districtKey, remainder } = splitAddress(
    address
      .normalize('NFKC')
      .replace(/\([^()]*\)|,|^대한민국/g, ' ')
      .replace(/\s+/g, ' ')
      .replace(/ ?\p{Pd} ?/gu, '-')
      .trim(),
  );
  const [, road, buildingNumber] =
    ROAD_ADDRESS_PATTERN.exec(remainder.replace(ROAD_NAME_SPACE_PATTERN, '')) ?? [];
  if (!road) return `${districtKey} ${remainder.replaceAll(' ', '')}`;
  return `${districtKey} ${road.replace(ATTACHED_AREA_PATTERN, '')} ${buildingNumber}`;
}

/** The name without case, spacing, punctuation and the company's legal form. */
export function buildNameKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\([주유합]\)|^주\)|주식회사|유한회사|[^\p{L}\p{N}]/gu, '');
}
