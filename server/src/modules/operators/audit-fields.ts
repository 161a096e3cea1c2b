// Selects what the audit log stores. Both functions are allowlists, so that a new field with
// a secret, a phone number or free text stays out of the log by default.
import { hash } from 'node:crypto';
import type { AuditFields } from '@gadeuk/contracts/operators';

const LOGGED_TEXT_PARAMETERS = new Set([
  'audience',
  'brand',
  'endAt',
  'productId',
  'startAt',
  'stationId',
  'tier',
  'type',
  'userId',
  'validFrom',
  'validTo',
]);

/** Keeps numbers, booleans and the listed text fields. A file is its size and hash; a list, its length. */
export function selectAuditParameters(body: unknown): AuditFields {
  if (Buffer.isBuffer(body)) return { byteCount: body.length, sha256: hash('sha256', body) };
  if (Array.isArray(body)) return { itemCount: body.length };
  if (typeof body !== 'object' || body === null) return {};

  const parameters: AuditFields = {};
  for (const [name, value] of Object.entries(body)) {
    if (typeof value === 'string' && !LOGGED_TEXT_PARAMETERS.has(name)) continue;
    const isNested = typeof value === 'object' && value !== null;
    parameters[name] = isNested ? selectAuditParameters(value) : value;
  }
  return parameters;
}

export function selectAuditResult(statusCode: number, body: AuditFields): AuditFields {
  if (statusCode >= 400) return { code: body.code };
  if (Array.isArray(body.items)) return { itemCount: body.items.length };
  return Object.fromEntries(
    Object.entries(body).filter(([name]) => name === 'id' || name.endsWith('Count')),
  );
}
