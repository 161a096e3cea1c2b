import { shortenProvinceName } from './regions';

interface ParsedAddress {
  /** 시도 and 시군구, such as `경기 성남시 분당구`. */
  region: string;
  /** 읍, 면, 동 and 리, largest first. */
  localities: string[];
  road?: string;
  buildingNumber?: string;
}

const REGION_PATTERN = /^[가-힣]+(?: [가-힣]{1,4}[시군구](?= |$)){0,2}/;
const LOCALITY_PATTERN = /^[가-힣]+(?:\d{0,2}[읍면동리]|\d가)$/;
/** `백제고분로7길 12-3`, with or without spaces around each number. */
const ROAD_PATTERN =
  /([가-힣A-Z\d.·]+(?:로|길)(?: ?\d+[가-힣]{0,2}길)?) ?(?:지하 ?)?(\d+(?:-\d+)?)(?![\d가])/;

/** Reads a road address or a lot address. A part that is not recognized is omitted. */
export function parseAddress(address: string): ParsedAddress {
  const text = shortenProvinceName(address);
  const region = REGION_PATTERN.exec(text)?.[0] ?? '';
  const remainder = text.slice(region.length);
  const roadMatch = ROAD_PATTERN.exec(remainder);
  // After the number, only the first word in parentheses is a locality; `상가동` is a building.
  const [beforeNumber = ''] = remainder.slice(0, roadMatch?.index).split(/\d+(?![\d가동리])/);
  const parenthesizedWord = /\(([^,) ]+)/.exec(remainder)?.[1] ?? '';
  const words = new Set([...beforeNumber.split(' '), parenthesizedWord]);
  return {
    region,
    localities: [...words].filter((word) => LOCALITY_PATTERN.test(word)),
    road: roadMatch?.[1]?.replaceAll(' ', ''),
    buildingNumber: roadMatch?.[2],
  };
}
