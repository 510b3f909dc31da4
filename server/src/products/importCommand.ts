import { resolve } from 'node:path';
import { z } from 'zod';
import { ConfigError, databaseUrlSchema, parseEnvironment } from '../config.ts';
import { migrateDatabase } from '../db/migrateDatabase.ts';
import { createPostgresStore } from '../db/postgresStore.ts';
import { ImportError } from './ImportError.ts';
import { importProducts } from './importProducts.ts';

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  /** npm runs a script in the project's root, and sets this to the caller's directory. */
  INIT_CWD: z.string().default('.'),
});

async function runImport([directory, ...extraArguments]: string[]): Promise<void> {
  if (!directory || extraArguments.length > 0) {
    throw new ImportError('Usage: npm run products:import -- DIRECTORY');
  }
  const { DATABASE_URL, INIT_CWD } = parseEnvironment(environmentSchema, process.env);

  await migrateDatabase(DATABASE_URL);
  const store = createPostgresStore(DATABASE_URL, (error) => {
    console.error(`Database connection lost: ${error.message}`);
  });
  try {
    await importProducts(store.products, resolve(INIT_CWD, directory), console.log);
  } finally {
    await store.close();
  }
}

try {
  await runImport(process.argv.slice(2));
} catch (error) {
  if (!(error instanceof ImportError || error instanceof ConfigError)) throw error;
  console.error(`${error.message}\nThe products table is unchanged.`);
  process.exitCode = 1;
}
