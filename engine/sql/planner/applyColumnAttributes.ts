import type { ColumnDefinition, ColumnReference } from '../../protocol/schema';
import { findByName } from '../names';
import type { Expression } from '../parser/expressionNodes';
import type {
  ColumnAttribute,
  ColumnAttributes,
  DeclaredType,
  Identifier,
  ReferenceAttribute,
} from '../parser/statementNodes';
import { createUnsupportedError, SqlError } from '../SqlError';
import { toCellValue, toUserValue } from '../values/cells';
import { isTemporalType, type Value } from '../values/types';
import { bindExpression } from './bindExpression';
import { getByName } from './identifiers';
import type { Scope } from './Scope';

type ColumnProperties = Partial<ColumnDefinition>;

/** Returns `definition` with the attributes of a column definition or constraint applied in order. */
export function applyColumnAttributes(
  definition: ColumnDefinition,
  { column: identifier, attributes }: ColumnAttributes,
  scope: Scope,
): ColumnDefinition {
  const result = attributes.reduce(
    (column, attribute) => ({
      ...column,
      ...getAttributeProperties(attribute, column, scope),
    }),
    definition,
  );
  if (result.defaultGenerator === 'autoIncrement' && result.type !== 'int') {
    throw new SqlError(
      'invalid_statement',
      `AUTOINCREMENT needs an INTEGER column, and "${result.name}" is not one.`,
      identifier.offset,
    );
  }
  if (
    result.defaultGenerator === 'currentTime' &&
    !isTemporalType(result.type)
  ) {
    throw new SqlError(
      'invalid_statement',
      `A default of the current time needs a DATE or DATETIME column, and "${result.name}" is not one.`,
      identifier.offset,
    );
  }
  return result;
}

function getAttributeProperties(
  attribute: ColumnAttribute,
  column: ColumnDefinition,
  scope: Scope,
): ColumnProperties {
  switch (attribute.kind) {
    case 'type':
      return getTypeProperties(attribute, column);
    case 'required':
      return { required: attribute.isRequired };
    case 'unique':
      return { unique: true };
    case 'primaryKey':
      // As in SQLite, an INTEGER PRIMARY KEY numbers its rows without AUTOINCREMENT.
      return {
        required: true,
        unique: true,
        ...(column.type === 'int' && { defaultGenerator: 'autoIncrement' }),
      };
    case 'autoIncrement':
      return { defaultGenerator: 'autoIncrement' };
    case 'default':
      return getDefaultProperties(attribute.value, column, scope);
    case 'references':
      return { reference: resolveReference(attribute, scope) };
  }
}

function getTypeProperties(
  { type, options }: DeclaredType,
  column: ColumnDefinition,
): ColumnProperties {
  if (column.id === undefined) {
    return { type, options };
  }
  const defaultValue = toCellValue(
    toUserValue(column.defaultValue ?? null, column.type),
    column.type,
    type,
  );
  return { type, options, defaultValue, customTypeId: null };
}

/** Recognizes CURRENT_TIMESTAMP, CURRENT_DATE, NOW(), DATETIME('now') and DATE('now'). */
function isCurrentTime(node: Expression): boolean {
  return (
    node.kind === 'call' &&
    ['CURRENT_TIMESTAMP', 'CURRENT_DATE', 'NOW', 'DATETIME', 'DATE'].includes(
      node.name.toUpperCase(),
    ) &&
    node.args.every(
      argument => argument.kind === 'literal' && argument.value === 'now',
    )
  );
}

function getDefaultProperties(
  node: Expression | null,
  column: ColumnDefinition,
  scope: Scope,
): ColumnProperties {
  if (node === null) {
    return { defaultValue: null, defaultGenerator: null };
  }
  if (isCurrentTime(node)) {
    return { defaultValue: null, defaultGenerator: 'currentTime' };
  }
  const expression = bindExpression(node, scope);
  if (expression.kind !== 'constant') {
    throw createUnsupportedError(
      'A computed DEFAULT',
      node.offset,
      'Use a constant or CURRENT_TIMESTAMP.',
    );
  }
  return {
    defaultValue: toCellValue(
      expression.value as Value,
      expression.type,
      column.type,
    ),
    defaultGenerator: null,
  };
}

/** A table has no declared primary key: its equivalent is `id`, or else the first required unique column. */
function getPrimaryKey<Column extends ColumnDefinition>(
  columns: Column[],
  { name, offset }: Identifier,
): Column {
  const uniqueColumns = columns.filter(column => column.unique);
  const primaryKey =
    findByName(uniqueColumns, 'id') ??
    uniqueColumns.find(column => column.required);
  if (primaryKey === undefined) {
    throw new SqlError(
      'invalid_statement',
      `Table "${name}" has no primary key. Name a unique column, as in REFERENCES ${name}(column).`,
      offset,
    );
  }
  return primaryKey;
}

/** Returns the column that `reference` names, among the `columns` of the referenced table. */
export function getKeyColumn<Column extends ColumnDefinition>(
  columns: Column[],
  reference: ReferenceAttribute,
): Column {
  return reference.column === null
    ? getPrimaryKey(columns, reference.table)
    : getByName(columns, reference.column, 'column');
}

function resolveReference(
  attribute: ReferenceAttribute,
  { planner }: Scope,
): ColumnReference {
  const table = planner.getTable(attribute.table);
  const keyColumn = getKeyColumn(table.columns, attribute);
  const reference = { tableId: table.id, columnId: keyColumn.id };
  planner.namedColumns.addKey(reference);
  return reference;
}
