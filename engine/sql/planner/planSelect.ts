import { findByName } from '../names';
import type { Expression } from '../parser/expressionNodes';
import type { OrderingTerm, Select } from '../parser/statementNodes';
import { SqlError } from '../SqlError';
import { bindExpression } from './bindExpression';
import { bindFrom } from './bindFrom';
import {
  type BoundExpression,
  createKey,
  createTuple,
  getSlots,
} from './BoundExpression';
import { foldCase } from './comparisonOperands';
import { addFilter, bindConditions } from './conditions';
import { planJoins } from './planJoins';
import type { QueryNode, Relation, SortKey, SourceNode } from './planNodes';
import { type Aggregation, createChildScope, type Scope } from './Scope';
import {
  bindSelectList,
  findOrdinalIndex,
  findOutputIndex,
  type OutputColumn,
  validateColumnCount,
} from './selectList';

export interface Ordering {
  terms: OrderingTerm[];
  /** How many of the first rows the query needs. */
  maxRowCount: number;
}

interface Projection {
  source: SourceNode;
  outputs: OutputColumn[];
  isDistinct: boolean;
}

/** Plans one SELECT in evaluation order: FROM, WHERE, GROUP BY, HAVING, select list, ORDER BY. */
export function planSelect(
  select: Select,
  ordering: Ordering,
  parent: Scope,
): Relation {
  const from = bindFrom(select.from, parent);
  const fromScope = createChildScope(parent, from);
  const aggregation: Aggregation = {
    slot: parent.planner.allocateSlot(),
    steps: [],
  };
  const outputs = bindSelectList(select, { ...fromScope, aggregation });

  const aliases = select.items.flatMap(item =>
    item.kind === 'expression' && item.alias !== null
      ? { name: item.alias, expression: item.expression }
      : [],
  );
  const rowScope = { ...fromScope, aliases };
  const rows = planJoins(from.join, bindConditions(select.where, rowScope));
  const { isDistinct } = select;
  if (select.groupBy.length === 0 && aggregation.steps.length === 0) {
    if (select.having !== null) {
      throw new SqlError(
        'invalid_statement',
        'HAVING needs GROUP BY. Use WHERE to filter rows.',
        select.having.offset,
      );
    }
    return planProjection(
      { source: rows, outputs, isDistinct },
      ordering,
      rowScope,
    );
  }

  const groupScope = { ...rowScope, aggregation };
  const groups: SourceNode = {
    kind: 'aggregate',
    input: rows,
    inputSlots: from.tables.map(table => table.slot),
    groupKey: createKey(
      select.groupBy.map(term =>
        bindGroupKey(term, outputs, aggregation, rowScope),
      ),
    ),
    keyLength: select.groupBy.length,
    slot: aggregation.slot,
    // HAVING and ORDER BY add their aggregates to the same array.
    steps: { kind: 'sequence', args: aggregation.steps, type: 'unknown' },
  };
  const source = addFilter(groups, bindConditions(select.having, groupScope));
  return planProjection({ source, outputs, isDistinct }, ordering, groupScope);
}

/** A name in single quotes is text, by which all rows are equal. */
function rejectQuotedName(
  term: Expression,
  outputs: OutputColumn[],
  scope: Scope,
): void {
  if (
    term.kind === 'literal' &&
    typeof term.value === 'string' &&
    findByName([...outputs, ...scope.columns], term.value)
  ) {
    throw new SqlError(
      'invalid_statement',
      `'${term.value}' is text. Write the column's name as "${term.value}".`,
      term.offset,
    );
  }
}

function bindGroupKey(
  term: Expression,
  outputs: OutputColumn[],
  aggregation: Aggregation,
  scope: Scope,
): BoundExpression {
  if (term.kind === 'noCase') {
    return foldCase(bindGroupKey(term.operand, outputs, aggregation, scope));
  }
  rejectQuotedName(term, outputs, scope);
  const index = findOrdinalIndex(term, outputs.length);
  const key =
    index === -1 ? bindExpression(term, scope) : outputs[index].expression;
  if (getSlots(key).includes(aggregation.slot)) {
    throw new SqlError(
      'invalid_statement',
      'GROUP BY cannot use an aggregate function.',
      term.offset,
    );
  }
  return key;
}

function bindSortValue(
  term: Expression,
  outputs: OutputColumn[],
  scope: Scope,
): BoundExpression {
  if (term.kind === 'noCase') {
    return foldCase(bindSortValue(term.operand, outputs, scope));
  }
  rejectQuotedName(term, outputs, scope);
  const index = findOutputIndex(term, outputs);
  if (index === -1) {
    return bindExpression(term, scope);
  }
  scope.planner.namedColumns.addKey(outputs[index].origin);
  return outputs[index].expression;
}

/** Plans the result rows. A sort value that is not a result column is appended until they are sorted. */
export function planProjection(
  { source, outputs, isDistinct }: Projection,
  ordering: Ordering,
  scope: Scope,
): Relation {
  const values = outputs.map(output => output.expression);
  const keys = ordering.terms.map(
    ({ expression, isDescending, areNullsFirst }): SortKey => {
      const value = bindSortValue(expression, outputs, scope);
      if (!values.includes(value)) {
        values.push(value);
        validateColumnCount(values.length, expression.offset);
      }
      return { index: values.indexOf(value), isDescending, areNullsFirst };
    },
  );

  let root: QueryNode = { kind: 'project', source, row: createTuple(values) };
  if (isDistinct) {
    root = { kind: 'distinct', input: root, columnCount: outputs.length };
  }
  if (keys.length > 0) {
    root = {
      kind: 'sort',
      input: root,
      keys,
      columnCount: outputs.length,
      maxRowCount: ordering.maxRowCount,
    };
  }
  const columns = outputs.map(({ name, expression, origin }) => ({
    name,
    type: expression.type,
    isCurrencyOrText: expression.isCurrencyOrText,
    isConstant: expression.kind === 'constant',
    origin,
  }));
  return { root, columns };
}
