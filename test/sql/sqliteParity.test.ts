import fc from 'fast-check';
import initSqlJs from 'sql.js';
import { InMemoryDatabase } from './InMemoryDatabase';
import {
  queryArbitrary,
  setupArbitrary,
  writeArbitrary,
} from './sqlArbitraries';

let sqlJs;

beforeAll(async () => {
  sqlJs = await initSqlJs();
});

function querySqlite(script, query) {
  const database = new sqlJs.Database();
  try {
    return database.run(script).exec(query)[0]?.values ?? [];
  } finally {
    database.close();
  }
}

function queryEngine(script, query) {
  return new InMemoryDatabase().runScript(script).runQuery(query).rows;
}

/** SQLite has no booleans, and JSON prints its -0 as 0. */
function serializeRows(rows) {
  return JSON.stringify(rows, (_, value) =>
    typeof value === 'boolean' ? Number(value) : value,
  );
}

describe('parity with SQLite', () => {
  it('returns the same rows for generated queries', () => {
    fc.assert(
      fc.property(setupArbitrary, queryArbitrary, (script, query) => {
        expect(serializeRows(queryEngine(script, query))).toBe(
          serializeRows(querySqlite(script, query)),
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('leaves the same rows after generated writes', () => {
    const query = 'SELECT * FROM t1';

    fc.assert(
      fc.property(setupArbitrary, writeArbitrary, (setup, write) => {
        expect(serializeRows(queryEngine(setup + write, query))).toBe(
          serializeRows(querySqlite(setup + write, query)),
        );
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
