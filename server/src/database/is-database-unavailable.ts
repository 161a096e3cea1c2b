import { isOutdatedStatementError } from './prepared-statements';

const UNAVAILABLE_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
  '08006', // connection_failure
  '25006', // read_only_sql_transaction: the server is a standby after a failover
  '53300', // too_many_connections
  '57014', // query_canceled: the statement timeout
  '57P01', // admin_shutdown
  '57P02', // crash_shutdown
  '57P03', // cannot_connect_now
]);

/** pg's own connection errors have no code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Whether `error` means that PostgreSQL is down, overloaded or just migrated, so a retry can succeed. */
export function isDatabaseUnavailable(error: Error & { code?: string }): boolean {
  return (
    UNAVAILABLE_ERROR_CODES.has(error.code ?? '') ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message) ||
    isOutdatedStatementError(error)
  );
}
