/** An expected failure. Callers branch on `reason`; `message` is for developers. */
export class AppError extends Error {
  /**
   * @param {string} reason A snake_case identifier.
   * @param {string} message Never holds a body, an address or a key.
   * @param {ErrorOptions} [options]
   */
  constructor(reason, message, options) {
    super(message, options);
    this.name = 'AppError';
    this.reason = reason;
  }
}

/** Returns an identifier of `error` that is safe to log, unlike its message. */
export function getErrorCode(error) {
  return error.reason ?? error.code ?? error.name;
}
