import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReferenceChoice } from '../../../api/rowsApi';
import { useCellDrafts } from '../../../hooks/useCellDrafts';
import type { CellDraft } from '../../../utils/cells/cellDrafts';
import { PickerButton, Sheet } from '../../ui';
import type { CellControlProps } from './CellControlProps';
import { ReferenceChoiceList } from './ReferenceChoiceList';

interface ReferenceControlProps extends CellControlProps {
  tableId: string;
  columnId: string;
  /** The label of the row that `value` references when the control mounts. */
  initialValueLabel?: string;
}

export function ReferenceControl({
  databaseId,
  tableId,
  columnId,
  column,
  label,
  value,
  initialValueLabel,
  onChange,
  isInvalid,
  disabled,
}: ReferenceControlProps) {
  const { t } = useTranslation();
  const { toDraft } = useCellDrafts();
  const [isOpen, setIsOpen] = useState(false);
  const [valueLabel, setValueLabel] = useState(initialValueLabel);

  function describeValue(draft: CellDraft): string {
    return valueLabel && valueLabel !== draft
      ? t('rows.input.reference', { label: valueLabel, value: draft })
      : String(draft);
  }

  function selectChoice(choice: ReferenceChoice): void {
    setIsOpen(false);
    setValueLabel(choice.label);
    onChange(toDraft(column, choice.value), choice.label);
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={value === null ? undefined : describeValue(value)}
        icon="link-variant"
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
        isInvalid={isInvalid}
        disabled={disabled}
      />
      <Sheet
        visible={isOpen}
        title={label}
        layout="fill"
        onClose={() => setIsOpen(false)}
      >
        <ReferenceChoiceList
          scope={{ databaseId, tableId }}
          columnId={columnId}
          toDraft={choiceValue => toDraft(column, choiceValue)}
          selectedDraft={value}
          onSelect={selectChoice}
        />
      </Sheet>
    </>
  );
}
