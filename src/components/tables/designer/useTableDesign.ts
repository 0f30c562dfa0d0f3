import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import type { Table } from '../../../api/tablesApi';
import { useCellDrafts } from '../../../hooks/useCellDrafts';
import { toColumnDraft, type ColumnDraft } from './columnDrafts';

export interface TableDesign {
  name: string;
  columns: ColumnDraft[];
}

export interface TableDesignState {
  design: TableDesign;
  /** The design from which the edits started. */
  baseDesign: TableDesign;
  isDirty: boolean;
  /** True if someone else has changed the saved design since the edits started. */
  isOutdated: boolean;
  updateDesign: (update: Partial<TableDesign>) => void;
  discardEdits: () => void;
}

/** Holds the designer's content, which follows `savedTable` for as long as it is unedited. */
export function useTableDesign(savedTable: Table | null): TableDesignState {
  const converter = useCellDrafts();
  const [edits, setEdits] = useState<{
    baseDesign: TableDesign;
    design: TableDesign;
  }>();
  const savedDesign = {
    name: savedTable?.name ?? '',
    columns:
      savedTable?.columns.map(column => toColumnDraft(column, converter)) ?? [],
  };
  const { baseDesign = savedDesign, design = savedDesign } = edits ?? {};

  return {
    design,
    baseDesign,
    isDirty: edits !== undefined,
    isOutdated: !isEqual(baseDesign, savedDesign),
    updateDesign: update => {
      const newDesign = { ...design, ...update };
      setEdits(
        isEqual(newDesign, baseDesign)
          ? undefined
          : { baseDesign, design: newDesign },
      );
    },
    discardEdits: () => setEdits(undefined),
  };
}
