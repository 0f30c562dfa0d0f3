import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SESSION_TOKEN, USER } from '../../../test/support/appFixtures';
import { renderScreen } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/screenActions';
import { setUpStubServer, StubError } from '../../../test/support/StubServer';
import type { Device } from '../../api/accountApi';

const server = setUpStubServer();

const phone: Device = {
  id: 'device-1',
  name: 'Test phone',
  createdAt: USER.createdAt,
  lastUsedAt: USER.createdAt,
  isCurrent: true,
};
const tablet: Device = {
  ...phone,
  id: 'device-2',
  name: 'Tablet',
  isCurrent: false,
};

beforeEach(() => {
  server.setResponse('GET /account', USER);
  server.setResponse('GET /devices', [tablet, phone]);
});

function renderAccount() {
  return renderScreen('Account', undefined, { server });
}

async function submitDeletion(typedEmail: string) {
  await pressButton(/Delete account/);
  fireEvent.changeText(
    await screen.findByLabelText(/Type your e-mail address/),
    typedEmail,
  );
  await pressButton('Delete');
}

it('changes the display name', async () => {
  server.setResponse('PATCH /account', request => ({
    ...USER,
    ...request.body,
  }));
  await renderAccount();

  await pressButton(/Display name/);
  fireEvent.changeText(
    await screen.findByLabelText('Display name'),
    'Café owner',
  );
  await pressButton('Save');

  expect(await screen.findByText('Café owner')).toBeVisible();
});

it('selects a theme', async () => {
  await renderAccount();

  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('signs out another device after confirmation', async () => {
  server.setResponse('DELETE /devices/device-2', null);
  await renderAccount();

  await pressButton('Sign out Tablet');
  await pressButton('Sign out device');

  await waitFor(() =>
    expect(server.getRequests('DELETE /devices/device-2')).toHaveLength(1),
  );
  await waitFor(() => expect(screen.queryByText('Tablet')).toBeNull());
});

describe('signing out', () => {
  beforeEach(() => server.setResponse('GET /devices', [phone]));

  it('revokes the token', async () => {
    await renderAccount();

    await pressButton('Sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(server.getRequests('POST /auth/signout')).toMatchObject([
      { token: SESSION_TOKEN },
    ]);
  });

  it('erases the stored data', async () => {
    const { services } = await renderAccount();

    await pressButton('Sign out');

    await waitFor(() =>
      expect(JSON.stringify([...services.storage.entries])).not.toContain(
        USER.id,
      ),
    );
  });

  it('asks first while offline', async () => {
    const { services } = await renderAccount();
    services.network.setConnected(false);

    await pressButton('Sign out');

    expect(await screen.findByText('Sign out while offline?')).toBeVisible();
  });
});

it('offers a retry when the device list fails to load', async () => {
  server.setResponse(
    'GET /devices',
    new StubError(500, 'server_error', 'Failed.'),
  );
  await renderAccount();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.setResponse('GET /devices', [phone]);

  fireEvent.press(retryButton);

  expect(await screen.findByText('This phone')).toBeVisible();
});

it('refuses account deletion when the typed address differs', async () => {
  await renderAccount();

  await submitDeletion('other@example.com');

  expect(
    await screen.findByText('Type owner@example.com exactly.'),
  ).toBeVisible();
  expect(server.getRequests('DELETE /account')).toEqual([]);
});

it('erases the stored data of a deleted account', async () => {
  server.setResponse('DELETE /account', null);
  const { services } = await renderAccount();

  await submitDeletion('Owner@example.com');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(JSON.stringify([...services.storage.entries])).not.toContain(USER.id);
});
