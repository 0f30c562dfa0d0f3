import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildDatabase } from '../../../test/support/appFixtures';
import { renderScreen } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/screenActions';
import { setUpStubServer } from '../../../test/support/StubServer';

const server = setUpStubServer();

const invitation = {
  id: 'invitation-1',
  databaseId: 'database-2',
  databaseName: 'Bookings',
  role: 'editor',
  ownerEmail: 'client@example.com',
};

function renderList() {
  return renderScreen('DatabaseList', undefined, { server });
}

it('lists a database with its role and last update', async () => {
  const updatedAt = new Date(Date.now() - 5.5 * 60_000).toISOString();
  server.setResponse('GET /databases', [
    buildDatabase({ role: 'viewer', updatedAt }),
  ]);

  await renderList();

  expect(await screen.findByText('Updated 5 min ago')).toBeVisible();
  expect(screen.getByRole('button', { name: /Shop/ })).toHaveTextContent(
    /Viewer/,
  );
});

it('invites a user without databases to create one', async () => {
  server.setResponse('GET /databases', []);

  await renderList();

  expect(await screen.findByText('Create your first database')).toBeVisible();
});

it('adds the database of an accepted invitation to the list', async () => {
  server.setResponse('GET /invitations', [invitation]);
  server.setResponse(
    'POST /invitations/invitation-1/accept',
    buildDatabase({ id: 'database-2', name: 'Bookings', role: 'editor' }),
  );
  await renderList();

  fireEvent.press(
    await screen.findByRole('button', {
      name: 'Accept invitation to Bookings',
    }),
  );

  expect(await screen.findByRole('button', { name: 'Bookings' })).toBeVisible();
  expect(screen.queryByText('Invitations')).toBeNull();
});

it('removes a declined invitation', async () => {
  server.setResponse('GET /invitations', [invitation]);
  server.setResponse('POST /invitations/invitation-1/decline', () =>
    server.setResponse('GET /invitations', []),
  );
  await renderList();

  await pressButton('Decline invitation to Bookings');
  await screen.findByText('Decline the invitation to “Bookings”?');
  fireEvent.press(screen.getByLabelText('Decline'));

  await waitFor(() =>
    expect(
      server.getRequests('POST /invitations/invitation-1/decline'),
    ).toHaveLength(1),
  );
  await waitFor(() => expect(screen.queryByText('Invitations')).toBeNull());
});

it('disables adding a database while offline', async () => {
  const { services } = await renderList();

  await act(async () => services.network.setConnected(false));

  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add database' })).toBeDisabled();
});
