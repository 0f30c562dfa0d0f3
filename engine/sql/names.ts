import { closest, distance } from 'fastest-levenshtein';

/** Compares two SQL identifiers, ignoring case. */
export function isSameName(left: string, right: string): boolean {
  return left.toLowerCase() === right.toLowerCase();
}

/** Returns the item called `name`, preferring an exact match to one that differs in case. */
export function findByName<Item extends { name: string }>(
  items: Item[],
  name: string,
): Item | undefined {
  return (
    items.find(item => item.name === name) ??
    items.find(item => isSameName(item.name, name))
  );
}

/** Returns the candidate that `name` most likely misspells, or null if none is similar. */
export function findNearestName(
  name: string,
  candidates: string[],
): string | null {
  if (candidates.length === 0) {
    return null;
  }
  const lowerCaseName = name.toLowerCase();
  const lowerCaseCandidates = candidates.map(candidate =>
    candidate.toLowerCase(),
  );
  const nearest = closest(lowerCaseName, lowerCaseCandidates);
  const maxDistance = Math.max(2, name.length / 2);
  return distance(lowerCaseName, nearest) <= maxDistance
    ? candidates[lowerCaseCandidates.indexOf(nearest)]
    : null;
}
