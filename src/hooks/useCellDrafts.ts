import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  parseCellDraft,
  toCellDraft,
  type CellDraftConverter,
} from '../utils/cells/cellDrafts';
import { useFormatters } from './useFormatters';

/** Converts between stored values and what a `CellInput` holds, in the phone's locale. */
export function useCellDrafts(): CellDraftConverter {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatters();

  return useMemo(
    () => ({
      toDraft: ({ type }, value) => toCellDraft(type, value, decimalSeparator),
      parseDraft: ({ name, type }, draft) => {
        const result = parseCellDraft(type, draft, decimalSeparator);
        return 'problem' in result
          ? { error: t(`rows.input.${result.problem}`, { name }) }
          : result;
      },
    }),
    [decimalSeparator, t],
  );
}
