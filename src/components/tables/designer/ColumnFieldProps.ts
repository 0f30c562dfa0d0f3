import type { ColumnDraft } from './columnDrafts';

/** What each part of the column sheet receives. */
export interface ColumnFieldProps {
  databaseId: string;
  draft: ColumnDraft;
  onChange: (draft: ColumnDraft) => void;
  disabled: boolean;
  error?: string;
}
