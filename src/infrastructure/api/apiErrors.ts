import type { components } from './generated/schema';

export type ApiErrorCode = components['schemas']['ErrorCode'];

/** The server answered with an error status. `code` is null when a proxy answered in its place. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ApiErrorCode | null,
  ) {
    super(`The server answered with status ${status} and code ${code}`);
  }
}

/** No complete answer arrived: no connection, a timeout, a cancellation or an unreadable body. */
export class ServerUnreachableError extends Error {
  constructor(cause: unknown) {
    super('No complete answer from the server', { cause });
  }
}

/** True when the token gives no access to the home, or no longer does. */
export function isAccessDenied(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 401 || error.status === 403);
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True for a 5xx, and when no complete answer arrived. */
export function isServerUnavailable(error: unknown): boolean {
  return (
    error instanceof ServerUnreachableError || (error instanceof ApiError && error.status >= 500)
  );
}
