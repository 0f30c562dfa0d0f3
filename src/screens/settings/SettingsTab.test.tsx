import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildDatabase, DATABASE_ID } from '../../../test/support/appFixtures';
import { renderScreen } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/screenActions';
import { setUpStubServer, StubError } from '../../../test/support/StubServer';
import type { Role } from '../../api/databasesApi';

const server = setUpStubServer();
const DATABASE_PATH = `/databases/${DATABASE_ID}`;

function renderSettings(role: Role = 'owner') {
  return renderScreen(
    'DatabaseHome',
    { databaseId: DATABASE_ID, initialTab: 'Settings' },
    { server, role },
  );
}

async function submitRename(name: string) {
  await pressButton(/Name/);
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButton('Rename');
}

async function submitDeletion(typedName: string) {
  await pressButton(/Delete database/);
  fireEvent.changeText(
    await screen.findByLabelText(/Type the database name/),
    typedName,
  );
  await pressButton('Delete');
}

function emptyDatabaseList() {
  server.setResponse('GET /databases', []);
  return null;
}

it('shows usage against the limits of the plan', async () => {
  server.setResponse('GET /databases', [
    buildDatabase({ tableCount: 3, rowCount: 1200, storageBytes: 2 ** 21 }),
  ]);

  await renderSettings();

  expect(await screen.findByText('3 of 20')).toBeVisible();
  expect(screen.getByText('1,200 of 10,000')).toBeVisible();
  expect(screen.getByText('2 MB of 50 MB')).toBeVisible();
});

it('says in words when a limit is reached', async () => {
  server.setResponse('GET /databases', [buildDatabase({ tableCount: 20 })]);

  await renderSettings();

  expect(await screen.findByText('Limit reached')).toBeVisible();
});

it('renames the database', async () => {
  server.setResponse(`PATCH ${DATABASE_PATH}`, buildDatabase({ name: 'Café' }));
  await renderSettings();

  await submitRename('Café');

  expect(await screen.findByRole('button', { name: /Café/ })).toBeVisible();
  expect(server.getRequests(`PATCH ${DATABASE_PATH}`)[0].body).toEqual({
    name: 'Café',
  });
});

it('keeps the typed name when the rename fails', async () => {
  server.setResponse(
    `PATCH ${DATABASE_PATH}`,
    new StubError(400, 'invalid_request', 'The name was refused.'),
  );
  await renderSettings();

  await submitRename('Café');

  expect(await screen.findByText('The name was refused.')).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Café');
});

it('refuses deletion when the typed name differs', async () => {
  await renderSettings();

  await submitDeletion('shop');

  expect(await screen.findByText('Type “Shop” exactly.')).toBeVisible();
  expect(server.getRequests(`DELETE ${DATABASE_PATH}`)).toEqual([]);
});

it('deletes the database after its name is typed', async () => {
  server.setResponse(`DELETE ${DATABASE_PATH}`, emptyDatabaseList);
  await renderSettings();

  await submitDeletion('Shop');

  expect(await screen.findByText('Create your first database')).toBeVisible();
});

it('lets a collaborator leave', async () => {
  server.setResponse(`POST ${DATABASE_PATH}/leave`, emptyDatabaseList);
  await renderSettings('editor');

  await pressButton(/Leave database/);
  await pressButton('Leave');

  expect(await screen.findByText('You left “Shop”')).toBeVisible();
});

describe('after a failed attempt to leave', () => {
  beforeEach(async () => {
    server.setResponse(
      `POST ${DATABASE_PATH}/leave`,
      new StubError(500, 'server_error', 'Try again later.'),
    );
    await renderSettings('editor');
    await pressButton(/Leave database/);
    await pressButton('Leave');
    await screen.findByText('Try again later.');
  });

  it('stays on Settings', () => {
    expect(screen.getByText('Your role')).toBeVisible();
  });

  it('hides the error when another tab opens', () => {
    fireEvent.press(screen.getByRole('tab', { name: 'Tables' }));

    expect(screen.queryByText('Try again later.')).toBeNull();
  });
});

it.each(['editor', 'viewer'] as const)(
  "hides the owner's actions from the role %s",
  async role => {
    await renderSettings(role);

    expect(await screen.findByText('Your role')).toBeVisible();
    expect(
      screen.queryAllByRole('button', {
        name: /Sharing|API keys|Name|Time zone|Delete/,
      }),
    ).toEqual([]);
  },
);

it('disables changes while offline', async () => {
  const { services } = await renderSettings();
  await screen.findByText('General');

  await act(async () => services.network.setConnected(false));

  expect(screen.queryByRole('button', { name: /Name/ })).toBeNull();
  expect(
    screen.getByRole('button', { name: /Delete database/ }),
  ).toBeDisabled();
});

it('saves a time zone that is found by city', async () => {
  server.setResponse('GET /time-zones', [
    { value: 'America/New_York', name: 'New York' },
  ]);
  server.setResponse(
    `PATCH ${DATABASE_PATH}`,
    buildDatabase({ timeZone: 'America/New_York' }),
  );
  await renderSettings();

  await pressButton(/Time zone/);
  fireEvent.changeText(await screen.findByLabelText('Search cities'), 'new y');
  fireEvent.press(await screen.findByRole('radio', { name: 'New York' }));

  expect(await screen.findByText('Saved')).toBeVisible();
  expect(server.getRequests(`PATCH ${DATABASE_PATH}`)[0].body).toEqual({
    timeZone: 'America/New_York',
  });
});
