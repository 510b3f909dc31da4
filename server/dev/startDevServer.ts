import { randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import { getDeviceDate } from '@evenstep/core';
import fastifyCors from '@fastify/cors';
import type { AiClient } from '../src/ai/AiClient.ts';
import { createAiClient } from '../src/ai/createAiClient.ts';
import { configureAppleIdClient } from '../src/appleSignIn/configureAppleIdClient.ts';
import { createApp } from '../src/createApp.ts';
import { migrateDatabase } from '../src/db/migrateDatabase.ts';
import { createPostgresStore } from '../src/db/postgresStore.ts';
import type { Store } from '../src/db/Store.ts';
import type { Dependencies } from '../src/Dependencies.ts';
import { createDevPurchaseVerifier } from './devPurchaseVerifier.ts';
import { createMemoryStore } from './memoryStore/memoryStore.ts';
import { createSampleAccounts } from './sampleAccounts/index.ts';
import { SAMPLE_PRODUCTS } from './sampleProducts.ts';
import { seedAccount } from './seedAccount.ts';

interface DevServerOptions {
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** Without it, the server uses the in-memory store. */
  databaseUrl?: string;
  onSignInCode: (email: string, code: string) => void;
  hasSampleAccounts: boolean;
  getNow?: () => Date;
  /** Defaults to the provider that the environment configures. */
  aiClient?: AiClient | null;
}

export interface DevServer {
  url: string;
  testLogins: { email: string; description: string }[];
  close(): Promise<void>;
}

// Browser tests and benchmarks send all their requests from one address.
const RATE_LIMIT_MULTIPLIER = 10_000;

async function openStore(databaseUrl: string | undefined): Promise<Store> {
  if (!databaseUrl) return createMemoryStore();
  await migrateDatabase(databaseUrl);
  return createPostgresStore(databaseUrl, (error) => {
    console.error(`Database connection lost: ${error.message}`);
  });
}

export async function startDevServer({
  host,
  port,
  databaseUrl,
  onSignInCode,
  hasSampleAccounts,
  getNow = () => new Date(),
  aiClient = createAiClient(process.env),
}: DevServerOptions): Promise<DevServer> {
  const store = await openStore(databaseUrl);
  const dependencies: Dependencies = {
    store,
    mailer: { sendSignInCode: async (email, code) => onSignInCode(email, code) },
    aiClient,
    appleIdClient: configureAppleIdClient(process.env, getNow),
    purchaseVerifiers: {
      apple: createDevPurchaseVerifier('apple', getNow),
      google: createDevPurchaseVerifier('google', getNow),
    },
    getNow,
    secret: randomUUID(),
    rateLimitMultiplier: RATE_LIMIT_MULTIPLIER,
    trustedProxies: [],
    logging: { level: 'error' },
  };

  await store.products.saveProducts(SAMPLE_PRODUCTS);
  const sampleAccounts = hasSampleAccounts ? createSampleAccounts(getDeviceDate(getNow())) : [];
  for (const account of sampleAccounts) await seedAccount(dependencies, account);

  const app = await createApp(dependencies, async (instance) => {
    await instance.register(fastifyCors, {
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['retry-after'],
    });
  });
  await app.listen({ host, port });
  const address = app.server.address() as AddressInfo;

  return {
    url: `http://${host === '0.0.0.0' ? '127.0.0.1' : host}:${address.port}`,
    testLogins: sampleAccounts.map(({ email, description }) => ({ email, description })),
    async close() {
      await app.close();
      await store.close();
    },
  };
}
