import {
  getStatementError,
  selectColumn,
  selectValue,
} from '../../../test/sql/fixtures';

describe('scalar functions', () => {
  it.each([
    ['ABS(-3)', 3],
    ['ROUND(-2.5)', -3],
    ['ROUND(1.005, 2)', 1.01],
    ['ROUND(1250, -2)', 1300],
    ['CEIL(-0.5)', 0],
    ['FLOOR(1.9)', 1],
    ['SIGN(-4)', -1],
    ['SQRT(-1)', null],
    ['POWER(2, 10)', 1024],
    ['MOD(5.5, 2)', 1.5],
    ['LOG(1000)', 3],
    ["LENGTH('a😀')", 2],
    ['LENGTH(NULL)', null],
    ["UPPER('crème')", 'CRÈME'],
    ["LOWER('TEA')", 'tea'],
    ["TRIM('  a ')", 'a'],
    ["LTRIM('xxax', 'x')", 'ax'],
    ["RTRIM(' a ')", ' a'],
    ["SUBSTR('a😀cd', 2, 2)", '😀c'],
    ["SUBSTR('abcd', -2)", 'cd'],
    ["LEFT('abc', 2)", 'ab'],
    ["RIGHT('abc', 5)", 'abc'],
    ["INSTR('😀ab', 'b')", 3],
    ["REPLACE('a.b.', '.', '$&')", 'a$&b$&'],
    ["CONCAT('a', NULL, 1)", 'a1'],
    ["CONCAT_WS('-', 'a', NULL, 'b')", 'a-b'],
    ['CHAR(72, 105)', 'Hi'],
    ["UNICODE('é')", 233],
    [
      "PRINTF('%03d|%-3s|%.2f|%,d%%', 7, 'a', 2.5, 12345)",
      '007|a  |2.50|12,345%',
    ],
    ["PRINTF('%.3d', 5)", '005'],
    ['COALESCE(NULL, 0, 1)', 0],
    ["IFNULL(NULL, 'a')", 'a'],
    ['NULLIF(1, 1)', null],
    ['NULLIF(1, NULL)', 1],
    ["IIF(1 > 2, 'a', 'b')", 'b'],
    ['MAX(1, 3, 2)', 3],
    ['MIN(1, NULL)', null],
    ['LEAST(2, 1)', 1],
    ['TYPEOF(1)', 'integer'],
    ['TYPEOF(1.0)', 'real'],
    ['TYPEOF(NULL)', 'null'],
  ])('evaluates %s to %p', (expression, expected) => {
    expect(selectValue(expression)).toBe(expected);
  });

  it('evaluates RANDOM() for each row', () => {
    expect(selectColumn('SELECT DISTINCT RANDOM() FROM dishes')).toHaveLength(
      3,
    );
  });

  it.each([
    ['ABS()', 'ABS() takes 1 argument, not 0.'],
    ["SUBSTR('a')", 'SUBSTR() takes 2 or 3 arguments, not 1.'],
    ['COALESCE(1)', 'COALESCE() takes at least 2 arguments, not 1.'],
  ])('reports the wrong argument count in %s', (expression, expected) => {
    expect(getStatementError(`SELECT ${expression}`).message).toBe(expected);
  });
});
