import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/Theme';
import { ListRow } from './ListRow';
import { Toggle, type ToggleProps } from './Toggle';

interface SwitchRowProps extends ToggleProps {
  description?: string;
  isMonospace?: boolean;
}

/** A row of a `Card` or `Section` with a switch. */
export function SwitchRow({
  description,
  isMonospace,
  ...toggleProps
}: SwitchRowProps) {
  return (
    <ListRow
      title={toggleProps.label}
      subtitle={description}
      isMonospace={isMonospace}
      accessory={
        <View style={styles.toggle}>
          <Toggle {...toggleProps} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ toggle: { paddingHorizontal: spacing.md } });
