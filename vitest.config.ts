import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['__tests__/{core,server}/**/*.test.ts'],
    globalSetup: '__tests__/server/support/globalSetup.ts',
    setupFiles: '__tests__/seedProperties.ts',
    testTimeout: 120_000,
    hookTimeout: 240_000,
  },
});
