import type { Option } from 'commander';
import type { Fields } from './api-client';

/**
 * A command that calls one operator route. Its arguments are the route's parameters in order.
 * Its options are the query of a GET and the body of any other method: `--min-spend` is `minSpend`.
 */
export interface ApiCommand {
  /** The name and arguments, such as `revoke <key-id>`. */
  usage: string;
  description: string;
  /** What follows the command's name in each example of its help. */
  examples: string[];
  route: `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;
  options?: Option[];
  /** Replaces the options as the body. */
  buildBody?(options: Fields, commandArguments: string[]): Fields | Promise<Buffer>;
  /** The columns of a list's table. All fields by default. */
  columns?: string[];
  /** Replaces the default table. */
  formatResponse?(body: Fields): string;
  /** Throws if a response with a success status should still fail the command. */
  checkResponse?(body: Fields): void;
  /** Adds `--all`. */
  isPaginated?: boolean;
  /** Sends an Idempotency-Key, and adds `--idempotency-key`. */
  isGrant?: boolean;
  /** Adds `--csv` and `--output`, which export this list of the response. */
  csvExport?: { field: 'items' | 'rejectedRows'; columns: string[] };
}

export interface CommandGroup {
  name: string;
  description: string;
  commands: ApiCommand[];
}
