import { screen } from '@testing-library/react-native';
import { DATABASE_ID } from '../../test/support/appFixtures';
import { renderInSession } from '../../test/support/renderScreen';
import { pressButton } from '../../test/support/screenActions';
import { setUpStubServer } from '../../test/support/StubServer';
import { Button } from '../components/ui';
import { DeviceError } from '../services/DeviceError';
import { useCsvExport } from './useCsvExport';

const server = setUpStubServer();

beforeEach(() =>
  server.setResponse('POST /csv-exports', { text: 'total\r\n60\r\n' }),
);

function ExportButton() {
  const { exportResult } = useCsvExport(DATABASE_ID);
  return (
    <Button
      label="Export"
      onPress={() =>
        exportResult('Totals', {
          columns: [{ name: 'total', type: 'int' }],
          rows: [[60]],
        })
      }
    />
  );
}

it('passes the CSV text of a result to the save dialog', async () => {
  const { services } = await renderInSession(<ExportButton />, { server });

  await pressButton('Export');

  await screen.findByText('CSV file saved');
  expect(services.files.saveText).toHaveBeenCalledWith({
    fileName: 'Totals.csv',
    mimeType: 'text/csv',
    text: 'total\r\n60\r\n',
  });
});

it('reports a failure of the save dialog', async () => {
  const { services } = await renderInSession(<ExportButton />, { server });
  services.files.saveText.mockRejectedValue(
    new DeviceError('save_failed', 'Disk full.'),
  );

  await pressButton('Export');

  expect(
    await screen.findByText('The file could not be saved.'),
  ).toBeOnTheScreen();
});
