import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../../../context/DeviceServicesContext';
import { useControlAppearance } from '../../../hooks/useControlAppearance';
import { spacing } from '../../../theme/Theme';
import { Chip, ChipGroup } from '../../ui';
import type { CellControlProps } from './CellControlProps';
import { ControlFrame } from './ControlFrame';

const MAX_ENUM_CHIP_COUNT = 12;

/** Stands for NULL. No enum value is empty. */
const NULL_OPTION_VALUE = '';

export function EnumControl(props: CellControlProps) {
  const choiceCount = props.column.options?.values?.length ?? 0;
  return choiceCount > MAX_ENUM_CHIP_COUNT ? (
    <EnumSelect {...props} />
  ) : (
    <EnumChips {...props} />
  );
}

function EnumSelect(props: CellControlProps) {
  const { column, label, value, onChange, disabled } = props;
  const { t } = useTranslation();
  const { Select } = useDeviceServices().controls;
  const appearance = useControlAppearance();
  const choices = column.options?.values ?? [];

  return (
    <ControlFrame {...props}>
      <View style={styles.select}>
        <Select
          accessibilityLabel={label}
          appearance={appearance}
          options={[
            { label: t('common.null'), value: NULL_OPTION_VALUE },
            ...choices.map(choice => ({ label: choice, value: choice })),
          ]}
          value={String(value ?? NULL_OPTION_VALUE)}
          onChange={choice =>
            onChange(choice === NULL_OPTION_VALUE ? null : choice)
          }
          disabled={disabled}
        />
      </View>
    </ControlFrame>
  );
}

/** Pressing the selected chip of an optional column clears the value. */
function EnumChips({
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

const styles = StyleSheet.create({
  select: { flex: 1, marginHorizontal: -spacing.md },
});
