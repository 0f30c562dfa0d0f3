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

/** Returns the values of `column`, then any in `value` that it no longer lists, so that they can be deselected. */
function getChoices({ column, value }: CellControlProps): string[] {
  const selection = [value ?? []].flat().map(String);
  return [...new Set([...(column.options?.values ?? []), ...selection])];
}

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
  const choices = getChoices(props);
  const nullLabel = t(column.required ? 'common.choose' : 'common.null');

  return (
    <ControlFrame {...props}>
      <View style={styles.select}>
        <Select
          accessibilityLabel={label}
          appearance={appearance}
          options={[
            { label: nullLabel, value: NULL_OPTION_VALUE },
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
function EnumChips(props: CellControlProps) {
  const { column, label, value, onChange, disabled } = props;
  return (
    <ChipGroup label={label}>
      {getChoices(props).map(choice => (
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
export function SetControl(props: CellControlProps) {
  const { label, value, onChange, disabled } = props;
  const choices = getChoices(props);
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
