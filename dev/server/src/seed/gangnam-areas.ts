import type { Circle } from './circle';

/** What a station's name and address are made from. */
export interface Locality {
  region: string;
  name: string;
  roads: string[];
}

const GANGNAM_NEIGHBOURHOODS = [
  { region: '서울 강남구', name: '역삼', lat: 37.499, lng: 127.039, roads: ['논현로', '역삼로'] },
  { region: '서울 강남구', name: '논현', lat: 37.512, lng: 127.031, roads: ['학동로', '논현로'] },
  { region: '서울 강남구', name: '도곡', lat: 37.488, lng: 127.044, roads: ['도곡로', '언주로'] },
  { region: '서울 강남구', name: '대치', lat: 37.499, lng: 127.059, roads: ['삼성로', '도곡로'] },
  { region: '서울 강남구', name: '삼성', lat: 37.513, lng: 127.053, roads: ['봉은사로'] },
  { region: '서울 강남구', name: '도산', lat: 37.522, lng: 127.037, roads: ['도산대로'] },
  { region: '서울 강남구', name: '개포', lat: 37.486, lng: 127.063, roads: ['개포로'] },
  { region: '서울 서초구', name: '서초', lat: 37.491, lng: 127.021, roads: ['서운로', '효령로'] },
  { region: '서울 서초구', name: '반포', lat: 37.503, lng: 127.014, roads: ['사평대로'] },
  { region: '서울 서초구', name: '방배', lat: 37.485, lng: 126.995, roads: ['방배로', '효령로'] },
  { region: '서울 서초구', name: '양재', lat: 37.475, lng: 127.034, roads: ['바우뫼로'] },
];

/** The circles around the preview's location. Each lies on land and inside its `region`. */
export const GANGNAM_AREAS: (Locality & Circle)[] = GANGNAM_NEIGHBOURHOODS.map((area) => ({
  ...area,
  radiusMeters: 700,
  stationCount: 5,
}));
