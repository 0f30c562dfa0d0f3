import {
  catchEngineError,
  createMenuDatabase,
  getStatementError,
  selectValue,
} from '../../../test/sql/fixtures';
import { callCustomFunction } from '..';

const database = createMenuDatabase({
  functions: [
    { name: 'double', params: ['x'], body: 'return x*2' },
    {
      name: 'quadruple',
      params: ['x'],
      body: 'return double(double(x)); // twice',
    },
    {
      name: 'factorial',
      params: ['n'],
      body: 'return n < 2 ? 1 : n * factorial(n - 1);',
    },
    {
      name: 'sign',
      params: ['x'],
      body: 'return x === null ? "none" : "some";',
    },
    { name: 'fail', params: [], body: 'throw new Error("Out of stock");' },
    { name: 'broken', params: [], body: 'const a = 1;\nreturn a +;' },
    { name: 'callBroken', params: [], body: 'return broken();' },
    { name: 'unbalanced', params: [], body: 'return 1; } {' },
    {
      name: 'total',
      params: ['price', 'quantity'],
      body: 'return price * quantity;',
    },
    { name: 'defer', params: [], body: 'return Promise.resolve(1);' },
  ],
});

describe('custom functions in SQL', () => {
  it.each([
    ['double(5)', 10],
    ['DOUBLE(5)', 10],
    ['quadruple(2)', 8],
    ['factorial(5)', 120],
    ['[1, 2].map(double)', [2, 4]],
    ['[1].map(n => double(n) + 1)', [3]],
    ['SUM(double(id)) FROM dishes', 12],
  ])('evaluates %s to %p', (expression, expected) => {
    expect(selectValue(expression, database)).toEqual(expected);
  });

  it.each([
    ['sign(1)', 'some'],
    ['total(2, 3)', 6],
  ])(
    'prefers the custom function to the built-in in %s',
    (expression, expected) => {
      expect(selectValue(expression, database)).toBe(expected);
    },
  );

  it('passes NULL to the function', () => {
    expect(selectValue('sign(NULL)', database)).toBe('none');
  });

  it('reports an exception at the position of the call', () => {
    expect(getStatementError('SELECT 1,\n  fail()', database)).toMatchObject({
      code: 'function_error',
      message: 'fail() failed: Out of stock',
      line: 2,
      column: 3,
    });
  });

  it('names the indirectly called function that has a syntax error', () => {
    expect(getStatementError('SELECT callBroken()', database).message).toBe(
      'Function "broken" has a syntax error: Unexpected token.',
    );
  });

  it('refuses an asynchronous result', () => {
    expect(getStatementError('SELECT defer()', database).message).toContain(
      'cannot be asynchronous',
    );
  });
});

describe('callCustomFunction', () => {
  it('returns the result for the given arguments', () => {
    expect(callCustomFunction(database.catalog, 'quadruple', [3])).toBe(12);
  });

  it('reports an exception', () => {
    expect(
      catchEngineError(() => callCustomFunction(database.catalog, 'fail', [])),
    ).toEqual({
      code: 'function_error',
      message: 'fail() failed: Out of stock',
    });
  });

  it.each([
    ['broken', 2, 11],
    ['unbalanced', 1, 11],
  ])('locates the syntax error in the body of %s', (name, line, column) => {
    expect(
      catchEngineError(() => callCustomFunction(database.catalog, name, [])),
    ).toMatchObject({ code: 'syntax_error', line, column });
  });
});
