import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps}/*/test/**/*.test.ts', '{faults,testing}/**/*.test.ts'],
    // These need React Native, so Jest runs them.
    exclude: ['apps/mobile/test/phone/**', '**/node_modules/**'],
    env: { TZ: 'America/Los_Angeles' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
