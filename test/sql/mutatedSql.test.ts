import fc from 'fast-check';
import { EngineError } from '../../engine/protocol/EngineError';
import { analyzeStatement, outlineScript } from '../../engine/sql';
import { createMenuDatabase } from './fixtures';

const STATEMENTS = [
  "SELECT d.name, c.* FROM dishes d\nLEFT JOIN categories c ON d.category_id = c.id WHERE name LIKE 'T%' ESCAPE '!' ORDER BY 1 DESC LIMIT 2 OFFSET 1",
  "SELECT id % 2 AS parity, COUNT(DISTINCT stock), GROUP_CONCAT(name, '-') FROM dishes GROUP BY parity HAVING MAX(id) BETWEEN 1 AND 3",
  'WITH r(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM r LIMIT 3) SELECT CASE WHEN n IN (SELECT id FROM dishes) THEN CAST(n AS TEXT) END FROM r LIMIT 5',
  'SELECT name.replace(/\\s+/g, "-"), tags.map(tag => tag + price)[0], new Date(added).getFullYear(), Math.round(price / 2) FROM products',
  "SELECT price.toLocaleString('de-DE', {style: 'percent'}), STRFTIME('%Y', sold, '+1 day'), PRINTF('%.2f', double(price)), ROUND(price, 1) FROM products",
  "INSERT INTO products (name, price, tags) VALUES ('Pie', 1.5, ['hot']), (NULL, 2, 'vegan');\nDELETE FROM dishes WHERE NOT EXISTS (SELECT 1)",
  "UPDATE products SET price = COALESCE(price, 0.5) * 2, active = NOT active WHERE sold > '2027-01-01' OR added IS NULL",
  "CREATE TABLE IF NOT EXISTS t (id INTEGER PRIMARY KEY, size ENUM('s', 'm') NOT NULL DEFAULT 's', total DECIMAL(10, 2) REFERENCES categories(id))",
  'ALTER TABLE dishes ADD COLUMN rating RANGE(1, 5), RENAME name TO title; DROP TABLE IF EXISTS categories',
];

const splitTokens = sql => sql.match(/\s*(?:\w+|\S)/g);
const FRAGMENTS = [
  ...new Set(STATEMENTS.flatMap(splitTokens)),
  ...['`', '\\', '/*', '--', '?', '’', '\0', '\ud800', ' 1e308', ' __proto__'],
];

const mutationArbitrary = fc.record({
  index: fc.noBias(fc.nat(1000)),
  deletedCount: fc.nat(2),
  insertedTokens: fc.array(fc.noBias(fc.constantFrom(...FRAGMENTS)), {
    maxLength: 1,
  }),
});

const mutatedSqlArbitrary = fc
  .tuple(
    fc.constantFrom(...STATEMENTS),
    fc.array(mutationArbitrary, { minLength: 1, maxLength: 2 }),
  )
  .map(([statement, mutations]) => {
    const tokens = splitTokens(statement);
    for (const { index, deletedCount, insertedTokens } of mutations) {
      tokens.splice(index % tokens.length, deletedCount, ...insertedTokens);
    }
    return tokens.join('');
  });

const database = createMenuDatabase({
  functions: [{ name: 'double', params: ['x'], body: 'return x * 2;' }],
});

function isPositionInText({ statementNumber, line, column }, text) {
  return (
    statementNumber >= 1 &&
    column >= 1 &&
    column <= text.split('\n')[line - 1].length + 1
  );
}

/** Returns what running `sql` throws, unless that is an EngineError with a position in `sql`. */
function findUnexpectedError(sql) {
  try {
    for (const source of outlineScript(sql)) {
      analyzeStatement(database.catalog, source);
      database.computeResult(source);
    }
    return null;
  } catch (error) {
    return error instanceof EngineError && isPositionInText(error.position, sql)
      ? null
      : error;
  }
}

it('gives a result or a positioned error for mutated SQL', () => {
  fc.assert(
    fc.property(mutatedSqlArbitrary, sql => {
      expect(findUnexpectedError(sql)).toBeNull();
    }),
    { seed: 1, numRuns: 3000 },
  );
});
