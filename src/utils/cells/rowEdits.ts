import isEqual from 'fast-deep-equal';
import type { CellValue, ColumnSchema } from '../../../engine/protocol/schema';
import type { CellDraft, CellDraftConverter } from './cellDrafts';

/** Stored values by column name. */
export type RowValues = Record<string, CellValue>;

export interface FieldEdit {
  column: ColumnSchema;
  initialDraft: CellDraft;
  draft: CellDraft;
  error?: string;
  /** True if a write of this column got no response, so the server may no longer hold `initialDraft`. */
  isUnconfirmed?: boolean;
}

/** Returns undefined when `values` predates the column. Own properties only, since a column can be named `constructor`. */
export function getCell<Value>(
  values: Record<string, Value> | undefined,
  column: ColumnSchema,
): Value | undefined {
  return values && Object.hasOwn(values, column.name)
    ? values[column.name]
    : undefined;
}

/** A column that `values` lacks starts with its default. A required bool starts as false, which its toggle displays. */
export function createFieldEdits(
  columns: ColumnSchema[],
  values: RowValues,
  { toDraft }: CellDraftConverter,
): FieldEdit[] {
  return columns.map(column => {
    const emptyValue = column.type === 'bool' && column.required ? false : null;
    const value = getCell(values, column);
    const draft = toDraft(
      column,
      value === undefined ? (column.defaultValue ?? emptyValue) : value,
    );
    return { column, initialDraft: draft, draft };
  });
}

export function isEdited(field: FieldEdit): boolean {
  return field.isUnconfirmed || !isEqual(field.draft, field.initialDraft);
}

/** Carries each edit over to `newFields`, unless its column was retyped or its stored value changed. */
export function keepEdits(
  fields: FieldEdit[],
  newFields: FieldEdit[],
): FieldEdit[] {
  return newFields.map(newField => {
    const field = fields.find(({ column }) => column.id === newField.column.id);
    const isUnchanged =
      field?.column.type === newField.column.type &&
      isEqual(field.initialDraft, newField.initialDraft);
    return isUnchanged ? { ...newField, draft: field.draft } : newField;
  });
}

/**
 * Converts the drafts to the values of a write, and lists by column name those that cannot be converted.
 * An update has only edited columns. An insert omits empty columns that the server fills.
 */
export function collectValues(
  fields: FieldEdit[],
  operation: 'insert' | 'update',
  { parseDraft }: CellDraftConverter,
): { values: RowValues; errors: [string, string][] } {
  const values: RowValues = {};
  const errors: [string, string][] = [];
  const writtenFields = fields.filter(field =>
    operation === 'update'
      ? isEdited(field)
      : field.draft !== null || !field.column.defaultGenerator,
  );
  for (const { column, draft } of writtenFields) {
    const result = parseDraft(column, draft);
    if ('error' in result) {
      errors.push([column.name, result.error]);
    } else {
      values[column.name] = result.value;
    }
  }
  return { values, errors };
}

/** Returns the columns whose value in `currentValues` is neither the one that the form loaded nor one that it sent. */
export function findChangedColumns(
  fields: FieldEdit[],
  currentValues: RowValues,
  sentValues: RowValues,
  { toDraft }: CellDraftConverter,
): ColumnSchema[] {
  return fields
    .filter(({ column, initialDraft }) => {
      const value = getCell(currentValues, column);
      return (
        value !== undefined &&
        !isEqual(toDraft(column, value), initialDraft) &&
        !isEqual(value, getCell(sentValues, column))
      );
    })
    .map(field => field.column);
}

/** Returns the values that a duplicate starts with: all but the unique and the generated ones. */
export function getDuplicateValues(
  columns: ColumnSchema[],
  values: RowValues,
): RowValues {
  return Object.fromEntries(
    columns
      .filter(column => !column.unique && !column.defaultGenerator)
      .map(column => [column.name, getCell(values, column) ?? null]),
  );
}
