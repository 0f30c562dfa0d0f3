/** Lengths and offsets count code points, so that no surrogate pair is split. */
const MAX_EXCERPT_LENGTH = 80;
const CONTEXT_LENGTH = 20;

/** Returns an offset at which the excerpts of both texts include their first difference. */
export function findExcerptOffset(previousText: string, text: string): number {
  const [shorter, longer] = [[...previousText], [...text]].sort(
    (left, right) => left.length - right.length,
  );
  if (longer.length <= MAX_EXCERPT_LENGTH) {
    return 0;
  }
  const differenceIndex = longer.findIndex(
    (character, index) => character !== shorter[index],
  );
  return Math.max(differenceIndex - CONTEXT_LENGTH, 0);
}

export function getExcerpt(text: string, offset: number): string {
  const characters = [...text];
  const end = offset + MAX_EXCERPT_LENGTH;
  return [
    offset > 0 ? '…' : '',
    ...characters.slice(offset, end),
    end < characters.length ? '…' : '',
  ].join('');
}
