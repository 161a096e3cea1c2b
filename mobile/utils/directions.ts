import type { Coordinates } from '@gadeuk/contracts/coordinates';

export const NAVIGATION_APPS = ['kakao', 'naver', 'tmap'] as const;
export type NavigationApp = (typeof NAVIGATION_APPS)[number];

export interface Destination extends Coordinates {
  name: string;
}

const STORE_IDS: Record<NavigationApp, { appStore: string; googlePlay: string }> = {
  kakao: { appStore: '304608425', googlePlay: 'net.daum.android.map' },
  naver: { appStore: '311867728', googlePlay: 'com.nhn.android.nmap' },
  tmap: { appStore: '431589174', googlePlay: 'com.skt.tmap.ku' },
};

/** Naver Map requires the calling app's bundle ID. */
export function buildDirectionsUrl(
  app: NavigationApp,
  { lat, lng, name }: Destination,
  bundleId: string,
): string {
  const encodedName = encodeURIComponent(name);
  switch (app) {
    case 'kakao':
      return `kakaomap://route?ep=${lat},${lng}&by=CAR`;
    case 'naver':
      return `nmap://navigation?dlat=${lat}&dlng=${lng}&dname=${encodedName}&appname=${bundleId}`;
    case 'tmap':
      return `tmap://route?goalx=${lng}&goaly=${lat}&goalname=${encodedName}`;
  }
}

export function buildStoreUrl(app: NavigationApp, platform: string): string {
  const { appStore, googlePlay } = STORE_IDS[app];
  return platform === 'ios'
    ? `https://apps.apple.com/kr/app/id${appStore}`
    : `https://play.google.com/store/apps/details?id=${googlePlay}`;
}
