import type { Coupon } from '@gadeuk/contracts/benefits';
import { ATTENDED_STATION, SEOLLEUNG_STATION } from './featured-stations';
import type { SeedStation } from './seed-station';

export interface PastOrder {
  daysAgo: number;
  litres: number;
  /** `yeoksam-self` by default. */
  station?: SeedStation;
  fullTank?: boolean;
  /** A coupon that is granted before the order, which then uses it. */
  coupon?: Pick<Coupon, 'title' | 'type' | 'value'>;
  pointsToRedeem?: number;
  /** `captured` by default. A voided payment belongs to a cancelled order. */
  paymentStatus?: 'voided' | 'refunded';
}

const WELCOME_COUPON = { title: '첫 주유 쿠폰', type: 'fixed', value: 5_000 } as const;
const MONTHLY_COUPON = { title: '이달의 주유 쿠폰', type: 'perLitre', value: 100 } as const;

/** The first orders of `regular`, oldest first. They use up the Silver card. */
export const SILVER_CARD_ORDERS: PastOrder[] = [
  { daysAgo: 180, litres: 40, coupon: WELCOME_COUPON },
  { daysAgo: 174, litres: 43.218, fullTank: true },
  { daysAgo: 168, litres: 35, station: SEOLLEUNG_STATION },
  { daysAgo: 161, litres: 41.87, fullTank: true },
  { daysAgo: 154, litres: 38 },
  { daysAgo: 147, litres: 44.506, fullTank: true, coupon: MONTHLY_COUPON },
  { daysAgo: 140, litres: 35, station: ATTENDED_STATION },
  { daysAgo: 133, litres: 41, pointsToRedeem: 2_000 },
  { daysAgo: 127, litres: 42.934, fullTank: true, station: SEOLLEUNG_STATION },
  { daysAgo: 122, litres: 35 },
  { daysAgo: 117, litres: 45.12, fullTank: true, coupon: MONTHLY_COUPON },
  { daysAgo: 112, litres: 38 },
  { daysAgo: 107, litres: 41, station: SEOLLEUNG_STATION },
  { daysAgo: 101, litres: 40.775, fullTank: true },
  { daysAgo: 95, litres: 35, pointsToRedeem: 2_000 },
  { daysAgo: 88, litres: 43.341, fullTank: true, coupon: MONTHLY_COUPON },
  { daysAgo: 82, litres: 38, station: SEOLLEUNG_STATION },
  { daysAgo: 76, litres: 40 },
  { daysAgo: 70, litres: 35 },
];

/** The later orders. They use 30,000 won of the Gold card (500 litres) and leave 1,000 points. */
export const GOLD_CARD_ORDERS: PastOrder[] = [
  { daysAgo: 64, litres: 42.5, fullTank: true },
  { daysAgo: 57, litres: 36, station: SEOLLEUNG_STATION, coupon: MONTHLY_COUPON },
  { daysAgo: 50, litres: 44.25, fullTank: true, pointsToRedeem: 2_000 },
  { daysAgo: 44, litres: 35 },
  { daysAgo: 38, litres: 27, station: ATTENDED_STATION, paymentStatus: 'refunded' },
  { daysAgo: 36, litres: 41.75, fullTank: true },
  { daysAgo: 29, litres: 43.6, fullTank: true, coupon: MONTHLY_COUPON },
  { daysAgo: 25, litres: 41, station: SEOLLEUNG_STATION },
  { daysAgo: 20, litres: 42.9, fullTank: true },
  { daysAgo: 15, litres: 35 },
  { daysAgo: 10, litres: 38, pointsToRedeem: 1_893 },
  { daysAgo: 6, litres: 30 },
  { daysAgo: 4, litres: 30, station: SEOLLEUNG_STATION, paymentStatus: 'voided' },
  { daysAgo: 3, litres: 40, station: SEOLLEUNG_STATION },
  { daysAgo: 0, litres: 30, coupon: MONTHLY_COUPON, pointsToRedeem: 1_000 },
];
