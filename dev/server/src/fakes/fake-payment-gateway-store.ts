import type { GatewayPayment } from '@gadeuk/contracts/finance';
import type { Database } from '@gadeuk/server/database/connection';
import type { AuthorizationResult } from '@gadeuk/server/modules/payments/payment-gateway';
import { type RawBuilder, sql } from 'kysely';

export interface LedgerEntry extends GatewayPayment {
  customerId: string;
  /** The response to a repeated authorization. */
  authorization: AuthorizationResult;
  /** How many more captures are lost before one is applied. */
  captureFailureCount: number;
}

/** The fake gateway's ledger. */
export interface GatewayStore {
  getEntry(reference: string): Promise<LedgerEntry | undefined>;
  /** Oldest first. */
  listEntries(customerId?: string): Promise<LedgerEntry[]>;
  /** Skips a reference that exists. */
  insertEntries(entries: LedgerEntry[]): Promise<void>;
  /** Returns false, and changes nothing, if the stored entry is no longer `expected`. */
  replaceEntry(expected: LedgerEntry, replacement: LedgerEntry): Promise<boolean>;
}

/** Adds no load to the database, which suits benchmarks. */
export class MemoryGatewayStore implements GatewayStore {
  private readonly entries = new Map<string, LedgerEntry>();

  async getEntry(reference: string): Promise<LedgerEntry | undefined> {
    return this.entries.get(reference);
  }

  async listEntries(customerId?: string): Promise<LedgerEntry[]> {
    return [...this.entries.values()].filter(
      (entry) => !customerId || entry.customerId === customerId,
    );
  }

  async insertEntries(entries: LedgerEntry[]): Promise<void> {
    for (const entry of entries) {
      if (!this.entries.has(entry.reference)) this.entries.set(entry.reference, entry);
    }
  }

  async replaceEntry(expected: LedgerEntry, replacement: LedgerEntry): Promise<boolean> {
    if (this.entries.get(expected.reference) !== expected) return false;
    this.entries.set(expected.reference, replacement);
    return true;
  }
}

const CREATE_LEDGER_TABLE = sql`
  select pg_advisory_xact_lock(hashtext('dev.gateway_ledger'));
  create schema if not exists dev;
  create table if not exists dev.gateway_ledger (
    reference text primary key,
    sequence_number bigint generated always as identity,
    entry jsonb not null
  )`;

/** Survives a restart of the dev server, and is dropped with the dev database. */
export class PostgresGatewayStore implements GatewayStore {
  private hasTable = false;

  constructor(private readonly database: Database) {}

  async getEntry(reference: string): Promise<LedgerEntry | undefined> {
    const [entry] = await this.queryEntries(sql`
      select entry from dev.gateway_ledger where reference = ${reference}`);
    return entry;
  }

  listEntries(customerId?: string): Promise<LedgerEntry[]> {
    return this.queryEntries(sql`
      select entry from dev.gateway_ledger
      where entry @> ${JSON.stringify({ customerId })}
      order by sequence_number`);
  }

  async insertEntries(entries: LedgerEntry[]): Promise<void> {
    await this.queryEntries(sql`
      insert into dev.gateway_ledger (reference, entry)
      select entry ->> 'reference', entry from jsonb_array_elements(${JSON.stringify(entries)}) as entry
      on conflict do nothing`);
  }

  async replaceEntry(expected: LedgerEntry, replacement: LedgerEntry): Promise<boolean> {
    const entries = await this.queryEntries(sql`
      update dev.gateway_ledger set entry = ${replacement}
      where reference = ${expected.reference} and entry = ${expected}
      returning entry`);
    return entries.length > 0;
  }

  private async queryEntries(query: RawBuilder<{ entry: LedgerEntry }>): Promise<LedgerEntry[]> {
    if (!this.hasTable) await CREATE_LEDGER_TABLE.execute(this.database);
    this.hasTable = true;
    const { rows } = await query.execute(this.database);
    return rows.map((row) => row.entry);
  }
}
