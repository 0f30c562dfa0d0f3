import type { SavedQuery } from '../../api/queriesApi';

export const MAX_QUERY_NAME_LENGTH = 64;

/** Leaves room for a space and a suffix of three digits. */
const MAX_BASE_NAME_LENGTH = MAX_QUERY_NAME_LENGTH - 4;

/** Returns `preferredName`, shortened if necessary, with a numeric suffix if one of `queries` has it. */
export function findUnusedQueryName(
  preferredName: string,
  queries: SavedQuery[],
): string {
  const baseName = preferredName.slice(0, MAX_BASE_NAME_LENGTH);
  const usedNames = new Set(queries.map(query => query.name.toLowerCase()));
  let name = baseName;
  for (let suffix = 2; usedNames.has(name.toLowerCase()); suffix++) {
    name = `${baseName} ${suffix}`;
  }
  return name;
}
