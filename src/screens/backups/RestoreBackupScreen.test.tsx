import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/support/renderScreen';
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
