import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { createColumnDraft, type ColumnDraft } from './columnDrafts';

export interface ColumnEditing {
  /** The column in the sheet. It stays set while the sheet closes. */
  column: ColumnDraft | undefined;
  isOpen: boolean;
  openColumn: (columnId: string) => void;
  addColumn: () => void;
  changeColumn: (column: ColumnDraft) => void;
  removeColumn: () => void;
  closeColumn: () => void;
}

/** Edits one of `columns` at a time. Edits apply at once, so closing the sheet loses nothing. */
export function useColumnEditing(
  columns: ColumnDraft[],
  onChange: (columns: ColumnDraft[], editedColumnId: string) => void,
): ColumnEditing {
  const [openedColumn, setOpenedColumn] = useState<ColumnDraft>();
  const [isOpen, setIsOpen] = useState(false);
  const column = columns.find(({ id }) => id === openedColumn?.id);

  function showColumn(draft: ColumnDraft | undefined): void {
    setOpenedColumn(draft);
    setIsOpen(true);
  }

  function removeColumn(): void {
    setIsOpen(false);
    if (column) {
      onChange(
        columns.filter(other => other !== column),
        column.id,
      );
    }
  }

  return {
    column: column ?? openedColumn,
    isOpen: isOpen && column !== undefined,
    openColumn: columnId =>
      showColumn(columns.find(({ id }) => id === columnId)),
    addColumn: () => {
      const draft = createColumnDraft();
      onChange([...columns, draft], draft.id);
      showColumn(draft);
    },
    changeColumn: draft =>
      onChange(
        columns.map(other => (other.id === draft.id ? draft : other)),
        draft.id,
      ),
    removeColumn,
    closeColumn: () =>
      column && isUntouched(column) ? removeColumn() : setIsOpen(false),
  };
}

function isUntouched(draft: ColumnDraft): boolean {
  return isEqual(draft, { ...createColumnDraft(), id: draft.id });
}
