import { Chip, ChipGroup } from '../../ui';
import type { CellControlProps } from './CellControlProps';

/** Pressing the selected chip of an optional column clears the value. */
export function EnumControl({
  column,
  label,
  value,
  onChange,
  disabled,
}: CellControlProps) {
  return (
    <ChipGroup label={label}>
      {column.options?.values?.map(choice => (
        <Chip
          key={choice}
          role="radio"
          label={choice}
          isSelected={choice === value}
          disabled={disabled}
          onPress={() =>
            onChange(choice === value && !column.required ? null : choice)
          }
        />
      ))}
    </ChipGroup>
  );
}

/** Keeps the selection in the order of the column's values. An empty selection is NULL. */
export function SetControl({
  column,
  label,
  value,
  onChange,
  disabled,
}: CellControlProps) {
  const choices = column.options?.values ?? [];
  const selection = Array.isArray(value) ? value : [];

  function toggleChoice(toggledChoice: string): void {
    const nextSelection = choices.filter(choice =>
      choice === toggledChoice
        ? !selection.includes(choice)
        : selection.includes(choice),
    );
    onChange(nextSelection.length > 0 ? nextSelection : null);
  }

  return (
    <ChipGroup label={label}>
      {choices.map(choice => (
        <Chip
          key={choice}
          role="checkbox"
          label={choice}
          isSelected={selection.includes(choice)}
          disabled={disabled}
          onPress={() => toggleChoice(choice)}
        />
      ))}
    </ChipGroup>
  );
}
