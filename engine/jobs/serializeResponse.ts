import { EngineError } from '../protocol/EngineError';
import type { JobResponse } from '../protocol/jobs';

const MAX_RESPONSE_MEGABYTES = 32;

/** `JSON.stringify` writes a surrogate as an escape sequence only when it is unpaired. */
const BACKSLASH_OR_SURROGATE_ESCAPE = /\\\\|\\ud[89a-f][\da-f]{2}/g;

/**
 * Returns `response` as one line of JSON. Half of an emoji, as left by `name.slice(0, 1)`, becomes
 * U+FFFD, because UTF-8 cannot encode it.
 */
export function serializeResponse(response: JobResponse): string {
  const json = JSON.stringify(response);
  if (json.length > MAX_RESPONSE_MEGABYTES * 1024 * 1024) {
    throw new EngineError(
      'limit_exceeded',
      `The result exceeds the limit of ${MAX_RESPONSE_MEGABYTES} MB.`,
    );
  }
  return json.replace(BACKSLASH_OR_SURROGATE_ESCAPE, escapeSequence =>
    escapeSequence === '\\\\' ? escapeSequence : '\\ufffd',
  );
}
