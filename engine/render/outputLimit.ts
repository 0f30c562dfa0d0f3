import { EngineError } from '../protocol/EngineError';

const MAX_OUTPUT_BYTES = 5 * 1024 * 1024;

export function validateOutputSize(byteCount: number): void {
  if (byteCount > MAX_OUTPUT_BYTES) {
    throw new EngineError(
      'limit_exceeded',
      'The rendered page exceeds the limit of 5 MB.',
    );
  }
}

/** The sandboxes have no `TextEncoder`. Each half of a surrogate pair counts 2 of its 4 bytes. */
export function countUtf8Bytes(text: string): number {
  const multiByteText = text.replace(/[^\u0080-\uffff]+/g, '');
  const threeByteText = multiByteText.replace(
    /[\u0080-\u07ff\ud800-\udfff]+/g,
    '',
  );
  return text.length + multiByteText.length + threeByteText.length;
}
