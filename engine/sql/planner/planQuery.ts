import { findByName, isSameName } from '../names';
import type { Expression } from '../parser/expressionNodes';
import type {
  Compound,
  OrderingTerm,
  Query,
  QueryBody,
  Values,
} from '../parser/statementNodes';
import { SqlError } from '../SqlError';
import { parseNumericText } from '../values/conversions';
import {
  isTemporalType,
  isTextType,
  unifyTypes,
  type Value,
  type ValueType,
} from '../values/types';
import { bindCommonTables } from './bindCommonTables';
import { isCurrencyOrText } from './bindConditional';
import { bindExpression, bindExpressions } from './bindExpression';
import { bindDerivedTable } from './bindTable';
import { type BoundExpression, createTuple, getSlots } from './BoundExpression';
import type { PlannerState } from './PlannerState';
import type { QueryColumn, QueryPlan, Relation } from './planNodes';
import { type Ordering, planProjection, planSelect } from './planSelect';
import { createChildScope, type Scope, type ScopeColumn } from './Scope';
import { validateColumnCount } from './selectList';

const NO_ORDERING: Ordering = { terms: [], maxRowCount: Infinity };

export function planQuery(query: Query, parent: Scope): QueryPlan {
  return trackOuterValues(parent.planner, () => {
    const scope = bindCommonTables(query.commonTables, parent);
    return planLimit(query, scope, maxRowCount =>
      planOrderedBody(query.body, { terms: query.orderBy, maxRowCount }, scope),
    );
  });
}

/** Runs `plan`, and finds the values that it reads from slots that it did not allocate. */
export function trackOuterValues(
  planner: PlannerState,
  plan: () => Relation,
): QueryPlan {
  const firstOwnSlot = planner.slotCount;
  const firstReferenceIndex = planner.referencedValues.length;
  const relation = plan();
  const references = new Set(
    planner.referencedValues.slice(firstReferenceIndex),
  );
  const outerValues = [...references].filter(value =>
    getSlots(value).some(slot => slot < firstOwnSlot),
  );
  return { ...relation, outerValues };
}

/** Applies the LIMIT and OFFSET of `query` to the relation that `planInput` returns. */
export function planLimit(
  query: Query,
  scope: Scope,
  planInput: (maxRowCount: number) => Relation,
): Relation {
  const rowLimit = evaluateRowCount(query.rowLimit, 'LIMIT', scope) ?? Infinity;
  const rowOffset = evaluateRowCount(query.rowOffset, 'OFFSET', scope) ?? 0;
  const { root, columns } = planInput(rowOffset + rowLimit);
  const hasLimit = rowLimit !== Infinity || rowOffset > 0;
  return {
    root: hasLimit ? { kind: 'limit', input: root, rowLimit, rowOffset } : root,
    columns,
  };
}

/** Returns the value of a LIMIT or OFFSET clause, or null if it is absent or, as in SQLite, negative. */
function evaluateRowCount(
  node: Expression | null,
  clauseName: string,
  scope: Scope,
): number | null {
  if (node === null) {
    return null;
  }
  const expression = bindExpression(node, scope);
  const count =
    expression.kind === 'constant'
      ? parseNumericText(expression.value as Value)
      : undefined;
  if (count === null && scope.planner.parameters === null) {
    // The statement is only being analyzed, so its parameters have no values.
    return null;
  }
  if (typeof count !== 'number' || !Number.isInteger(count)) {
    throw new SqlError(
      'invalid_statement',
      `${clauseName} takes a whole number or a parameter that is one.`,
      node.offset,
    );
  }
  return count < 0 ? null : count;
}

/** Returns `term` as a column number if it repeats an item of one of the SELECTs in `body`. */
function toOrdinalTerm(
  term: OrderingTerm,
  body: QueryBody,
): OrderingTerm | undefined {
  if (body.kind === 'compound') {
    return toOrdinalTerm(term, body.left) ?? toOrdinalTerm(term, body.right);
  }
  if (
    body.kind === 'values' ||
    !body.items.every(item => item.kind === 'expression')
  ) {
    return undefined;
  }
  const match =
    body.items.find(({ alias }) => isSameName(alias ?? '', term.text)) ??
    body.items.find(({ text }) => isSameName(text, term.text));
  const { offset } = term.expression;
  return (
    match && {
      ...term,
      expression: {
        kind: 'literal',
        value: body.items.indexOf(match) + 1,
        offset,
      },
    }
  );
}

/** Returns the form of `term` that refers to `columns`, the result of `body`. */
function resolveCompoundTerm(
  term: OrderingTerm,
  body: QueryBody,
  columns: ScopeColumn[],
): OrderingTerm {
  const { expression, text } = term;
  if (expression.kind === 'noCase') {
    const { expression: operand } = resolveCompoundTerm(
      {
        ...term,
        expression: expression.operand,
        text: text.replace(/COLLATE\s+NOCASE$/i, '').trimEnd(),
      },
      body,
      columns,
    );
    return { ...term, expression: { ...expression, operand } };
  }
  return expression.kind === 'literal' || findByName(columns, text)
    ? term
    : (toOrdinalTerm(term, body) ?? term);
}

function planOrderedBody(
  body: QueryBody,
  ordering: Ordering,
  scope: Scope,
): Relation {
  if (body.kind === 'select') {
    return planSelect(body, ordering, scope);
  }
  if (ordering.terms.length === 0) {
    return planBody(body, scope);
  }
  // The ORDER BY of a compound query applies to `SELECT * FROM (body)`.
  const table = bindDerivedTable(
    trackOuterValues(scope.planner, () => planBody(body, scope)),
    '',
    scope,
  );
  const outputs = table.columns.map(column => ({ ...column, hasAlias: true }));
  const tableScope = createChildScope(scope, {
    tables: [table],
    columns: table.columns,
  });
  const terms = ordering.terms.map(term =>
    resolveCompoundTerm(term, body, table.columns),
  );
  return planProjection(
    { source: table.input.source, outputs, isDistinct: false },
    { ...ordering, terms },
    tableScope,
  );
}

export function planBody(body: QueryBody, scope: Scope): Relation {
  switch (body.kind) {
    case 'select':
      return planSelect(body, NO_ORDERING, scope);
    case 'values':
      return planValues(body, scope);
    case 'compound':
      return combineRelations(
        body,
        planBody(body.left, scope),
        planBody(body.right, scope),
      );
  }
}

/** As in COALESCE, a text constant adopts the type of the other column, such as datetime or fsimage. */
function getCombinedType(left: QueryColumn, right: QueryColumn): ValueType {
  const type = unifyTypes(left.type, right.type);
  const nonConstantType = [left, right]
    .filter(column => !column.isConstant)
    .map(column => column.type)
    .reduce(unifyTypes, 'null');
  return isTextType(type) && isTextType(nonConstantType)
    ? nonConstantType
    : type;
}

function combineColumns(left: QueryColumn, right: QueryColumn): QueryColumn {
  const type = getCombinedType(left, right);
  return {
    name: left.name,
    type,
    isCurrencyOrText: isCurrencyOrText([left, right]),
    isConstant: left.isConstant && right.isConstant,
    // A comparison assumes that the times of a table column have the stored format.
    origin: isTemporalType(type) && right.origin === null ? null : left.origin,
  };
}

export function combineRelations(
  { operator, offset }: Compound,
  left: Relation,
  right: Relation,
): Relation {
  if (left.columns.length !== right.columns.length) {
    throw new SqlError(
      'invalid_statement',
      `Both sides of ${operator} must have the same number of columns, not ${left.columns.length} and ${right.columns.length}.`,
      offset,
    );
  }
  const columns = left.columns.map((column, index) =>
    combineColumns(column, right.columns[index]),
  );
  return {
    root: {
      kind: 'compound',
      operator,
      left: left.root,
      right: right.root,
      columnCount: columns.length,
    },
    columns,
  };
}

/** `convertValue` receives each value while it has its own type, and not yet that of its column. */
export function planValues(
  { rows: rowNodes, offset }: Values,
  scope: Scope,
  convertValue: (
    value: BoundExpression,
    columnIndex: number,
  ) => BoundExpression = value => value,
): Relation {
  const columnCount = rowNodes[0].length;
  validateColumnCount(columnCount, offset);
  const rowScope = createChildScope(scope, { tables: [], columns: [] });
  const rows = rowNodes.map(nodes => {
    if (nodes.length !== columnCount) {
      throw new SqlError(
        'invalid_statement',
        `Each row must have the same number of values, not ${columnCount} and ${nodes.length}.`,
        nodes[0].offset,
      );
    }
    return bindExpressions(nodes, rowScope).map(convertValue);
  });
  const columns = rows[0].map((_, index): QueryColumn => ({
    name: `column${index + 1}`,
    type: rows.map(row => row[index].type).reduce(unifyTypes),
    origin: null,
  }));
  return { root: { kind: 'values', rows: rows.map(createTuple) }, columns };
}
