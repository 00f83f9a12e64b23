/**
 * The one error type that screens handle. `code` selects the translated text;
 * `message` is for developers and never holds journal text.
 */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
