import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: ['./src/*/*Table.ts', './src/*/*Tables.ts'],
  out: './src/db/migrations',
});
