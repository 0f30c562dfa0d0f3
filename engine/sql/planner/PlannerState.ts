import type { Catalog, ColumnKey, TableSchema } from '../../protocol/schema';
import type { StatementParameters } from '../../protocol/statements';
import type { ProgressCounter } from '../ExecutionMonitor';
import type { Identifier } from '../parser/statementNodes';
import type { PreparedFunction } from './bindCustomFunction';
import type { BoundExpression } from './BoundExpression';
import { getByName } from './identifiers';

function toKeyId({ tableId, columnId }: ColumnKey): string {
  return `${tableId}/${columnId}`;
}

class ColumnKeySet {
  private readonly keysById = new Map<string, ColumnKey>();

  addKey(key: ColumnKey | null): void {
    if (key !== null) {
      this.keysById.set(toKeyId(key), key);
    }
  }

  hasKey(key: ColumnKey): boolean {
    return this.keysById.has(toKeyId(key));
  }

  toArray(): ColumnKey[] {
    return [...this.keysById.values()];
  }
}

/** What the planner knows and accumulates for one whole statement. */
export class PlannerState {
  readonly readTableIds = new Set<string>();
  readonly namedColumns = new ColumnKeySet();
  readonly wildcardColumns = new ColumnKeySet();
  readonly preparedFunctionsByName = new Map<string, PreparedFunction>();
  /** Every column reference and aggregate result bound so far, in order. */
  readonly referencedValues: BoundExpression[] = [];
  /** How many of the expressions bound so far can give different results for the same row. */
  volatileExpressionCount = 0;
  usesJavaScript = false;
  slotCount = 0;
  expressionDepth = 0;

  /** `parameters` is null when the statement is analyzed and not run. */
  constructor(
    readonly catalog: Catalog,
    readonly parameters: StatementParameters | null,
    readonly progress: ProgressCounter,
  ) {}

  allocateSlot(): number {
    return this.slotCount++;
  }

  getTable(identifier: Identifier): TableSchema {
    return getByName(this.catalog.tables, identifier, 'table');
  }
}
