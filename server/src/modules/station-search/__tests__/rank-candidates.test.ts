import { expect, it } from 'vitest';
import { type Candidate, rankCandidates } from '../rank-candidates';

function buildCandidate(fields: Partial<Candidate>): Candidate {
  return {
    distanceMeters: 10_000,
    effectivePrice: 1600,
    isPriceStale: false,
    visitCount: 0,
    ...fields,
  };
}

it('weights visit share by 0.5, price rank by 0.3 and proximity by 0.2', () => {
  const candidate = buildCandidate({ visitCount: 1, distanceMeters: 2_500 });

  expect(rankCandidates([candidate], 4)).toMatchObject([{ score: 0.575 }]);
});

it('gives equal prices an equal price rank', () => {
  const candidates = [1500, 1600, 1600].map((effectivePrice) => buildCandidate({ effectivePrice }));

  expect(rankCandidates(candidates, 0).map(({ score }) => score)).toEqual([0.3, 0.15, 0.15]);
});

it('keeps proximity at 0 beyond 10 km', () => {
  const candidate = buildCandidate({ distanceMeters: 25_000 });

  expect(rankCandidates([candidate], 0)).toMatchObject([{ score: 0.3 }]);
});

it('breaks a tie by distance', () => {
  const candidates = [20_000, 15_000].map((distanceMeters) => buildCandidate({ distanceMeters }));

  expect(rankCandidates(candidates, 0)[0]?.distanceMeters).toBe(15_000);
});

it('gives each candidate its strongest reason', () => {
  const candidates = [
    buildCandidate({ effectivePrice: 1600, visitCount: 3 }),
    buildCandidate({ effectivePrice: 1500 }),
    buildCandidate({ effectivePrice: 1550 }),
    buildCandidate({ effectivePrice: 1650, distanceMeters: 9_000 }),
    buildCandidate({ effectivePrice: 1700 }),
  ];

  expect(rankCandidates(candidates, 4).map(({ reason }) => reason)).toEqual([
    { type: 'visited', visitCount: 3, orderCount: 4 },
    { type: 'lowestPrice' },
    { type: 'belowAverage', savingPerLitre: 50 },
    { type: 'nearest' },
    { type: 'nearby' },
  ]);
});

it('does not label a stale price as lowest', () => {
  const candidates = [
    buildCandidate({ effectivePrice: 1500, isPriceStale: true }),
    buildCandidate({ effectivePrice: 1600 }),
  ];

  expect(rankCandidates(candidates, 0)[0]?.reason).toEqual({ type: 'nearest' });
});
