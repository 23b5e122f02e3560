import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import {z} from 'zod';
import {ApiError} from './apiError.js';
import {
  INTERNAL_ERROR,
  INVALID_REQUEST,
  PAYLOAD_TOO_LARGE,
} from './commonErrors.js';
import {getRequestLocale} from './getRequestLocale.js';

/** What Express and its body parser throw for a malformed request. */
const clientErrorSchema = z.object({status: z.int().min(400).max(499)});

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError) {
    return new ApiError(
      clientError.status === 413 ? PAYLOAD_TOO_LARGE : INVALID_REQUEST,
    );
  }
  return new ApiError(INTERNAL_ERROR);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const {definition, detail} = toApiError(error);
    if (definition.status >= 500) {
      logger.error({err: error, path: request.path}, 'request failed');
    }
    response.status(definition.status).json({
      code: definition.code,
      message: definition.message[getRequestLocale(request)],
      detail,
    });
  };
}
