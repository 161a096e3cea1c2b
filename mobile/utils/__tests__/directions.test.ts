import { expect, it } from 'vitest';
import { buildDirectionsUrl, buildStoreUrl } from '../directions';

it.each([
  ['kakao', 'kakaomap://route?ep=37.5,127.03&by=CAR'],
  ['naver', 'nmap://navigation?dlat=37.5&dlng=127.03&dname=S%26K%20%231&appname=kr.gadeuk.app'],
  ['tmap', 'tmap://route?goalx=127.03&goaly=37.5&goalname=S%26K%20%231'],
] as const)('builds the directions URL of %s', (app, expectedUrl) => {
  const destination = { lat: 37.5, lng: 127.03, name: 'S&K #1' };

  expect(buildDirectionsUrl(app, destination, 'kr.gadeuk.app')).toBe(expectedUrl);
});

it('builds a Google Play URL on Android', () => {
  expect(buildStoreUrl('naver', 'android')).toBe(
    'https://play.google.com/store/apps/details?id=com.nhn.android.nmap',
  );
});
