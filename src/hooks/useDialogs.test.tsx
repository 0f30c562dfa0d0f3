import { act, screen } from '@testing-library/react-native';
import { renderInSession } from '../../test/support/renderScreen';
import { pressButton } from '../../test/support/screenActions';
import { setUpStubServer } from '../../test/support/StubServer';
import { Button } from '../components/ui/Button';
import { useDialogs } from './useDialogs';

const OPTIONS = { title: 'Continue?', label: 'Name', confirmLabel: 'Confirm' };

const server = setUpStubServer();

function DialogButton({ type, options }) {
  const dialogs = useDialogs();
  return <Button label="Open" onPress={() => dialogs[type](options)} />;
}

async function openDialogAndDisconnect(type: string, options: object) {
  const { services } = await renderInSession(
    <DialogButton type={type} options={options} />,
    { server },
  );
  await pressButton('Open');
  act(() => services.network.setConnected(false));
}

it.each(['confirm', 'prompt'])(
  'disables an open %s dialog when the phone goes offline',
  async type => {
    await openDialogAndDisconnect(type, OPTIONS);

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  },
);

it('keeps a dialog with isAllowedOffline enabled', async () => {
  await openDialogAndDisconnect('confirm', {
    ...OPTIONS,
    isAllowedOffline: true,
  });

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});
