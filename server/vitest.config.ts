import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // A zone far from UTC exposes any dependence on the server's time zone.
    env: { TZ: 'Pacific/Auckland' },
  },
});
