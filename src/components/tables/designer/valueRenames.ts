import type { CellValue } from '../../../../engine/protocol/schema';
import type { TableUpdate } from '../../../api/tablesApi';
import { parseChoiceList } from '../choiceList';
import type { ColumnDraft } from './columnDrafts';

/** Maps each removed enum or set value to the new value at the same index, if there is one. */
export function findReplacedValues(draft: ColumnDraft): Map<string, string> {
  const { type, savedColumn, choiceList } = draft;
  const oldValues =
    (savedColumn?.type === type && savedColumn.options.values) || [];
  const newValues = parseChoiceList(choiceList);
  return new Map(
    oldValues
      .slice(0, newValues.length)
      .map((oldValue, index) => [oldValue, newValues[index]] as const)
      .filter(
        ([oldValue, newValue]) =>
          !newValues.includes(oldValue) && !oldValues.includes(newValue),
      ),
  );
}

/** Returns the saved default of `draft`, with its values renamed if the user chose that. */
export function getSavedDefault(draft: ColumnDraft): CellValue {
  const savedDefault = draft.savedColumn?.defaultValue ?? null;
  if (!draft.renamesValues) {
    return savedDefault;
  }
  const newValues = findReplacedValues(draft);
  const renameValue = (value: string) => newValues.get(value) ?? value;
  if (Array.isArray(savedDefault)) {
    return savedDefault.map(renameValue);
  }
  return typeof savedDefault === 'string'
    ? renameValue(savedDefault)
    : savedDefault;
}

export function collectRenamedValues(
  drafts: ColumnDraft[],
): TableUpdate['renamedValues'] {
  const entries = drafts
    .filter(draft => draft.renamesValues && findReplacedValues(draft).size > 0)
    .map(
      draft =>
        [draft.id, Object.fromEntries(findReplacedValues(draft))] as const,
    );
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}
