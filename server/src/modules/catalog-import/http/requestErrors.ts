import {z} from 'zod';

/** A response with a status of 300 or above. */
export class HttpStatusError extends Error {
  constructor(
    readonly statusCode: number,
    readonly body: Buffer,
    /** The delay that the `Retry-After` header asks for, or 0. */
    readonly retryAfterMs: number,
  ) {
    super(`HTTP ${statusCode}`);
  }
}

export function describeRequestError(error: unknown): string {
  if (error instanceof HttpStatusError) {
    return error.message;
  }
  return error instanceof z.ZodError ? z.prettifyError(error) : String(error);
}
