import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DATABASE_ID } from '../../../test/support/appFixtures';
import { buildPhoto, buildTextFile } from '../../../test/support/fileFixtures';
import { renderInSession } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/screenActions';
import {
  LOST_RESPONSE,
  setUpStubServer,
  StubError,
} from '../../../test/support/StubServer';
import { DeviceError } from '../../services/DeviceError';
import { FilePickerSheet } from './FilePickerSheet';

const SIX_MEGABYTES = 6 * 1024 * 1024;

const server = setUpStubServer();
const uploadedPhoto = buildPhoto({ id: 'photo-2', path: '/uploads/bun.jpg' });

beforeEach(() => {
  server.setResponse('GET /files', [buildPhoto(), buildTextFile()]);
  server.setResponse('POST /files', uploadedPhoto);
});

async function renderPicker({
  imagesOnly = false,
  mimeType = 'image/jpeg',
  sizeBytes = 10,
} = {}) {
  const onSelect = jest.fn();
  const { services } = await renderInSession(
    <FilePickerSheet
      databaseId={DATABASE_ID}
      isVisible
      imagesOnly={imagesOnly}
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
    { server },
  );
  services.pickers.pickDocuments.mockResolvedValue([
    services.files.addFile('bun.jpg', new Uint8Array(sizeBytes), mimeType),
  ]);
  return { services, onSelect };
}

it('selects a stored file', async () => {
  const { onSelect } = await renderPicker();

  await pressButton(/site.css/);

  expect(onSelect).toHaveBeenCalledWith(buildTextFile());
});

it('lists only images when imagesOnly is set', async () => {
  await renderPicker({ imagesOnly: true });

  await screen.findByText('/tea.jpg');
  expect(screen.queryByText('/site.css')).toBeNull();
});

it('filters the files by path', async () => {
  await renderPicker();

  fireEvent.changeText(await screen.findByLabelText('Search files'), 'TEA');

  expect(screen.getByText('/tea.jpg')).toBeVisible();
  expect(screen.queryByText('/site.css')).toBeNull();
});

it('selects a file after uploading it', async () => {
  const { onSelect } = await renderPicker();

  await pressButton('Browse files');

  await waitFor(() => expect(onSelect).toHaveBeenCalledWith(uploadedPhoto));
});

it('refuses a file above 5 MB without sending it', async () => {
  await renderPicker({ mimeType: 'application/pdf', sizeBytes: SIX_MEGABYTES });

  await pressButton('Browse files');

  expect(await screen.findByText('File exceeds 5 MB')).toBeOnTheScreen();
  expect(server.getRequests('POST /files')).toEqual([]);
});

it('deletes the picked photo and its smaller copy from the phone after the upload', async () => {
  const { services, onSelect } = await renderPicker({
    sizeBytes: SIX_MEGABYTES,
  });

  await pressButton('Browse files');
  await pressButton('Upload a smaller copy');

  await waitFor(() => expect(onSelect).toHaveBeenCalled());
  expect(services.files.contentByUri.size).toBe(0);
});

it('displays the limit that the server names', async () => {
  server.setResponse(
    'POST /files',
    new StubError(400, 'plan_limit', 'Limit reached: 50 MB.'),
  );
  await renderPicker();

  await pressButton('Browse files');

  expect(await screen.findByText('Limit reached: 50 MB.')).toBeOnTheScreen();
});

it('repeats an interrupted upload on Retry', async () => {
  server.setResponse('POST /files', LOST_RESPONSE);
  const { onSelect } = await renderPicker();
  await pressButton('Browse files');
  await screen.findByText('Could not upload “bun.jpg”');

  server.setResponse('POST /files', uploadedPhoto);
  await pressButton('Retry');

  await waitFor(() => expect(onSelect).toHaveBeenCalledWith(uploadedPhoto));
});

it('selects nothing when the upload is cancelled', async () => {
  server.setResponse('POST /files', () => new Promise(() => {}));
  const { onSelect } = await renderPicker();
  await pressButton('Browse files');

  await pressButton('Cancel upload');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Browse files' })).toBeEnabled(),
  );
  expect(onSelect).not.toHaveBeenCalled();
});

it('removes an upload that is not an image when imagesOnly is set', async () => {
  server.setResponse('POST /files', buildTextFile({ id: 'text-2' }));
  server.setResponse('DELETE /files/text-2', null);
  await renderPicker({ imagesOnly: true });

  await pressButton('Browse files');

  await screen.findByText('This file is not an image.');
  await waitFor(() =>
    expect(server.getRequests('DELETE /files/text-2')).toHaveLength(1),
  );
});

it('explains a denied camera permission', async () => {
  const { services } = await renderPicker();
  services.pickers.takePhoto.mockRejectedValue(
    new DeviceError('permission_denied', 'Denied.'),
  );

  await pressButton('Take a photo');

  expect(await screen.findByText(/needs your permission/)).toBeOnTheScreen();
});
