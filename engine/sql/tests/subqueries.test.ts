import {
  getStatementError,
  selectColumn,
  selectValue,
} from '../../../test/sql/fixtures';

describe('subqueries', () => {
  it.each([
    ['stock > (SELECT AVG(stock) FROM dishes)', ['Soup']],
    ['category_id IN (SELECT id FROM categories)', ['Tea', 'Bun']],
    ['id NOT IN (SELECT stock FROM dishes)', []],
    ["id IN (SELECT '2')", ['Bun']],
    [
      'NOT EXISTS (SELECT 1 FROM categories c WHERE c.id = d.category_id)',
      ['Soup'],
    ],
    ['(SELECT COUNT(*) FROM dishes other WHERE other.id < d.id) = 1', ['Bun']],
    [
      '20 IN (SELECT c.id FROM categories c WHERE c.id = d.category_id)',
      ['Bun'],
    ],
    [
      'EXISTS (SELECT 1 FROM (SELECT d.id AS outer_id) WHERE outer_id = 3)',
      ['Soup'],
    ],
    ['(SELECT (SELECT d.id * 10) FROM categories) = 20', ['Bun']],
  ])('filters by %s', (condition, expected) => {
    expect(
      selectColumn(`SELECT name FROM dishes d WHERE ${condition}`),
    ).toEqual(expected);
  });

  it('gives NULL for a scalar subquery without rows', () => {
    expect(
      selectColumn(
        'SELECT (SELECT label FROM categories WHERE id = category_id) FROM dishes',
      ),
    ).toEqual(['Drinks', 'Bakery', null]);
  });

  it.each(['RANDOM()', 'Math.random()'])(
    'evaluates a correlated subquery with %s for each row',
    expression => {
      expect(
        selectColumn(
          `SELECT DISTINCT (SELECT ${expression} + c.id) FROM categories c, dishes`,
        ),
      ).toHaveLength(6);
    },
  );

  it('reads a subquery in FROM by its alias', () => {
    expect(
      selectValue(
        'MAX(s.total) FROM (SELECT SUM(id) AS total FROM dishes GROUP BY id % 2) s',
      ),
    ).toBe(4);
  });

  it('refuses a scalar subquery with two columns', () => {
    expect(getStatementError('SELECT (SELECT * FROM categories)').message).toBe(
      'This subquery must return 1 column, not 2.',
    );
  });
});

describe('WITH', () => {
  it('lets a table read an earlier one', () => {
    expect(
      selectColumn(
        'WITH a(n) AS (SELECT 2), b AS (SELECT n * 3 AS m FROM a) SELECT m FROM b',
      ),
    ).toEqual([6]);
  });

  it('lets a query and its subquery read the same table', () => {
    expect(
      selectColumn(
        'WITH s AS (SELECT id FROM dishes) SELECT (SELECT COUNT(*) FROM s b WHERE b.id <= a.id) FROM s a',
      ),
    ).toEqual([1, 2, 3]);
  });

  it('shadows a stored table', () => {
    expect(
      selectColumn('WITH DISHES AS (SELECT 7 AS id) SELECT id FROM dishes'),
    ).toEqual([7]);
  });

  it.each([
    ['SELECT 1 UNION ALL SELECT n + 1 FROM r WHERE n < 3', [1, 2, 3]],
    ['SELECT 1 UNION ALL SELECT n * 2 FROM r', [1, 2, 4, 8]],
    ['SELECT 1 UNION ALL SELECT n + 1 FROM r LIMIT 2', [1, 2]],
    ['SELECT 0 UNION SELECT (n + 1) % 3 FROM r', [0, 1, 2]],
    [
      'SELECT 3 UNION ALL SELECT id FROM dishes JOIN r ON id = n - 1',
      [3, 2, 1],
    ],
    ['SELECT 4 UNION ALL SELECT n / 2 + 0.5 FROM r', [4, 2.5, 1.75, 1.375]],
  ])('runs the recursion %s', (body, expected) => {
    expect(
      selectColumn(`WITH RECURSIVE r(n) AS (${body}) SELECT n FROM r LIMIT 4`),
    ).toEqual(expected);
  });
});
