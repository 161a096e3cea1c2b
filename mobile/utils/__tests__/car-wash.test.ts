import { describe, expect, it } from 'vitest';
import {
  buildVoucherIdempotencyKey,
  expireVouchers,
  groupVouchers,
  selectAvailableCoupons,
  selectRecentVouchers,
} from '../car-wash';

/** Valid until the end of 8 January 2027 in Seoul. */
function buildVoucher(fields = {}) {
  return {
    id: 'voucher-1',
    couponId: 'coupon-1',
    status: 'issued',
    validTo: '2027-01-08T14:59:59.999Z',
    ...fields,
  };
}

function buildCoupon(fields = {}) {
  return { id: 'coupon-1', status: 'available', validTo: '2027-01-08', ...fields };
}

describe('expireVouchers', () => {
  it.each([
    { status: 'issued', today: '2027-01-08', expectedStatus: 'issued' },
    { status: 'issued', today: '2027-01-09', expectedStatus: 'expired' },
    { status: 'used', today: '2027-01-09', expectedStatus: 'used' },
  ])('maps $status to $expectedStatus on $today', ({ status, today, expectedStatus }) => {
    expect(expireVouchers([buildVoucher({ status })], today)[0].status).toBe(expectedStatus);
  });
});

describe('groupVouchers', () => {
  it.each([
    { status: 'used', today: '2027-01-08', expectedGroup: 'currentVouchers' },
    { status: 'used', today: '2027-01-09', expectedGroup: 'pastVouchers' },
    { status: 'expired', today: '2027-01-09', expectedGroup: 'currentVouchers' },
    { status: 'expired', today: '2027-01-10', expectedGroup: 'pastVouchers' },
  ])('puts a $status voucher in $expectedGroup on $today', ({ status, today, expectedGroup }) => {
    expect(groupVouchers([buildVoucher({ status })], today)[expectedGroup]).toHaveLength(1);
  });

  it('moves an expired voucher to the past once a newer one exists', () => {
    const newVoucher = buildVoucher({ id: 'voucher-2', validTo: '2027-01-09T14:59:59.999Z' });
    const expiredVoucher = buildVoucher({ status: 'expired' });

    expect(groupVouchers([newVoucher, expiredVoucher], '2027-01-09')).toEqual({
      currentVouchers: [newVoucher],
      pastVouchers: [expiredVoucher],
    });
  });
});

describe('selectRecentVouchers', () => {
  it('keeps the newest 5 vouchers and every issued one', () => {
    const statuses = ['used', 'used', 'used', 'used', 'used', 'used', 'issued'];
    const vouchers = statuses.map((status, index) => buildVoucher({ id: index, status }));

    expect(selectRecentVouchers(vouchers).map(({ id }) => id)).toEqual([0, 1, 2, 3, 4, 6]);
  });
});

describe('selectAvailableCoupons', () => {
  it('keeps a coupon on its validTo date', () => {
    expect(selectAvailableCoupons([buildCoupon()], [], '2027-01-08')).toHaveLength(1);
  });

  it('omits a coupon after its validTo date', () => {
    expect(selectAvailableCoupons([buildCoupon()], [], '2027-01-09')).toEqual([]);
  });

  it('omits a used coupon', () => {
    expect(selectAvailableCoupons([buildCoupon({ status: 'used' })], [], '2027-01-08')).toEqual([]);
  });

  it('omits a coupon whose voucher was issued after the coupons were read', () => {
    expect(selectAvailableCoupons([buildCoupon()], [buildVoucher()], '2027-01-08')).toEqual([]);
  });
});

describe('buildVoucherIdempotencyKey', () => {
  it('names the date and the newest known voucher', () => {
    const vouchers = [buildVoucher({ id: 'newest' }), buildVoucher({ id: 'older' })];

    expect(buildVoucherIdempotencyKey(vouchers, '2027-01-08')).toBe('2027-01-08-after-newest');
  });
});
