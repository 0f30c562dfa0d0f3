const MAX_SUMMARY_LENGTH = 160;

/** Returns the start of `code` on one line, for a list row. */
export function summarizeCode(code: string): string {
  return code.trim().slice(0, MAX_SUMMARY_LENGTH).replace(/\s+/g, ' ');
}
