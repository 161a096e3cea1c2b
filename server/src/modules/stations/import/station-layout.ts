import type { SpreadsheetLayout } from '../../../spreadsheet/find-header';

const STATION_SYNONYMS = {
  id: ['station id', '주유소 ID', '아이디'],
  externalId: ['고유번호', '주유소 코드', 'uni id', 'opinet id', 'station code'],
  name: [
    '상호',
    '상호명',
    '주유소명',
    '충전소명',
    '주유소 이름',
    '이름',
    '업소명',
    '업체명',
    '사업장명',
    '명칭',
    'station name',
    'station',
  ],
  address: [
    '주소',
    '소재지 도로명 주소',
    '도로명 주소',
    '소재지',
    '소재지 주소',
    'road address',
    'street address',
    'addr',
  ],
  lotAddress: ['지번주소', '소재지 지번 주소'],
  brand: ['상표', '상표명', '상표 구분', '상표 구분명', '브랜드', '정유사', '폴'],
  lat: ['위도', 'latitude'],
  lng: ['경도', 'longitude', 'lon', 'long'],
  isSelf: ['셀프 여부', '셀프', '셀프 구분', 'self', 'self service'],
  hasCarWash: ['세차장', '세차장 여부', '세차장 유무', '세차', '세차 여부', 'car wash', 'wash'],
  gasoline: [
    '휘발유',
    '휘발유 가격',
    '보통 휘발유',
    'gasoline price',
    'prices.gasoline',
    'petrol',
    'regular',
  ],
  premium: [
    '고급 휘발유',
    '고급 휘발유 가격',
    '고급유',
    'premium price',
    'prices.premium',
    'premium gasoline',
  ],
  diesel: ['경유', '경유 가격', '자동차용 경유', 'diesel price', 'prices.diesel'],
  lpg: ['LPG 가격', '엘피지', '자동차용 부탄', '부탄', 'lpg price', 'prices.lpg'],
  memberDiscountPerLitre: [
    '회원 할인',
    '정회원 할인',
    'member discount',
    'member discount per liter',
  ],
  businessNumber: ['사업자 등록 번호', '사업자 번호'],
  isSuspended: ['주문 중지', '주문 중지 여부', 'suspended'],
};

export type StationField = keyof typeof STATION_SYNONYMS;

export const STATION_LAYOUT: SpreadsheetLayout<StationField> = {
  synonyms: STATION_SYNONYMS,
  requiredFieldSets: [['address'], ['lotAddress'], ['externalId'], ['id']],
};
