import type {z} from 'zod';
import {ApiError} from '../../http/apiError.js';
import {INVALID_REQUEST} from '../../http/commonErrors.js';

export function encodeCursor(position: object): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(
  cursor: string,
  schema: z.ZodType<Position>,
): Position {
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new ApiError(
      INVALID_REQUEST,
      'cursor must be the nextCursor of a request with the same parameters',
    );
  }
}
