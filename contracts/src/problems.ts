import { z } from 'zod';

/** Every error code of the API, with its HTTP status. */
export const PROBLEM_STATUS_CODES = {
  validation_failed: 400,
  unauthenticated: 401,
  payment_declined: 402,
  consent_required: 403,
  verification_required: 403,
  not_found: 404,
  active_order_exists: 409,
  card_already_linked: 409,
  completion_mismatch: 409,
  invalid_order_status: 409,
  invalid_payment_status: 409,
  order_in_progress: 409,
  payment_method_in_use: 409,
  payment_outstanding: 409,
  phone_in_use: 409,
  quote_changed: 409,
  request_in_progress: 409,
  voucher_used: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  car_wash_unavailable: 422,
  card_checksum_invalid: 422,
  card_credentials_invalid: 422,
  card_expired: 422,
  code_expired: 422,
  code_invalid: 422,
  code_locked: 422,
  event_not_joinable: 422,
  fuel_type_mismatch: 422,
  fuel_type_unavailable: 422,
  idempotency_key_reused: 422,
  import_file_invalid: 422,
  insufficient_points: 422,
  no_wash_coupon: 422,
  payment_method_required: 422,
  payment_setup_incomplete: 422,
  purchase_invalid: 422,
  station_unavailable: 422,
  voucher_expired: 422,
  rate_limited: 429,
  internal_error: 500,
  provider_error: 502,
  billing_unavailable: 503,
  provider_unavailable: 503,
  service_unavailable: 503,
  sms_unavailable: 503,
  payment_timeout: 504,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUS_CODES;

const problemExtensionsSchema = z.object({
  /** `validation_failed`: one entry per invalid field. */
  errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
  /** `rate_limited`: the value of the `Retry-After` header. */
  retryAfterSeconds: z.int().optional(),
  /** `payment_declined`: the gateway's reason code, and its own message for the user. */
  reason: z.string().optional(),
  providerMessage: z.string().optional(),
  /** `active_order_exists` */
  orderId: z.string().optional(),
  /** `code_invalid` */
  remainingAttemptCount: z.int().optional(),
  /** `phone_in_use`: the sign-in provider of the account that has the phone number. */
  provider: z.string().optional(),
});
export type ProblemExtensions = z.infer<typeof problemExtensionsSchema>;

/** An RFC 9457 error response. */
export const problemSchema = problemExtensionsSchema
  .extend({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(PROBLEM_STATUS_CODES) as ProblemCode[]),
    detail: z.string(),
  })
  .meta({ id: 'Problem' });
export type Problem = z.infer<typeof problemSchema>;
