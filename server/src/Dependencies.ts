import type { LogLevel } from 'fastify';
import type { AiClient } from './ai/AiClient.ts';
import type { Store } from './db/Store.ts';
import type { Mailer } from './mail/Mailer.ts';

/** Everything outside the process that the app uses. An entry point supplies it. */
export interface Dependencies {
  store: Store;
  mailer: Mailer;
  /** Null when no AI provider is configured. */
  aiClient: AiClient | null;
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
