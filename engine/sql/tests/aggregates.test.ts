import {
  createMenuDatabase,
  getStatementError,
  selectColumn,
  selectRows,
  selectValue,
} from '../../../test/sql/fixtures';

describe('aggregates', () => {
  it('ignores NULL except in COUNT(*)', () => {
    expect(
      selectRows(
        'SELECT COUNT(*), COUNT(stock), AVG(stock), MIN(stock) FROM dishes',
      ),
    ).toEqual([[3, 2, 6, 4]]);
  });

  it('accepts function names as aliases', () => {
    expect(
      selectRows(
        'SELECT SUM(stock) AS total, MAX(stock) AS value, COUNT(*) AS count FROM dishes',
      ),
    ).toEqual([[12, 8, 3]]);
  });

  it('returns one row for an empty input', () => {
    expect(
      selectRows(
        'SELECT COUNT(*), SUM(id), TOTAL(id), AVG(id), MAX(id), GROUP_CONCAT(id), name FROM dishes WHERE id > 9',
      ),
    ).toEqual([[0, null, 0, null, null, null, null]]);
  });

  it.each([
    ['COUNT(DISTINCT id / 2)', 2],
    ['SUM(DISTINCT id / 2)', 1],
    ['SUM(id > 1)', 2],
    ['SUM(id) / 4', 1],
    ['AVG(id) / 4', 0.5],
    ['COUNT(*) FILTER (WHERE stock > 5)', 1],
    ['GROUP_CONCAT(name)', 'Tea,Bun,Soup'],
    ["GROUP_CONCAT(stock, ' + ')", '4 + 8'],
  ])('evaluates %s to %p', (expression, expected) => {
    expect(selectValue(`${expression} FROM dishes`)).toBe(expected);
  });

  it('repeats a grouping on the current rows after a write', () => {
    const database = createMenuDatabase();
    const sql = 'SELECT name, COUNT(*) FROM dishes GROUP BY name';
    database.runQuery(sql);

    database.runScript("UPDATE dishes SET name = 'Tea' WHERE name = 'Soup'");

    expect(selectRows(sql, database)).toEqual([
      ['Bun', 1],
      ['Tea', 2],
    ]);
  });

  it('takes other columns from the row that has the maximum', () => {
    expect(selectRows('SELECT name, MAX(stock), COUNT(*) FROM dishes')).toEqual(
      [['Soup', 8, 3]],
    );
  });

  it('compensates for rounding errors in SUM', () => {
    expect(
      selectValue('SUM(column1) FROM (VALUES (1e16), (1.0), (-1e16))'),
    ).toBe(1);
  });

  it.each([
    'SELECT id FROM dishes WHERE COUNT(*) > 1',
    'SELECT SUM(COUNT(*)) FROM dishes',
    'SELECT COUNT(*) FROM dishes GROUP BY 1',
    'SELECT id FROM dishes HAVING id > 1',
    'UPDATE dishes SET stock = MAX(stock)',
  ])('refuses %s', sql => {
    expect(getStatementError(sql).code).toBe('invalid_statement');
  });
});

describe('GROUP BY', () => {
  it.each(['id % 2', 'parity', '1'])(
    'returns groups in key order for GROUP BY %s',
    term => {
      expect(
        selectRows(
          `SELECT id % 2 AS parity, COUNT(*) FROM dishes GROUP BY ${term}`,
        ),
      ).toEqual([
        [0, 1],
        [1, 2],
      ]);
    },
  );

  it('puts NULL keys in one group', () => {
    expect(
      selectColumn('SELECT COUNT(*) FROM dishes GROUP BY stock + category_id'),
    ).toEqual([2, 1]);
  });

  it('keeps a number and its text in separate groups', () => {
    expect(
      selectColumn(
        "SELECT COUNT(*) FROM (VALUES (1, 2), ('1', 2), (1, 2)) GROUP BY column1, column2",
      ),
    ).toEqual([2, 1]);
  });

  it('returns no rows for an empty input', () => {
    expect(
      selectRows('SELECT COUNT(*) FROM dishes WHERE id > 9 GROUP BY name'),
    ).toEqual([]);
  });

  it('filters by an aggregate that is not selected', () => {
    expect(
      selectColumn(
        'SELECT id % 2 FROM dishes GROUP BY 1 HAVING SUM(stock) > 10',
      ),
    ).toEqual([1]);
  });

  it('sorts by an aggregate that is not selected', () => {
    expect(
      selectColumn(
        'SELECT id % 2 FROM dishes GROUP BY 1 ORDER BY COUNT(*) DESC',
      ),
    ).toEqual([1, 0]);
  });
});
