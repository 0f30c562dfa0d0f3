import { fireEvent, screen } from '@testing-library/react-native';
import { buildDatabase } from '../../../test/support/appFixtures';
import { renderScreen } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/screenActions';
import { setUpStubServer } from '../../../test/support/StubServer';
import { MAX_BACKUP_BYTES } from '../../api/backupsApi';

const server = setUpStubServer();

it('requires a file', async () => {
  await renderScreen('RestoreBackup', undefined, { server });

  fireEvent.press(await screen.findByRole('button', { name: 'Restore' }));

  expect(
    await screen.findByText('Choose the backup to restore.'),
  ).toBeVisible();
});

it('refuses an oversized file before uploading it', async () => {
  const { services } = await renderScreen('RestoreBackup', undefined, {
    server,
  });
  const file = services.files.addFile('Shop.zip', '', 'application/zip');
  services.pickers.pickDocuments.mockResolvedValueOnce([
    { ...file, sizeBytes: MAX_BACKUP_BYTES + 1 },
  ]);
  fireEvent.press(await screen.findByText('Choose a zip file'));
  await screen.findByText('Shop.zip');

  fireEvent.press(screen.getByRole('button', { name: 'Restore' }));

  expect(await screen.findByText('The backup exceeds 128 MB.')).toBeVisible();
  expect(server.getRequests('POST /databases/from-backup')).toEqual([]);
});

it('warns of the database limit before a file is chosen', async () => {
  server.setResponse(
    'GET /databases',
    ['a', 'b', 'c'].map(id => buildDatabase({ id })),
  );

  await renderScreen('RestoreBackup', undefined, { server });

  expect(await screen.findByText(/You own 3 databases/)).toBeVisible();
});

describe('after a name was typed in Create database', () => {
  async function openFromCreateDatabase() {
    const result = await renderScreen('CreateDatabase', undefined, { server });
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Shop copy');
    await pressButton('Restore from a backup');
    await screen.findByText('Choose a zip file');
    return result;
  }

  it('starts with that name', async () => {
    await openFromCreateDatabase();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shop copy');
  });

  it('returns to the Database list without asking to discard changes', async () => {
    const database = buildDatabase({ id: 'database-2', name: 'Shop copy' });
    server.setResponse('POST /databases/from-backup', () =>
      server.store.databases.saveItem(database),
    );
    const { services } = await openFromCreateDatabase();
    services.pickers.pickDocuments.mockResolvedValueOnce([
      services.files.addFile('Shop.zip', '', 'application/zip'),
    ]);
    await pressButton('Backup file');
    await screen.findByText('Shop.zip');

    await pressButton('Restore');

    expect(
      await screen.findByRole('button', { name: /Shop copy/ }),
    ).toBeVisible();
  });
});
