const MAX_SUMMARY_LENGTH = 160;
const LEADING_COMMENT = /^(--|\/\/).*/;

/** Returns one line for a list row: the comment that `code` starts with, or else its first words. */
export function summarizeCode(code: string): string {
  const start = code.trim().slice(0, MAX_SUMMARY_LENGTH);
  return LEADING_COMMENT.exec(start)?.[0] ?? start.replace(/\s+/g, ' ');
}
