import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { DATABASE_ID } from '../../../test/support/appFixtures';
import { renderScreen } from '../../../test/support/renderScreen';
import { buildTable } from '../../../test/support/rowFixtures';
import { pressButton } from '../../../test/support/screenActions';
import { setUpStubServer, StubError } from '../../../test/support/StubServer';
import type { CsvPreview } from '../../api/csvApi';

const PREVIEW_ROUTE = 'POST /csv-imports/import-1/preview';
const COMMIT_ROUTE = 'POST /csv-imports/import-1/commit';

const server = setUpStubServer();

const preview: CsvPreview = {
  isUnicode: true,
  headerLine: 1,
  leadingLines: [{ line: 1, text: 'cost' }],
  columns: [
    {
      index: 0,
      header: 'cost',
      name: 'cost',
      type: 'number',
      samples: ['2.5', '3'],
    },
  ],
  rowCount: 2,
  ambiguities: [],
  mappingErrors: [],
  lineErrors: [],
  failingLineCount: 0,
  warnings: [],
  canImport: true,
};

beforeEach(() => {
  server.setResponse('GET /tables', [buildTable()]);
  server.setResponse('POST /csv-imports', {
    id: 'import-1',
    suggestedTableName: 'menu',
  });
  server.setResponse(PREVIEW_ROUTE, preview);
});

async function chooseCsvFile(tableId?: string) {
  const { services } = await renderScreen(
    'CsvImport',
    { databaseId: DATABASE_ID, tableId },
    { server },
  );
  services.pickers.pickDocuments.mockResolvedValue([
    services.files.addFile('menu.csv', 'cost\n2.5\n3'),
  ]);
  await pressButton('Choose a CSV file');
}

function expectPreviewOptions(expectedOptions: object) {
  return waitFor(() =>
    expect(server.getRequests(PREVIEW_ROUTE).at(-1)?.body).toEqual(
      expectedOptions,
    ),
  );
}

it('sends only the changed properties of a new column', async () => {
  await chooseCsvFile();
  await pressButton(/^cost/);

  fireEvent.press(await screen.findByRole('radio', { name: 'currency' }));
  await pressButton('Done');

  await expectPreviewOptions({
    columns: [{ index: 0, type: 'currency', isSkipped: false }],
  });
});

it('keeps a typed column name when its sheet is closed', async () => {
  await chooseCsvFile();
  await pressButton(/^cost/);

  fireEvent.changeText(await screen.findByLabelText('Column name'), 'price ');
  await pressButton('Close');

  await expectPreviewOptions({
    columns: [{ index: 0, name: 'price', isSkipped: false }],
  });
});

it('asks before Back discards edits', async () => {
  await chooseCsvFile();
  const nameInput = await screen.findByLabelText('Table name');
  fireEvent.changeText(nameInput, 'drinks');

  fireEvent(nameInput, 'headerBackButtonClicked');

  expect(await screen.findByText('Discard changes?')).toBeVisible();
});

it('scrolls to the findings when an edit blocks the import', async () => {
  await chooseCsvFile();
  await pressButton(/^cost/);
  server.setResponse(PREVIEW_ROUTE, { ...preview, canImport: false });
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await pressButton('Leave this column out');

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 0 }));
});

it('maps a column of the file to a column of an existing table', async () => {
  await chooseCsvFile('table-1');
  await pressButton(/^cost/);

  fireEvent.press(await screen.findByRole('radio', { name: 'price' }));

  await expectPreviewOptions({
    tableId: 'table-1',
    columns: [{ index: 0, name: 'price', isSkipped: false }],
  });
});

it('disables the import while a line fails', async () => {
  const lineErrors = [{ line: 3, message: 'Column "cost" must be a number.' }];
  server.setResponse(PREVIEW_ROUTE, {
    ...preview,
    lineErrors,
    failingLineCount: 1,
    canImport: false,
  });

  await chooseCsvFile();

  await screen.findByText('Line 3: Column "cost" must be a number.');
  expect(screen.getByRole('button', { name: 'Import 2 rows' })).toBeDisabled();
});

it('offers to leave out a line that the import rejected', async () => {
  const lineErrors = [{ line: 3, message: 'Column "cost" must be unique.' }];
  server.setResponse(
    COMMIT_ROUTE,
    new StubError(400, 'failing_lines', 'Failed.', { lineErrors }),
  );
  await chooseCsvFile();
  await pressButton('Import 2 rows');

  await pressButton('Leave out line 3');

  await expectPreviewOptions({ skippedLines: [3] });
});

it('displays the reason that a file cannot be read', async () => {
  server.setResponse(
    PREVIEW_ROUTE,
    new StubError(400, 'invalid_csv', 'The file is empty.'),
  );

  await chooseCsvFile();

  expect(await screen.findByText('The file is empty.')).toBeVisible();
});

it('offers other code pages for a file that is not Unicode', async () => {
  server.setResponse(PREVIEW_ROUTE, { ...preview, isUnicode: false });
  await chooseCsvFile();
  await pressButton('Language of the file');

  fireEvent.press(await screen.findByRole('radio', { name: 'Cyrillic' }));

  await expectPreviewOptions({ codePage: 'cp1251' });
});

it('repeats the preview on Retry after a server error', async () => {
  server.setResponse(PREVIEW_ROUTE, new StubError(500, 'server_error'));
  await chooseCsvFile();
  await screen.findByText('Could not check this file');
  server.setResponse(PREVIEW_ROUTE, preview);

  await pressButton('Retry');

  expect(
    await screen.findByRole('button', { name: 'Import 2 rows' }),
  ).toBeEnabled();
});
