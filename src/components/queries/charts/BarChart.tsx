import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { spacing } from '../../../theme/Theme';
import { getValueDomain } from './chartData';
import type { ChartProps } from './ChartProps';
import { RowCaption } from './RowCaption';

const BAR_HEIGHT = 10;
const BAR_RADIUS = 2;

/** Horizontal bars, which leave room for whole labels on a phone. */
export function BarChart(props: ChartProps) {
  const { series } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const toPercentage = scaleLinear(getValueDomain(series), [0, 100]);

  return (
    <FlatList
      role="list"
      accessibilityLabel={t('queries.chart.barLabel')}
      data={series[0].values}
      keyExtractor={(_, rowIndex) => String(rowIndex)}
      contentContainerStyle={styles.content}
      renderItem={({ index: rowIndex }) => (
        <View accessible role="listitem" style={styles.row}>
          <RowCaption {...props} rowIndex={rowIndex} />
          {series.map(({ color, values }) => {
            const ends = [toPercentage(0), toPercentage(values[rowIndex] ?? 0)];
            return (
              <Svg key={color} width="100%" height={BAR_HEIGHT}>
                <Rect
                  width="100%"
                  height={BAR_HEIGHT}
                  rx={BAR_RADIUS}
                  fill={colors.background}
                />
                <Rect
                  x={`${Math.min(...ends)}%`}
                  width={`${Math.abs(ends[1] - ends[0])}%`}
                  height={BAR_HEIGHT}
                  rx={BAR_RADIUS}
                  fill={colors[color]}
                />
              </Svg>
            );
          })}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  row: { gap: 3, paddingBottom: spacing.lg },
});
