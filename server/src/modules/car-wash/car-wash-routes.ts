import {
  washCouponSchema,
  washRedemptionRequestSchema,
  washRedemptionSchema,
  washVoucherSchema,
} from '@gadeuk/contracts/car-wash';
import { createListSchema } from '@gadeuk/contracts/primitives';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { runIdempotentTransaction } from '../../http/idempotency';
import { redeemWashVoucher } from './redeem-wash-voucher';
import { listWashCoupons } from './wash-coupons';
import { issueWashVoucher, listWashVouchers } from './wash-vouchers';

export function registerCarWashRoutes(api: Api, dependencies: Dependencies): void {
  const { database, clock } = dependencies;

  api.get('/wash-coupons', {
    config: { audience: 'user' },
    schema: {
      summary: 'List wash coupons, earliest expiry first',
      response: { 200: createListSchema(washCouponSchema) },
    },
    handler: async ({ userId }) => ({
      items: await listWashCoupons(database, userId, clock.getTime()),
    }),
  });

  api.get('/wash-vouchers', {
    config: { audience: 'user' },
    schema: {
      summary: 'List the latest wash vouchers, newest first',
      response: { 200: createListSchema(washVoucherSchema) },
    },
    handler: async ({ userId }) => ({
      items: await listWashVouchers(database, userId, clock.getTime()),
    }),
  });

  api.post('/wash-vouchers', {
    config: { audience: 'user' },
    schema: {
      summary: 'Issue a voucher from the wash coupon that expires first',
      response: { 201: washVoucherSchema },
    },
    handler: async (request, reply) => {
      const voucher = await runIdempotentTransaction(dependencies, request, (transaction) =>
        issueWashVoucher(transaction, request.userId, clock.getTime()),
      );
      return reply.code(201).send(voucher);
    },
  });

  api.post('/pos/wash-vouchers/redeem', {
    config: { audience: 'pos' },
    schema: {
      summary: 'Redeem a wash voucher',
      body: washRedemptionRequestSchema,
      response: { 200: washRedemptionSchema },
    },
    handler: ({ stationId, body }) => redeemWashVoucher(dependencies, stationId, body.code),
  });
}
