import { useTranslation } from 'react-i18next';
import { getCustomTypesResource } from '../../../api/customTypesApi';
import { useFormatters } from '../../../hooks/useFormatters';
import { useResource } from '../../../hooks/useResource';
import { formatCell } from '../../../i18n/formatCell';
import { parseChoiceList } from '../choiceList';
import { hasChoices, type ColumnDraft } from './columnDrafts';
import {
  findReferenceTarget,
  useReferenceTargets,
} from './useReferenceTargets';

/** Returns a function that describes a column's type and rules in one line. */
export function useColumnSummary(
  databaseId: string,
): (draft: ColumnDraft) => string {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const targets = useReferenceTargets(databaseId);
  const { data: customTypes } = useResource(getCustomTypesResource(databaseId));

  return draft => {
    const customType = customTypes?.find(({ id }) => id === draft.customTypeId);
    const target = findReferenceTarget(targets, draft.reference);
    const { type, defaultValue = null } =
      draft.savedColumn && draft.defaultValue === undefined
        ? draft.savedColumn
        : draft;
    const defaultText = formatCell(type, defaultValue, formatters);
    return [
      customType?.name ?? draft.type,
      hasChoices(draft.type) && parseChoiceList(draft.choiceList).join(', '),
      draft.required && t('tables.column.required'),
      draft.unique && t('tables.column.unique'),
      draft.defaultGenerator && t(`tables.column.${draft.defaultGenerator}`),
      defaultText && t('tables.column.defaultSummary', { value: defaultText }),
      target && t('tables.column.referenceSummary', { name: target.name }),
    ]
      .filter(Boolean)
      .join(' · ');
  };
}
