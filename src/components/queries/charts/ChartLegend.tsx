import { Pressable, StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorToken } from '../../../theme/Theme';
import { Icon, Text } from '../../ui';
import type { ChartSeries } from './chartData';

interface ChartLegendProps {
  series: ChartSeries[];
  hiddenColors: ColorToken[];
  onChange: (hiddenColors: ColorToken[]) => void;
}

/** Names each series and hides or shows it. The last visible series cannot be hidden. */
export function ChartLegend({
  series,
  hiddenColors,
  onChange,
}: ChartLegendProps) {
  const visibleCount = series.length - hiddenColors.length;
  return (
    <View style={styles.legend}>
      {series.map(({ name, color }) => {
        const isVisible = !hiddenColors.includes(color);
        return (
          <Pressable
            key={color}
            role="checkbox"
            aria-label={name}
            aria-checked={isVisible}
            disabled={isVisible && visibleCount === 1}
            onPress={() =>
              onChange(
                isVisible
                  ? [...hiddenColors, color]
                  : hiddenColors.filter(other => other !== color),
              )
            }
            style={({ pressed }) => [
              styles.item,
              series.length > 2 && styles.halfWidth,
              pressed && styles.pressed,
            ]}
          >
            <Icon
              name={isVisible ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color={color}
              size={20}
            />
            <Text
              variant="caption"
              isMonospace
              numberOfLines={1}
              style={styles.name}
            >
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap' },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingRight: spacing.lg,
  },
  // Limits the legend to two rows, which leaves height for the plot.
  halfWidth: { maxWidth: '50%' },
  name: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
});
