import {vi} from 'vitest';

/** Runs `operation` and returns what it printed and the code that it passed to `process.exit`. */
export async function captureExit(
  operation: () => unknown,
): Promise<{exitCode: unknown; messages: unknown[]}> {
  const printError = vi.spyOn(console, 'error').mockReturnValue();
  const exit = vi.spyOn(process, 'exit').mockReturnValue(undefined as never);
  await operation();
  return {
    exitCode: exit.mock.lastCall?.[0],
    messages: printError.mock.calls.flat(),
  };
}
