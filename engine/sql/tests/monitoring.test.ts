import { getStatementError, selectValue } from '../../../test/sql/fixtures';
import { InMemoryDatabase } from '../../../test/sql/InMemoryDatabase';
import { EngineError } from '../../protocol/EngineError';

const ROW_COUNT = 5000;

function createMonitoredDatabase() {
  const database = new InMemoryDatabase({
    functions: [
      {
        name: 'addTax',
        params: ['x'],
        body: 'if (x < 0) { return 0; } return Math.round(x * 1.19);',
      },
      { name: 'useLoop', params: ['x'], body: 'while (x < 0) {} return x;' },
      { name: 'useCall', params: ['x'], body: 'return /a+/.test(x);' },
    ],
  }).runScript('CREATE TABLE t (n INT, parity INT)');
  database.loadRows(
    't',
    Array.from({ length: ROW_COUNT }, (_, index) => [index, index % 2]),
  );
  database.monitor = {
    onProgress: jest.fn(),
    onUserCallStart: jest.fn(),
    onUserCallEnd: jest.fn(),
  };
  return database;
}

describe('progress reports', () => {
  it('lets the monitor abort a join that returns no rows', () => {
    const database = createMonitoredDatabase();
    database.monitor.onProgress.mockImplementation(() => {
      if (database.monitor.onProgress.mock.calls.length > 20) {
        throw new EngineError('statement_timeout', 'Timed out');
      }
    });

    expect(
      getStatementError(
        'SELECT 1 FROM t a, t b, t c WHERE a.n + b.n + c.n < 0',
        database,
      ),
    ).toMatchObject({ code: 'statement_timeout', statementNumber: 1 });
  });

  // A nested loop over these rows would report progress about 6,000 times.
  it.each([
    'FROM t a JOIN t b ON a.n = b.n',
    'FROM t a, t b, t c WHERE a.n = c.n AND b.n + 1 = c.n + 1',
    'FROM t a JOIN t b ON a.n = b.n RIGHT JOIN t c ON c.n = b.n',
    'FROM t a WHERE n IN (SELECT n FROM t)',
    'FROM t a WHERE n <= (SELECT MAX(n) FROM t b WHERE b.parity = a.parity)',
    'FROM t a WHERE EXISTS (SELECT 1 FROM t b WHERE b.n = a.n)',
    'FROM t a WHERE (SELECT COUNT(*) FROM t b JOIN t c ON b.n = c.n WHERE c.n = a.n) = 1',
    'FROM t a WHERE (SELECT COUNT(*) FROM t b LEFT JOIN t c ON b.n = c.n WHERE b.n = a.n) = 1',
  ])('takes a linear number of steps for %s', clauses => {
    const database = createMonitoredDatabase();

    expect(selectValue(`COUNT(*) ${clauses}`, database)).toBe(ROW_COUNT);
    expect(database.monitor.onProgress.mock.calls.length).toBeLessThan(20);
  });
});

describe('user call reports', () => {
  it.each([
    ['useLoop(n)', 2],
    ['useCall(n)', 2],
    ['n.toFixed(1)', 2],
    ['addTax(n)', 0],
    ['ABS(n)', 0],
  ])('reports %s on two rows %i times', (expression, expected) => {
    const database = createMonitoredDatabase();

    database.runQuery(`SELECT ${expression} FROM t LIMIT 2`);

    expect(database.monitor.onUserCallStart).toHaveBeenCalledTimes(expected);
    expect(database.monitor.onUserCallEnd).toHaveBeenCalledTimes(expected);
  });

  it('reports the end of a call that throws', () => {
    const database = createMonitoredDatabase();

    getStatementError("SELECT JSON.parse('{')", database);

    expect(database.monitor.onUserCallEnd).toHaveBeenCalledTimes(1);
  });
});
