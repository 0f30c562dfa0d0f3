import {
  catchEngineError,
  createMenuDatabase,
  getStatementError,
  selectValue,
} from '../../../test/sql/fixtures';

describe('errors', () => {
  it.each([
    [
      'SELECT * FROM dishs',
      'Unknown table "dishs". Did you mean "dishes"?',
      15,
    ],
    [
      'SELECT nmae FROM dishes',
      'Unknown column "nmae". Did you mean "name"?',
      8,
    ],
    [
      'SELECT d.stok FROM dishes d',
      'Unknown column "stok". Did you mean "stock"?',
      10,
    ],
    [
      'SELECT "Coffee" FROM dishes',
      'Unknown column "Coffee". Text takes single quotes.',
      8,
    ],
    [
      'UPDATE dishes SET stok = 1',
      'Unknown column "stok". Did you mean "stock"?',
      19,
    ],
    [
      'SELECT COALESE(1, 2)',
      'Unknown function "COALESE". Did you mean "COALESCE"?',
      8,
    ],
    ['SELECT constructor(1)', 'Unknown function "constructor".', 8],
    [
      'SELEC 1',
      'Expected a statement but found "SELEC". Did you mean SELECT?',
      1,
    ],
    ['SELECT (1 + 2', 'Expected ")" but found the end of the statement.', 14],
    ['SELECT SUM(id FROM dishes', 'Expected ")" but found "FROM".', 15],
    ["SELECT 'a", "The closing ' is missing.", 8],
    ['SELECT 1 /* a', 'The closing */ is missing.', 10],
    ['SELECT 1st', '"1st" is not a number.', 8],
    ['SELECT \0', 'Unexpected character U+0000.', 8],
    [
      'SELECT 1 ORDER BY 2',
      'There is no result column 2. Use a number from 1 to 1.',
      19,
    ],
    ['SELECT 1; SELECT 2', 'Only one statement is allowed here.', 11],
    ['', 'There is no statement to run.', 1],
  ])('explains and locates the error in %j', (sql, message, column) => {
    expect(getStatementError(sql)).toMatchObject({
      message,
      statementNumber: 1,
      line: 1,
      column,
    });
  });

  it.each(['added > 2027', "DATE(added, '+1 week')", "PRINTF('%x', price)"])(
    'reports the invalid value in %s on its own line',
    expression => {
      expect(
        getStatementError(`SELECT\n${expression} FROM products`).line,
      ).toBe(2);
    },
  );

  it.each([
    ['UPDATE dishes SET stock = 5 AND id = 2', 'commas, not AND'],
    ['UPDATE dishes SET name = UPPER(name) AND id = 2', 'commas, not AND'],
    ['DELETE FROM dishes WHERE stock > 5 || id < 2', 'Use OR'],
    ['DELETE FROM dishes WHERE 1 < stock < 5', 'BETWEEN'],
    ["SELECT 'Total: ' || price * 2 FROM products", 'use parentheses'],
    ["SELECT name AS 'Dish' FROM dishes ORDER BY 'Dish'", '"Dish"'],
    ["SELECT COUNT(*) FROM dishes GROUP BY 'name'", '"name"'],
    ["DELETE FROM products WHERE price < '3,50'", 'decimal point'],
    ['SELECT FORMAT(1234.5, 2)', 'format first'],
    ["SELECT STRFTIME(added, '%Y') FROM products", 'format first'],
    ["SELECT DATE_FORMAT(added, '%Y') FROM products", 'Use STRFTIME'],
  ])('refuses %s and names the correction', (sql, expected) => {
    expect(getStatementError(sql).message).toContain(expected);
  });

  it('reports an ambiguous column', () => {
    expect(
      getStatementError('SELECT id FROM dishes, categories').message,
    ).toMatch(/^Column "id" is ambiguous/);
  });

  it.each(['‘', '’', '“', '„'])(
    'names the typographic quote %s and its line',
    quote => {
      const error = getStatementError(
        `SELECT *\nFROM dishes WHERE name = ${quote}Tea${quote}`,
      );

      expect(error).toMatchObject({
        message: expect.stringContaining(`typographic quote ${quote}`),
        line: 2,
        column: 26,
      });
    },
  );

  it('names a typographic quote that stands for the closing quote', () => {
    expect(getStatementError("SELECT 'Tea’").message).toContain(
      'typographic quote ’',
    );
  });

  it('accepts typographic quotes inside a string', () => {
    expect(selectValue("'Today’s “special”'")).toBe('Today’s “special”');
  });

  it.each([
    ['SELECT missing', 5, 17],
    ['SELECT\n missing', 6, 2],
  ])('locates an error in %j within its script', (sql, line, column) => {
    const source = { sql, statementNumber: 4, line: 5, column: 10 };

    expect(
      catchEngineError(() => createMenuDatabase().computeResult(source)),
    ).toMatchObject({ statementNumber: 4, line, column });
  });

  it.each([
    ['SELECT ROW_NUMBER() OVER (ORDER BY id) FROM dishes', 'window function'],
    ["SELECT 'a' NOT GLOB 'a'", 'GLOB'],
    ['SELECT TOP 1 id FROM dishes', 'TOP'],
    ['SELECT 1 EXCEPT ALL SELECT 1', 'EXCEPT ALL'],
    ['SELECT (1, 2) = (1, 2)', 'row value'],
    ['SELECT 1 > ALL (SELECT 1)', 'ALL'],
    ['SELECT EXTRACT(YEAR FROM added) FROM products', 'EXTRACT'],
    ['INSERT OR REPLACE INTO dishes (id) VALUES (1)', 'INSERT OR REPLACE'],
    [
      'INSERT INTO dishes (id) VALUES (1) ON CONFLICT DO NOTHING',
      'ON CONFLICT',
    ],
    ['DELETE FROM dishes RETURNING id', 'RETURNING'],
    ['DELETE FROM dishes LIMIT 1', 'DELETE ... LIMIT'],
    ['CREATE INDEX i ON dishes (id)', 'CREATE INDEX'],
    ['CREATE TABLE t (a INT, KEY by_a (a))', 'An index'],
    ['RENAME TABLE dishes TO menu', 'RENAME'],
    ['CREATE VIEW v AS SELECT 1', 'CREATE VIEW'],
    ['CREATE TABLE t (a INT CHECK (a > 0))', 'CHECK'],
    ['CREATE TABLE t (a INT, b INT, PRIMARY KEY (a, b))', 'several columns'],
    [
      'CREATE TABLE t (a INT REFERENCES categories ON DELETE CASCADE)',
      'ON DELETE CASCADE',
    ],
    ['BEGIN', 'transaction'],
    ['SELECT 1 === 1', '==='],
    ['SELECT !TRUE', 'Use NOT'],
    ['SELECT GROUP_CONCAT(id ORDER BY id) FROM dishes', 'in a subquery'],
    ['SELECT 1::text', '::'],
    ['SELECT Math.max(...tags) FROM products', 'spread'],
  ])('names the unsupported syntax in %s', (sql, feature) => {
    expect(getStatementError(sql)).toMatchObject({
      code: 'unsupported_syntax',
      message: expect.stringContaining(feature),
    });
  });
});
