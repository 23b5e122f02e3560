import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    // Importing the app takes longer than most files' tests, so a worker imports it once.
    isolate: false,
    maxWorkers: '100%',
    globalSetup: 'test/createTemplateDatabase.ts',
    setupFiles: 'test/restoreGlobals.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
