import type { ErrorCode } from './types';

/** The server's codes, plus the failures that happen on the device. */
export type AppErrorCode =
  ErrorCode | 'network' | 'timeout' | 'storage_failed' | 'photo_missing' | 'unexpected';

interface AppErrorDetails {
  status?: number;
  field?: string;
  retryAfterMs?: number;
  cause?: unknown;
}

/** Screens translate `code`. `message` is for developers and is never shown. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: AppErrorCode;
  /** The HTTP status, when the server responded. */
  readonly status?: number;
  /** The request field that failed validation. */
  readonly field?: string;
  readonly retryAfterMs?: number;

  constructor(code: AppErrorCode, details: AppErrorDetails = {}) {
    super(`Failed with code ${code}`, { cause: details.cause });
    this.code = code;
    this.status = details.status;
    this.field = details.field;
    this.retryAfterMs = details.retryAfterMs;
  }
}

export function toAppError(error: unknown): AppError {
  return error instanceof AppError ? error : new AppError('unexpected', { cause: error });
}

export function getErrorCode(error: unknown): AppErrorCode {
  return toAppError(error).code;
}

export function isConnectionError({ code }: AppError): boolean {
  return code === 'network' || code === 'timeout';
}

export function isSessionError({ code }: AppError): boolean {
  return code === 'unauthorized' || code === 'session_expired' || code === 'account_deleted';
}

/** True when the same request can succeed later. */
export function isTransientError(error: AppError): boolean {
  const { status = 0 } = error;
  return isConnectionError(error) || status === 408 || status === 429 || status >= 500;
}
