/** Splits `text` into chunks of at most `maxLength` UTF-16 code units, keeping surrogate pairs together. */
export function splitText(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    const endsInsidePair =
      (text.codePointAt(start + maxLength - 1) ?? 0) > 0xffff;
    const end = start + maxLength - (endsInsidePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}
