const MIN_NAME_LENGTH = 3;
const MAX_NAME_LENGTH = 40;

/** Counts code points, as the server does. */
export function isValidDatabaseName(name: string): boolean {
  const { length } = [...name.trim()];
  return length >= MIN_NAME_LENGTH && length <= MAX_NAME_LENGTH;
}
