import {
  createMenuDatabase,
  getStatementError,
  selectColumn,
  selectValue,
} from '../../../test/sql/fixtures';
import { InMemoryDatabase } from '../../../test/sql/InMemoryDatabase';

function computeChanges(sql, database = createMenuDatabase()) {
  return database.computeResult({ sql }).changes;
}

function computeValues(sql, database = createMenuDatabase()) {
  return computeChanges(sql, database).map(change => change.values);
}

describe('INSERT', () => {
  it('returns only the listed columns, under their declared names', () => {
    expect(
      computeValues(
        "INSERT INTO dishes (NAME, id) VALUES ('Pie', 4), ('Jam'.toUpperCase(), NULL)",
      ),
    ).toEqual([
      { name: 'Pie', id: 4 },
      { name: 'JAM', id: null },
    ]);
  });

  it('inserts the rows of a query on the same table once', () => {
    expect(
      computeValues(
        'INSERT INTO categories SELECT id + 1, label FROM categories',
      ),
    ).toEqual([
      { id: 11, label: 'Drinks' },
      { id: 21, label: 'Bakery' },
    ]);
  });

  it.each([
    ['added', "(NOW()), ('2027-01-01')", ['2027-06-10', '2027-01-01']],
    ['name', '(7), (CAST(1 AS CURRENCY))', ['7', '1.00']],
  ])(
    'converts each value for %s in %s by its own type',
    (column, rows, expected) => {
      const values = computeValues(
        `INSERT INTO products (${column}) VALUES ${rows}`,
      );

      expect(values.map(row => row[column])).toEqual(expected);
    },
  );

  it('gives no values for DEFAULT VALUES', () => {
    expect(computeValues('INSERT INTO dishes DEFAULT VALUES')).toEqual([{}]);
  });

  it.each([
    ['INT', "'12'", 12],
    ['INT', 'TRUE', 1],
    ['BOOL', '0', false],
    ['BOOL', "'true'", true],
    ['BOOL', "'f'", false],
    ['TEXT', '12', '12'],
    ['TEL', "'007'", '007'],
    ['DATE', 'CURRENT_TIMESTAMP', '2027-06-10'],
    ['DATETIME', "'2027-06-10 19:30+02:00'", '2027-06-10T17:30:00Z'],
    ["SET('a', 'b')", "'a, b'", ['a', 'b']],
    ["SET('a', 'b')", "['b']", ['b']],
    ["SET('a', 'b')", "''", []],
    ["SET('a', 'b')", "REPLACE('a,b', 'a', '')", ['b']],
    ["SET('a', 'b')", "['a', null]", ['a']],
  ])(
    'converts a value for a %s column from %s to %p',
    (type, expression, expected) => {
      const database = new InMemoryDatabase().runScript(
        `CREATE TABLE t (cell ${type})`,
      );

      expect(
        computeValues(`INSERT INTO t VALUES (${expression})`, database),
      ).toEqual([{ cell: expected }]);
    },
  );

  it.each([
    ['INT', 1.5],
    ['INT', '12 apples'],
    ['INT', ''],
    ['CURRENCY', 'ask staff'],
    ['BOOL', 'maybe'],
    ['DATE', '2027-02-30'],
    ['DATE', '2027-06-10T23:30-05:00'],
  ])(
    'passes the invalid %s value %p on for the server to refuse',
    (type, value) => {
      const database = new InMemoryDatabase().runScript(
        `CREATE TABLE t (cell ${type})`,
      );

      const { changes } = database.computeResult(
        { sql: 'INSERT INTO t VALUES (?)' },
        [value],
      );

      expect(changes[0].values.cell).toBe(value);
    },
  );

  it.each([
    [
      'INSERT INTO categories VALUES (1)',
      'The number of values (1) differs from the number of columns (2).',
    ],
    [
      "INSERT INTO categories VALUES (1, 'a'), (2)",
      'Each row must have the same number of values, not 2 and 1.',
    ],
    [
      'INSERT INTO categories (id, ID) VALUES (1, 2)',
      'The column "ID" is listed twice.',
    ],
  ])('refuses %s', (sql, expected) => {
    expect(getStatementError(sql).message).toBe(expected);
  });
});

describe('UPDATE', () => {
  it('returns the assigned columns with the revision that they were computed from', () => {
    const database = createMenuDatabase().runScript(
      'UPDATE dishes SET stock = stock - 1',
    );

    expect(
      computeChanges(
        'UPDATE dishes SET stock = stock - 1 WHERE id = 3',
        database,
      ),
    ).toEqual([
      {
        operation: 'update',
        tableId: database.catalog.tables[0].id,
        rowId: expect.any(String),
        expectedRevision: 2,
        values: { stock: 6 },
      },
    ]);
  });

  it('computes every assignment from the old row', () => {
    expect(
      computeValues('UPDATE dishes SET id = stock, stock = id WHERE id = 1'),
    ).toEqual([{ id: 4, stock: 1 }]);
  });

  it('assigns a condition that contains AND', () => {
    expect(
      computeValues('UPDATE products SET active = active AND price = 1.10'),
    ).toEqual([{ active: true }, { active: false }]);
  });

  it('assigns the result of a correlated subquery', () => {
    expect(
      computeValues(
        'UPDATE dishes AS d SET name = (SELECT label FROM categories WHERE id = d.category_id)',
      ),
    ).toEqual([{ name: 'Drinks' }, { name: 'Bakery' }, { name: null }]);
  });

  it('does not change the loaded table', () => {
    const database = createMenuDatabase();

    computeChanges('UPDATE dishes SET stock = 0', database);

    expect(selectColumn('SELECT stock FROM dishes', database)).toEqual([
      4,
      null,
      8,
    ]);
  });
});

describe('DELETE', () => {
  it('returns the row that has a given UUID', () => {
    const database = createMenuDatabase();
    const rowId = selectValue('id FROM products WHERE active', database);

    expect(
      computeChanges(`DELETE FROM products WHERE id = '${rowId}'`, database),
    ).toMatchObject([{ operation: 'delete', rowId, expectedRevision: 1 }]);
  });

  it('returns every row without WHERE', () => {
    expect(computeChanges('DELETE FROM dishes')).toHaveLength(3);
  });

  it('reads a WITH table', () => {
    expect(
      computeChanges(
        'WITH old AS (SELECT 2) DELETE FROM dishes WHERE id IN old',
      ),
    ).toHaveLength(1);
  });
});
