import {isAxiosError} from 'axios';
import {i18n} from '@/i18n/i18n';
import type {ErrorResponse} from '@/services/api/generated/api';

/** The 4xx statuses after which the same request can still succeed. */
const RETRYABLE_STATUSES = [401, 408, 429];

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

function getErrorBody(error: unknown): Partial<ErrorResponse> | undefined {
  return isAxiosError<ErrorResponse>(error) ? error.response?.data : undefined;
}

function getErrorCode(error: unknown): string | undefined {
  return getErrorBody(error)?.code;
}

/** Returns the server's message, or the connection message when the server did not answer. */
export function getErrorMessage(error: unknown): string {
  return getErrorBody(error)?.message ?? i18n.t('connectionFailed');
}

/** A 4xx without an error code comes from a proxy or a captive portal, and is not the server's refusal. */
export function isRefusal(error: unknown): boolean {
  const status = getErrorStatus(error) ?? 0;
  return (
    status >= 400 &&
    status < 500 &&
    !RETRYABLE_STATUSES.includes(status) &&
    getErrorCode(error) !== undefined
  );
}
