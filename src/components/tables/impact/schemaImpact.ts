import type { SchemaImpact } from '../../../api/tablesApi';

/** Returns true if the server would refuse the change. */
export function isBlocked({
  failingRowCount,
  dependents,
}: SchemaImpact): boolean {
  return failingRowCount > 0 || dependents.some(({ isBlocking }) => isBlocking);
}

export function needsReview(impact: SchemaImpact): boolean {
  const { failingRows, droppedColumns, convertedColumns, dependents } = impact;
  return [failingRows, droppedColumns, convertedColumns, dependents].some(
    items => items.length > 0,
  );
}
