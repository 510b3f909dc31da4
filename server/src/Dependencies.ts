import type { BillingStore } from '@evenstep/core';
import type { LogLevel } from 'fastify';
import type { AiClient } from './ai/AiClient.ts';
import type { AppleIdClient } from './appleSignIn/appleIdClient.ts';
import type { PurchaseVerifier } from './billing/PurchaseVerifier.ts';
import type { Store } from './db/Store.ts';
import type { Mailer } from './mail/Mailer.ts';

/** Everything outside the process that the app uses. An entry point supplies it. */
export interface Dependencies {
  store: Store;
  mailer: Mailer;
  /** Null when no AI provider is configured. */
  aiClient: AiClient | null;
  /** Null when Sign in with Apple is not configured. */
  appleIdClient: AppleIdClient | null;
  /** Null for an app store that is not configured. */
  purchaseVerifiers: Record<BillingStore, PurchaseVerifier | null>;
  getNow: () => Date;
  /** The key for keyed hashes and encryption. All instances share it. */
  secret: string;
  /** Scales every rate limit. */
  rateLimitMultiplier: number;
  /** The addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** `stream` defaults to standard output. */
  logging: { level: LogLevel; stream?: { write(line: string): void } };
}

declare module 'fastify' {
  interface FastifyInstance {
    dependencies: Dependencies;
  }
}
