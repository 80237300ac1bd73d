/** A call that failed. Tell errors apart by `code`, and show them through `errorText`. */
export class ApiError extends Error {
  /** The server's code, or `offline`, `unreachable` or `timeout` when it gave no answer. */
  readonly code: string;
  /** 0 without an answer. */
  readonly status: number;
  readonly retryAfterMs: number | undefined;

  constructor(code: string, status = 0, details: { message?: string; retryAfterMs?: number } = {}) {
    super(details.message ?? code);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.retryAfterMs = details.retryAfterMs;
  }
}
