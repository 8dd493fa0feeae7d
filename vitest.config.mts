import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{server,src,scripts}/**/*.test.ts'],
    // Jest runs these, under the iOS and Android presets.
    exclude: ['**/*.phone.test.ts'],
    // The AWS SDK otherwise warns about Node 20 once for each test file.
    env: { AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
