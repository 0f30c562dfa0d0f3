import {
  buildChartData,
  getValueDomain,
  MAX_CHART_ROW_COUNT,
} from './chartData';

function buildResultSet(columnNames: string[], rows: unknown[][]) {
  return { columns: columnNames.map(name => ({ name, type: null })), rows };
}

it.each([
  [
    ['total', 'name', 'note'],
    [
      [3, 'Tea', 'hot'],
      [null, 'Bun', null],
    ],
    'name',
    ['total'],
  ],
  [['year', 'sales', 'costs'], [[2026, 5, 4]], 'year', ['sales', 'costs']],
])(
  'chooses the label and the series of %j',
  (columnNames, rows, expectedLabel, expectedSeries) => {
    const { labelColumn, series } = buildChartData(
      buildResultSet(columnNames, rows),
    );

    expect(labelColumn.name).toBe(expectedLabel);
    expect(series.map(({ name }) => name)).toEqual(expectedSeries);
  },
);

it.each([
  ['no rows', ['name', 'total'], []],
  ['one column', ['total'], [[1]]],
  ['no numbers', ['name', 'total'], [['Tea', null]]],
])('has no chart for a result with %s', (_, columnNames, rows) => {
  expect(buildChartData(buildResultSet(columnNames, rows))).toBeNull();
});

it('marks a chart that leaves out rows', () => {
  const rows = Array(MAX_CHART_ROW_COUNT + 1).fill(['Tea', 1]);

  const { labels, isTruncated } = buildChartData(
    buildResultSet(['name', 'total'], rows),
  );

  expect([labels.length, isTruncated]).toEqual([MAX_CHART_ROW_COUNT, true]);
});

it.each([
  [
    [3, 5],
    [0, 5],
  ],
  [
    [-3, null],
    [-3, 0],
  ],
  [[0], [0, 1]],
])('includes zero in the axis of %j', (values, expectedDomain) => {
  expect(getValueDomain([{ values }])).toEqual(expectedDomain);
});
