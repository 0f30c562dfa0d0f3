import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  renderQueriesScreen,
  typeCode,
} from '../../../test/support/queryEditor';
import { pressButton } from '../../../test/support/screenActions';
import { setUpStubServer, StubError } from '../../../test/support/StubServer';

const server = setUpStubServer();

async function writeFunction(body: string) {
  await renderQueriesScreen('FunctionEditor', server);
  await typeCode('Function body', body);
  fireEvent.changeText(screen.getByLabelText('Name'), 'quadruple');
  fireEvent.changeText(screen.getByLabelText('Parameters'), 'x');
  await screen.findByDisplayValue('x');
}

it('tests an unsaved function that calls a saved one', async () => {
  server.setResponse('GET /functions', [
    { id: 'double', name: 'double', params: ['x'], body: 'return x * 2' },
  ]);
  await writeFunction('return double(double(x))');

  await pressButton('Test');
  fireEvent.changeText(await screen.findByLabelText('x'), '5');
  await screen.findByDisplayValue('5');
  await pressButton('Run test');

  expect(await screen.findByText('20')).toBeVisible();
});

it('removes the test result when an argument gets the focus', async () => {
  await writeFunction('return 20');
  await pressButton('Test');
  await pressButton('Run test');
  await screen.findByText('20');

  fireEvent(screen.getByLabelText('x'), 'focus');

  await waitFor(() => expect(screen.queryByText('20')).toBeNull());
});

it('asks for a missing name', async () => {
  await renderQueriesScreen('FunctionEditor', server);
  await typeCode('Function body', 'return 1');

  await pressButton('Save');

  expect(await screen.findByText('Enter a name.')).toBeVisible();
});

it('shows a syntax error with its line instead of saving', async () => {
  await writeFunction('const y = x;\nreturn y * ;');

  await pressButton('Save');

  expect(await screen.findByText('Error on line 2')).toBeVisible();
  expect(server.getRequests('POST /functions')).toEqual([]);
});

it('shows that the name is in use', async () => {
  server.setResponse(
    'POST /functions',
    new StubError(409, 'name_in_use', 'This name is already in use.'),
  );
  await writeFunction('return x * 4');

  await pressButton('Save');

  expect(await screen.findByText('This name is already in use.')).toBeVisible();
});
