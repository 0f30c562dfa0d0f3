import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColumnType } from '../../../../engine/protocol/schema';
import {
  testCustomType,
  type CustomTypeTestResult,
} from '../../../api/customTypesApi';
import { useCellDrafts } from '../../../hooks/useCellDrafts';
import { useMutation } from '../../../hooks/useMutation';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import type { CellDraft } from '../../../utils/cells/cellDrafts';
import { CellInput } from '../../rows/inputs/CellInput';
import { Button, Notice, Sheet } from '../../ui';
import { parseChoiceList } from '../choiceList';
import type { CustomTypeFields } from './useCustomTypeForm';

/** The inputs of these base types need a column's options, so a sample is typed instead. */
const SAMPLE_INPUT_TYPES: Partial<Record<ColumnType, ColumnType>> = {
  enum: 'varchar',
  set: 'varchar',
  range: 'number',
};

interface CustomTypeTestSheetProps {
  databaseId: string;
  fields: CustomTypeFields;
  isVisible: boolean;
  onClose: () => void;
}

export function CustomTypeTestSheet({
  databaseId,
  fields,
  isVisible,
  onClose,
}: CustomTypeTestSheetProps) {
  const { baseType, validator, inputHtml } = fields;
  const { t } = useTranslation();
  const { parseDraft } = useCellDrafts();
  const [sample, setSample] = useState<CellDraft>(null);
  const [outcome, setOutcome] = useState<{
    result?: CustomTypeTestResult;
    error?: string;
  }>({});
  const column = {
    name: 'value',
    type: inputHtml ? baseType : (SAMPLE_INPUT_TYPES[baseType] ?? baseType),
  };

  const test = useMutation(testCustomType, {
    onSuccess: result => setOutcome({ result }),
    onError: error => {
      setOutcome({ error: getErrorMessage(error, t) });
      return true;
    },
  });

  function runTest(): void {
    const parsed = parseDraft(column, sample);
    if ('error' in parsed) {
      setOutcome(parsed);
    } else if (parsed.value === null) {
      setOutcome({ error: t('tables.customTypes.sampleRequired') });
    } else {
      const value =
        baseType === 'set' && typeof parsed.value === 'string'
          ? parseChoiceList(parsed.value)
          : parsed.value;
      test.mutate({ databaseId, baseType, validator, value });
    }
  }

  return (
    <Sheet
      visible={isVisible}
      title={t('tables.customTypes.testTitle')}
      onClose={onClose}
      onClosed={() => setOutcome({})}
      footer={
        <Button
          label={t('tables.customTypes.runTest')}
          isLoading={test.isPending}
          onPress={runTest}
        />
      }
    >
      <CellInput
        databaseId={databaseId}
        column={column}
        inputHtml={inputHtml}
        label={t('tables.customTypes.sampleValue')}
        annotation={baseType}
        hint={
          baseType === 'set' && !inputHtml
            ? t('tables.customTypes.setSampleHint')
            : undefined
        }
        value={sample}
        onChange={value => {
          setSample(value);
          setOutcome({});
        }}
        error={outcome.error}
      />
      {outcome.result && (
        <Notice
          tone={outcome.result.isValid ? 'success' : 'danger'}
          title={t(
            outcome.result.isValid
              ? 'tables.customTypes.accepted'
              : 'tables.customTypes.rejected',
          )}
          message={outcome.result.message ?? undefined}
        />
      )}
    </Sheet>
  );
}
