import {
  EngineError,
  type EngineErrorData,
} from '../../engine/protocol/EngineError';
import type { Catalog, JsonValue } from '../../engine/protocol/schema';
import { InMemoryDatabase } from './InMemoryDatabase';

const MENU_SCRIPT = `
  CREATE TABLE dishes (id INT, name VARCHAR, stock INT, category_id INT);
  INSERT INTO dishes VALUES (1, 'Tea', 4, 10), (2, 'Bun', NULL, 20), (3, 'Soup', 8, NULL);
  CREATE TABLE categories (id INT UNIQUE, label VARCHAR);
  INSERT INTO categories VALUES (10, 'Drinks'), (20, 'Bakery');
  CREATE TABLE products (
    name VARCHAR, price CURRENCY, tags SET('hot', 'vegan'), added DATE, sold DATETIME, active BOOL
  );
  INSERT INTO products VALUES
    ('Green  tea', 1.10, 'hot,vegan', '2027-03-01', '2027-06-10T17:30:00Z', TRUE),
    ('Rye bun', 2.20, NULL, NULL, NULL, FALSE);
`;

/** Returns a database with the tables `dishes`, `categories` and `products`. */
export function createMenuDatabase(
  catalog: Partial<Catalog> = {},
): InMemoryDatabase {
  return new InMemoryDatabase(catalog).runScript(MENU_SCRIPT);
}

export function selectRows(
  sql: string,
  database = createMenuDatabase(),
): JsonValue[][] {
  return database.runQuery(sql).rows;
}

export function selectColumn(
  sql: string,
  database = createMenuDatabase(),
): JsonValue[] {
  return selectRows(sql, database).map(([value]) => value);
}

/** Returns the first value of `SELECT expression`. */
export function selectValue(
  expression: string,
  database = createMenuDatabase(),
): JsonValue {
  return selectColumn(`SELECT ${expression}`, database)[0];
}

export function catchEngineError(action: () => unknown): EngineErrorData {
  try {
    action();
  } catch (error) {
    if (error instanceof EngineError) {
      return error.toJSON();
    }
    throw error;
  }
  throw new Error('Expected an EngineError, but nothing was thrown.');
}

export function getStatementError(
  sql: string,
  database = createMenuDatabase(),
): EngineErrorData {
  return catchEngineError(() => database.computeResult({ sql }));
}
