import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const NOT_ABOUT_THE_DATABASE = [
  'server/reading/{fingerprint,label,receipt,text}/**',
  'server/{services,workers}/**',
  'server/photos/{hardFiles,pdf}.test.ts',
];

export default defineConfig({
  test: {
    include: ['{server,src,scripts}/**/*.test.ts'],
    // Jest runs the phone tests, under the iOS and Android presets.
    exclude: ['**/*.phone.test.ts', ...(process.env.TEST_POSTGRES_URL ? NOT_ABOUT_THE_DATABASE : [])],
    // Tests spend much of their time waiting, so two cores have room for more than the default of one.
    maxWorkers: Math.max(3, availableParallelism() - 1),
    // The AWS SDK otherwise warns about Node 20 once for each test file.
    env: { AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
