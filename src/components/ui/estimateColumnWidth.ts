import { spacing } from '../../theme/Theme';

const AVERAGE_CHARACTER_WIDTH = 8.2;
const MIN_COLUMN_WIDTH = 60;
const MAX_COLUMN_WIDTH = 220;

/** Returns a `DataTable` column width that fits `title` and the longest of `sampleTexts`, within bounds. */
export function estimateColumnWidth(
  title: string,
  sampleTexts: (string | null)[],
): number {
  const characterCount = sampleTexts.reduce(
    (maxLength, text) => Math.max(maxLength, text?.length ?? 0),
    title.length,
  );
  const width =
    Math.ceil(characterCount * AVERAGE_CHARACTER_WIDTH) + 2 * spacing.md;
  return Math.min(Math.max(width, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH);
}
