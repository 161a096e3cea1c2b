import { describe, expect, it } from 'vitest';
import { calculateFittedZoom, hasLeftSearchArea, selectListedStations } from '../search-area';

const AREA = { lat: 37.5, lng: 127.03, zoom: 14 };

describe('calculateFittedZoom', () => {
  it('keeps the zoom when the nearest station is in view', () => {
    expect(calculateFittedZoom(AREA, { width: 390, height: 380 }, 450)).toBe(14);
  });

  it('zooms out to a nearest station that is 7 km away', () => {
    expect(calculateFittedZoom(AREA, { width: 390, height: 380 }, 7_000)).toBeCloseTo(11, 1);
  });
});

describe('hasLeftSearchArea', () => {
  it('is false after a pan of 200 m', () => {
    expect(hasLeftSearchArea({ ...AREA, lng: 127.0323 }, AREA)).toBe(false);
  });

  it('is true after a pan of 900 m', () => {
    expect(hasLeftSearchArea({ ...AREA, lng: 127.04 }, AREA)).toBe(true);
  });

  it('is true after zooming out to a whole city', () => {
    expect(hasLeftSearchArea({ ...AREA, zoom: 11 }, AREA)).toBe(true);
  });
});

describe('selectListedStations', () => {
  const stations = Array.from({ length: 30 }, (_value, index) => ({
    lat: 37.5,
    lng: 127 + index / 100,
  }));

  it('lists the stations in view', () => {
    expect(selectListedStations(stations, [126.9, 37.4, 127.155, 37.6])).toHaveLength(16);
  });

  it('lists the 10 nearest stations when fewer are in view', () => {
    expect(selectListedStations(stations, [126.9, 37.4, 127.015, 37.6])).toHaveLength(10);
  });
});
