import type { RecommendationReason } from '@gadeuk/contracts/stations';

const VISIT_SHARE_WEIGHT = 0.5;
const PRICE_RANK_WEIGHT = 0.3;
const PROXIMITY_WEIGHT = 0.2;
const ZERO_PROXIMITY_METERS = 10_000;
/** Scores are rounded, so that floating-point error cannot break a tie. */
const SCORE_DECIMAL_COUNT = 9;

export interface Candidate {
  distanceMeters: number;
  effectivePrice: number;
  isPriceStale: boolean;
  /** The user's completed orders at this station in the last 90 days. */
  visitCount: number;
}

interface Ranking {
  score: number;
  reason: RecommendationReason;
}

function countCheaperCandidates(candidate: Candidate, candidates: Candidate[]): number {
  return candidates.filter((other) => other.effectivePrice < candidate.effectivePrice).length;
}

function calculateScore(candidate: Candidate, candidates: Candidate[], orderCount: number): number {
  const visitShare = orderCount === 0 ? 0 : candidate.visitCount / orderCount;
  const otherCount = candidates.length - 1;
  const priceRank =
    otherCount === 0 ? 1 : 1 - countCheaperCandidates(candidate, candidates) / otherCount;
  const proximity = Math.max(0, 1 - candidate.distanceMeters / ZERO_PROXIMITY_METERS);
  const score =
    VISIT_SHARE_WEIGHT * visitShare + PRICE_RANK_WEIGHT * priceRank + PROXIMITY_WEIGHT * proximity;
  return Number(score.toFixed(SCORE_DECIMAL_COUNT));
}

function selectReason(
  candidate: Candidate,
  candidates: Candidate[],
  orderCount: number,
): RecommendationReason {
  const { visitCount, isPriceStale, effectivePrice, distanceMeters } = candidate;
  if (visitCount > 0) return { type: 'visited', visitCount, orderCount };

  if (!isPriceStale) {
    if (countCheaperCandidates(candidate, candidates) === 0) return { type: 'lowestPrice' };
    const priceSum = candidates.reduce((sum, other) => sum + other.effectivePrice, 0);
    const savingPerLitre = Math.floor(priceSum / candidates.length - effectivePrice);
    if (savingPerLitre > 0) return { type: 'belowAverage', savingPerLitre };
  }

  const isNearest = candidates.every((other) => other.distanceMeters >= distanceMeters);
  return { type: isNearest ? 'nearest' : 'nearby' };
}

/** Best first, and ties go to the nearest. `orderCount` covers all stations in the last 90 days. */
export function rankCandidates<Item extends Candidate>(
  candidates: Item[],
  orderCount: number,
): (Item & Ranking)[] {
  return candidates
    .map((candidate) => ({
      score: calculateScore(candidate, candidates, orderCount),
      reason: selectReason(candidate, candidates, orderCount),
      ...candidate,
    }))
    .sort(
      (first, second) => second.score - first.score || first.distanceMeters - second.distanceMeters,
    );
}
