import {
  createMenuDatabase,
  getStatementError,
  selectColumn,
  selectValue,
} from '../../../test/sql/fixtures';
import { InMemoryDatabase } from '../../../test/sql/InMemoryDatabase';

describe('arithmetic', () => {
  it.each([
    ['2 + 3 * 4 - 1', 13],
    ['7 / 2', 3],
    ['-7 / 2', -3],
    ['7 / 2.0', 3.5],
    ['7 % 4', 3],
    ['1 / 0', null],
    ['1 % 0', null],
    ['1 + NULL', null],
    ["'3 apples' + 1", 4],
    ['TRUE + TRUE', 2],
    ['0 * -1', 0],
    ['0x1e / 4', 7],
    ['COALESCE(7, 0.5) / 2', 3],
    ['COALESCE(NULL, 7.0, 1) / 2', 3.5],
    ['-(CASE WHEN 1 THEN 7 ELSE 0.5 END + 2) / 2', -4],
  ])('evaluates %s to %p', (expression, expected) => {
    expect(selectValue(expression)).toBe(expected);
  });

  it('does not truncate a whole value of a number column', () => {
    const database = new InMemoryDatabase().runScript(
      'CREATE TABLE t (weight NUMBER); INSERT INTO t VALUES (5)',
    );

    expect(selectValue('weight / 2 FROM t', database)).toBe(2.5);
  });

  it('reports an overflow', () => {
    expect(getStatementError('SELECT 1e308 * stock FROM dishes').code).toBe(
      'invalid_value',
    );
  });
});

describe('conditions', () => {
  it.each([
    ['NULL AND FALSE', false],
    ['NULL AND TRUE', null],
    ['NULL OR TRUE', true],
    ['NULL OR FALSE', null],
    ['NOT NULL', null],
    ['NOT 1 = 2', true],
    ['1 OR 0 AND 0', true],
    ['NULL = NULL', null],
    ['NULL IS NULL', true],
    ['1 IS NOT NULL', true],
    ['1 IS DISTINCT FROM NULL', true],
    ['2 IS TRUE', true],
    ['TRUE = 1', true],
    ["1 = '1'", false],
    ["9 < 'a'", true],
    ["'a' = 'A'", false],
    ["'a' = 'A' COLLATE NOCASE", true],
    ["'ab' = 'A' || 'B' COLLATE NOCASE", true],
    ["'tEA' COLLATE NOCASE IN (SELECT name FROM dishes)", true],
    ['2 BETWEEN 1 AND 2', true],
    ['3 NOT BETWEEN NULL AND 2', true],
    ['1 IN (1, NULL)', true],
    ['2 IN (1, NULL)', null],
    ['2 NOT IN (1, 3)', true],
    ['NULL IN ()', false],
    ['4 IN (id, stock) FROM dishes', true],
    ["id IN ('1') FROM dishes", true],
  ])('evaluates %s to %p', (expression, expected) => {
    expect(selectValue(expression)).toBe(expected);
  });

  it.each(['active', 'active = TRUE', 'active = 1', "active = 'true'"])(
    'filters a bool column with %s',
    condition => {
      expect(
        selectColumn(`SELECT price FROM products WHERE ${condition}`),
      ).toEqual([1.1]);
    },
  );
});

describe('LIKE', () => {
  it.each([
    ["'Tea' LIKE 't%'", true],
    ["'Crème' LIKE '%ÈME'", true],
    ["'Tea' LIKE 'T_'", false],
    ["'😀' LIKE '_'", true],
    ["'a\nb' LIKE 'a_b'", true],
    ["'abc' LIKE 'a.c'", false],
    ["'a' LIKE 'a%a'", false],
    ["'a' LIKE ''", false],
    ["'5%' LIKE '5!%' ESCAPE '!'", true],
    ["'50' LIKE '5!%' ESCAPE '!'", false],
    ["NULL NOT LIKE 'a'", null],
    ["'Teapot' LIKE name || '%' FROM dishes", true],
    ["tags LIKE '%vegan%' FROM products", true],
  ])('evaluates %s to %p', (expression, expected) => {
    expect(selectValue(expression)).toBe(expected);
  });

  it('does not backtrack on a pattern with many wildcards', () => {
    expect(
      selectValue(`'${'a'.repeat(5000)}' LIKE '${'%a'.repeat(50)}%b'`),
    ).toBe(false);
  });
});

describe('CASE, CAST and ||', () => {
  it.each([
    ["CASE WHEN NULL THEN 'a' WHEN 2 THEN 'b' END", 'b'],
    ["CASE 3 WHEN 1 THEN 'a' END", null],
    ["CASE NULL WHEN NULL THEN 'a' ELSE 'b' END", 'b'],
    ["CASE WHEN 1 THEN 1 ELSE JSON.parse('{') END", 1],
    ['CAST(-2.9 AS INTEGER)', -2],
    ["CAST('12px' AS INT)", 12],
    ['CAST(7 AS REAL) / 2', 3.5],
    ['CAST(2.25 AS DECIMAL(10, 1))', 2.3],
    ['CAST(2.5 AS NUMERIC(5))', 3],
    ["CAST('yes' AS BOOLEAN)", true],
    ['CAST(12 AS VARCHAR(5))', '12'],
    ["CAST('false' AS BOOLEAN)", false],
    ['CAST(NULL AS TEXT)', null],
    ["'it''s ' || 1", "it's 1"],
    ["'a' || NULL", null],
  ])('evaluates %s to %p', (expression, expected) => {
    expect(selectValue(expression)).toBe(expected);
  });
});

describe('+ on text', () => {
  it.each([
    "name + ' (new)'",
    "'#' + name.toUpperCase()",
    "'#' + id",
    'name.charAt(0).toUpperCase() + name.slice(1)',
  ])('refuses %s, which would read the text as 0', expression => {
    expect(
      getStatementError(`UPDATE dishes SET name = ${expression}`).message,
    ).toContain('Use ||');
  });

  it('adds text that is a number', () => {
    expect(selectValue("'1' + '2'")).toBe(3);
  });
});

describe('IN with an array', () => {
  it.each([
    ['id IN (?)', [1, 3], [['Tea'], ['Soup']]],
    ['id NOT IN (?)', ['1', '3'], [['Bun']]],
    ['id IN (?)', [], []],
    ['name COLLATE NOCASE IN (?)', ['BUN'], [['Bun']]],
  ])('evaluates %s against the items of %j', (condition, ids, expected) => {
    const { rows } = createMenuDatabase().runQuery(
      `SELECT name FROM dishes WHERE ${condition}`,
      [ids],
    );

    expect(rows).toEqual(expected);
  });

  it.each(['tags', '(tags)', "(name.split(' '))"])(
    'refuses %s as the list and names the alternative',
    list => {
      expect(
        getStatementError(`DELETE FROM products WHERE 'hot' NOT IN ${list}`)
          .message,
      ).toContain('includes(value)');
    },
  );
});
