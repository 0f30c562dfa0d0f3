import { buildColumn } from '../../../test/support/rowFixtures';
import { parseCellDraft, toCellDraft } from './cellDrafts';
import {
  collectValues,
  createFieldEdits,
  findChangedColumns,
  getDuplicateValues,
  keepEdits,
} from './rowEdits';

const converter = {
  toDraft: ({ type }, value) => toCellDraft(type, value, '.'),
  parseDraft: ({ type }, draft) => parseCellDraft(type, draft, '.'),
};
const nameColumn = buildColumn('name', 'varchar');
const priceColumn = buildColumn('price', 'currency');

function createFieldsWithTypedPrice() {
  const [name, price] = createFieldEdits(
    [nameColumn, priceColumn],
    { name: 'Tea', price: 250 },
    converter,
  );
  return [name, { ...price, draft: '3' }];
}

function collectUntouchedInsert(columns) {
  return collectValues(
    createFieldEdits(columns, {}, converter),
    'insert',
    converter,
  ).values;
}

it('inserts the untouched defaults 0 and false', () => {
  expect(
    collectUntouchedInsert([
      buildColumn('stock', 'int', { required: true, defaultValue: 0 }),
      buildColumn('vegan', 'bool', { required: true, defaultValue: false }),
    ]),
  ).toEqual({ stock: 0, vegan: false });
});

it('omits an empty column that the server fills', () => {
  expect(
    collectUntouchedInsert([
      buildColumn('added', 'date', { defaultGenerator: 'currentTime' }),
    ]),
  ).toEqual({});
});

it('starts a column named constructor as NULL', () => {
  expect(
    Object.entries(
      collectUntouchedInsert([buildColumn('constructor', 'varchar')]),
    ),
  ).toEqual([['constructor', null]]);
});

it('updates only edited columns', () => {
  expect(
    collectValues(createFieldsWithTypedPrice(), 'update', converter).values,
  ).toEqual({ price: 300 });
});

it('does not report a value that the form sent as changed by someone else', () => {
  expect(
    findChangedColumns(
      createFieldsWithTypedPrice(),
      { name: 'Chai', price: 300 },
      { price: 300 },
      converter,
    ),
  ).toEqual([nameColumn]);
});

it.each([
  [
    'keeps the edit of a renamed column',
    { ...priceColumn, name: 'cost' },
    { cost: 250 },
    '3',
  ],
  [
    'drops the edit of a retyped column',
    { ...priceColumn, type: 'varchar' },
    { price: '2.50' },
    '2.50',
  ],
  ['drops the edit of a changed value', priceColumn, { price: 275 }, '2.75'],
])('reloading %s', (_, column, values, expected) => {
  const [field] = keepEdits(
    createFieldsWithTypedPrice(),
    createFieldEdits([column], values, converter),
  );

  expect(field.draft).toBe(expected);
});

it('leaves unique and generated values out of a duplicate', () => {
  const columns = [
    buildColumn('id', 'int', { defaultGenerator: 'autoIncrement' }),
    buildColumn('code', 'varchar', { unique: true }),
    nameColumn,
  ];

  expect(
    getDuplicateValues(columns, { id: 1, code: 'T1', name: 'Tea' }),
  ).toEqual({ name: 'Tea' });
});
