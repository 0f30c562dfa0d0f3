import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CellValue, ColumnDefinition } from '../../engine/protocol/schema';
import {
  parseCellDraft,
  toCellDraft,
  type CellDraft,
} from '../utils/cells/cellDrafts';
import { useFormatters } from './useFormatters';

type NamedType = Pick<ColumnDefinition, 'name' | 'type'>;

export interface CellDraftConverter {
  toDraft: (column: NamedType, value: CellValue) => CellDraft;
  parseDraft: (
    column: NamedType,
    draft: CellDraft,
  ) => { value: CellValue } | { error: string };
}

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
