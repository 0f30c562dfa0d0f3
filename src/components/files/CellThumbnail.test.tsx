import { screen, waitFor } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import { DATABASE_ID } from '../../../test/support/appFixtures';
import { buildPhoto } from '../../../test/support/fileFixtures';
import { renderInSession } from '../../../test/support/renderScreen';
import { setUpStubServer } from '../../../test/support/StubServer';
import { CellThumbnail } from './CellThumbnail';

const server = setUpStubServer();
const photo = buildPhoto();

it.each([
  {
    origin: 'the file list',
    value: photo.path,
    expectedUrl: photo.thumbnailUrl,
  },
  {
    origin: 'the row',
    value: photo.path,
    thumbnailUrl: 'https://example.com/row',
    expectedUrl: 'https://example.com/row',
  },
  {
    origin: 'a URL cell',
    value: 'https://example.com/tea.jpg',
    expectedUrl: 'https://example.com/tea.jpg',
  },
])(
  'takes its image from $origin',
  async ({ value, thumbnailUrl, expectedUrl }) => {
    server.setResponse('GET /files', [photo]);

    await renderInSession(
      <CellThumbnail
        databaseId={DATABASE_ID}
        value={value}
        thumbnailUrl={thumbnailUrl}
        size={32}
      />,
      { server },
    );

    expect(
      await screen.findByTestId('thumbnail', { includeHiddenElements: true }),
    ).toHaveProp('source', { uri: expectedUrl });
  },
);

it('draws a small SVG file as its own thumbnail', async () => {
  const logo = {
    ...photo,
    path: '/logo.svg',
    mimeType: 'image/svg+xml',
    url: `data:image/svg+xml;base64,${btoa('<svg><circle r="4"/></svg>')}`,
    thumbnailUrl: null,
  };
  server.setResponse('GET /files', [logo]);

  await renderInSession(
    <CellThumbnail
      databaseId={DATABASE_ID}
      value={logo.path}
      thumbnailUrl={null}
      size={32}
    />,
    { server },
  );

  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Circle).props.r).toBe('4'),
  );
});
