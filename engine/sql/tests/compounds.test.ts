import { getStatementError, selectColumn } from '../../../test/sql/fixtures';
import { InMemoryDatabase } from '../../../test/sql/InMemoryDatabase';

describe('compound queries', () => {
  it.each([
    ['UNION ALL', [null, null, 0, 0, 1]],
    ['UNION', [null, 0, 1]],
    ['INTERSECT', [null]],
    ['EXCEPT', [0]],
  ])('combines rows with %s', (operator, expected) => {
    expect(
      selectColumn(
        `SELECT stock % 4 AS rest FROM dishes ${operator} VALUES (NULL), (1) ORDER BY rest`,
      ),
    ).toEqual(expected);
  });

  it('applies operators from left to right', () => {
    expect(selectColumn('SELECT 1 UNION SELECT 2 INTERSECT SELECT 2')).toEqual([
      2,
    ]);
  });

  it.each(['d.name', 'label', 'd.name COLLATE NOCASE'])(
    'sorts by %s, which repeats a selected expression',
    term => {
      expect(
        selectColumn(
          `SELECT d.name FROM dishes d UNION SELECT label FROM categories ORDER BY ${term} LIMIT 2`,
        ),
      ).toEqual(['Bakery', 'Bun']);
    },
  );

  it('applies LIMIT to the whole result', () => {
    expect(
      selectColumn(
        'SELECT id FROM categories UNION ALL SELECT id FROM dishes LIMIT 3',
      ),
    ).toEqual([10, 20, 1]);
  });

  it.each([
    ['photo', 'banner', 'image'],
    ['photo', "'/logo.png'", 'fsimage'],
    ["''", 'arrival', 'datetime'],
    ['arrival', 'note', 'text'],
  ])('gives the union of %s and %s the type %s', (left, right, expected) => {
    const database = new InMemoryDatabase().runScript(
      'CREATE TABLE t (photo FSIMAGE, banner IMAGE, arrival DATETIME, note TEXT)',
    );

    const { columns } = database.runQuery(
      `SELECT ${left} FROM t UNION SELECT ${right} FROM t`,
    );

    expect(columns[0].type).toBe(expected);
  });

  it('compares times in a recursion that starts from text', () => {
    expect(
      selectColumn(`WITH slots(start) AS (
        SELECT '2027-06-10 09:00' UNION ALL
        SELECT DATETIME(start, '+1 hour') FROM slots WHERE start < '2027-06-10 11:00'
      ) SELECT TIME(start) FROM slots`),
    ).toEqual(['09:00:00', '10:00:00', '11:00:00']);
  });

  it('refuses sides with different column counts', () => {
    expect(getStatementError('SELECT 1 UNION SELECT 1, 2').message).toBe(
      'Both sides of UNION must have the same number of columns, not 1 and 2.',
    );
  });
});
