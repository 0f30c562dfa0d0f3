import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing, type ColorToken } from '../../../theme/Theme';
import { SegmentedTabs, Text } from '../../ui';
import { formatResultValue } from '../resultValues';
import { BarChart } from './BarChart';
import { MAX_CHART_ROW_COUNT, type ChartData } from './chartData';
import { ChartLegend } from './ChartLegend';
import type { ChartProps } from './ChartProps';
import { LineChart } from './LineChart';

const CHARTS = { bar: BarChart, line: LineChart };

/** Shortens a value such as an average, while keeping the digits of a very small one. */
function roundValue(value: number | null): number | null {
  return (
    value &&
    Number(Math.abs(value) < 1 ? value.toPrecision(4) : value.toFixed(4))
  );
}

export function ResultChart({ data }: { data: ChartData }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [chartType, setChartType] = useState<keyof typeof CHARTS>(
    data.labelColumn.type === 'date' || data.labelColumn.type === 'datetime'
      ? 'line'
      : 'bar',
  );
  const [hiddenColors, setHiddenColors] = useState<ColorToken[]>([]);
  const series = useMemo(
    () => data.series.filter(({ color }) => !hiddenColors.includes(color)),
    [data, hiddenColors],
  );

  const Chart = CHARTS[chartType];
  const chartProps: ChartProps = {
    series,
    rowCount: data.labels.length,
    formatLabel: rowIndex =>
      formatResultValue(
        data.labels[rowIndex],
        data.labelColumn.type,
        formatters,
      ) ?? t('common.null'),
    formatValue: ({ values, type }, rowIndex) =>
      formatResultValue(roundValue(values[rowIndex]), type, formatters) ??
      t('common.null'),
  };

  return (
    <>
      <View style={styles.controls}>
        <SegmentedTabs
          options={[
            { value: 'bar', label: t('queries.chart.bar') },
            { value: 'line', label: t('queries.chart.line') },
          ]}
          value={chartType}
          onChange={setChartType}
        />
        <ChartLegend
          series={data.series}
          hiddenColors={hiddenColors}
          onChange={setHiddenColors}
        />
        {data.isTruncated && (
          <Text variant="caption" color="textMuted" style={styles.notice}>
            {t('queries.chart.truncated', { count: MAX_CHART_ROW_COUNT })}
          </Text>
        )}
      </View>
      <Chart {...chartProps} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  notice: { marginBottom: spacing.sm },
});
