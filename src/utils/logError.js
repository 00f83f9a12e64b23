/** Logs a failure of background work that has no caller to report to. */
export function logError(operation, error) {
  // The message of a SyntaxError quotes the parsed input, which may be private.
  const message = error.name === 'SyntaxError' ? '' : error.message;
  console.warn(`${operation} failed: ${error.code ?? error.name} ${message}`);
}
