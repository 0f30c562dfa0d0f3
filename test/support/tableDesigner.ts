import { fireEvent, screen } from '@testing-library/react-native';
import type { SchemaImpact, Table } from '../../src/api/tablesApi';
import { renderScreen } from './renderScreen';
import { buildTable, TABLE_SCOPE } from './rowFixtures';
import { pressButton } from './screenActions';
import type { StubServer } from './StubServer';

export const PREVIEW_ROUTE = 'POST /tables/table-1/migration-preview';
export const UPDATE_ROUTE = 'PUT /tables/table-1';

export const FAILING_ROW = {
  rowId: 'row-1',
  rowNumber: 2,
  rowLabel: 'Soup',
  columnName: 'price',
  value: 'ask staff',
  message: 'Column "price" must be an amount such as 19.99.',
};

export function buildImpact(
  overrides: Partial<SchemaImpact> = {},
): SchemaImpact {
  return {
    rowCount: 2,
    failingRowCount: 0,
    failingRows: [],
    hasAmbiguousDates: false,
    droppedColumns: [],
    convertedColumns: [],
    dependents: [],
    ...overrides,
  };
}

/** Opens the designer on the first of `tables`. Saving succeeds without a review. */
export async function renderDesigner(
  server: StubServer,
  tables: Table[] = [buildTable()],
) {
  server.setResponse('GET /tables', tables);
  server.setResponse(PREVIEW_ROUTE, buildImpact());
  server.setResponse(UPDATE_ROUTE, tables[0]);
  const result = await renderScreen('TableDesigner', TABLE_SCOPE, { server });
  await screen.findByLabelText('Table name');
  return result;
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function selectOption(label: string, name: string) {
  await pressButton(label);
  fireEvent.press(await screen.findByRole('radio', { name }));
}
