import { createMenuDatabase, selectValue } from '../../../test/sql/fixtures';
import { InMemoryDatabase } from '../../../test/sql/InMemoryDatabase';

function createPriceDatabase(price) {
  return new InMemoryDatabase().runScript(
    `CREATE TABLE t (price CURRENCY); INSERT INTO t VALUES (${price})`,
  );
}

describe('currency', () => {
  it.each([
    ['SUM(price)', 3.3],
    ['AVG(price)', 1.65],
    ['SUM(price * 3)', 9.9],
    ['SUM(price * 0.00007)', 0.000231],
  ])('computes %s of 1.10 and 2.20 exactly', (expression, expected) => {
    expect(selectValue(`${expression} FROM products`)).toBe(expected);
  });

  it.each([
    ['5.00', 'price / 2', 2.5],
    ['5.00', 'COALESCE(price, 0) / 2', 2.5],
    ['0.10', 'price + 0.2', 0.3],
    ['1000000.10', 'price - 1000000', 0.1],
    ['19.99', 'price = 19.99', true],
    ['1.10', 'price * 3 = 3.3', true],
    ['3.30', "price || ' EUR'", '3.30 EUR'],
    ['3.30', "'Price: ' || COALESCE(price, 'ask staff')", 'Price: 3.30'],
    ['3.30', "PRINTF('%s, %.3f', price, price / 4)", '3.30, 0.825'],
    ['10.00', 'CEIL(price * (1 - 0.7))', 3],
    ['50.00', 'CEIL(price / 12 * 12)', 50],
    ['3.30', "price * 2 > '5'", true],
    ['0.10', "COALESCE(price, 'Free') + Math.abs(0.2)", 0.3],
    ['2.60', 'Math.round(price)', 3],
    ['1', 'CAST(1.005 AS DECIMAL(10, 2))', 1.01],
  ])('for %s evaluates %s to %p', (price, expression, expected) => {
    expect(
      selectValue(`${expression} FROM t`, createPriceDatabase(price)),
    ).toBe(expected);
  });

  it.each([
    ['19.99', 1999],
    ["'4.5'", 450],
    ['price * 0.5', 58],
    ['price * -0.5', -58],
    ['1.005', 101],
    ['[price, 0].map(value => value * 0.5)[0]', 58],
    ['price / 3 * 3', 115],
    ['-0.001', 0],
  ])(
    'writes %s for a price of 1.15 as %p minor units',
    (expression, expected) => {
      const { changes } = createPriceDatabase('1.15').computeResult({
        sql: `UPDATE t SET price = ${expression}`,
      });

      expect(changes[0].values.price).toBe(expected);
    },
  );

  it.each([
    ['price * 2', 'currency'],
    ['-price', 'currency'],
    ['ROUND(AVG(price), 1)', 'currency'],
    ['CASE WHEN active THEN price ELSE 0 END', 'currency'],
    ["COALESCE(price, 'Ask staff')", 'currency'],
    ["IIF(active, COALESCE(price, 'Ask staff'), 'Sold out')", 'currency'],
    ["(SELECT COALESCE(price, 'Ask staff'))", 'currency'],
    ['IIF(active, Math.floor(price), price)', 'currency'],
    ['GREATEST(price, Math.round(price))', 'currency'],
    ["MIN(COALESCE(price, 'Ask staff'))", 'currency'],
    ["SUM(COALESCE(price, 'Ask staff'))", 'currency'],
    ['price / price', 'number'],
    ['COUNT(price)', 'int'],
  ])('infers the type of %s as %s', (expression, expected) => {
    const { columns } = createMenuDatabase().runQuery(
      `SELECT ${expression} FROM products`,
    );

    expect(columns[0].type).toBe(expected);
  });
});

describe('currency with fallback text', () => {
  const sql =
    "SELECT * FROM (SELECT COALESCE(price, 'Ask staff') AS label FROM t) ORDER BY label";

  it('stays currency through a subquery', () => {
    expect(createPriceDatabase('2.50').runQuery(sql).columns[0].type).toBe(
      'currency',
    );
  });

  it('is written to a text column with two decimals', () => {
    const { changes } = createMenuDatabase().computeResult({
      sql: "UPDATE products SET name = COALESCE(price, 'Ask staff')",
    });

    expect(changes[0].values.name).toBe('1.10');
  });

  it('sorts by amount', () => {
    const database = createPriceDatabase('NULL').runScript(
      'INSERT INTO t VALUES (10), (2.50)',
    );

    expect(database.runQuery(sql).rows).toEqual([[2.5], [10], ['Ask staff']]);
  });
});
