import {afterEach, vi} from 'vitest';

// Vitest's own options restore these before each test, which is too late for
// the top-level code of the worker's next file.
afterEach(() => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
  vi.unstubAllGlobals();
  vi.useRealTimers();
});
