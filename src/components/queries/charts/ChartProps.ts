import type { ChartSeries } from './chartData';

export interface ChartProps {
  series: ChartSeries[];
  rowCount: number;
  formatLabel: (rowIndex: number) => string;
  formatValue: (series: ChartSeries, rowIndex: number) => string;
}
