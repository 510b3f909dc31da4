import closeWithGrace from 'close-with-grace';
import { createAiClient } from './ai/createAiClient.ts';
import { configureAppleIdClient } from './appleSignIn/configureAppleIdClient.ts';
import { createPurchaseVerifiers } from './billing/createPurchaseVerifiers.ts';
import { ConfigError, readConfig, type Environment } from './config.ts';
import { createApp } from './createApp.ts';
import { migrateDatabase } from './db/migrateDatabase.ts';
import { createPostgresStore } from './db/postgresStore.ts';
import { createSmtpMailer } from './mail/smtpMailer.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

function getNow(): Date {
  return new Date();
}

async function startServer(environment: Environment): Promise<void> {
  const config = readConfig(environment);
  const store = createPostgresStore(config.DATABASE_URL, (error) => {
    app.log.error({ err: error }, 'Database connection lost');
  });
  const app = await createApp({
    store,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    aiClient: createAiClient(environment),
    appleIdClient: configureAppleIdClient(environment, getNow),
    purchaseVerifiers: createPurchaseVerifiers(environment, getNow),
    getNow,
    secret: config.SERVER_SECRET,
    rateLimitMultiplier: 1,
    trustedProxies: config.TRUST_PROXY,
    logging: { level: config.LOG_LEVEL },
  });

  await migrateDatabase(config.DATABASE_URL);

  const logger = { error: (error: unknown) => app.log.error({ err: error }, 'Shutdown failed') };
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err }) => {
    if (err) app.log.error({ err }, 'Uncaught error');
    await app.close();
    await store.close();
  });

  await app.listen({ host: config.HOST, port: config.PORT });
}

try {
  await startServer(process.env);
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
