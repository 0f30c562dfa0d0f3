import type { JsonValue } from '../../../../engine/protocol/schema';
import type {
  ResultColumn,
  ResultSet,
} from '../../../../engine/protocol/statements';
import type { ColorToken } from '../../../theme/Theme';
import { isNumericColumn } from '../resultValues';

export const MAX_CHART_ROW_COUNT = 1000;

const SERIES_COLORS: ColorToken[] = [
  'primary',
  'warning',
  'success',
  'textMuted',
];

export interface ChartSeries extends ResultColumn {
  /** Unique within a chart, unlike the column's name. */
  color: ColorToken;
  values: (number | null)[];
}

export interface ChartData {
  labelColumn: ResultColumn;
  labels: JsonValue[];
  series: ChartSeries[];
  isTruncated: boolean;
}

/**
 * Takes the first column that is not numeric as the label, or else the first column, and the other
 * numeric columns as series. Returns null if that leaves no series.
 */
export function buildChartData(resultSet: ResultSet): ChartData | null {
  const { columns } = resultSet;
  const rows = resultSet.rows.slice(0, MAX_CHART_ROW_COUNT);
  const numericFlags = columns.map((_, index) =>
    isNumericColumn({ columns, rows }, index),
  );
  const labelIndex = Math.max(numericFlags.indexOf(false), 0);
  const seriesIndexes = [...columns.keys()]
    .filter(index => numericFlags[index] && index !== labelIndex)
    .slice(0, SERIES_COLORS.length);
  if (seriesIndexes.length === 0) {
    return null;
  }

  return {
    labelColumn: columns[labelIndex],
    labels: rows.map(row => row[labelIndex]),
    series: seriesIndexes.map((columnIndex, seriesIndex) => ({
      ...columns[columnIndex],
      color: SERIES_COLORS[seriesIndex],
      values: rows.map(row => row[columnIndex] as number | null),
    })),
    isTruncated: resultSet.rows.length > rows.length,
  };
}

/** Returns the range of the value axis. It includes 0 and is never empty. */
export function getValueDomain(series: ChartSeries[]): [number, number] {
  const numbers = series.flatMap(({ values }) =>
    values.map(value => value ?? 0),
  );
  const min = Math.min(0, ...numbers);
  const max = Math.max(0, ...numbers);
  return min === max ? [0, 1] : [min, max];
}
