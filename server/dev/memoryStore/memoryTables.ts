import type { User } from '../../src/account/UserStore.ts';
import type { BearerToken, Nonce, SignInCode } from '../../src/auth/CredentialStore.ts';
import type { ReferralCredit, StoredPeriod } from '../../src/billing/BillingRecordStore.ts';
import type { RateLimitCounter } from '../../src/rateLimits/RateLimitStore.ts';
import type { VersionedChange } from '../../src/records/RecordStore.ts';

export type UndoLog = (() => void)[];

/** Rows by key. Every write appends its inverse to the undo log. */
class MemoryTable<Row> {
  readonly #rows = new Map<string, Row>();
  readonly #undoLog: UndoLog;

  constructor(undoLog: UndoLog) {
    this.#undoLog = undoLog;
  }

  findRow(key: string): Row | null {
    return this.#rows.get(key) ?? null;
  }

  filterRows(predicate: (row: Row) => boolean): Row[] {
    return [...this.#rows.values()].filter(predicate);
  }

  saveRow(key: string, row: Row): Row {
    this.#recordUndo(key);
    this.#rows.set(key, row);
    return row;
  }

  deleteRow(key: string): void {
    this.#recordUndo(key);
    this.#rows.delete(key);
  }

  deleteRows(predicate: (row: Row) => boolean): void {
    for (const [key, row] of this.#rows) if (predicate(row)) this.deleteRow(key);
  }

  #recordUndo(key: string): void {
    const row = this.#rows.get(key);
    this.#undoLog.push(() => (row ? this.#rows.set(key, row) : this.#rows.delete(key)));
  }
}

export interface MemoryTables {
  users: MemoryTable<User>;
  tokens: MemoryTable<BearerToken>;
  codes: MemoryTable<SignInCode>;
  nonces: MemoryTable<Nonce>;
  counters: MemoryTable<RateLimitCounter>;
  changes: MemoryTable<VersionedChange & { userId: string }>;
  periods: MemoryTable<StoredPeriod>;
  credits: MemoryTable<ReferralCredit>;
}

export function createMemoryTables(undoLog: UndoLog): MemoryTables {
  return {
    users: new MemoryTable(undoLog),
    tokens: new MemoryTable(undoLog),
    codes: new MemoryTable(undoLog),
    nonces: new MemoryTable(undoLog),
    counters: new MemoryTable(undoLog),
    changes: new MemoryTable(undoLog),
    periods: new MemoryTable(undoLog),
    credits: new MemoryTable(undoLog),
  };
}
