import {
  createMenuDatabase,
  selectColumn,
  selectRows,
  selectValue,
} from '../../../test/sql/fixtures';

describe('joins', () => {
  it('keeps two result columns that have the same name', () => {
    expect(
      selectRows(
        'SELECT d.id, c.id FROM dishes d JOIN categories c ON d.category_id = c.id',
      ),
    ).toEqual([
      [1, 10],
      [2, 20],
    ]);
  });

  it('gives NULL for a method call on the unmatched side of a LEFT JOIN', () => {
    expect(
      selectColumn(
        'SELECT c.label.toUpperCase() FROM dishes d LEFT JOIN categories c ON d.category_id = c.id',
      ),
    ).toEqual(['DRINKS', 'BAKERY', null]);
  });

  it('keeps the unmatched right rows and the column order of a RIGHT JOIN', () => {
    expect(
      selectRows(
        'SELECT * FROM categories c RIGHT JOIN dishes d ON d.category_id = c.id WHERE d.id > 1',
      ),
    ).toEqual([
      [20, 'Bakery', 2, 'Bun', null, 20],
      [null, null, 3, 'Soup', 8, null],
    ]);
  });

  it.each([',', 'CROSS JOIN'])(
    'returns every pair of rows for %s',
    operator => {
      expect(selectValue(`COUNT(*) FROM dishes ${operator} categories`)).toBe(
        6,
      );
    },
  );

  it('keeps left rows that fail the ON condition', () => {
    expect(
      selectColumn(
        'SELECT label FROM dishes d LEFT JOIN categories c ON d.category_id = c.id AND d.id = 2',
      ),
    ).toEqual([null, 'Bakery', null]);
  });

  it('applies WHERE after adding NULL rows', () => {
    expect(
      selectColumn(
        'SELECT name FROM dishes d LEFT JOIN categories c ON d.category_id = c.id WHERE c.id IS NULL',
      ),
    ).toEqual(['Soup']);
  });

  it.each(['a.stock = b.stock', 'a.id = b.id AND a.stock = b.stock'])(
    'does not match NULL keys in %s',
    condition => {
      expect(
        selectColumn(`SELECT a.id FROM dishes a JOIN dishes b ON ${condition}`),
      ).toEqual([1, 3]);
    },
  );

  it('joins on an inequality', () => {
    expect(
      selectRows(
        'SELECT a.id, b.id FROM dishes a JOIN dishes b ON a.id < b.id',
      ),
    ).toEqual([
      [1, 2],
      [1, 3],
      [2, 3],
    ]);
  });

  it('matches numeric text to an int column', () => {
    expect(
      selectColumn(
        "SELECT name FROM (SELECT '2' AS code) JOIN dishes ON id = code",
      ),
    ).toEqual(['Bun']);
  });

  it('gives NULL for the constants of an unmatched subquery', () => {
    expect(
      selectColumn(
        'SELECT flag FROM dishes LEFT JOIN (SELECT 1 AS flag) ON id = flag',
      ),
    ).toEqual([1, null, null]);
  });

  it.each([
    'JOIN (SELECT 10 AS id, 1 AS rank) USING (id)',
    'NATURAL JOIN (SELECT 10 AS id, 1 AS rank)',
  ])('returns the shared column once for %s', join => {
    expect(selectRows(`SELECT * FROM categories ${join}`)).toEqual([
      [10, 'Drinks', 1],
    ]);
  });

  it.each([
    ["INSERT INTO categories VALUES (10, 'Hot')", ['Drinks', 'Hot', 'Bakery']],
    ['UPDATE categories SET id = 30 - id', ['Bakery', 'Drinks']],
    ['DELETE FROM categories WHERE id = 10', [null, 'Bakery']],
  ])('repeats a join on the current rows after %s', (write, expected) => {
    const database = createMenuDatabase();
    const sql =
      'SELECT label FROM dishes d LEFT JOIN categories c ON c.id = category_id WHERE d.id < 3';
    database.runQuery(sql);

    database.runScript(write);

    expect(selectColumn(sql, database)).toEqual(expected);
  });

  it('joins 64 tables without a cross product, whatever their order', () => {
    const tables = Array.from(
      { length: 64 },
      (_, index) => `dishes t${(index * 27) % 64}`,
    );
    const conditions = Array.from(
      { length: 63 },
      (_, index) => `t${index}.id = t${index + 1}.id`,
    );

    expect(
      selectValue(
        `COUNT(*) FROM ${tables.join(', ')} WHERE ${conditions.join(' AND ')}`,
      ),
    ).toBe(3);
  });
});
