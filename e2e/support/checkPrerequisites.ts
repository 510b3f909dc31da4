import { createTestDatabase } from '../../server/test/testDatabase.ts';
import { getLaunchOptions } from './chromium.ts';

// Runs before the test suites, so that a missing program fails at once with one message.
try {
  getLaunchOptions();
  await (await createTestDatabase()).drop();
} catch (error) {
  const { message, cause } = error as Error;
  console.error(
    cause instanceof Error && cause.message ? `${message}\nCause: ${cause.message}` : message,
  );
  process.exitCode = 1;
}
