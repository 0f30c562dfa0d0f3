import { fireEvent, screen } from '@testing-library/react-native';
import { DATABASE_ID } from '../../../test/support/appFixtures';
import { renderScreen } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/screenActions';
import { setUpStubServer, StubError } from '../../../test/support/StubServer';
import { FAILING_ROW, fillField } from '../../../test/support/tableDesigner';
import type { Role } from '../../api/databasesApi';

const server = setUpStubServer();

async function renderEditor(role?: Role) {
  server.setResponse('GET /types', [
    {
      id: 'type-1',
      databaseId: DATABASE_ID,
      name: 'fee',
      baseType: 'currency',
      validator: 'value > 0',
      inputHtml: '',
    },
  ]);
  await renderScreen(
    'DatatypeEditor',
    { databaseId: DATABASE_ID, customTypeId: 'type-1' },
    { server, role },
  );
}

async function editValidator(validator: string) {
  await renderEditor();
  fireEvent(await screen.findByLabelText('Validation'), 'change', validator);
}

it('tests a stored value against the unsaved expression', async () => {
  server.setResponse('POST /types/test', { isValid: true, message: null });
  await editValidator('value > 2');

  await pressButton('Test');
  await fillField('Value', '2.50');
  await pressButton('Run test');

  expect(await screen.findByText('Accepted')).toBeVisible();
  expect(server.getRequests('POST /types/test')[0].body).toMatchObject({
    validator: 'value > 2',
    value: 250,
  });
});

it('shows a syntax error beside the expression', async () => {
  const fields = { validator: ['Unexpected token'] };
  server.setResponse(
    'PATCH /types/type-1',
    new StubError(400, 'syntax_error', 'Invalid', { fields }),
  );
  await editValidator('value >');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Unexpected token',
  );
});

it('lists the existing rows that a stricter expression refuses', async () => {
  const details = {
    tableId: 'table-1',
    tableName: 'dishes',
    failingRowCount: 1,
    failingRows: [FAILING_ROW],
  };
  server.setResponse(
    'PATCH /types/type-1',
    new StubError(400, 'migration_failed', 'Failed', details),
  );
  await editValidator('value > 9');

  await pressButton('Save');

  expect(await screen.findByText('Row 2 · Soup')).toBeVisible();
});

it('says which column prevents the deletion', async () => {
  const message = 'Column "price" of "dishes" uses this datatype.';
  server.setResponse(
    'DELETE /types/type-1',
    new StubError(409, 'type_in_use', message),
  );
  await renderEditor();

  await pressButton('More');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(await screen.findByText(message)).toBeVisible();
});

it('is read-only for a viewer', async () => {
  await renderEditor('viewer');

  expect(await screen.findByLabelText('Name')).toBeDisabled();
  expect(screen.queryByRole('button', { name: /Save|Test|More/ })).toBeNull();
});
