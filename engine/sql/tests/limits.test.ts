import {
  catchEngineError,
  getStatementError,
  selectColumn,
  selectRows,
  selectValue,
} from '../../../test/sql/fixtures';
import { InMemoryDatabase } from '../../../test/sql/InMemoryDatabase';
import { outlineScript } from '..';

function createNumberDatabase(rowCount) {
  const database = new InMemoryDatabase().runScript('CREATE TABLE t (n INT)');
  database.loadRows(
    't',
    Array.from({ length: rowCount }, (_, index) => [index]),
  );
  return database;
}

describe('limits', () => {
  it('measures SQL text in UTF-8 bytes', () => {
    expect(getStatementError(`SELECT '${'€'.repeat(350_000)}'`).message).toBe(
      'The SQL text exceeds the limit of 1 MB.',
    );
  });

  it('refuses a script over 1 MB', () => {
    expect(
      catchEngineError(() => outlineScript('SELECT 1;'.repeat(120_000))).code,
    ).toBe('limit_exceeded');
  });

  it('accepts an expression of depth 200', () => {
    expect(
      selectValue(`${'ABS('.repeat(200)}id${')'.repeat(200)} FROM dishes`),
    ).toBe(1);
  });

  it.each([
    ['parentheses', `${'('.repeat(201)}1${')'.repeat(201)}`],
    ['NOT', `${'NOT '.repeat(50_000)}1`],
    ['a sum', `1${' + 1'.repeat(5000)}`],
    ['method calls', `'a'${'.trim()'.repeat(5000)}`],
    ['subqueries', `* FROM ${'(SELECT * FROM '.repeat(5000)}`],
  ])('refuses a depth over 200 in %s', (_, expression) => {
    expect(getStatementError(`SELECT ${expression}`).message).toBe(
      'The expression exceeds the depth limit of 200.',
    );
  });

  it('does not count the terms of a long OR as depth', () => {
    const terms = Array.from(
      { length: 1000 },
      (_, index) => `id = ${index + 3}`,
    );

    expect(
      selectColumn(`SELECT name FROM dishes WHERE ${terms.join(' OR ')}`),
    ).toEqual(['Soup']);
  });

  it('returns 100,000 rows', () => {
    expect(
      selectRows(
        'SELECT a.n FROM t a, t b, t c LIMIT 100000',
        createNumberDatabase(1000),
      ),
    ).toHaveLength(100_000);
  });

  it('stops at the first row over 100,000', () => {
    expect(
      getStatementError(
        'SELECT a.n FROM t a, t b, t c, t d',
        createNumberDatabase(1000),
      ).message,
    ).toContain('limit of 100,000 rows');
  });

  it('stops a sort that would hold over 1,000,000 rows', () => {
    expect(
      getStatementError(
        'SELECT 1 FROM t a, t b, t c ORDER BY 1',
        createNumberDatabase(1000),
      ).message,
    ).toContain('limit of 1,000,000 rows');
  });

  it.each([
    ['64 tables', `1 FROM dishes${', dishes'.repeat(64)}`],
    ['2000 columns', `1${', 1'.repeat(2000)}`],
    ['9007199254740991', '9007199254740993'],
    ['1000 arguments', `CONCAT(1${', 1'.repeat(1000)})`],
  ])('names the limit of %s', (limit, selectList) => {
    expect(getStatementError(`SELECT ${selectList}`).message).toContain(
      `limit of ${limit}`,
    );
  });
});
