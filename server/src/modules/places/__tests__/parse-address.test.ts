import { expect, it } from 'vitest';
import { parseAddress } from '../parse-address';

it.each([
  ['경기도 성남시 분당구 판교로 10', '경기 성남시 분당구'],
  ['전남광주통합특별시무안군 삼향읍 남악로7', '전남광주 무안군'],
  ['광주 서구 상무대로 10', '전남광주 서구'],
  ['경기 광주시 경충대로 10', '경기 광주시'],
  ['세종특별자치시 조치원읍 세종로 10', '세종'],
])('reads the region of %s', (address, expectedRegion) => {
  expect(parseAddress(address).region).toBe(expectedRegion);
});

it.each([
  ['서울 강남구 테헤란로212', '테헤란로', '212'],
  ['서울 송파구 백제고분로 7길 12-3', '백제고분로7길', '12-3'],
  ['대전 동구 계족로140번길 5', '계족로140번길', '5'],
  ['충북 청주시 흥덕구 1순환로 40', '1순환로', '40'],
])('reads the road and building number of %s', (address, road, buildingNumber) => {
  expect(parseAddress(address)).toMatchObject({ road, buildingNumber });
});

it.each([
  ['서울 강남구 테헤란로 212, 상가동 (역삼동, 한빛빌딩)', ['역삼동']],
  ['충북 괴산군 칠성면 도정리 12-1', ['칠성면', '도정리']],
  ['서울 중구 을지로3가 12', ['을지로3가']],
])('reads the localities of %s', (address, expectedLocalities) => {
  expect(parseAddress(address).localities).toEqual(expectedLocalities);
});
