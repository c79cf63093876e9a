/**
 * The rejection of an `ApiClient` call. `kind` selects what the app does:
 * - `offline`: no connection, or the server is unreachable
 * - `timeout`: no complete answer within REQUEST_TIMEOUT_MS
 * - `unauthorized`: there is no valid session, and the token is already cleared
 * - `refused`: the server's own error, with its `code`, `field` and a `message` for the rider
 * - `unexpected`: an answer that is not the server's, such as a proxy's error page
 */
export class ApiError extends Error {
  constructor(kind, { status, code, field, message = `request failed: ${kind}` } = {}) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.field = field;
  }
}
