import type { Schemas } from './types';

const TRANSIENT_STATUSES = [408, 429];

export class ApiError extends Error {
  /** The HTTP status, or null if no response arrived. */
  readonly status: number | null;
  readonly code: string;
  readonly field: string | null;
  readonly retryAfterSeconds: number | null;

  constructor(
    status: number | null,
    body: Partial<Schemas['ErrorResponse']> = {},
  ) {
    super(body.detail ?? `request failed with status=${status}`);
    this.status = status;
    this.code = body.code ?? (status === null ? 'network_error' : 'unknown');
    this.field = body.field ?? null;
    this.retryAfterSeconds = body.retry_after_seconds ?? null;
  }

  /** Whether the server refused the request itself, so that a retry or a new sign-in cannot help. */
  get isRejection(): boolean {
    return (
      this.status !== null &&
      this.status < 500 &&
      this.status !== 401 &&
      !TRANSIENT_STATUSES.includes(this.status)
    );
  }
}
