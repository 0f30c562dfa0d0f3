/** Returns the message of a thrown value. User code can throw values that are not errors. */
export function describeException(exception: unknown): string {
  return String(exception instanceof Error ? exception.message : exception);
}
