import type {
  CellValue,
  ColumnDefinition,
  ColumnType,
} from '../../../engine/protocol/schema';
import {
  formatNumberText,
  parseNumberText,
  type NumberProblem,
  type NumericType,
} from './numberText';

/** What an input holds: the stored value, except that a typed number is its text. */
export type CellDraft = CellValue;

type NamedType = Pick<ColumnDefinition, 'name' | 'type'>;

export interface CellDraftConverter {
  toDraft: (column: NamedType, value: CellValue) => CellDraft;
  parseDraft: (
    column: NamedType,
    draft: CellDraft,
  ) => { value: CellValue } | { error: string };
}

export function isNumericType(type: ColumnType): type is NumericType {
  return type === 'int' || type === 'number' || type === 'currency';
}

export function toCellDraft(
  type: ColumnType,
  value: CellValue,
  decimalSeparator: string,
): CellDraft {
  return isNumericType(type) && typeof value === 'number'
    ? formatNumberText(type, value, decimalSeparator)
    : value;
}

/** An empty input is NULL. All other column rules are the server's. */
export function parseCellDraft(
  type: ColumnType,
  draft: CellDraft,
  decimalSeparator: string,
): { value: CellValue } | { problem: NumberProblem } {
  if (typeof draft !== 'string') {
    return { value: draft };
  }
  const text = type === 'varchar' || type === 'text' ? draft : draft.trim();
  if (text === '') {
    return { value: null };
  }
  return isNumericType(type)
    ? parseNumberText(type, text, decimalSeparator)
    : { value: text };
}
