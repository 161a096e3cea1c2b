import {
  couponGrantResultSchema,
  couponGrantSchema,
  grantResultSchema,
  pointGrantSchema,
  washCouponGrantResultSchema,
  washCouponGrantSchema,
} from '@gadeuk/contracts/grants';
import { dryRunQuerySchema } from '@gadeuk/contracts/primitives';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { grantWashCoupon, grantWashCouponToAudience } from '../car-wash/wash-coupons';
import { grantCoupon, grantCouponToAudience } from './coupons';
import { applyPendingPointCredits, grantPoints, grantPointsToAudience } from './point-grants';
import { runGrant } from './run-grant';

export function registerGrantRoutes(api: Api, dependencies: Dependencies): void {
  api.post('/operator/coupons', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Grant a fuel coupon to a user or an audience',
      querystring: dryRunQuerySchema.strict(),
      body: couponGrantSchema,
      response: { 201: couponGrantResultSchema },
    },
    handler: async (request, reply) => {
      const result = await runGrant(dependencies, request, {
        grantToUser: grantCoupon,
        grantToAudience: grantCouponToAudience,
      });
      return reply.code(201).send(result);
    },
  });

  api.post('/operator/wash-coupons', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Grant a wash coupon to a user or an audience',
      querystring: dryRunQuerySchema.strict(),
      body: washCouponGrantSchema,
      response: { 201: washCouponGrantResultSchema },
    },
    handler: async (request, reply) => {
      const result = await runGrant(dependencies, request, {
        grantToUser: grantWashCoupon,
        grantToAudience: grantWashCouponToAudience,
      });
      return reply.code(201).send(result);
    },
  });

  api.post('/operator/points', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Grant points to a user or an audience',
      querystring: dryRunQuerySchema.strict(),
      body: pointGrantSchema,
      response: { 201: grantResultSchema },
    },
    handler: async (request, reply) => {
      const result = await runGrant(dependencies, request, {
        grantToUser: grantPoints,
        grantToAudience: grantPointsToAudience,
      });
      if (request.body.audience && !result.dryRun) {
        // The grant has committed, so an error response would invite a second grant.
        await applyPendingPointCredits(dependencies.database).catch((error: unknown) =>
          request.log.error({ err: error }, 'Pending point credits are left to the scheduled job'),
        );
      }
      return reply.code(201).send(result);
    },
  });
}
