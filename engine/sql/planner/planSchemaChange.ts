import type { ColumnDefinition } from '../../protocol/schema';
import type { SchemaChange, SelfReference } from '../../protocol/statements';
import { findByName, isSameName } from '../names';
import type {
  AlterAction,
  AlterTableStatement,
  ColumnAttribute,
  ColumnAttributes,
  CreateTableStatement,
  DropTableStatement,
  Identifier,
  ReferenceAttribute,
} from '../parser/statementNodes';
import { SqlError } from '../SqlError';
import { applyColumnAttributes, getKeyColumn } from './applyColumnAttributes';
import { getByName, validateUniqueNames } from './identifiers';
import type { Scope } from './Scope';

type TableAlteration = Extract<SchemaChange, { operation: 'alter' }>;

function validateNewName(
  existingItems: { name: string }[],
  { name, offset }: Identifier,
  subject: string,
): void {
  if (findByName(existingItems, name) !== undefined) {
    throw new SqlError(
      'invalid_statement',
      `${subject} "${name}" already exists.`,
      offset,
    );
  }
}

function hasTable({ name }: Identifier, { planner }: Scope): boolean {
  return findByName(planner.catalog.tables, name) !== undefined;
}

function createColumn(
  definition: ColumnAttributes,
  scope: Scope,
): ColumnDefinition {
  // The first attribute of a column definition is its type, which replaces 'text'.
  return applyColumnAttributes(
    { name: definition.column.name, type: 'text' },
    definition,
    scope,
  );
}

function alterColumn(
  columns: ColumnDefinition[],
  attributes: ColumnAttributes,
  scope: Scope,
): ColumnDefinition[] {
  const target = getByName(columns, attributes.column, 'column');
  return columns.map(column =>
    column === target
      ? applyColumnAttributes(column, attributes, scope)
      : column,
  );
}

function isReferenceTo(
  attribute: ColumnAttribute,
  table: Identifier,
): attribute is ReferenceAttribute {
  return (
    attribute.kind === 'references' &&
    isSameName(attribute.table.name, table.name)
  );
}

function omitReferencesTo(
  { column, attributes }: ColumnAttributes,
  table: Identifier,
): ColumnAttributes {
  return {
    column,
    attributes: attributes.filter(
      attribute => !isReferenceTo(attribute, table),
    ),
  };
}

function resolveSelfReferences(
  { table, columns: definitions, constraints }: CreateTableStatement,
  columns: ColumnDefinition[],
): SelfReference[] {
  return [...definitions, ...constraints].flatMap(({ column, attributes }) =>
    attributes
      .filter(attribute => isReferenceTo(attribute, table))
      .map(reference => ({
        columnName: getByName(columns, column, 'column').name,
        keyColumnName: getKeyColumn(columns, reference).name,
      })),
  );
}

export function planCreateTable(
  statement: CreateTableStatement,
  scope: Scope,
): SchemaChange {
  if (statement.ifNotExists && hasTable(statement.table, scope)) {
    return { operation: 'none' };
  }
  validateNewName(scope.planner.catalog.tables, statement.table, 'Table');
  validateUniqueNames(
    statement.columns.map(definition => definition.column),
    'column',
  );
  let columns = statement.columns.map(definition =>
    createColumn(omitReferencesTo(definition, statement.table), scope),
  );
  for (const constraint of statement.constraints) {
    columns = alterColumn(
      columns,
      omitReferencesTo(constraint, statement.table),
      scope,
    );
  }
  return {
    operation: 'create',
    name: statement.table.name,
    columns,
    selfReferences: resolveSelfReferences(statement, columns),
  };
}

export function planDropTable(
  { table, ifExists }: DropTableStatement,
  scope: Scope,
): SchemaChange {
  return ifExists && !hasTable(table, scope)
    ? { operation: 'none' }
    : { operation: 'drop', tableId: scope.planner.getTable(table).id };
}

export function planAlterTable(
  { table, ifExists, actions }: AlterTableStatement,
  scope: Scope,
): SchemaChange {
  if (ifExists && !hasTable(table, scope)) {
    return { operation: 'none' };
  }
  const { id: tableId, version, name, columns } = scope.planner.getTable(table);
  const original: TableAlteration = {
    operation: 'alter',
    tableId,
    version,
    name,
    columns,
  };
  const altered = actions.reduce(
    (alteration, action) => applyAlterAction(alteration, action, scope),
    original,
  );
  return altered === original ? { operation: 'none' } : altered;
}

function applyAlterAction(
  table: TableAlteration,
  action: AlterAction,
  scope: Scope,
): TableAlteration {
  const { columns } = table;
  switch (action.kind) {
    case 'renameTable': {
      const otherTables = scope.planner.catalog.tables.filter(
        other => other.id !== table.tableId,
      );
      validateNewName(otherTables, action.newName, 'Table');
      return { ...table, name: action.newName.name };
    }
    case 'renameColumn': {
      const target = getByName(columns, action.column, 'column');
      validateNewName(
        columns.filter(column => column !== target),
        action.newName,
        'Column',
      );
      const { name } = action.newName;
      return {
        ...table,
        columns: columns.map(column =>
          column === target ? { ...column, name } : column,
        ),
      };
    }
    case 'addColumn':
      if (
        action.ifNotExists &&
        findByName(columns, action.column.name) !== undefined
      ) {
        return table;
      }
      validateNewName(columns, action.column, 'Column');
      return { ...table, columns: [...columns, createColumn(action, scope)] };
    case 'alterColumn':
      return { ...table, columns: alterColumn(columns, action, scope) };
    case 'dropColumn': {
      if (
        action.ifExists &&
        findByName(columns, action.column.name) === undefined
      ) {
        return table;
      }
      const target = getByName(columns, action.column, 'column');
      return { ...table, columns: columns.filter(column => column !== target) };
    }
  }
}
