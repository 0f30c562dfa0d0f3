import {
  createMenuDatabase,
  getStatementError,
  selectColumn,
  selectRows,
  selectValue,
} from '../../../test/sql/fixtures';
import { InMemoryDatabase } from '../../../test/sql/InMemoryDatabase';

describe('select list', () => {
  it('returns only declared columns for *', () => {
    const { columns } = createMenuDatabase().runQuery('SELECT * FROM products');

    expect(columns.map(column => column.name)).toEqual([
      'name',
      'price',
      'tags',
      'added',
      'sold',
      'active',
    ]);
  });

  it('names a column by its alias, its declared name or its text', () => {
    const { columns } = createMenuDatabase().runQuery(
      'SELECT id AS key, stock amount, d.NAME, id +  1 FROM dishes d',
    );

    expect(columns.map(column => column.name)).toEqual([
      'key',
      'amount',
      'name',
      'id +  1',
    ]);
  });

  it.each([
    ['1 + 1', 'int'],
    ['1 + 1.0', 'number'],
    ['1 < 2', 'bool'],
    ['MAX(added)', 'date'],
    ["COALESCE(sold, '2027-01-01T00:00:00Z')", 'datetime'],
    ['(SELECT tags FROM products)', 'set'],
    ['name.trim()', null],
    ['NULL', null],
  ])('infers the type of %s as %s', (expression, expected) => {
    const { columns } = createMenuDatabase().runQuery(
      `SELECT ${expression} FROM products`,
    );

    expect(columns[0].type).toBe(expected);
  });

  it('treats NULL as equal to NULL in DISTINCT', () => {
    expect(selectRows('SELECT DISTINCT NULL, id > 1 FROM dishes')).toEqual([
      [null, false],
      [null, true],
    ]);
  });

  it('omits rows whose WHERE condition is NULL', () => {
    expect(selectColumn('SELECT name FROM dishes WHERE NOT stock > 5')).toEqual(
      ['Tea'],
    );
  });

  it('ignores comments', () => {
    expect(selectValue("1 /* ; ' */ + 2 -- + 3")).toBe(3);
  });
});

describe('names', () => {
  it.each([
    'date',
    'text',
    'key',
    'value',
    'count',
    'end',
    'desc',
    'new',
    'constructor',
    '__proto__',
    'größe',
  ])('accepts a column named %s without quotes', name => {
    const database = new InMemoryDatabase().runScript(`
        CREATE TABLE t (${name} INT);
        INSERT INTO t (${name}) VALUES (1);
        UPDATE t SET ${name} = ${name} + 1`);

    expect(
      selectColumn(
        `SELECT ${name} FROM t WHERE t.${name} > 0 ORDER BY ${name} DESC`,
        database,
      ),
    ).toEqual([2]);
  });

  it.each(['"unit price"', '`unit price`', '[unit price]', 't."UNIT PRICE"'])(
    'resolves the quoted name %s',
    name => {
      const database = new InMemoryDatabase().runScript(
        'CREATE TABLE t ("unit price" INT); INSERT INTO t VALUES (7)',
      );

      expect(selectValue(`${name} FROM t`, database)).toBe(7);
    },
  );

  it('resolves id to the row UUID in a table without that column', () => {
    expect(selectValue('id FROM products')).toMatch(/^[\da-f-]{36}$/);
  });

  it('prefers a declared id column to a row UUID', () => {
    expect(selectValue('id FROM products, dishes')).toBe(1);
  });

  it('resolves an alias in WHERE', () => {
    expect(
      selectColumn(
        'SELECT stock * 2 AS doubled FROM dishes WHERE doubled > 10',
      ),
    ).toEqual([16]);
  });

  it('prefers a column to an alias in WHERE', () => {
    expect(selectColumn('SELECT -id AS id FROM dishes WHERE id = 2')).toEqual([
      -2,
    ]);
  });
});

describe('parameters', () => {
  it.each([
    ['SELECT ?, ?', [1, 'a'], [1, 'a']],
    ['SELECT ?2, ?1, $2', [1, 2], [2, 1, 2]],
    ['SELECT :a, @b, $c', { a: null, b: true, c: 1.5 }, [null, true, 1.5]],
    ['SELECT ? / 2, ? / 2', [5, 5.5], [2, 2.75]],
    ['SELECT name FROM dishes WHERE id = ?', ['3'], ['Soup']],
    ['SELECT name FROM dishes LIMIT ? OFFSET ?', [1, 1], ['Bun']],
  ])('binds %s', (sql, parameters, expected) => {
    expect(createMenuDatabase().runQuery(sql, parameters).rows).toEqual([
      expected,
    ]);
  });

  it('treats SQL and JavaScript in a parameter as text', () => {
    const text = "'); throw new Error(`${1}`); --";

    expect(
      createMenuDatabase().runQuery('SELECT ? || name FROM dishes LIMIT 1', [
        text,
      ]).rows,
    ).toEqual([[`${text}Tea`]]);
  });

  it.each(['?1', ':length', ':constructor'])(
    'reports the missing parameter %s',
    label => {
      expect(getStatementError(`SELECT ${label}`).message).toBe(
        `Parameter ${label} has no value.`,
      );
    },
  );
});

it('binds a parameter whose name has non-ASCII letters', () => {
  expect(
    createMenuDatabase().runQuery('SELECT :größe', { größe: 2 }).rows,
  ).toEqual([[2]]);
});
