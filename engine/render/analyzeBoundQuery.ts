import { EngineError } from '../protocol/EngineError';
import type { Catalog, ColumnKey } from '../protocol/schema';
import type { ResultColumn } from '../protocol/statements';
import { analyzeStatement } from '../sql';
import { flattenNodes } from './template/parseTemplate';
import type { TemplateNode } from './template/parseTemplate';

export interface BoundQueryAnalysis {
  tableIds: string[];
  usedColumns: ColumnKey[];
  resultColumns: ResultColumn[];
}

/** True when `sql` is invalid without a column that it reaches through `*`, as a UNION can be. */
function isRequiredByQuery(
  catalog: Catalog,
  sql: string,
  { tableId, columnId }: ColumnKey,
): boolean {
  const tables = catalog.tables.map(table =>
    table.id === tableId
      ? { ...table, columns: table.columns.filter(({ id }) => id !== columnId) }
      : table,
  );
  try {
    analyzeStatement({ ...catalog, tables }, { sql });
    return false;
  } catch {
    return true;
  }
}

function isNamedByTemplate(
  catalog: Catalog,
  nodes: TemplateNode[],
  { tableId, columnId }: ColumnKey,
): boolean {
  const table = catalog.tables.find(({ id }) => id === tableId)!;
  const columnName = table.columns
    .find(({ id }) => id === columnId)!
    .name.toLowerCase();
  return nodes.some(
    node =>
      (node.type === 'variable' || node.type === 'section') &&
      node.name.toLowerCase().split('.').includes(columnName),
  );
}

/** Finds what `template` depends on through `sql`. Throws an EngineError unless `sql` is a valid SELECT. */
export function analyzeBoundQuery(
  catalog: Catalog,
  sql: string,
  template: TemplateNode[],
): BoundQueryAnalysis {
  const analysis = analyzeStatement(catalog, { sql });
  if (analysis.kind !== 'select') {
    throw new EngineError(
      'invalid_statement',
      'A bound query must be a single SELECT statement.',
    );
  }
  const nodes = flattenNodes(template);
  const usedWildcardColumns = analysis.wildcardColumns.filter(
    column =>
      isNamedByTemplate(catalog, nodes, column) ||
      isRequiredByQuery(catalog, sql, column),
  );
  return {
    tableIds: analysis.readTableIds,
    usedColumns: [...analysis.namedColumns, ...usedWildcardColumns],
    resultColumns: analysis.resultColumns,
  };
}
