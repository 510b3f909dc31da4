import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // A test file opens up to 30 connections, and PostgreSQL's default max_connections is 100.
    maxWorkers: Math.min(3, availableParallelism()),
    // A zone far from UTC exposes any dependence on the server's time zone.
    env: { TZ: 'Pacific/Auckland' },
  },
});
