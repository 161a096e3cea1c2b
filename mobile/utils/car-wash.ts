// `today` is a date in Seoul, and every list of vouchers is newest first.
import type { WashCoupon, WashVoucher } from '@gadeuk/contracts/car-wash';
import { countDaysBetween, getSeoulDate } from '@gadeuk/contracts/seoul-time';

const RECENT_VOUCHER_COUNT = 5;

export function isVoucherIssued({ status }: WashVoucher): boolean {
  return status === 'issued';
}

/** Keeps the offline cache small: the newest few vouchers, and every one that is still usable. */
export function selectRecentVouchers(vouchers: WashVoucher[]): WashVoucher[] {
  return vouchers.filter(
    (voucher, index) => index < RECENT_VOUCHER_COUNT || isVoucherIssued(voucher),
  );
}

function countDaysSinceValidTo({ validTo }: WashVoucher, today: string): number {
  return countDaysBetween(getSeoulDate(new Date(validTo)), today);
}

/** Applies the midnight expiry to cached vouchers, which the server cannot update offline. */
export function expireVouchers(vouchers: WashVoucher[], today: string): WashVoucher[] {
  return vouchers.map((voucher) =>
    isVoucherIssued(voucher) && countDaysSinceValidTo(voucher, today) > 0
      ? { ...voucher, status: 'expired' }
      : voucher,
  );
}

/** Current vouchers are today's, or else the newest one if it expired last midnight. */
export function groupVouchers(
  vouchers: WashVoucher[],
  today: string,
): { currentVouchers: WashVoucher[]; pastVouchers: WashVoucher[] } {
  const currentVouchers = vouchers.filter((voucher, index) => {
    const dayCount = countDaysSinceValidTo(voucher, today);
    return dayCount <= 0 || (dayCount === 1 && index === 0 && voucher.status === 'expired');
  });
  const pastVouchers = vouchers.filter((voucher) => !currentVouchers.includes(voucher));
  return { currentVouchers, pastVouchers };
}

/** In the server's order, so the first is the one that the next voucher uses. */
export function selectAvailableCoupons(
  coupons: WashCoupon[],
  vouchers: WashVoucher[],
  today: string,
): WashCoupon[] {
  const issuedCouponIds = vouchers.filter(isVoucherIssued).map(({ couponId }) => couponId);
  return coupons.filter(
    ({ id, status, validTo }) =>
      status === 'available' && validTo >= today && !issuedCouponIds.includes(id),
  );
}

/**
 * The key stays the same until the app has seen the new voucher, so neither a second tap nor a
 * retry after a lost response uses a second coupon.
 */
export function buildVoucherIdempotencyKey(vouchers: WashVoucher[], today: string): string {
  return `${today}-after-${vouchers[0]?.id ?? 'none'}`;
}
