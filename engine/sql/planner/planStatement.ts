import type { Catalog } from '../../protocol/schema';
import type {
  ResultColumn,
  StatementParameters,
} from '../../protocol/statements';
import type { ProgressCounter } from '../ExecutionMonitor';
import type { Statement } from '../parser/statementNodes';
import { findByName } from '../names';
import { PlannerState } from './PlannerState';
import type { QueryColumn, StatementNode, StatementPlan } from './planNodes';
import { planQuery } from './planQuery';
import {
  planAlterTable,
  planCreateTable,
  planDropTable,
} from './planSchemaChange';
import { planDelete, planInsert, planUpdate } from './planWrite';
import { createRootScope, type Scope } from './Scope';

function planRoot(statement: Statement, scope: Scope): StatementNode {
  switch (statement.kind) {
    case 'select':
      return { kind: 'select', query: planQuery(statement.query, scope) };
    case 'insert':
      return planInsert(statement, scope);
    case 'update':
      return planUpdate(statement, scope);
    case 'delete':
      return planDelete(statement, scope);
    case 'createTable':
      return {
        kind: 'schemaChange',
        change: planCreateTable(statement, scope),
      };
    case 'alterTable':
      return { kind: 'schemaChange', change: planAlterTable(statement, scope) };
    case 'dropTable':
      return { kind: 'schemaChange', change: planDropTable(statement, scope) };
  }
}

function getTargetTableId(
  statement: Statement,
  catalog: Catalog,
): string | null {
  if (statement.kind === 'select' || statement.kind === 'createTable') {
    return null;
  }
  return findByName(catalog.tables, statement.table.name)?.id ?? null;
}

function toResultColumn({
  name,
  type,
  isCurrencyOrText,
}: QueryColumn): ResultColumn {
  if (isCurrencyOrText) {
    return { name, type: 'currency' };
  }
  return { name, type: type === 'null' || type === 'unknown' ? null : type };
}

/** Plans `statement` without reading rows or running user code. */
export function planStatement(
  statement: Statement,
  catalog: Catalog,
  parameters: StatementParameters | null,
  progress: ProgressCounter,
): StatementPlan {
  const planner = new PlannerState(catalog, parameters, progress);
  const root = planRoot(statement, createRootScope(planner));
  return {
    root,
    slotCount: planner.slotCount,
    analysis: {
      kind: statement.kind,
      usesJavaScript: planner.usesJavaScript,
      readTableIds: [...planner.readTableIds],
      targetTableId: getTargetTableId(statement, catalog),
      namedColumns: planner.namedColumns.toArray(),
      wildcardColumns: planner.wildcardColumns
        .toArray()
        .filter(key => !planner.namedColumns.hasKey(key)),
      resultColumns:
        root.kind === 'select' ? root.query.columns.map(toResultColumn) : [],
    },
  };
}
