import {
  createMenuDatabase,
  getStatementError,
} from '../../../test/sql/fixtures';

const database = createMenuDatabase();
const [dishes, categories] = database.catalog.tables;
const [idColumn, labelColumn] = categories.columns;

function computeChange(sql) {
  return database.computeResult({ sql }).change;
}

function defineColumn(definition) {
  return computeChange(`CREATE TABLE t (cell ${definition})`).columns[0];
}

describe('CREATE TABLE', () => {
  it.each(
    'varchar text int number date datetime bool currency url image fsimage range email tel file'.split(
      ' ',
    ),
  )('accepts the type %s', type => {
    expect(defineColumn(type).type).toBe(type);
  });

  it.each([
    ['INTEGER', { type: 'int' }],
    ['VARCHAR(50)', { type: 'varchar' }],
    ['VARCHAR(1000)', { type: 'text' }],
    ['DECIMAL(10,2)', { type: 'currency' }],
    ['DECIMAL(10,3)', { type: 'number' }],
    ['DOUBLE PRECISION', { type: 'number' }],
    ['BOOLEAN', { type: 'bool' }],
    ['TIMESTAMP', { type: 'datetime' }],
    ["ENUM('a', 'b')", { type: 'enum', options: { values: ['a', 'b'] } }],
    [
      "SET('a', 'b') DEFAULT 'a'",
      { type: 'set', options: { values: ['a', 'b'] }, defaultValue: ['a'] },
    ],
    [
      'RANGE(-1, 1, 0.5)',
      { type: 'range', options: { min: -1, max: 1, step: 0.5 } },
    ],
    ['TEXT NOT NULL UNIQUE', { required: true, unique: true }],
    [
      'INTEGER PRIMARY KEY',
      { required: true, unique: true, defaultGenerator: 'autoIncrement' },
    ],
    [
      'INT, CONSTRAINT t_key PRIMARY KEY (cell)',
      { required: true, unique: true, defaultGenerator: 'autoIncrement' },
    ],
    ['INT AUTOINCREMENT', { defaultGenerator: 'autoIncrement' }],
    ['INT DEFAULT -1 NOT NULL', { defaultValue: -1, required: true }],
    ['CURRENCY DEFAULT 19.99', { defaultValue: 1999 }],
    ['BOOL DEFAULT 0', { defaultValue: false }],
    ['DATETIME DEFAULT CURRENT_TIMESTAMP', { defaultGenerator: 'currentTime' }],
    ["DATE DEFAULT (DATE('now'))", { defaultGenerator: 'currentTime' }],
  ])('maps %s', (definition, expected) => {
    expect(defineColumn(definition)).toMatchObject(expected);
  });

  it.each([
    'INT REFERENCES categories',
    'INT REFERENCES categories(id) ON DELETE RESTRICT',
    'INT, FOREIGN KEY (cell) REFERENCES categories(id)',
  ])('maps %s to a reference by id', definition => {
    expect(defineColumn(definition).reference).toEqual({
      tableId: categories.id,
      columnId: idColumn.id,
    });
  });

  it.each([
    'id INT PRIMARY KEY, manager INT REFERENCES staff',
    'manager INT REFERENCES Staff(ID), id INT UNIQUE',
    'id INT, manager INT, FOREIGN KEY (MANAGER) REFERENCES staff, PRIMARY KEY (id)',
  ])('maps %s to a self-reference by name', definitions => {
    expect(
      computeChange(`CREATE TABLE staff (${definitions})`).selfReferences,
    ).toEqual([{ columnName: 'manager', keyColumnName: 'id' }]);
  });
});

describe('ALTER TABLE', () => {
  it('renames a table, giving the version that it changes', () => {
    expect(computeChange('ALTER TABLE categories RENAME TO groups')).toEqual({
      operation: 'alter',
      tableId: categories.id,
      version: 1,
      name: 'groups',
      columns: categories.columns,
    });
  });

  it.each([
    [
      'ADD COLUMN rank INT',
      [idColumn, labelColumn, { name: 'rank', type: 'int', options: {} }],
    ],
    ['DROP COLUMN label', [idColumn]],
    [
      'RENAME COLUMN label TO title',
      [idColumn, { ...labelColumn, name: 'title' }],
    ],
    [
      'ALTER COLUMN label SET NOT NULL, ADD UNIQUE (label)',
      [idColumn, { ...labelColumn, required: true, unique: true }],
    ],
    [
      'ALTER COLUMN label TYPE EMAIL',
      [idColumn, { ...labelColumn, type: 'email' }],
    ],
    [
      "ALTER label SET DEFAULT 'Other'",
      [idColumn, { ...labelColumn, defaultValue: 'Other' }],
    ],
  ])('applies %s and keeps column ids', (action, expected) => {
    expect(
      computeChange(`ALTER TABLE categories ${action}`).columns,
    ).toMatchObject(expected);
  });
});

describe('schema statements', () => {
  it('drops a table by id', () => {
    expect(computeChange('DROP TABLE IF EXISTS DISHES')).toEqual({
      operation: 'drop',
      tableId: dishes.id,
    });
  });

  it.each([
    'CREATE TABLE IF NOT EXISTS dishes (id INT)',
    'DROP TABLE IF EXISTS missing',
    'ALTER TABLE IF EXISTS missing DROP id',
    'ALTER TABLE dishes ADD COLUMN IF NOT EXISTS name TEXT',
    'ALTER TABLE dishes DROP COLUMN IF EXISTS missing',
  ])('changes nothing for %s', sql => {
    expect(computeChange(sql)).toEqual({ operation: 'none' });
  });

  it.each([
    ['CREATE TABLE Dishes (id INT)', 'Table "Dishes" already exists.'],
    ['CREATE TABLE t (a INT, A INT)', 'The column "A" is listed twice.'],
    [
      'CREATE TABLE t (a INTEGR)',
      'Unknown type "INTEGR". Did you mean "INTEGER"?',
    ],
    [
      'CREATE TABLE t (a TEXT AUTOINCREMENT)',
      'AUTOINCREMENT needs an INTEGER column',
    ],
    [
      'CREATE TABLE t (a TEXT DEFAULT CURRENT_TIMESTAMP)',
      'needs a DATE or DATETIME column',
    ],
    [
      'CREATE TABLE t (a INT REFERENCES dishes)',
      'Table "dishes" has no primary key.',
    ],
    [
      'ALTER TABLE dishes RENAME name TO stock',
      'Column "stock" already exists.',
    ],
  ])('refuses %s', (sql, expected) => {
    expect(getStatementError(sql, database).message).toContain(expected);
  });
});
