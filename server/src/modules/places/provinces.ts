export interface Province {
  /** The first word of a `region`. */
  shortName: string;
  name: string;
  /** Former and colloquial names. */
  aliases: string[];
}

export const PROVINCES: Province[] = [
  { shortName: '서울', name: '서울특별시', aliases: ['서울시'] },
  { shortName: '부산', name: '부산광역시', aliases: ['부산시'] },
  { shortName: '대구', name: '대구광역시', aliases: ['대구시'] },
  { shortName: '인천', name: '인천광역시', aliases: ['인천시'] },
  { shortName: '대전', name: '대전광역시', aliases: ['대전시'] },
  { shortName: '울산', name: '울산광역시', aliases: ['울산시'] },
  { shortName: '세종', name: '세종특별자치시', aliases: ['세종시'] },
  { shortName: '경기', name: '경기도', aliases: [] },
  { shortName: '강원', name: '강원특별자치도', aliases: ['강원도'] },
  { shortName: '충북', name: '충청북도', aliases: [] },
  { shortName: '충남', name: '충청남도', aliases: [] },
  { shortName: '전북', name: '전북특별자치도', aliases: ['전라북도'] },
  { shortName: '전남광주', name: '전남광주통합특별시', aliases: ['전라남도', '전남'] },
  { shortName: '경북', name: '경상북도', aliases: [] },
  { shortName: '경남', name: '경상남도', aliases: [] },
  { shortName: '제주', name: '제주특별자치도', aliases: ['제주도'] },
];
