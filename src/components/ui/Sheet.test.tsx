import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { renderInSession } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/screenActions';
import { setUpStubServer } from '../../../test/support/StubServer';
import { ApiError } from '../../api/ApiError';
import { useDialogs } from '../../hooks/useDialogs';
import { Button } from './Button';
import { Sheet } from './Sheet';

const server = setUpStubServer();

function SheetWithButton({ onPress }) {
  const dialogs = useDialogs();
  const [isVisible, setIsVisible] = useState(true);
  const closeSheet = () => setIsVisible(false);
  return (
    <Sheet visible={isVisible} title="Options" onClose={closeSheet}>
      <Button
        label="Start"
        onPress={() => onPress({ ...dialogs, closeSheet })}
      />
    </Sheet>
  );
}

async function runInsideSheet(onPress) {
  await renderInSession(<SheetWithButton onPress={onPress} />, { server });
  await pressButton('Start');
}

it('presents a confirmation that is requested while the sheet closes', async () => {
  const onResult = jest.fn();
  await runInsideSheet(({ confirm, closeSheet }) => {
    closeSheet();
    confirm({ title: 'Delete?', confirmLabel: 'Delete' }).then(onResult);
  });

  await pressButton('Delete');

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(true));
});

it('runs an action only after its action sheet has closed', async () => {
  const onPress = jest.fn(() => screen.queryByText('Upload from'));
  await runInsideSheet(({ showActions }) =>
    showActions({
      title: 'Upload from',
      actions: [{ label: 'Camera', icon: 'camera', onPress }],
    }),
  );

  await pressButton('Camera');

  expect(onPress).toHaveReturnedWith(null);
});

it('keeps a prompt’s text when its submission is refused', async () => {
  const onSubmit = () =>
    Promise.reject(new ApiError(409, 'name_in_use', 'Name in use.'));
  await runInsideSheet(({ prompt }) =>
    prompt({ title: 'Rename', label: 'Name', confirmLabel: 'Save', onSubmit }),
  );

  fireEvent.changeText(await screen.findByLabelText('Name'), 'menu');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Name in use.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('menu');
});

function SheetWithConfirmation() {
  const { confirm } = useDialogs();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button
        label="Ask"
        onPress={() => confirm({ title: 'Delete?', confirmLabel: 'Delete' })}
      />
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <Sheet visible={isVisible} title="Options" onClose={jest.fn()} />
    </>
  );
}

it('presents a sheet only after an open dialog has closed', async () => {
  await renderInSession(<SheetWithConfirmation />, { server });
  await pressButton('Ask');
  await pressButton('Open');
  expect(screen.queryByText('Options')).toBeNull();

  await pressButton('Cancel');

  expect(await screen.findByText('Options')).toBeVisible();
});

it('presents a sheet only once its screen has the focus', async () => {
  const navigation = {
    isFocused: jest.fn(() => false),
    addListener: jest.fn(),
  };
  await renderInSession(
    <NavigationContext value={navigation}>
      <SheetWithConfirmation />
    </NavigationContext>,
    { server },
  );
  await pressButton('Open');
  expect(screen.queryByText('Options')).toBeNull();

  navigation.isFocused.mockReturnValue(true);
  const [, emitFocus] = navigation.addListener.mock.calls[0];
  act(emitFocus);

  expect(await screen.findByText('Options')).toBeVisible();
});
