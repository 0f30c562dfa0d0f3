import { act, screen } from '@testing-library/react-native';
import { renderInSession } from '../../test/support/renderScreen';
import { setUpStubServer } from '../../test/support/StubServer';
import { useDialogs } from '../hooks/useDialogs';
import { useSessionServices } from './SessionContext';

const server = setUpStubServer();
let actions;

function ActionsConsumer() {
  actions = { ...useDialogs(), ...useSessionServices() };
  return null;
}

it('shows no dialog that an upload opens after its session has ended', async () => {
  await renderInSession(<ActionsConsumer />, { server });
  const { confirm, endSession } = actions;
  await act(() => endSession());

  await act(async () => {
    confirm({ title: 'salaries.csv was interrupted', confirmLabel: 'Retry' });
  });

  expect(screen.queryByText(/salaries/)).toBeNull();
});
