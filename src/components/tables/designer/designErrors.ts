import type { TFunction } from 'i18next';
import { ApiError } from '../../../api/ApiError';
import type { Column } from '../../../api/tablesApi';
import { parseColumnDraft, type CellDraftConverter } from './columnDrafts';
import type { TableDesign } from './useTableDesign';

export interface DesignError {
  /** Undefined for a field of the table itself. */
  columnId?: string;
  field: string;
  message: string;
}

export interface TableDefinition {
  name: string;
  columns: Column[];
}

export function parseDesign(
  design: TableDesign,
  converter: CellDraftConverter,
  t: TFunction,
): { definition: TableDefinition; errors: DesignError[] } {
  const definition: TableDefinition = { name: design.name.trim(), columns: [] };
  const errors: DesignError[] = [];
  if (!definition.name) {
    errors.push({ field: 'name', message: t('common.nameRequired') });
  }
  if (design.columns.length === 0) {
    errors.push({
      field: 'columns',
      message: t('tables.designer.columnRequired'),
    });
  }
  for (const draft of design.columns) {
    const result = draft.name.trim()
      ? parseColumnDraft(draft, converter)
      : { field: 'name', error: t('common.nameRequired') };
    if ('column' in result) {
      definition.columns.push(result.column);
    } else {
      errors.push({
        columnId: draft.id,
        field: result.field,
        message: result.error,
      });
    }
  }
  return { definition, errors };
}

/** Converts the server's field paths, such as `columns.2.name`, for the `design` that was sent. */
export function readDesignErrors(
  error: unknown,
  design: TableDesign,
): DesignError[] {
  const fieldErrors = error instanceof ApiError ? error.getFieldErrors() : [];
  return fieldErrors.map(([path, message]) => {
    const [tableField, columnIndex, columnField] = path.split('.');
    return columnField
      ? {
          columnId: design.columns[Number(columnIndex)].id,
          field: columnField,
          message,
        }
      : { field: tableField, message };
  });
}
