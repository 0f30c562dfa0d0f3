import { screen } from '@testing-library/react-native';
import { renderQueriesScreen } from '../../../test/support/queryEditor';
import { setUpStubServer } from '../../../test/support/StubServer';

const server = setUpStubServer();

it('does not ask a viewer to write a function', async () => {
  await renderQueriesScreen('Functions', server, { role: 'viewer' });

  await screen.findByText('No functions yet');
  expect(screen.queryByText(/Write a function/)).toBeNull();
});
