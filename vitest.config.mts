import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const NOT_ABOUT_THE_DATABASE = [
  'server/features/reading/{fingerprint,label,receipt,text}/**',
  'server/commands/{check,demo}/**',
  'server/platform/{services,workers}/**',
  'server/features/photos/conversion/**',
];

export default defineConfig({
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{server,scripts}/**/*.test.ts'],
          exclude: process.env.TEST_POSTGRES_URL ? NOT_ABOUT_THE_DATABASE : [],
          // Loading the server and its reader takes longer than most files' tests. Each test has its own server and data.
          isolate: false,
          restoreMocks: true,
          unstubEnvs: true,
        },
      },
      // Jest runs the phone tests, under the iOS and Android presets.
      { extends: true, test: { name: 'app', include: ['src/**/*.test.ts'], exclude: ['**/*.phone.test.ts'] } },
    ],
    // Tests spend much of their time waiting, so two cores have room for more than the default of one.
    maxWorkers: Math.max(3, availableParallelism() - 1),
    // The AWS SDK otherwise warns about Node 20 once for each test file.
    env: { AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
