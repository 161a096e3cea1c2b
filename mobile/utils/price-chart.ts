import type { Point, Size } from './map-geometry';

/** A smaller range would draw a change of a few won as a steep step. */
const MIN_PRICE_RANGE = 40;

interface PriceChart {
  /** SVG path data. A price applies until the next change, so the line is a series of steps. */
  linePath: string;
  lastPoint: Point;
}

/** `prices` has one price a day, oldest first, and at least 2 items. */
export function buildPriceChart(prices: number[], { width, height }: Size): PriceChart {
  const minPrice = Math.min(...prices);
  const maxPrice = Math.max(...prices);
  const middlePrice = (minPrice + maxPrice) / 2;
  const range = Math.max(maxPrice - minPrice, MIN_PRICE_RANGE);
  const points = prices.map((price, index) => ({
    x: Math.round((index / (prices.length - 1)) * width),
    y: Math.round((0.5 - (price - middlePrice) / range) * height),
  }));
  return {
    linePath: points.map(({ x, y }, index) => (index === 0 ? `M${x} ${y}` : `H${x}V${y}`)).join(''),
    lastPoint: points[points.length - 1]!,
  };
}
