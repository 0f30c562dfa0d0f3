import isEqual from 'fast-deep-equal';
import { useCallback, useState } from 'react';
import type { ColumnSchema } from '../../../engine/protocol/schema';
import type { CellDraft } from '../../utils/cells/cellDrafts';
import {
  collectValues,
  createFieldEdits,
  findChangedColumns,
  isEdited,
  keepEdits,
  type FieldEdit,
  type RowValues,
} from '../../utils/cells/rowEdits';
import { useCellDrafts } from '../useCellDrafts';

export interface RowFields {
  fields: FieldEdit[];
  hasEdits: boolean;
  /** True when `columns` differs from the columns that the fields were loaded with. */
  hasDesignChanged: boolean;
  /** The columns that someone else has changed since the fields were loaded. */
  changedColumns: ColumnSchema[];
  /** Incremented by `reloadFields`. Inputs with state of their own use it as a key. */
  reloadCount: number;
  setDraft: (columnId: string, draft: CellDraft) => void;
  /** Takes `[columnName, message]` pairs. Returns true if any of them names a field. */
  showErrors: (errors: [string, string][]) => boolean;
  /** Returns the values to write, or null after showing conversion errors. */
  submitFields: (operation: 'insert' | 'update') => RowValues | null;
  /** Makes the next update write the edited columns, even those that are changed back. */
  markEditsUnconfirmed: () => void;
  reloadFields: () => void;
}

/** Holds the inputs of the row form. Later `columns` and `currentValues` reach the inputs only through `reloadFields`. */
export function useRowFields(
  columns: ColumnSchema[],
  currentValues: RowValues,
  onFirstError: (columnId: string) => void,
): RowFields {
  const converter = useCellDrafts();
  const [fields, setFields] = useState(() =>
    createFieldEdits(columns, currentValues, converter),
  );
  const [sentValues, setSentValues] = useState<RowValues>({});
  const [reloadCount, setReloadCount] = useState(0);

  const setDraft = useCallback((columnId: string, draft: CellDraft) => {
    setFields(previousFields =>
      previousFields.map(field =>
        field.column.id === columnId
          ? { ...field, draft, error: undefined }
          : field,
      ),
    );
  }, []);

  function showErrors(errors: [string, string][]): boolean {
    const messages = new Map(errors);
    setFields(previousFields =>
      previousFields.map(field => ({
        ...field,
        error: messages.get(field.column.name),
      })),
    );
    const firstInvalidField = fields.find(({ column }) =>
      messages.has(column.name),
    );
    if (firstInvalidField) {
      onFirstError(firstInvalidField.column.id);
    }
    return firstInvalidField !== undefined;
  }

  function submitFields(operation: 'insert' | 'update'): RowValues | null {
    const { values, errors } = collectValues(fields, operation, converter);
    if (showErrors(errors)) {
      return null;
    }
    setSentValues(values);
    return values;
  }

  return {
    fields,
    hasEdits: fields.some(isEdited),
    hasDesignChanged: !isEqual(
      columns,
      fields.map(field => field.column),
    ),
    changedColumns: findChangedColumns(
      fields,
      currentValues,
      sentValues,
      converter,
    ),
    reloadCount,
    setDraft,
    showErrors,
    submitFields,
    markEditsUnconfirmed: () =>
      setFields(previousFields =>
        previousFields.map(field => ({
          ...field,
          isUnconfirmed: isEdited(field),
        })),
      ),
    reloadFields: () => {
      setFields(
        keepEdits(fields, createFieldEdits(columns, currentValues, converter)),
      );
      setReloadCount(reloadCount + 1);
    },
  };
}
