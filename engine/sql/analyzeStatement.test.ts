import { createMenuDatabase } from '../../test/sql/fixtures';
import { analyzeStatement } from './analyzeStatement';

const { catalog } = createMenuDatabase({
  functions: [{ name: 'fail', params: [], body: 'throw new Error();' }],
});

function getTableName(tableId) {
  return catalog.tables.find(table => table.id === tableId)?.name ?? null;
}

function getColumnNames(keys) {
  const columns = catalog.tables.flatMap(table => table.columns);
  return keys
    .map(key => columns.find(column => column.id === key.columnId).name)
    .sort();
}

describe('analyzeStatement', () => {
  it.each([
    ['SELECT 1', [], null],
    [
      'SELECT 1 FROM dishes WHERE id IN (SELECT id FROM categories)',
      ['dishes', 'categories'],
      null,
    ],
    ['WITH dishes AS (SELECT 1) SELECT * FROM dishes', [], null],
    ['INSERT INTO dishes (id) VALUES (1)', [], 'dishes'],
    ['DELETE FROM dishes', ['dishes'], 'dishes'],
    ['DROP TABLE dishes', [], 'dishes'],
  ])(
    'finds the tables that %s reads and writes',
    (sql, expectedReadNames, expectedTargetName) => {
      const { readTableIds, targetTableId } = analyzeStatement(catalog, {
        sql,
      });

      expect(readTableIds.map(getTableName)).toEqual(expectedReadNames);
      expect(getTableName(targetTableId)).toBe(expectedTargetName);
    },
  );

  it.each([
    ['SELECT * FROM categories ORDER BY label', ['label'], ['id']],
    ['SELECT label FROM (SELECT * FROM categories)', ['label'], ['id']],
    ['SELECT [1].map(n => n * stock) FROM dishes', ['stock'], []],
    ['UPDATE dishes SET stock = 0 WHERE id = 1', ['id', 'stock'], []],
  ])(
    'separates named columns from wildcard columns in %s',
    (sql, expectedNamed, expectedWildcard) => {
      const { namedColumns, wildcardColumns } = analyzeStatement(catalog, {
        sql,
      });

      expect(getColumnNames(namedColumns)).toEqual(expectedNamed);
      expect(getColumnNames(wildcardColumns)).toEqual(expectedWildcard);
    },
  );

  it('needs no parameter values', () => {
    const { resultColumns } = analyzeStatement(catalog, {
      sql: 'SELECT price FROM products WHERE name LIKE :name LIMIT :count + 1',
    });

    expect(resultColumns).toEqual([{ name: 'price', type: 'currency' }]);
  });

  it.each([
    ['UPPER(d.name)', false],
    ['RANDOM()', false],
    ['name.trim()', true],
    ['name.length', true],
    ['name[0]', true],
    ['fail()', true],
    ['parseInt(name)', true],
    ['new Date()', true],
    ['{name}', true],
    ['`${name}`', true],
    ['SUM((SELECT 1 ORDER BY fail()))', true],
  ])('gives usesJavaScript for %s as %p', (expression, expected) => {
    expect(
      analyzeStatement(catalog, { sql: `SELECT ${expression} FROM dishes d` })
        .usesJavaScript,
    ).toBe(expected);
  });

  it('runs no user code', () => {
    expect(
      analyzeStatement(catalog, {
        sql: "SELECT fail(), [fail()], JSON.parse('{')",
      }).kind,
    ).toBe('select');
  });
});
