import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{server,src,scripts}/**/*.test.ts'],
    // Jest runs these, under the iOS and Android presets.
    exclude: ['**/*.phone.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
