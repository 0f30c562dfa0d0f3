/** Two lines of a sheet's title on the smallest phone. */
const MAX_NAME_LENGTH = 45;
const PART_LENGTH = (MAX_NAME_LENGTH - 1) / 2;

/** Replaces the middle of a long `name` with an ellipsis. Android's `ellipsizeMode` can do so on a single line only. */
export function abbreviateName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_NAME_LENGTH) {
    return name;
  }
  const prefix = characters.slice(0, PART_LENGTH).join('');
  const suffix = characters.slice(-PART_LENGTH).join('');
  return `${prefix}…${suffix}`;
}
