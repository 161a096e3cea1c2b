import type { Station } from '@gadeuk/contracts/stations';
import { expect, it } from 'vitest';
import { buildMapPins } from '../map-pins';
import { buildStation, NOW } from './build-station';

function buildPins(stations: Station[], zoom = 14) {
  const camera = { lat: 37.5, lng: 127.03, zoom };
  return buildMapPins({
    stations,
    fuelType: 'gasoline',
    camera,
    size: { width: 390, height: 450 },
    now: NOW,
  });
}

/** Four stations about 90 m apart, nearest first. */
const ADJACENT_STATIONS = [
  buildStation({ id: 'first', lng: 127.03 }),
  buildStation({ id: 'second', lng: 127.031, prices: { gasoline: 1600 } }),
  buildStation({ id: 'third', lng: 127.032 }),
  buildStation({ id: 'fourth', lng: 127.033 }),
];

it('clusters adjacent stations except the lowest', () => {
  expect(buildPins(ADJACENT_STATIONS)).toMatchObject([
    { variant: 'lowest', price: 1600 },
    { type: 'cluster', stationCount: 3, expansionCamera: { zoom: 15 } },
  ]);
});

it('moves a cluster below the lowest pin that would cover it', () => {
  const cluster = buildPins(ADJACENT_STATIONS).find(({ type }) => type === 'cluster');

  expect(cluster?.lat).toBeCloseTo(37.4986, 4);
});

it('moves a cluster below the nearest pin that would cover it', () => {
  const lowestStation = buildStation({ lng: 127.04, prices: { gasoline: 1500 } });

  const pins = buildPins([...ADJACENT_STATIONS, lowestStation]);

  expect(pins.find(({ type }) => type === 'cluster')?.lat).toBeCloseTo(37.4986, 4);
});

it('keeps the nearest station out of a cluster', () => {
  const stations = [
    buildStation({ lng: 127.03 }),
    buildStation({ lng: 127.031 }),
    buildStation({ lng: 127.04, prices: { gasoline: 1600 } }),
  ];

  expect(buildPins(stations)[0]).toMatchObject({ variant: 'nearest', lng: 127.03 });
});

it('separates adjacent stations at zoom 17', () => {
  const pins = buildPins(ADJACENT_STATIONS, 17);

  expect(pins.map(({ type }) => type)).toEqual(['station', 'station', 'station', 'station']);
});

it('does not label a station outside the view as lowest', () => {
  const distantStation = buildStation({ id: 'distant', lat: 37.7, prices: { gasoline: 1400 } });

  const pins = buildPins([...ADJACENT_STATIONS, distantStation]);

  expect(pins).toContainEqual(expect.objectContaining({ variant: 'lowest', price: 1600 }));
});

it('mutes the pin of a station that does not accept orders', () => {
  const stations = [buildStation(), buildStation({ lng: 127.04, acceptsOrders: false })];

  expect(buildPins(stations)[1]).toMatchObject({ variant: 'muted' });
});

it('builds no pin for a station that does not sell the fuel type', () => {
  expect(buildPins([buildStation({ prices: { lpg: 1049 } })])).toEqual([]);
});

it('builds only 60 pins for 11,000 stations', () => {
  const stations = Array.from({ length: 11_000 }, (_value, index) =>
    buildStation({
      lat: 37.4 + (index % 100) * 0.002,
      lng: 126.92 + Math.floor(index / 100) * 0.002,
    }),
  );

  expect(buildPins(stations)).toHaveLength(60);
});
