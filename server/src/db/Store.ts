import type { UserStore } from '../account/UserStore.ts';
import type { CredentialStore } from '../auth/CredentialStore.ts';
import type { BillingRecordStore } from '../billing/BillingRecordStore.ts';
import type { ProductStore } from '../products/ProductStore.ts';
import type { RateLimitStore } from '../rateLimits/RateLimitStore.ts';
import type { RecordStore } from '../records/RecordStore.ts';

export interface SubStores {
  users: UserStore;
  credentials: CredentialStore;
  rateLimits: RateLimitStore;
  records: RecordStore;
  billing: BillingRecordStore;
}

export interface Transaction extends SubStores {
  /** Waits for an exclusive lock on `name`, which is held until the transaction ends. */
  acquireLock(name: string): Promise<void>;
}

/** Reads and writes only. Rules live in its callers, so that every implementation shares them. */
export interface Store extends SubStores {
  products: ProductStore;
  /** Commits when `callback` resolves and rolls back when it rejects. */
  runTransaction<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Rejects when the database is unreachable. */
  checkConnection(): Promise<void>;
  close(): Promise<void>;
}
