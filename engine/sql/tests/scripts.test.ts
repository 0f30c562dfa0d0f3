import { catchEngineError, selectColumn } from '../../../test/sql/fixtures';
import { InMemoryDatabase } from '../../../test/sql/InMemoryDatabase';
import { outlineScript } from '..';

describe('outlineScript', () => {
  it('numbers statements and gives their positions', () => {
    expect(
      outlineScript(
        '-- menu\nSELECT 1;; DELETE FROM dishes\r\n  WHERE id = 1;\r\n SELECT 2',
      ),
    ).toMatchObject([
      {
        statementNumber: 1,
        line: 2,
        column: 1,
        kind: 'select',
        sql: 'SELECT 1',
        targetTableName: null,
      },
      {
        statementNumber: 2,
        line: 2,
        column: 12,
        kind: 'delete',
        targetTableName: 'dishes',
      },
      { statementNumber: 3, line: 4, column: 2, sql: 'SELECT 2' },
    ]);
  });

  it.each([
    "SELECT ';'",
    'SELECT 1 AS ";"',
    'SELECT /* ; */ 1',
    "SELECT name.split(/[;']/)",
    'SELECT tags.map(tag => { tag--; return tag; })',
  ])('does not split inside %s', sql => {
    expect(
      outlineScript(`${sql}; SELECT 2`).map(outline => outline.sql),
    ).toEqual([sql, 'SELECT 2']);
  });

  it('returns no statements for comments alone', () => {
    expect(outlineScript(' -- nothing\n; /* here */')).toEqual([]);
  });

  it.each([
    ['UPDATE t SET a = (SELECT 1 WHERE 1)', true],
    ['UPDATE t SET a = 1 WHERE a = 2', false],
    ['DELETE FROM t', true],
    ['DROP TABLE t', true],
    ['ALTER TABLE t DROP COLUMN a', true],
    ['ALTER TABLE t ADD a INT', false],
  ])('gives isDestructive for %s as %p', (sql, expected) => {
    expect(outlineScript(sql)[0].isDestructive).toBe(expected);
  });

  it('ends at the first invalid statement', () => {
    expect(
      outlineScript('SELECT 1; SELEC 2; SELECT 3').map(outline => outline.kind),
    ).toEqual(['select', 'invalid']);
  });
});

describe.each(["SELECT 'unclosed", '“quoted”', 'SELECT missing FROM t'])(
  'a script whose third statement is %s',
  statement => {
    const script = `INSERT INTO t VALUES (1);\nINSERT INTO t VALUES (2);\n${statement};\nINSERT INTO t VALUES (3)`;
    const createDatabase = () =>
      new InMemoryDatabase().runScript('CREATE TABLE t (a INT)');

    it('cites statement 3 and its line', () => {
      expect(
        catchEngineError(() => createDatabase().runScript(script)),
      ).toMatchObject({ statementNumber: 3, line: 3 });
    });

    it('runs only the first two statements', () => {
      const database = createDatabase();

      catchEngineError(() => database.runScript(script));

      expect(selectColumn('SELECT a FROM t', database)).toEqual([1, 2]);
    });
  },
);
