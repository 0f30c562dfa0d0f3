import type { ColumnDefinition } from '../../../../engine/protocol/schema';
import type { CellDraft } from '../../../utils/cells/cellDrafts';

/** What each type's control receives from `CellInput`. */
export interface CellControlProps {
  databaseId: string;
  column: ColumnDefinition;
  /** The accessible name. */
  label: string;
  value: CellDraft;
  /** `valueLabel` is the label of the row chosen for a reference column. */
  onChange: (value: CellDraft, valueLabel?: string) => void;
  /** Displayed while the value is empty. */
  placeholder?: string;
  isInvalid: boolean;
  disabled?: boolean;
}
