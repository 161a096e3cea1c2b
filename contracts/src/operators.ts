import { z } from 'zod';
import { userSchema } from './accounts';
import {
  createOptionalSchema,
  createTextSchema,
  dateSchema,
  dateTimeSchema,
  serialCursorSchema,
  uuidSchema,
} from './primitives';
import { phoneSchema } from './verification';

export const operatorKeyRequestSchema = z.object({ name: createTextSchema(100) });

export const operatorKeySchema = z.object({
  id: uuidSchema,
  name: z.string(),
  createdAt: dateTimeSchema,
  revokedAt: dateTimeSchema.nullable(),
});
export type OperatorKey = z.infer<typeof operatorKeySchema>;

/** `key` is shown once: the server stores only its hash. */
export const createdOperatorKeySchema = operatorKeySchema.extend({ key: z.string() });
export type CreatedOperatorKey = z.infer<typeof createdOperatorKeySchema>;

export const auditQuerySchema = z.object({
  operatorKeyId: createOptionalSchema(uuidSchema),
  date: createOptionalSchema(dateSchema),
  cursor: serialCursorSchema,
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

const auditFieldsSchema = z.record(z.string(), z.unknown());
export type AuditFields = z.infer<typeof auditFieldsSchema>;

export const auditEntrySchema = z.object({
  id: z.int(),
  /** `null` for a key that was created directly in the database. */
  operatorKeyId: uuidSchema.nullable(),
  operatorKeyName: z.string().nullable(),
  /** The method and path, such as `PUT /operator/stations/A0000001`. */
  action: z.string(),
  /** The request's IDs, numbers, dates and enumerations. */
  parameters: auditFieldsSchema,
  /** `null` while the request runs, or if the server stopped before it responded. */
  statusCode: z.int().nullable(),
  /** The response's IDs and counts, or its error code. */
  result: auditFieldsSchema,
  createdAt: dateTimeSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const phoneRequestSchema = z.object({ phone: phoneSchema });

/** What support sees of an account. */
export const accountSummarySchema = userSchema.pick({
  id: true,
  name: true,
  provider: true,
  memberLevel: true,
  status: true,
  createdAt: true,
  lastActiveAt: true,
});
