import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { DATABASE_ID } from '../../../test/support/appFixtures';
import { renderScreen } from '../../../test/support/renderScreen';
import { setUpStubServer } from '../../../test/support/StubServer';

const SECRET = 'rp_0123456789';
const server = setUpStubServer();

beforeEach(() => {
  server.setResponse('GET /tables', [
    { id: 'table-1', name: 'bookings' },
    { id: 'table-2', name: 'dishes' },
  ]);
  server.setResponse('POST /keys', ({ body }) => ({
    ...body,
    id: 'key-1',
    key: SECRET,
  }));
});

function renderForm() {
  return renderScreen('CreateApiKey', { databaseId: DATABASE_ID }, { server });
}

async function createKeyForDishes() {
  fireEvent.press(await screen.findByRole('checkbox', { name: 'dishes' }));
  fireEvent.press(screen.getByRole('button', { name: 'Create key' }));
  await screen.findByText(SECRET);
}

it('requires a choice of tables', async () => {
  await renderForm();

  fireEvent.press(await screen.findByRole('button', { name: 'Create key' }));

  expect(await screen.findByText(/Choose a table/)).toBeVisible();
});

it('dismisses the keyboard to reveal a validation error', async () => {
  await renderForm();
  const button = await screen.findByRole('button', { name: 'Create key' });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  fireEvent.press(button);

  await screen.findByText(/Choose a table/);
  expect(dismissKeyboard).toHaveBeenCalled();
});

it('creates a read key for the chosen tables', async () => {
  await renderForm();

  await createKeyForDishes();

  expect(server.getRequests('POST /keys')[0].body).toEqual({
    databaseId: DATABASE_ID,
    scope: 'read',
    tableIds: ['table-2'],
  });
});

it('copies the secret', async () => {
  const { services } = await renderForm();
  await createKeyForDishes();

  fireEvent.press(screen.getByRole('button', { name: 'Copy key' }));

  expect(services.sharing.copyText).toHaveBeenCalledWith(SECRET);
});

it('does not persist the secret', async () => {
  const { services } = await renderForm();

  await createKeyForDishes();

  expect([...services.storage.entries.values()].join()).not.toContain(SECRET);
});
