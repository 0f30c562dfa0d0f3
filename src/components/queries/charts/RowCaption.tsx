import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/Theme';
import { Text } from '../../ui';
import type { ChartProps } from './ChartProps';

/** One row's label, and its values in the colours of their series. */
export function RowCaption({
  series,
  rowIndex,
  formatLabel,
  formatValue,
}: ChartProps & { rowIndex: number }) {
  return (
    <View style={styles.caption}>
      <Text variant="cell" numberOfLines={1} style={styles.label}>
        {formatLabel(rowIndex)}
      </Text>
      {series.map(item => (
        <Text key={item.color} variant="label" color={item.color} isNumeric>
          {formatValue(item, rowIndex)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  label: { flexGrow: 1, flexBasis: '35%' },
});
